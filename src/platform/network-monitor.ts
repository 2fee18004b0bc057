export type ConnectionType = 'wifi' | 'ethernet' | 'cellular' | 'other' | 'none' | 'unknown';

export interface NetworkMonitor {
  getConnectionType: () => ConnectionType;
  /**
   * Calls `listener` when the device changes networks, also between two of the same type.
   * Returns a function that removes it.
   */
  subscribe: (listener: (connectionType: ConnectionType) => void) => () => void;
}
