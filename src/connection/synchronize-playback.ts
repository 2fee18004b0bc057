import { subscribeToPlaybackEvents, type PlaybackEvent } from '../music-assistant/playback-events';
import { applyPlayerFilter, type Player } from '../music-assistant/player';
import { getPlayers } from '../music-assistant/player-commands';
import { getQueues } from '../music-assistant/queue-commands';
import { measureClockOffsetMs } from '../music-assistant/server-clock';
import type { Connection } from './connection-machine';
import { applyPlaybackEvent } from './playback-state';
import type { PlaybackStore } from './playback-store';

export const MAXIMUM_BUFFERED_EVENT_COUNT = 10_000;

function indexById<Entity extends { id: string }>(entities: Entity[]): Record<string, Entity> {
  return Object.fromEntries(entities.map((entity) => [entity.id, entity]));
}

/**
 * Loads the players and queues into `store` and follows their events until the socket closes.
 * `isCurrent` returns false once the session has left this connection.
 */
export async function synchronizePlayback(
  { client, user }: Connection,
  store: PlaybackStore,
  isCurrent: () => boolean,
): Promise<void> {
  const filterPlayer = (player: Player) => applyPlayerFilter(player, user.allowedPlayerIds);
  // An event that arrives during the load can be newer than the reply, so it is applied after it.
  let eventsDuringLoad: PlaybackEvent[] | null = [];
  subscribeToPlaybackEvents(client, (receivedEvent) => {
    const event =
      receivedEvent.type === 'playerUpdated'
        ? { ...receivedEvent, player: filterPlayer(receivedEvent.player) }
        : receivedEvent;
    if (!eventsDuringLoad) {
      store.updateServerDataInBatch((data) => applyPlaybackEvent(data, event));
    } else if (eventsDuringLoad.length < MAXIMUM_BUFFERED_EVENT_COUNT) {
      eventsDuringLoad.push(event);
    } else {
      // Dropping an event would leave the state wrong. The next connection loads it again.
      client.close();
    }
  });

  // An old server reports its time over HTTP, which must neither delay nor fail the load.
  measureClockOffsetMs(client).then(
    (clockOffsetMs) => store.updateServerData((data) => ({ ...data, clockOffsetMs })),
    () => undefined,
  );

  const [players, queues] = await Promise.all([getPlayers(client), getQueues(client)]);
  // The connection can end between the last reply and this line. The data must not be live then.
  if (!isCurrent()) return;

  const loadedData = eventsDuringLoad.reduce(applyPlaybackEvent, {
    players: indexById(players.map(filterPlayer)),
    queues: indexById(queues),
    clockOffsetMs: store.getState().clockOffsetMs,
    isLoaded: true,
    isLive: true,
  });
  eventsDuringLoad = null;
  store.updateServerData(() => loadedData);
}
