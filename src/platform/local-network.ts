export type LocalNetworkAccess = 'granted' | 'denied' | 'unknown';

/** A service that multicast DNS has resolved. */
export interface DiscoveredService {
  name: string;
  /** IPv4 addresses first. */
  addresses: string[];
  port: number;
  attributes: Record<string, string>;
}

export interface LocalNetwork {
  /** Shows the system's prompt if it is unanswered. iOS can resolve to `unknown` while it is open. */
  requestAccess: () => Promise<LocalNetworkAccess>;
  /** Like `requestAccess`, but never prompts on Android. iOS has no check without the prompt. */
  checkAccess: () => Promise<LocalNetworkAccess>;
  /**
   * Browses `_<type>._tcp` and calls `listener` with the whole list after each change. The type must
   * be in `NSBonjourServices`. Returns a function that stops browsing.
   */
  discoverServices: (type: string, listener: (services: DiscoveredService[]) => void) => () => void;
  /** Opens this app's page in the system settings, where access is granted. */
  openSettings: () => void;
}
