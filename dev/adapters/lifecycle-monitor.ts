import type { LifecycleMonitor } from '@endleaf/frontend/src/shared/bridge/lifecycle-monitor';

const listeners = new Set<(state: { isForeground: boolean }) => void>();

export function setForeground(isForeground: boolean): void {
  listeners.forEach((listener) => listener({ isForeground }));
}

export function createBrowserLifecycleMonitor(): LifecycleMonitor {
  document.addEventListener('visibilitychange', () => setForeground(!document.hidden));
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
