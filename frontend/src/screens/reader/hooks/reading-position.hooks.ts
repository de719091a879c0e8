import type { LocationChange, ReaderLocation } from '@endleaf/contracts/engine/reader';
import type { ReadingPosition } from '@endleaf/contracts/reading';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useDatabaseWrite } from '../../../shared/context/database-write.hooks';
import { useDeferredSave } from '../../../shared/context/deferred-save.hooks';
import { useServices } from '../../../shared/context/services.context';
import { getReadingPosition } from '../../../shared/database/queries/progress.queries';
import {
  saveReadingPosition,
  setReadStatus,
} from '../../../shared/database/repositories/progress.repository';
import type { JumpTarget } from '../modes/reading-mode';

const SCROLL_IDLE_DELAY_MS = 2000;
/** After this many page turns since a jump, the user is reading on and the way back is dropped. */
const RETURN_POINT_TURN_LIMIT = 5;

export type ReturnPoint = Pick<ReaderLocation, 'locator' | 'percent' | 'pageIndex'>;

export interface PositionTracker {
  location: ReaderLocation | null;
  /** Where the user was before the first of the recent jumps. */
  returnPoint: ReturnPoint | null;
  getCurrentLocator: () => string | null;
  recordLocationChange: (change: LocationChange) => void;
  goToReturnPoint: () => void;
  dismissReturnPoint: () => void;
  markFinished: () => void;
  flushPosition: () => Promise<boolean>;
}

interface PositionTrackerOptions {
  itemId: string;
  storedPosition: ReadingPosition | null;
  passageLocator: string | undefined;
  goTo: (target: JumpTarget) => void;
}

/** Tracks the location, and saves it when the user's own navigation changed it. */
export function useReadingPosition({
  itemId,
  storedPosition,
  passageLocator,
  goTo,
}: PositionTrackerOptions): PositionTracker {
  const { database, deviceId } = useServices();
  const navigation = useNavigation();
  const writeDatabase = useDatabaseWrite();
  const [location, setLocation] = useState<ReaderLocation | null>(null);
  const [returnPoint, setReturnPoint] = useState<ReturnPoint | null>(
    passageLocator === undefined ? null : storedPosition,
  );
  const tracked = useRef({
    location,
    // A reflow changes the reported locator but not this one, so repeated reflows do not drift.
    anchorLocator: passageLocator ?? storedPosition?.locator ?? null,
    savedLocator: storedPosition?.locator ?? null,
    turnCountSinceJump: 0,
    isReturning: false,
  }).current;

  const { scheduleSave, flushSave } = useDeferredSave(({ locator, percent }: ReaderLocation) => {
    tracked.savedLocator = locator;
    return writeDatabase((context) =>
      saveReadingPosition(context, { itemId, locator, percent, deviceId }),
    );
  }, SCROLL_IDLE_DELAY_MS);

  // Listening moves the stored position while this screen is covered.
  useEffect(() => {
    let coveredAt: ReturnType<typeof getReadingPosition> | null = null;
    async function followStoredPosition(): Promise<void> {
      if (!coveredAt) return;
      const [previous, current] = await Promise.all([
        coveredAt,
        getReadingPosition(database.db, { itemId }),
      ]);
      if (
        current?.locator &&
        current.locator !== previous?.locator &&
        current.locator !== tracked.savedLocator
      )
        goTo({ locator: current.locator });
    }
    const removeListeners = [
      navigation.addListener(
        'blur',
        () => (coveredAt = getReadingPosition(database.db, { itemId })),
      ),
      navigation.addListener('focus', () => void followStoredPosition()),
    ];
    return () => removeListeners.forEach((removeListener) => removeListener());
  }, [database, goTo, itemId, navigation, tracked]);

  function markFinished(): void {
    void flushSave();
    void writeDatabase((context) => setReadStatus(context, { itemId, status: 'finished' }));
  }

  function updateReturnPoint({ cause, location: nextLocation }: LocationChange): void {
    const previous = tracked.location;
    if (cause === 'turn' && ++tracked.turnCountSinceJump >= RETURN_POINT_TURN_LIMIT)
      setReturnPoint(null);
    if (cause !== 'jump' && cause !== 'link') return;
    if (previous && !tracked.isReturning && previous.locator !== nextLocation.locator) {
      const origin = { ...previous, locator: tracked.anchorLocator ?? previous.locator };
      // A link returns to its own page. Repeated scrubbing or searching returns to where it began.
      setReturnPoint((current) => (cause === 'link' ? origin : (current ?? origin)));
    }
    tracked.turnCountSinceJump = 0;
    tracked.isReturning = false;
  }

  return {
    location,
    returnPoint,
    getCurrentLocator: () => tracked.anchorLocator,
    recordLocationChange(change) {
      updateReturnPoint(change);
      tracked.location = change.location;
      setLocation(change.location);
      if (change.cause === 'layout') return;
      tracked.anchorLocator = change.location.locator;
      scheduleSave(change.location);
      if (change.cause !== 'scroll') void flushSave();
      if (change.location.isAtEnd && (change.cause === 'turn' || change.cause === 'scroll'))
        markFinished();
    },
    goToReturnPoint() {
      if (!returnPoint) return;
      tracked.isReturning = true;
      setReturnPoint(null);
      goTo({ locator: returnPoint.locator });
    },
    dismissReturnPoint: () => setReturnPoint(null),
    markFinished,
    flushPosition: flushSave,
  };
}
