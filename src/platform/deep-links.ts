export interface DeepLinks {
  /** Also delivers the link that launched the app. Returns the unsubscribe function. */
  subscribe: (listener: (url: string) => void) => () => void;
}
