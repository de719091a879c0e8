import type { ReadingPosition } from '@endleaf/contracts/reading';
import { useRef, useState } from 'react';
import { usePreferences } from '../../../shared/context/preferences.hooks';
import { type ReturnPoint, returnPointPreferences } from '../reader.preferences';

/** After this many page turns or scroll pauses since a jump, the return point expires. */
const MAX_STEP_COUNT = 5;

interface Jump {
  origin: ReturnPoint;
  isLink: boolean;
  /** False for the start of an unread item, which is not worth offering after a reopening. */
  isPersistent: boolean;
}

export interface ReturnPointTracker {
  returnPoint: ReturnPoint | null;
  recordJump: (jump: Jump) => void;
  recordStep: () => void;
  /** Whether the return point is the page of a link that the user followed. */
  isFollowingLink: () => boolean;
  /** Call when `savedLocator` replaces the stored position. */
  persistReturnPoint: (savedLocator: string) => void;
  clearReturnPoint: () => void;
}

/** Keeps the position that a jump replaced, also after the reader or the app closes. */
export function useReturnPoint({
  itemId,
  storedPosition,
  opensPassage,
}: {
  itemId: string;
  storedPosition: ReadingPosition | null;
  opensPassage: boolean;
}): ReturnPointTracker {
  const { values, hasOverride, changeValues, resetValues } = usePreferences(
    returnPointPreferences,
    itemId,
  );
  const [returnPoint, setReturnPoint] = useState<ReturnPoint | null>(() => {
    if (!storedPosition) return null;
    const { locator, percent } = storedPosition;
    if (values.savedLocator === locator) return values.returnPoint;
    return opensPassage ? { locator, percent } : null;
  });
  const mutableState = useRef({
    returnPoint,
    stepCount: 0,
    isLink: false,
    isPersistent: true,
  }).current;

  function clearReturnPoint(): void {
    mutableState.returnPoint = null;
    setReturnPoint(null);
    if (hasOverride) resetValues();
  }

  return {
    returnPoint,
    recordJump({ origin, isLink, isPersistent }) {
      mutableState.stepCount = 0;
      // A link returns to its own page. Repeated scrubbing or searching returns to where it began.
      if (mutableState.returnPoint && !isLink) return;
      Object.assign(mutableState, { returnPoint: origin, isLink, isPersistent });
      setReturnPoint(origin);
    },
    recordStep() {
      if (++mutableState.stepCount >= MAX_STEP_COUNT) clearReturnPoint();
    },
    isFollowingLink: () => mutableState.returnPoint !== null && mutableState.isLink,
    persistReturnPoint(savedLocator) {
      if (mutableState.returnPoint && mutableState.isPersistent)
        changeValues({ returnPoint: mutableState.returnPoint, savedLocator });
    },
    clearReturnPoint,
  };
}
