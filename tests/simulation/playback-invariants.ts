import { getNowPlaying } from '../../src/connection/now-playing';
import type { PlaybackData } from '../../src/connection/playback-state';
import { getRoomLabel, getVisiblePlayers } from '../../src/connection/rooms';
import { getRoomSelection } from '../../src/connection/selected-room';
import { getGroupVolume } from '../../src/connection/volume';
import { getPhoneStatusStore } from '../../src/features/phone-playback';
import { getWidgetRoomId } from '../../src/features/widget';
import { getPlayers } from '../../src/music-assistant/player-commands';
import { getQueues } from '../../src/music-assistant/queue-commands';
import type { PlaybackSnapshot } from '../../src/platform/surface-messages';
import { connectToServer } from '../support/connect-client';
import { copyData, findDifference } from './find-difference';
import type { World } from './world';

/**
 * Two measurements of one position differ. The server does not announce a change of a queued item's
 * favorite state, so the player loads that from the catalog.
 */
const IGNORED_FIELD_PATTERN = /^(elapsed|isFavorite)/;

const omitIgnoredFields = ({ isLive, players, queues }: PlaybackData) =>
  copyData({ isLive, players, queues }, (key, value) =>
    IGNORED_FIELD_PATTERN.test(key) ? undefined : value,
  );

const indexById = (entities) => Object.fromEntries(entities.map((entity) => [entity.id, entity]));

/** Reads the players and queues on another connection. The app names and lists its own player. */
async function readServerData(world: World): Promise<PlaybackData> {
  const { client } = await connectToServer(world.getActiveSite().server);
  const players = indexById(await getPlayers(client));
  const queues = indexById(await getQueues(client));
  client.close();

  const { playerId } = getPhoneStatusStore(world.getSession()).getState();
  if (players[playerId]) Object.assign(players[playerId], { name: 'This phone', isHidden: false });
  return { players, queues, clockOffsetMs: 0, isLoaded: true, isLive: true };
}

function findSnapshotDifference(
  world: World,
  snapshot: PlaybackSnapshot | null,
  { data, roomId, path }: { data: PlaybackData; roomId: string; path: string },
) {
  const nowPlaying = getNowPlaying(data, roomId);
  const shownContent = snapshot && {
    accountId: snapshot.accountId,
    roomId: snapshot.roomId,
    roomName: snapshot.roomName,
    title: snapshot.track?.title,
    isPlaying: snapshot.track?.isPlaying ?? false,
    volume: snapshot.volume,
    isOutdated: snapshot.isOutdated,
  };
  const expectedContent = data.players[roomId] && {
    accountId: world.getSession().id,
    roomId,
    roomName: getRoomLabel(data, roomId),
    title: nowPlaying?.title,
    isPlaying: nowPlaying?.playbackState === 'playing',
    volume: snapshot?.volume === null ? null : getGroupVolume(data, roomId),
    isOutdated: false,
  };
  return findDifference(shownContent, expectedContent ?? null, path);
}

function findSurfaceDifferences(world: World, data: PlaybackData) {
  const session = world.getSession();
  const { widgetSnapshot, watchState, activity } = world.platform.surfaces.store.getState();
  const compare = (path: string, snapshot: PlaybackSnapshot | null, roomId: string | null) =>
    findSnapshotDifference(world, snapshot, { data, roomId, path });
  const availableIds = getVisiblePlayers(data).flatMap(({ id, isAvailable }) =>
    isAvailable ? id : [],
  );
  const { roomId } = getRoomSelection(session).store.getState();
  // An ended activity stays visible for a time, and the system accepts no update for it.
  const isActivityRunning = activity?.dismissAt === null;

  return [
    ...compare('widget', widgetSnapshot, getWidgetRoomId(session)),
    ...compare('watch', watchState.snapshot, availableIds.includes(roomId) ? roomId : null),
    ...findDifference(
      watchState.rooms.map(({ id }) => id),
      availableIds,
      'watch.rooms',
    ),
    ...(isActivityRunning ? compare('activity', activity.snapshot, activity.snapshot.roomId) : []),
  ];
}

/** The phone is heard exactly while the server plays on it unmuted. */
function findAudioDifference(world: World, data: PlaybackData) {
  const { playerId } = getPhoneStatusStore(world.getSession()).getState();
  const phone = data.players[playerId];
  const isPlaying = getNowPlaying(data, playerId)?.playbackState === 'playing';
  const shouldBeAudible = isPlaying && !phone.isMuted && phone.volume > 0;
  return findDifference(world.platform.audio.isAudible(), shouldBeAudible, 'phone.isAudible');
}

/** Compares the players and queues, the surfaces and the phone's audio with the server. */
export async function findPlaybackDifferences(world: World): Promise<string[]> {
  const serverData = await readServerData(world);
  const appData = world.getSession().playback.getState();
  return [
    ...findDifference(omitIgnoredFields(appData), omitIgnoredFields(serverData), 'playback'),
    ...findSurfaceDifferences(world, serverData),
    ...findAudioDifference(world, serverData),
  ];
}
