export interface NetworkState {
  isOnline: boolean;
  /** True on mobile data and other connections that the system marks as expensive. */
  isMetered: boolean;
}

export interface NetworkMonitor {
  getState(): Promise<NetworkState>;
  /** Returns the unsubscribe function. */
  subscribe(listener: (state: NetworkState) => void): () => void;
}
