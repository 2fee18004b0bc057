import { shallow } from 'zustand/shallow';
import type { Player } from '../music-assistant/player';
import { sendGroupVolume, sendMuted, sendPlayerVolume } from '../music-assistant/player-commands';
import { t } from '../text/translate';
import { updatePlayer, type PlaybackData } from './playback-state';
import { getGroupSpeakers, getLeader } from './rooms';
import { runCommand } from './run-command';
import type { Session } from './session';
import { defineSessionService } from './session-service';
import { createVolumeThrottle } from './volume-throttle';

/** How long after a change the server may still announce the volumes that preceded it. */
const EVENT_DELAY_MS = 3000;

type VolumeField = 'volume' | 'groupVolume';
type VolumesById = Record<string, number>;

interface VolumeChannel {
  throttle: ReturnType<typeof createVolumeThrottle>;
  /** The volumes since the user's last pause. An event with one of them may be an old event. */
  recentVolumes: Set<number | null>;
  changedAt: number;
}

const getVolumeState = defineSessionService(() => ({
  channels: new Map<string, VolumeChannel>(),
  /** By leader id: the volumes that a group is scaled from, and the result of the last scaling. */
  groupScalings: new Map<string, { initial: VolumesById; scaled: VolumesById }>(),
}));

function clampVolume(volume: number): number {
  return Math.min(100, Math.max(0, Math.round(volume) || 0));
}

function getChannel(session: Session, key: string): VolumeChannel {
  const { channels } = getVolumeState(session);
  const channel = channels.get(key) ?? {
    throttle: createVolumeThrottle(),
    recentVolumes: new Set(),
    changedAt: 0,
  };
  channels.set(key, channel);
  return channel;
}

function changeVolume(session: Session, playerId: string, field: VolumeField, volume: number) {
  const key = `${field}:${playerId}`;
  const channel = getChannel(session, key);
  if (Date.now() - channel.changedAt > EVENT_DELAY_MS) channel.recentVolumes.clear();
  channel.changedAt = Date.now();
  channel.recentVolumes.add(session.playback.getState().players[playerId]?.[field] ?? null);
  const isRepeated = channel.recentVolumes.has(volume);
  const sendVolume = field === 'volume' ? sendPlayerVolume : sendGroupVolume;

  return runCommand(session, {
    failureTitle: t('volume.changeFailed'),
    optimisticChange: {
      key,
      apply: (data) => updatePlayer(data, playerId, { [field]: volume }),
      isConfirmed: (data) => !isRepeated && data.players[playerId]?.[field] === volume,
    },
    send: (client) => channel.throttle(() => sendVolume(client, playerId, volume)),
  });
}

/** Returns null when the player has no volume control. */
export function getPlayerVolume(player: Player | undefined): number | null {
  return player?.canSetVolume ? (player.volume ?? (player.isGroup ? null : 0)) : null;
}

function getSpeakerVolumes(data: PlaybackData, roomId: string | null): VolumesById {
  const speakers = getGroupSpeakers(data, roomId);
  const volumes: VolumesById = {};
  for (const speaker of speakers) {
    const volume = getPlayerVolume(speaker);
    const isAudible = speaker.isAvailable && speaker.isPowered;
    if (volume !== null && (isAudible || speakers.length === 1)) volumes[speaker.id] = volume;
  }
  return volumes;
}

/** The volume of the loudest speaker in the room's group. Returns null when none has a volume. */
export function getGroupVolume(data: PlaybackData, roomId: string | null): number | null {
  const volumes = Object.values(getSpeakerVolumes(data, roomId));
  if (volumes.length > 0) return Math.max(...volumes);
  const leader = getLeader(data, roomId);
  return leader?.isGroup && leader.canSetVolume ? leader.groupVolume : null;
}

/** Sets one speaker's volume. Call it for every change: the commands are throttled. */
export function setPlayerVolume(session: Session, playerId: string, volume: number) {
  return changeVolume(session, playerId, 'volume', clampVolume(volume));
}

function scaleVolumes(volumes: VolumesById, groupVolume: number): VolumesById {
  const loudest = Math.max(...Object.values(volumes));
  return Object.fromEntries(
    Object.entries(volumes).map(([id, volume]) => [
      id,
      loudest === 0 ? groupVolume : Math.round((volume * groupVolume) / loudest),
    ]),
  );
}

/**
 * Scales the speakers of the room's group so that the loudest has `volume`. Consecutive calls scale
 * from the same initial volumes, so neither rounding nor a pass through 0 changes the proportions.
 */
export async function setGroupVolume(
  session: Session,
  roomId: string,
  volume: number,
): Promise<boolean> {
  const data = session.playback.getState();
  const leaderId = getLeader(data, roomId)?.id ?? roomId;
  const current = getSpeakerVolumes(data, roomId);
  if (Object.keys(current).length === 0) {
    return changeVolume(session, leaderId, 'groupVolume', clampVolume(volume));
  }

  const { groupScalings } = getVolumeState(session);
  const previous = groupScalings.get(leaderId);
  const initial = previous && shallow(previous.scaled, current) ? previous.initial : current;
  const scaled = scaleVolumes(initial, clampVolume(volume));
  groupScalings.set(leaderId, { initial, scaled });

  const results = await Promise.all(
    Object.entries(scaled)
      .filter(([id, speakerVolume]) => speakerVolume !== current[id])
      .map(([id, speakerVolume]) => setPlayerVolume(session, id, speakerVolume)),
  );
  return results.every(Boolean);
}

export function getMutableSpeakers(data: PlaybackData, roomId: string | null): Player[] {
  return getGroupSpeakers(data, roomId).filter((speaker) => speaker.canMute && speaker.isAvailable);
}

/** True when every speaker of the room's group is muted. Returns null when none can be muted. */
export function getGroupMuted(data: PlaybackData, roomId: string | null): boolean | null {
  const speakers = getMutableSpeakers(data, roomId);
  return speakers.length === 0 ? null : speakers.every((speaker) => speaker.isMuted);
}

export function setPlayerMuted(session: Session, playerId: string, isMuted: boolean) {
  return runCommand(session, {
    failureTitle: isMuted ? t('volume.muteFailed') : t('volume.unmuteFailed'),
    optimisticChange: {
      key: `muted:${playerId}`,
      apply: (data) => updatePlayer(data, playerId, { isMuted }),
      isConfirmed: (data) => data.players[playerId]?.isMuted === isMuted,
    },
    send: (client) => sendMuted(client, playerId, isMuted),
  });
}

export async function setGroupMuted(session: Session, roomId: string, isMuted: boolean) {
  const speakers = getMutableSpeakers(session.playback.getState(), roomId);
  const results = await Promise.all(speakers.map(({ id }) => setPlayerMuted(session, id, isMuted)));
  return results.every(Boolean);
}
