import { useState } from 'react';
import { useLatestValue } from '../../../shared/context/latest-value.hooks';

/** Returns functions that never change identity and call the most recently rendered `callbacks`. */
export function useStableCallbacks<
  Callbacks extends Record<keyof Callbacks, (...parameters: never[]) => unknown>,
>(callbacks: Callbacks): Callbacks {
  const latestCallbacks = useLatestValue(callbacks);
  const [stableCallbacks] = useState(() =>
    Object.fromEntries(
      Object.keys(callbacks).map((name) => [
        name,
        (...parameters: never[]) => latestCallbacks.current[name as keyof Callbacks](...parameters),
      ]),
    ),
  );
  return stableCallbacks as unknown as Callbacks;
}
