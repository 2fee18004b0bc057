/**
 * The JSON that the app exchanges with the live activity, the widget and the watch. Swift and
 * Kotlin declare the same types, and `npm run check:native` compares them. Times are milliseconds
 * since the epoch.
 */

export const SURFACE_MESSAGE_VERSION = 1;

export interface SnapshotTrack {
  title: string;
  artist: string;
  /** A file of the `ArtworkStore`. Null until it is saved. */
  artworkFileName: string | null;
  isPlaying: boolean;
  canPlayPause: boolean;
  canSkipToNext: boolean;
  canSkipToPrevious: boolean;
  /** The position at `measuredAt`. */
  elapsedSeconds: number;
  measuredAt: number;
  durationSeconds: number | null;
}

/** `#rrggbb` colors. White text and `accent` are readable on both backgrounds. */
export interface SnapshotColors {
  background: string;
  secondaryBackground: string;
  accent: string;
}

/** One room, ready to display. It holds no server address and no credential. */
export interface PlaybackSnapshot {
  version: number;
  accountId: string;
  roomId: string;
  roomName: string;
  /** The deep link that opens the app at the room. */
  link: string;
  track: SnapshotTrack | null;
  /** 0 to 100. Null when the surface must offer no volume control. */
  volume: number | null;
  colors: SnapshotColors;
  /** The last contact with the server. */
  updatedAt: number;
  /** From this time the surface shows the outdated marker, with no help from the app. */
  outdatedAt: number;
  /** True when the marker applies already, because the connection is lost. */
  isOutdated: boolean;
}

export const REMOTE_ACTIONS = [
  'refresh',
  'selectRoom',
  'play',
  'pause',
  'next',
  'previous',
  'setVolume',
  'increaseVolume',
  'decreaseVolume',
] as const;

export const COMMAND_SOURCES = ['liveActivity', 'watch'] as const;

export interface RemoteCommand {
  version: number;
  source: (typeof COMMAND_SOURCES)[number];
  action: (typeof REMOTE_ACTIONS)[number];
  sentAt: number;
  /** Copied from the displayed snapshot. Only `refresh` needs neither id. */
  accountId?: string;
  roomId?: string;
  /** The argument of `setVolume`. */
  volume?: number;
}

export interface WatchRoom {
  id: string;
  name: string;
  isPlaying: boolean;
}

/** What the watch displays. It is also the reply to every `RemoteCommand`. */
export interface WatchState {
  version: number;
  /** Orders states, which reach the watch by two channels. */
  createdAt: number;
  accountId: string | null;
  /** Replaces the controls, for example while the server is unreachable. */
  notice: string | null;
  /** Why the command that this state answers did not run. */
  commandError: string | null;
  snapshot: PlaybackSnapshot | null;
  rooms: WatchRoom[];
}
