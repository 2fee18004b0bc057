import type { NowPlaying } from '../../connection/now-playing';
import type { Palette } from '../../music-assistant/palette';
import type {
  PlaybackSnapshot,
  SnapshotColors,
  SnapshotTrack,
} from '../../platform/surface-messages';
import { createTint } from '../../ui/tint';

/** Three texts of this length fit ActivityKit's 4 KB in any script. */
const MAXIMUM_TEXT_LENGTH = 120;
const LONE_SURROGATE = /^[\uD800-\uDFFF]$/;

const NO_PALETTE: Palette = { background: null, primary: null, accent: null };
const colorsByPalette = new WeakMap<Palette, SnapshotColors>();

/** Counts code points. Swift's JSON decoder rejects a lone surrogate, so it is replaced. */
export function limitText(text: string): string {
  const codePoints = Array.from(text, (character) => character.replace(LONE_SURROGATE, '\uFFFD'));
  return codePoints.length <= MAXIMUM_TEXT_LENGTH
    ? codePoints.join('')
    : `${codePoints.slice(0, MAXIMUM_TEXT_LENGTH - 1).join('')}…`;
}

export function getSnapshotColors(palette: Palette = NO_PALETTE): SnapshotColors {
  const cachedColors = colorsByPalette.get(palette);
  if (cachedColors) return cachedColors;
  const { surface, secondarySurface, theme } = createTint(palette);
  const colors = {
    background: surface,
    secondaryBackground: secondarySurface,
    accent: theme.colors.accent,
  };
  colorsByPalette.set(palette, colors);
  return colors;
}

export function createSnapshotTrack(
  nowPlaying: NowPlaying,
  artworkFileName: string | null,
): SnapshotTrack {
  return {
    title: limitText(nowPlaying.title),
    artist: limitText(nowPlaying.artist),
    artworkFileName,
    isPlaying: nowPlaying.playbackState === 'playing',
    canPlayPause: nowPlaying.canPlayPause,
    canSkipToNext: nowPlaying.canSkipToNext,
    canSkipToPrevious: nowPlaying.canSkipToPrevious,
    elapsedSeconds: nowPlaying.elapsedSeconds,
    measuredAt: Math.round(nowPlaying.measuredAt),
    durationSeconds: nowPlaying.durationSeconds,
  };
}

/** Drops what changes by time alone, for a surface that shows no progress and has few updates. */
export function omitPosition(snapshot: PlaybackSnapshot | null) {
  if (!snapshot) return null;
  const { updatedAt, outdatedAt, track, ...content } = snapshot;
  return { ...content, track: track && { ...track, elapsedSeconds: 0, measuredAt: 0 } };
}

export function isSameContent(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
