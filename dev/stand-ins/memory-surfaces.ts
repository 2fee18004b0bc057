import { createStore } from 'zustand';
import type { AppLifecycle } from '../../src/platform/app-lifecycle';
import type { DeepLinks } from '../../src/platform/deep-links';
import type { ResolvedImageSource } from '../../src/platform/image';
import {
  SURFACE_MESSAGE_VERSION,
  type PlaybackSnapshot,
  type RemoteCommand,
  type WatchState,
} from '../../src/platform/surface-messages';
import type { CommandHandler, LiveActivity, Surfaces } from '../../src/platform/surfaces';

export interface SurfaceState {
  /** `dismissAt` is set once the activity has ended. */
  activity: { snapshot: PlaybackSnapshot; dismissAt: number | null } | null;
  widgetSnapshot: PlaybackSnapshot | null;
  watchState: WatchState | null;
  artworkFiles: Record<string, ResolvedImageSource>;
}

export type CommandFields = Pick<RemoteCommand, 'source' | 'action'> & Partial<RemoteCommand>;

/** The rule that the Swift and Kotlin views apply. */
export function showsOutdatedMarker(snapshot: PlaybackSnapshot, now = Date.now()): boolean {
  return snapshot.isOutdated || now >= snapshot.outdatedAt;
}

export function getVisibleActivity({ activity }: SurfaceState, now = Date.now()) {
  return activity && now < (activity.dismissAt ?? Infinity) ? activity.snapshot : null;
}

/** Keeps what each surface has received, and follows ActivityKit's rules on starting and ending. */
export function createMemorySurfaces(appLifecycle: AppLifecycle) {
  const store = createStore<SurfaceState>(() => ({
    activity: null,
    widgetSnapshot: null,
    watchState: null,
    artworkFiles: {},
  }));
  let handleCommand: CommandHandler | null = null;
  const heldDeliveries: (() => void)[] = [];
  let runningIntentCount = 0;

  const isRunning = () => store.getState().activity?.dismissAt === null;
  const showActivity = (snapshot: PlaybackSnapshot) =>
    store.setState({ activity: { snapshot, dismissAt: null } });

  const liveActivity: LiveActivity = {
    kind: 'liveActivity',
    isRunning: () => Promise.resolve(isRunning()),
    start(snapshot) {
      if (isRunning() || appLifecycle.isActive() || runningIntentCount > 0) showActivity(snapshot);
    },
    update(snapshot) {
      if (isRunning()) showActivity(snapshot);
    },
    end: (dismissAt) =>
      store.setState(({ activity }) => ({
        activity: activity && dismissAt > Date.now() ? { ...activity, dismissAt } : null,
      })),
  };

  const surfaces: Surfaces = {
    liveActivity,
    artwork: {
      async save(source, fileName) {
        await Promise.resolve();
        store.setState(({ artworkFiles }) => ({
          artworkFiles: { ...artworkFiles, [fileName]: source },
        }));
      },
      remove(fileName) {
        const { [fileName]: removed, ...artworkFiles } = store.getState().artworkFiles;
        store.setState({ artworkFiles });
      },
      clear: () => store.setState({ artworkFiles: {} }),
    },
    publishWidgetSnapshot: (widgetSnapshot) => store.setState({ widgetSnapshot }),
    publishWatchState: (watchState) => store.setState({ watchState }),
    subscribeToCommands(handler) {
      handleCommand = handler;
      for (const deliver of heldDeliveries.splice(0)) deliver();
      return () => void (handleCommand = null);
    },
  };

  /** Holds the command while no app is running. */
  async function sendCommandJson(commandJson: string): Promise<WatchState> {
    while (!handleCommand) await new Promise<void>((resolve) => heldDeliveries.push(resolve));
    return handleCommand(commandJson);
  }

  async function sendCommand(fields: CommandFields): Promise<WatchState> {
    const command = { version: SURFACE_MESSAGE_VERSION, sentAt: Date.now(), ...fields };
    const intentCount = fields.source === 'liveActivity' ? 1 : 0;
    runningIntentCount += intentCount;
    const reply = await sendCommandJson(JSON.stringify(command));
    runningIntentCount -= intentCount;
    return reply;
  }

  return { ...surfaces, store, sendCommand, sendCommandJson };
}

export type MemorySurfaces = ReturnType<typeof createMemorySurfaces>;

/** A link that is opened while no app is running is the next launch's link. */
export function createMemoryDeepLinks() {
  let listener: ((url: string) => void) | null = null;
  let launchUrl: string | null = null;

  const deepLinks: DeepLinks = {
    subscribe(nextListener) {
      listener = nextListener;
      if (launchUrl !== null) listener(launchUrl);
      launchUrl = null;
      return () => void (listener = null);
    },
  };

  function openLink(url: string) {
    if (listener) listener(url);
    else launchUrl = url;
  }

  return { ...deepLinks, openLink };
}
