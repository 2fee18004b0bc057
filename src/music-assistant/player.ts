import * as v from 'valibot';
import {
  allowMissing,
  createListSchema,
  optionalBoolean,
  optionalNumber,
  optionalString,
  stringList,
} from './decoding';
import { parseImageUrl } from './images';
import { mediaTypeSchema } from './media-item';
import { paletteSchema } from './palette';

const PLAYBACK_TARGET_TYPES = ['player', 'group', 'stereo_pair', 'multi_channel'];

export const playbackStateSchema = v.fallback(v.picklist(['idle', 'paused', 'playing']), 'idle');

export type PlaybackState = v.InferOutput<typeof playbackStateSchema>;

const currentMediaSchema = v.pipe(
  v.object({
    uri: optionalString,
    media_type: mediaTypeSchema,
    title: optionalString,
    artist: optionalString,
    album: optionalString,
    image_url: optionalString,
    palette: allowMissing(paletteSchema),
    duration: optionalNumber,
    queue_item_id: optionalString,
    elapsed_time: optionalNumber,
    elapsed_time_last_updated: optionalNumber,
  }),
  v.transform((wire) => ({
    uri: wire.uri,
    mediaType: wire.media_type,
    title: wire.title,
    artist: wire.artist,
    album: wire.album,
    image: wire.image_url === null ? null : parseImageUrl(wire.image_url),
    palette: wire.palette,
    durationSeconds: wire.duration,
    queueItemId: wire.queue_item_id,
    elapsedSeconds: wire.elapsed_time ?? 0,
    /** When `elapsedSeconds` was measured, in milliseconds on the server's clock. */
    elapsedMeasuredAt: (wire.elapsed_time_last_updated ?? 0) * 1000,
  })),
);

const sourceSchema = v.pipe(
  v.object({
    id: v.string(),
    name: v.string(),
    can_play_pause: optionalBoolean,
    can_seek: optionalBoolean,
    can_next_previous: optionalBoolean,
  }),
  v.transform((wire) => ({
    id: wire.id,
    name: wire.name,
    canPlayPause: wire.can_play_pause ?? false,
    canSeek: wire.can_seek ?? false,
    canSkip: wire.can_next_previous ?? false,
  })),
);

function hasControl(control: string | null): boolean {
  return control !== null && control !== 'none';
}

export const playerSchema = v.pipe(
  v.object({
    player_id: v.string(),
    name: v.string(),
    provider: optionalString,
    type: optionalString,
    icon: optionalString,
    available: optionalBoolean,
    enabled: optionalBoolean,
    hide_in_ui: optionalBoolean,
    hide_player_in_ui: stringList,
    needs_setup: optionalBoolean,
    private: optionalBoolean,
    legacy_ids: stringList,
    playback_state: playbackStateSchema,
    supported_features: stringList,
    volume_level: optionalNumber,
    volume_muted: optionalBoolean,
    group_volume: optionalNumber,
    powered: optionalBoolean,
    volume_control: optionalString,
    mute_control: optionalString,
    power_control: optionalString,
    synced_to: optionalString,
    active_group: optionalString,
    group_members: stringList,
    static_group_members: stringList,
    can_group_with: stringList,
    active_source: optionalString,
    source_list: createListSchema(sourceSchema),
    current_media: allowMissing(currentMediaSchema),
    sleep_timer_expires_at: optionalNumber,
    sleep_timer_mode: optionalString,
  }),
  v.transform((wire) => ({
    id: wire.player_id,
    /** Former ids, after the server merged players. */
    legacyIds: wire.legacy_ids,
    name: wire.name,
    provider: wire.provider,
    icon: wire.icon,
    /** True for a virtual player that stands for a group of speakers. */
    isGroup: wire.type === 'group',
    isAvailable: wire.available ?? false,
    isPrivate: wire.private === true,
    isHidden:
      wire.enabled === false ||
      !PLAYBACK_TARGET_TYPES.includes(wire.type ?? 'player') ||
      wire.hide_in_ui === true ||
      wire.hide_player_in_ui.includes('always') ||
      wire.needs_setup === true ||
      wire.private === true,
    playbackState: wire.playback_state,
    volume: wire.volume_level,
    groupVolume: wire.group_volume,
    isMuted: wire.volume_muted ?? false,
    isPowered: wire.powered ?? true,
    canSetVolume: hasControl(wire.volume_control),
    canMute: hasControl(wire.mute_control),
    canSetPower: hasControl(wire.power_control),
    canSetMembers: wire.supported_features.includes('set_members'),
    /** The player that this one follows. It may follow another in turn. */
    leaderId: wire.synced_to ?? wire.active_group,
    /** Includes the player itself when it leads an ad hoc group. Empty when it leads nothing. */
    memberIds: wire.group_members,
    staticMemberIds: wire.static_group_members,
    /** Player ids. Schema 28 also lists provider instance ids and `*`. */
    compatibleIds: wire.can_group_with,
    activeSourceId: wire.active_source,
    sources: wire.source_list,
    currentMedia: wire.current_media,
    stopsAtEndOfItem: wire.sleep_timer_mode === 'end_of_item',
    /** Milliseconds on the server's clock. */
    sleepTimerExpiresAt:
      wire.sleep_timer_expires_at === null ? null : wire.sleep_timer_expires_at * 1000,
  })),
);

export type Player = v.InferOutput<typeof playerSchema>;

/** Hides a player that the user's filter excludes. The server does not filter for administrators. */
export function applyPlayerFilter(player: Player, allowedIds: string[]): Player {
  const isAllowed =
    allowedIds.length === 0 ||
    [player.id, ...player.legacyIds].some((id) => allowedIds.includes(id));
  return isAllowed ? player : { ...player, isHidden: true };
}
