import { getGroupSpeakers } from '../../src/connection/rooms';
import { getRoomSelection } from '../../src/connection/selected-room';
import { getSceneService } from '../../src/features/scenes/scene-service';
import { findVisibleElements, getText, type Control } from './controls';
import type { World } from './world';

const getPlayers = (world: World) => Object.values(world.getSession().playback.getState().players);

function findNamedRoomIds(world: World, text: string): string[] {
  return getPlayers(world).flatMap(({ id, name }) => (text.includes(name) ? id : []));
}

/** The rooms that the control names, or else that the nearest card or row around it names. */
function findEnclosingRoomIds(world: World, { element }: Control): string[] {
  for (let ancestor: typeof element | null = element; ancestor; ancestor = ancestor.parent) {
    const roomIds = findNamedRoomIds(world, getText(ancestor));
    if (roomIds.length > 0) return roomIds;
  }
  return [];
}

function findCheckedRoomIds(world: World): string[] {
  return findVisibleElements()
    .filter(({ props }) => props['aria-checked'] ?? props.accessibilityState?.checked)
    .flatMap((element) => findNamedRoomIds(world, getText(element)));
}

function findSceneRoomIds(world: World, { name }: Control): string[] {
  const { repository } = getSceneService(world.getSession(), world.platform);
  return [...repository.store.getState().values()]
    .flatMap(({ record: { scene } }) => (scene && name.includes(scene.name) ? scene.rooms : []))
    .map(({ playerId }) => playerId);
}

function findRoomIds(world: World, control: Control): string[] {
  const { activeTab, sheets, modals, stacks } = world.getServices().navigator.store.getState();
  const sheet = sheets.at(-1);
  const currentRoomId =
    sheet?.params.roomId ?? getRoomSelection(world.getSession()).store.getState().roomId;
  const namedRoomIds = findNamedRoomIds(world, control.name);
  const rootScreen = sheet || modals.length + stacks[activeTab].length > 0 ? null : activeTab;

  if (control.name === 'Pause all') return getPlayers(world).map(({ id }) => id);
  if (modals.at(-1)?.name === 'saveQueue') return [modals.at(-1).params.queueId];
  if (sheet?.name === 'transfer') return [currentRoomId, ...namedRoomIds];
  if (sheet?.name === 'speakerPicker') {
    return [currentRoomId, ...namedRoomIds, ...findCheckedRoomIds(world)];
  }
  const sceneRoomIds = rootScreen === 'scenes' ? findSceneRoomIds(world, control) : [];
  if (sceneRoomIds.length > 0) return sceneRoomIds;
  // Elsewhere a room's name in a control is a coincidence, as in the track "Kitchen Tape".
  if (namedRoomIds.length > 0 && /volume|mute/i.test(control.name)) return namedRoomIds;
  return rootScreen === 'rooms' ? findEnclosingRoomIds(world, control) : [currentRoomId];
}

/**
 * Returns a test for the rooms that a user expects `control` to affect. That includes their groups,
 * both at the press and when a later step runs, since another client can regroup them in between.
 */
export function createRoomFilter(world: World, control: Control): (roomId: string) => boolean {
  const { playback } = world.getSession();
  const roomIds = findRoomIds(world, control);
  const getGroupIds = () =>
    roomIds.flatMap((id) => getGroupSpeakers(playback.getState(), id).map((speaker) => speaker.id));
  const initialIds = [...roomIds, ...getGroupIds()];
  return (roomId) => initialIds.includes(roomId) || getGroupIds().includes(roomId);
}
