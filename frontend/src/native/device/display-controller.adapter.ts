import type * as KeepAwake from 'expo-keep-awake';
import type { StatusBar, StatusBarProps } from 'react-native';
import type { DisplayController } from '../../shared/bridge/display-controller';

export function createNativeDisplayController({
  keepAwake,
  statusBar,
  navigationBar,
}: {
  keepAwake: Pick<typeof KeepAwake, 'activateKeepAwakeAsync' | 'deactivateKeepAwake'>;
  statusBar: Pick<typeof StatusBar, 'pushStackEntry' | 'popStackEntry'>;
  navigationBar: { setHidden(isHidden: boolean): void } | null;
}): DisplayController {
  let nextLockId = 0;
  let hiddenStatusBarEntry: StatusBarProps | null = null;
  return {
    acquireWakeLock() {
      const tag = `lock-${nextLockId++}`;
      // Both calls reject on Android while there is no activity, and then no window to keep on.
      const activation = keepAwake.activateKeepAwakeAsync(tag).catch(() => undefined);
      return () =>
        void activation.then(() => keepAwake.deactivateKeepAwake(tag)).catch(() => undefined);
    },
    setFullScreen({ isFullScreen }) {
      // A stack entry survives the re-rendering of `<StatusBar>` elements. `setHidden` would not.
      if (hiddenStatusBarEntry) statusBar.popStackEntry(hiddenStatusBarEntry);
      hiddenStatusBarEntry = isFullScreen ? statusBar.pushStackEntry({ hidden: true }) : null;
      navigationBar?.setHidden(isFullScreen);
    },
  };
}
