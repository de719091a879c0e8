import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { usePreferences } from '../../../shared/context/preferences.hooks';
import { useServices } from '../../../shared/context/services.context';
import { displayPreferences } from '../../../shared/services/preferences/general.preferences';

/** Applies the keep-awake and full-screen settings while the reader is focused. */
export function useReaderDisplay(): void {
  const { displayController } = useServices().adapters;
  const { keepsScreenAwake, isFullScreen } = usePreferences(displayPreferences).values;

  useFocusEffect(
    useCallback(
      () => (keepsScreenAwake ? displayController.acquireWakeLock() : undefined),
      [displayController, keepsScreenAwake],
    ),
  );

  // The system bars do not follow the reader's bars: on Android, each change would reflow the page.
  useFocusEffect(
    useCallback(() => {
      displayController.setFullScreen({ isFullScreen });
      return () => displayController.setFullScreen({ isFullScreen: false });
    }, [displayController, isFullScreen]),
  );
}
