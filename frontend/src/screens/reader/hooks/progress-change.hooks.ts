import { useEffect, useRef } from 'react';
import { useServices } from '../../../shared/context/services.context';

/** Returns a function that tells whether any position or read status was written since the mount. */
export function useProgressChangeCheck(): () => boolean {
  const { database } = useServices();
  const hasChangedRef = useRef(false);
  useEffect(
    () => database.subscribe((topics) => (hasChangedRef.current ||= topics.includes('progress'))),
    [database],
  );
  return () => hasChangedRef.current;
}
