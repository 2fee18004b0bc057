import type { ResolvedImageSource } from './image';
import type { PlaybackSnapshot, WatchState } from './surface-messages';

/** The live activity on iOS, and its counterpart on Android, the media notification. */
export interface LiveActivity {
  kind: 'liveActivity' | 'mediaNotification';
  /** An iOS activity outlives the process that started it. */
  isRunning: () => Promise<boolean>;
  /** Updates the running activity or starts one. The system refuses a start from the background. */
  start: (snapshot: PlaybackSnapshot) => void;
  /** Has no effect when none is running, for example after the user dismissed it. */
  update: (snapshot: PlaybackSnapshot) => void;
  /** Stops all updates. An iOS activity stays visible until `dismissAt`. */
  end: (dismissAt: number) => void;
}

/** Image files that the live activity and the widget can read. */
export interface ArtworkStore {
  save: (source: ResolvedImageSource, fileName: string) => Promise<void>;
  remove: (fileName: string) => void;
  clear: () => void;
}

/** Receives the JSON of a `RemoteCommand`, which is not yet validated. It must not reject. */
export type CommandHandler = (commandJson: string) => Promise<WatchState>;

/** The system views outside the app that display playback. */
export interface Surfaces {
  liveActivity: LiveActivity;
  artwork: ArtworkStore;
  /** Null shows the widget's empty state and deletes the stored snapshot. */
  publishWidgetSnapshot: (snapshot: PlaybackSnapshot | null) => void;
  publishWatchState: (state: WatchState) => void;
  /** Also delivers the commands that arrived before the call. Returns the unsubscribe function. */
  subscribeToCommands: (handleCommand: CommandHandler) => () => void;
}
