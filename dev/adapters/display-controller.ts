import type { DisplayController } from '@endleaf/frontend/src/shared/bridge/display-controller';

/** Mirrors its state in data attributes of `<html>`, where tests read it. */
export function createBrowserDisplayController(): DisplayController {
  const { dataset } = document.documentElement;
  const changeLockCount = (delta: number): void => {
    dataset.wakeLockCount = String(Number(dataset.wakeLockCount ?? 0) + delta);
  };
  return {
    acquireWakeLock() {
      changeLockCount(1);
      // The browser refuses the lock for a hidden tab.
      const sentinel = navigator.wakeLock.request().catch(() => null);
      return () => {
        changeLockCount(-1);
        void sentinel.then((lock) => lock?.release());
      };
    },
    setFullScreen({ isFullScreen }) {
      dataset.fullScreen = String(isFullScreen);
    },
  };
}
