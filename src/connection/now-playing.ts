import type { ImageReference } from '../music-assistant/images';
import { joinArtistNames, type MediaItem } from '../music-assistant/media-item';
import type { Palette } from '../music-assistant/palette';
import type { PlaybackState, Player } from '../music-assistant/player';
import type { AudioFormat, Queue, QueueItem } from '../music-assistant/queue';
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

/** Decides which controls apply. `spoken` is a podcast episode or an audiobook. */
export type PlaybackKind = 'music' | 'live' | 'spoken' | 'external';

/** What a room plays, from its queue or an external source. Flat, so `useShallow` can compare it. */
export interface NowPlaying extends PositionAnchor {
  kind: PlaybackKind;
  title: string;
  artist: string;
  image: ImageReference | null;
  palette: Palette | null;
  mediaItem: MediaItem | null;
  /** The external source, or the radio station while it names a song. */
  sourceName: string | null;
  audioFormat: AudioFormat | null;
  playbackState: PlaybackState;
  canPlayPause: boolean;
  canSkipToNext: boolean;
  canSkipToPrevious: boolean;
  canSeek: boolean;
}

export function getQueueAnchor(data: PlaybackData, queue: Queue): PositionAnchor {
  return {
    elapsedSeconds: queue.elapsedSeconds,
    measuredAt: queue.elapsedMeasuredAt - data.clockOffsetMs,
    rate: queue.playbackState === 'playing' ? queue.playbackSpeed : 0,
    durationSeconds: queue.currentItem?.durationSeconds ?? null,
  };
}

function getPlaybackKind({ mediaItem, durationSeconds }: QueueItem): PlaybackKind {
  const mediaType = mediaItem?.mediaType;
  if (mediaType === 'podcast_episode' || mediaType === 'audiobook') return 'spoken';
  return mediaType === 'radio' && !durationSeconds ? 'live' : 'music';
}

/** The artists, the podcast of an episode, the authors of a book, or the artist that a station names. */
function describeCreator({ mediaItem, streamArtist }: QueueItem, kind: PlaybackKind): string {
  if (kind === 'live') return streamArtist ?? '';
  if (!mediaItem) return '';
  return kind === 'spoken' && mediaItem.album ? mediaItem.album.name : joinArtistNames(mediaItem);
}

function describeQueue(data: PlaybackData, leader: Player, queue: Queue): NowPlaying | null {
  const item = queue.currentItem;
  if (!item) return null;
  const kind = getPlaybackKind(item);
  const songTitle = kind === 'live' ? item.streamTitle : null;
  // The server reports no next item while a sleep timer ends with the current one.
  const hasNextItem = queue.nextItem !== null || (queue.currentIndex ?? 0) + 1 < queue.itemCount;
  const canSeek = leader.isAvailable && Boolean(item.durationSeconds);
  return {
    ...getQueueAnchor(data, queue),
    kind,
    title: songTitle ?? item.name,
    artist: describeCreator(item, kind),
    sourceName: songTitle === null ? null : item.name,
    audioFormat: item.audioFormat,
    image: item.image,
    palette: leader.currentMedia?.palette ?? null,
    mediaItem: item.mediaItem,
    playbackState: queue.playbackState,
    canPlayPause: leader.isAvailable,
    canSkipToNext: leader.isAvailable && hasNextItem,
    canSkipToPrevious: canSeek || (leader.isAvailable && Boolean(queue.currentIndex)),
    canSeek,
  };
}

function describeExternalSource(data: PlaybackData, leader: Player): NowPlaying | null {
  const media = leader.currentMedia;
  const source = leader.sources.find(({ id }) => id === leader.activeSourceId);
  const title = media?.title ?? source?.name;
  if (title === undefined) return null;
  return {
    kind: 'external',
    title,
    artist: media?.artist ?? '',
    image: media?.image ?? null,
    palette: media?.palette ?? null,
    mediaItem: null,
    sourceName: source?.name ?? null,
    audioFormat: null,
    playbackState: leader.playbackState,
    canPlayPause: source?.canPlayPause ?? false,
    canSkipToNext: source?.canSkip ?? false,
    canSkipToPrevious: source?.canSkip ?? false,
    canSeek: Boolean(source?.canSeek && media?.durationSeconds),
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
