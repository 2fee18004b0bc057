import { formGroup, runGroupChange } from '../../connection/group-change';
import { getFollowerIds } from '../../connection/group-compatibility';
import { playInRoom } from '../../connection/play-in-room';
import { setPowered } from '../../connection/power';
import { getRoomSelection } from '../../connection/selected-room';
import type { Session } from '../../connection/session';
import {
  getGroupVolume,
  getPlayerVolume,
  setGroupMuted,
  setGroupVolume,
  setPlayerMuted,
  setPlayerVolume,
} from '../../connection/volume';
import type { Player } from '../../music-assistant/player';
import { sendTransportCommand } from '../../music-assistant/player-commands';
import { t } from '../../text/translate';
import { planScene, type PlannedRoom } from './plan-scene';
import type { Scene } from './scene';

async function didAllSucceed(results: Promise<boolean>[]): Promise<boolean> {
  return (await Promise.all(results)).every(Boolean);
}

/** A speaker that is off may ignore a volume command. */
function powerOnRooms(session: Session, rooms: PlannedRoom[]): Promise<boolean> {
  const offRooms = rooms.filter(({ player }) => player.canSetPower && !player.isPowered);
  return didAllSucceed(offRooms.map(({ player }) => setPowered(session, player.id, true)));
}

async function groupRooms(session: Session, leader: Player, playerIds: string[]): Promise<boolean> {
  if (leader.isGroup) return true;
  const hasJoiningRooms = playerIds.some(
    (id) => id !== leader.id && !leader.memberIds.includes(id),
  );
  const playsOwnMusic = !leader.leaderId && leader.playbackState === 'playing';
  return runGroupChange(session, async (change) => {
    // A joining room would otherwise start the leader's old music at its own old volume.
    if (hasJoiningRooms && playsOwnMusic)
      await sendTransportCommand(change.client, leader.id, 'stop');
    if (!change.signal.aborted) await formGroup(change, leader.id, playerIds);
  });
}

/** Sets the volume first, so that unmuting cannot expose the old one. */
async function setRoomVolume(session: Session, { player, volume }: PlannedRoom): Promise<boolean> {
  const { id } = player;
  if (player.isGroup) {
    const hasVolume = getGroupVolume(session.playback.getState(), id) !== null;
    if (hasVolume && !(await setGroupVolume(session, id, volume))) return false;
    return setGroupMuted(session, id, false);
  }
  if (getPlayerVolume(player) !== null && !(await setPlayerVolume(session, id, volume)))
    return false;
  return player.canMute && player.isMuted ? setPlayerMuted(session, id, false) : true;
}

/** A group player goes first, so that a member's own volume in the scene overrides the group's. */
async function setRoomVolumes(session: Session, rooms: PlannedRoom[]): Promise<boolean> {
  const setVolumes = (isGroup: boolean) =>
    didAllSucceed(
      rooms
        .filter(({ player }) => player.isGroup === isGroup)
        .map((room) => setRoomVolume(session, room)),
    );
  return (await setVolumes(true)) && setVolumes(false);
}

/** Another client can regroup the rooms while their volumes are being set. */
function isGroupWithinScene(session: Session, leaderId: string, playerIds: string[]): boolean {
  const leader = session.playback.getState().players[leaderId];
  if (!leader || leader.leaderId) return false;
  return leader.isGroup || getFollowerIds(leader).every((id) => playerIds.includes(id));
}

/**
 * Groups the rooms, sets their volumes and starts the media, each after the server has confirmed the
 * step before. A step that fails shows a toast, and the later ones do not run.
 */
export async function applyScene(session: Session, scene: Scene): Promise<boolean> {
  function showFailure(detail: string) {
    session.toasts.showToast({ title: t('scenes.applyFailed', { name: scene.name }), detail });
    return false;
  }

  const { rooms, warnings } = planScene(session.playback.getState(), scene.rooms);
  const detail = warnings.join(' ');
  const leader = rooms[0]?.player;
  if (!leader) return showFailure(detail);

  const playerIds = rooms.map(({ player }) => player.id);
  const areRoomsReady =
    (await powerOnRooms(session, rooms)) &&
    (await groupRooms(session, leader, playerIds)) &&
    (await setRoomVolumes(session, rooms));
  if (!areRoomsReady) return false;
  if (!isGroupWithinScene(session, leader.id, playerIds))
    return showFailure(t('scenes.roomsRegrouped'));

  const isPlaying = await playInRoom(session, leader.id, {
    uris: [scene.media.uri],
    option: 'replace',
    isShuffled: scene.shuffle,
  });
  if (!isPlaying) return false;

  const { store, selectRoom } = getRoomSelection(session);
  if (!playerIds.includes(store.getState().roomId ?? '')) selectRoom(leader.id);
  if (warnings.length > 0) session.toasts.showToast({ title: t('scenes.roomsSkipped'), detail });
  return true;
}
