import type { ImageReference } from '../music-assistant/images';
import { joinArtistNames, type MediaItem } from '../music-assistant/media-item';
import type { Palette } from '../music-assistant/palette';
import type { PlaybackState, Player } from '../music-assistant/player';
import type { Queue } from '../music-assistant/queue';
import type { PlaybackData } from './playback-state';
import { getActiveQueue, getLeader } from './rooms';

/** The position at one moment, from which any later position follows. */
export interface PositionAnchor {
  elapsedSeconds: number;
  /** Milliseconds on this device's clock. */
  measuredAt: number;
  /** Seconds of media per second. It is 0 unless the media is playing. */
  rate: number;
  durationSeconds: number | null;
}

/** What a room plays, from its queue or an external source. Flat, so `useShallow` can compare it. */
export interface NowPlaying extends PositionAnchor {
  title: string;
  artist: string;
  image: ImageReference | null;
  palette: Palette | null;
  mediaItem: MediaItem | null;
  playbackState: PlaybackState;
  canPlayPause: boolean;
  canSkipToNext: boolean;
}

function describeQueue(data: PlaybackData, leader: Player, queue: Queue): NowPlaying | null {
  const item = queue.currentItem;
  if (!item) return null;
  return {
    title: item.name,
    artist: item.mediaItem ? joinArtistNames(item.mediaItem) : '',
    image: item.image,
    palette: leader.currentMedia?.palette ?? null,
    mediaItem: item.mediaItem,
    playbackState: queue.playbackState,
    canPlayPause: leader.isAvailable,
    canSkipToNext: leader.isAvailable && queue.nextItem !== null,
    elapsedSeconds: queue.elapsedSeconds,
    measuredAt: queue.elapsedMeasuredAt - data.clockOffsetMs,
    rate: queue.playbackState === 'playing' ? queue.playbackSpeed : 0,
    durationSeconds: item.durationSeconds,
  };
}

function describeExternalSource(data: PlaybackData, leader: Player): NowPlaying | null {
  const media = leader.currentMedia;
  const source = leader.sources.find(({ id }) => id === leader.activeSourceId);
  const title = media?.title ?? source?.name;
  if (title === undefined) return null;
  return {
    title,
    artist: media?.artist ?? '',
    image: media?.image ?? null,
    palette: media?.palette ?? null,
    mediaItem: null,
    playbackState: leader.playbackState,
    canPlayPause: source?.canPlayPause ?? false,
    canSkipToNext: source?.canSkip ?? false,
    elapsedSeconds: media?.elapsedSeconds ?? 0,
    measuredAt: (media?.elapsedMeasuredAt ?? 0) - data.clockOffsetMs,
    rate: leader.playbackState === 'playing' ? 1 : 0,
    durationSeconds: media?.durationSeconds ?? null,
  };
}

export function getNowPlaying(data: PlaybackData, playerId: string | null): NowPlaying | null {
  const leader = getLeader(data, playerId);
  if (!leader) return null;
  const queue = getActiveQueue(data, playerId);
  return queue ? describeQueue(data, leader, queue) : describeExternalSource(data, leader);
}

export function getPositionSeconds(anchor: PositionAnchor, now: number): number {
  const secondsSinceAnchor = Math.max(0, now - anchor.measuredAt) / 1000;
  const position = anchor.elapsedSeconds + secondsSinceAnchor * anchor.rate;
  return Math.min(position, anchor.durationSeconds ?? Infinity);
}
