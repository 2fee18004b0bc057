export interface AppLifecycle {
  /** True while the app is visible and receives input. A system prompt makes it false on iOS. */
  isActive: () => boolean;
  /** Calls `listener` on each change. Returns a function that removes it. */
  subscribe: (listener: (isActive: boolean) => void) => () => void;
}
