import * as v from 'valibot';
import type { Client } from './client';
import type { WireEvent } from './frames';
import { playerSchema, type Player } from './player';
import { queueSchema, type Queue } from './queue';

export type PlaybackEvent =
  | { type: 'playerUpdated'; player: Player }
  | { type: 'playerRemoved'; playerId: string }
  | { type: 'queueUpdated'; queue: Queue; haveItemsChanged: boolean }
  | { type: 'queueTimeUpdated'; queueId: string; elapsedSeconds: number; receivedAt: number };

/** Returns null for another kind of event or a malformed one. */
export function decodePlaybackEvent({ name, objectId, data }: WireEvent): PlaybackEvent | null {
  switch (name) {
    case 'player_added':
    case 'player_updated': {
      const result = v.safeParse(playerSchema, data);
      return result.success ? { type: 'playerUpdated', player: result.output } : null;
    }
    case 'player_removed':
      return objectId === null ? null : { type: 'playerRemoved', playerId: objectId };
    case 'queue_added':
    case 'queue_updated':
    case 'queue_items_updated': {
      const result = v.safeParse(queueSchema, data);
      const haveItemsChanged = name === 'queue_items_updated';
      return result.success
        ? { type: 'queueUpdated', queue: result.output, haveItemsChanged }
        : null;
    }
    case 'queue_time_updated':
      return objectId === null || typeof data !== 'number'
        ? null
        : {
            type: 'queueTimeUpdated',
            queueId: objectId,
            elapsedSeconds: data,
            receivedAt: Date.now(),
          };
    default:
      return null;
  }
}

export function subscribeToPlaybackEvents(
  client: Client,
  listener: (event: PlaybackEvent) => void,
): () => void {
  return client.subscribeToEvents((wireEvent) => {
    const event = decodePlaybackEvent(wireEvent);
    if (event) listener(event);
  });
}
