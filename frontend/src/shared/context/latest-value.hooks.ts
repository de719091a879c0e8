import { type RefObject, useLayoutEffect, useRef } from 'react';

/** Returns a ref to the most recently rendered `value`, for callbacks that must stay stable. */
export function useLatestValue<Value>(value: Value): Readonly<RefObject<Value>> {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
}
