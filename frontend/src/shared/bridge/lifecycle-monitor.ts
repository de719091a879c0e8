export interface LifecycleMonitor {
  /** Calls `listener` on each move to or from the foreground. Returns the unsubscribe function. */
  subscribe(listener: (state: { isForeground: boolean }) => void): () => void;
}
