import { useRef } from 'react';

/** A press can be reported shortly after its touch has ended. */
const RELEASE_DELAY_MS = 300;

interface TouchedValue<Value> {
  touchHandlers: Record<'onTouchStart' | 'onTouchEnd' | 'onTouchCancel', () => void>;
  /** Returns the current value for a press without a touch, such as a screen reader's. */
  getTouchedValue: () => Value;
}

/** Keeps the value that a cell had when a touch began, because a list can re-sort during the touch. */
export function useTouchedValue<Value>(value: Value): TouchedValue<Value> {
  const touchRef = useRef<{ value: Value } | null>(null);
  function releaseTouch(): void {
    const touch = touchRef.current;
    setTimeout(() => {
      if (touchRef.current === touch) touchRef.current = null;
    }, RELEASE_DELAY_MS);
  }
  return {
    touchHandlers: {
      onTouchStart: () => void (touchRef.current = { value }),
      onTouchEnd: releaseTouch,
      onTouchCancel: releaseTouch,
    },
    getTouchedValue: () => touchRef.current?.value ?? value,
  };
}
