import { useEffect, useMemo } from 'react';
import { useLatestValue } from './latest-value.hooks';
import { useServices } from './services.context';

export interface DeferredSave<Value> {
  /** Replaces the pending value and restarts the delay. */
  scheduleSave: (value: Value) => void;
  /** Saves the pending value, if any. Resolves to false when that fails, and keeps the value. */
  flushSave: () => Promise<boolean>;
}

/** Saves a value after `delayMs` without changes, on unmount, and when the app leaves the foreground. */
export function useDeferredSave<Value extends object>(
  saveValue: (value: Value) => Promise<boolean>,
  delayMs: number,
): DeferredSave<Value> {
  const { lifecycleMonitor } = useServices().adapters;
  const latestSaveValue = useLatestValue(saveValue);

  const controls = useMemo((): DeferredSave<Value> => {
    let pendingValue: Value | null = null;
    let newestValue: Value | null = null;
    let timer: ReturnType<typeof setTimeout> | undefined;
    async function flushSave(): Promise<boolean> {
      clearTimeout(timer);
      const value = pendingValue;
      pendingValue = null;
      if (value === null || (await latestSaveValue.current(value))) return true;
      if (value === newestValue) pendingValue = value;
      return false;
    }
    return {
      flushSave,
      scheduleSave(value) {
        pendingValue = newestValue = value;
        clearTimeout(timer);
        timer = setTimeout(() => void flushSave(), delayMs);
      },
    };
  }, [delayMs, latestSaveValue]);

  useEffect(() => {
    const unsubscribe = lifecycleMonitor.subscribe(
      ({ isForeground }) => isForeground || void controls.flushSave(),
    );
    return () => {
      unsubscribe();
      void controls.flushSave();
    };
  }, [controls, lifecycleMonitor]);

  return controls;
}
