import { getNowPlaying } from '../../src/connection/now-playing';
import { getGroupSpeakers } from '../../src/connection/rooms';
import { getRoomSelection } from '../../src/connection/selected-room';
import type { Session } from '../../src/connection/session';
import { getSceneService } from '../../src/features/scenes/scene-service';
import type { RoomFilter } from './action-context';
import { findVisibleElements, getText, type Control } from './controls';
import type { World } from './world';

const MINI_PLAYER_BUTTON_NAMES = ['Play', 'Pause', 'Next'];

const getPlayers = (world: World) => Object.values(world.getSession().playback.getState().players);

/** Matches whole words, because the simulated user can rename the phone to one letter. */
const containsName = (text: string, name: string) =>
  new RegExp(`(?<!\\p{L})${RegExp.escape(name)}(?!\\p{L})`, 'u').test(text);

function findNamedRoomIds(world: World, text: string): string[] {
  return getPlayers(world).flatMap(({ id, name }) => (containsName(text, name) ? id : []));
}

/** The rooms that the control names, or else that the nearest card or row around it names. */
function findEnclosingRoomIds(world: World, { element }: Control): string[] {
  for (let ancestor: typeof element | null = element; ancestor; ancestor = ancestor.parent) {
    const roomIds = findNamedRoomIds(world, getText(ancestor));
    if (roomIds.length > 0) return roomIds;
  }
  return [];
}

function findPlayingRoomIds(world: World): string[] {
  const data = world.getSession().playback.getState();
  return Object.keys(data.players).filter(
    (id) => getNowPlaying(data, id)?.playbackState === 'playing',
  );
}

function findCheckedRoomIds(world: World): string[] {
  return findVisibleElements()
    .filter(({ props }) => props['aria-checked'] ?? props.accessibilityState?.checked)
    .flatMap((element) => findNamedRoomIds(world, getText(element)));
}

function findSceneRoomIds(world: World, { name }: Control): string[] {
  const { repository } = getSceneService(world.getSession(), world.platform);
  return [...repository.store.getState().values()]
    .flatMap(({ record: { scene } }) =>
      scene && name === `Apply ${scene.name}` ? scene.rooms : [],
    )
    .map(({ playerId }) => playerId);
}

/** The commands that take a room out of a group, or move the music that this group keeps. */
const REGROUPING_COMMAND_PATTERN =
  /^(players\/cmd\/(set_members|ungroup)|player_queues\/transfer)$/;

function getGroupIds({ playback }: Session, roomIds: string[]): string[] {
  const speakers = roomIds.flatMap((id) => getGroupSpeakers(playback.getState(), id));
  return [...roomIds, ...speakers.map(({ id }) => id)];
}

const createListFilter = (roomIds: string[]) => (roomId: string) => roomIds.includes(roomId);

/**
 * A scene and the speaker picker state a whole group. To form it they must release whichever rooms
 * are grouped with `roomIds` at each step, including those that another client has added since the
 * press. Any other command goes to `roomIds` alone.
 */
function createRegroupingFilter(session: Session, roomIds: string[]): RoomFilter {
  const groupedIds = new Set(getGroupIds(session, roomIds));
  return (roomId, command) => {
    for (const id of getGroupIds(session, roomIds)) groupedIds.add(id);
    const isRegrouping = REGROUPING_COMMAND_PATTERN.test(command);
    return isRegrouping ? groupedIds.has(roomId) : roomIds.includes(roomId);
  };
}

/**
 * A command from outside the app names one room and can wait for the connection, so it applies to
 * the group that the room has when the command is sent.
 */
export function createRemoteRoomFilter(world: World, targetId: string): RoomFilter {
  const session = world.getSession();
  const initialIds = getGroupIds(session, [targetId]);
  return (roomId) =>
    initialIds.includes(roomId) || getGroupIds(session, [targetId]).includes(roomId);
}

/**
 * Undo applies to the rooms of the action that offered it. It mutes a paused queue's speakers, and
 * those include any that has started to follow one of these rooms since.
 */
export function createUndoFilter(world: World, isIntendedRoom: RoomFilter): RoomFilter {
  const followerIds = new Set<string>();
  return (roomId, command) => {
    const leaderId = world.getSession().playback.getState().players[roomId]?.leaderId;
    if (leaderId && isIntendedRoom(leaderId, command)) followerIds.add(roomId);
    const isFollowerMute = command === 'players/cmd/volume_mute' && followerIds.has(roomId);
    return isFollowerMute || isIntendedRoom(roomId, command);
  };
}

/** Returns a test for the rooms that a user expects `control` to affect, as they are grouped now. */
export function createRoomFilter(world: World, control: Control): RoomFilter {
  const session = world.getSession();
  const { activeTab, sheets, modals, stacks } = world.getServices().navigator.store.getState();
  const sheet = sheets.at(-1);
  const currentRoomId = sheet?.params.roomId ?? getRoomSelection(session).store.getState().roomId;
  const namedRoomIds = findNamedRoomIds(world, control.name);
  const rootScreen = sheet || modals.length + stacks[activeTab].length > 0 ? null : activeTab;
  const createGroupFilter = (roomIds: string[]) => createListFilter(getGroupIds(session, roomIds));

  // Elsewhere a room's name in a control is a coincidence, as in the track "Kitchen Tape".
  if (namedRoomIds.length > 0 && /volume$|^(un)?mute/i.test(control.name)) {
    return createListFilter(namedRoomIds);
  }
  if (control.name === 'Pause all') return createListFilter(findPlayingRoomIds(world));
  if (modals.at(-1)?.name === 'saveQueue') return createListFilter([modals.at(-1).params.queueId]);
  if (sheet?.name === 'roomPicker') return createGroupFilter(namedRoomIds);
  if (control.name === 'Move to this phone') {
    return createGroupFilter([currentRoomId, ...findNamedRoomIds(world, 'This phone')]);
  }
  if (sheet?.name === 'transfer') return createGroupFilter([currentRoomId, ...namedRoomIds]);
  if (sheet?.name === 'speakerPicker') {
    const roomIds = [...getGroupIds(session, [currentRoomId]), ...findCheckedRoomIds(world)];
    return createRegroupingFilter(session, roomIds);
  }
  const sceneRoomIds = rootScreen === 'scenes' ? findSceneRoomIds(world, control) : [];
  if (sceneRoomIds.length > 0) return createRegroupingFilter(session, sceneRoomIds);
  const isInRoomList = rootScreen === 'rooms' && !MINI_PLAYER_BUTTON_NAMES.includes(control.name);
  return createGroupFilter(isInRoomList ? findEnclosingRoomIds(world, control) : [currentRoomId]);
}
