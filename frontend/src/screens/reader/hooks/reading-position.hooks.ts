import type { LocationChange, ReaderLocation } from '@endleaf/contracts/engine/reader';
import type { ReadingPosition } from '@endleaf/contracts/reading';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useDatabaseWrite } from '../../../shared/context/database-write.hooks';
import { useDeferredSave } from '../../../shared/context/deferred-save.hooks';
import { useServices } from '../../../shared/context/services.context';
import { getReadingPosition } from '../../../shared/database/queries/progress.queries';
import {
  saveReadingPosition,
  setReadStatus,
} from '../../../shared/database/repositories/progress.repository';
import type { JumpTarget } from '../modes/reading-mode';
import type { ReturnPoint } from '../reader.preferences';
import { useRemotePositionOffer } from './remote-position.hooks';
import { useReturnPoint } from './return-point.hooks';

const SCROLL_IDLE_DELAY_MS = 2000;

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

function isReadingStep({ cause }: LocationChange): boolean {
  return cause === 'turn' || cause === 'scroll';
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
  const {
    returnPoint,
    recordJump,
    recordStep,
    isFollowingLink,
    persistReturnPoint,
    clearReturnPoint,
  } = useReturnPoint({ itemId, storedPosition, opensPassage: passageLocator !== undefined });
  const mutableState = useRef({
    location,
    // A reflow changes the reported locator but not this one, so repeated reflows do not drift.
    anchorLocator: passageLocator ?? storedPosition?.locator ?? null,
    savedLocator: storedPosition?.locator ?? null,
    // Set until the mode reports it, because a mode whose engine is restarting drops `goTo`.
    requestedLocator: null as string | null,
    isReturning: false,
  }).current;

  const { scheduleSave, flushSave } = useDeferredSave((change: LocationChange) => {
    const { locator, percent } = change.location;
    mutableState.savedLocator = locator;
    if (isReadingStep(change)) recordStep();
    persistReturnPoint(locator);
    return writeDatabase((context) =>
      saveReadingPosition(context, { itemId, locator, percent, deviceId }),
    );
  }, SCROLL_IDLE_DELAY_MS);

  const requestLocator = useCallback(
    (locator: string) => {
      mutableState.requestedLocator = locator;
      goTo({ locator });
    },
    [goTo, mutableState],
  );
  useRemotePositionOffer({ itemId, storedPosition, location, onAccept: requestLocator });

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
        current.locator !== mutableState.savedLocator
      )
        requestLocator(current.locator);
    }
    const removeListeners = [
      navigation.addListener(
        'blur',
        () => (coveredAt = getReadingPosition(database.db, { itemId })),
      ),
      navigation.addListener('focus', () => void followStoredPosition()),
    ];
    return () => removeListeners.forEach((removeListener) => removeListener());
  }, [database, itemId, navigation, requestLocator, mutableState]);

  function markFinished(): void {
    void flushSave();
    void writeDatabase((context) => setReadStatus(context, { itemId, status: 'finished' }));
  }

  function updateReturnPoint({ cause, location: nextLocation }: LocationChange): void {
    const previous = mutableState.location;
    if (cause !== 'jump' && cause !== 'link') return;
    if (previous && !mutableState.isReturning && previous.locator !== nextLocation.locator)
      recordJump({
        origin: {
          locator: mutableState.anchorLocator ?? previous.locator,
          percent: previous.percent,
          pageIndex: previous.pageIndex,
        },
        isLink: cause === 'link',
        isPersistent: mutableState.anchorLocator !== null,
      });
    mutableState.isReturning = false;
  }

  return {
    location,
    returnPoint,
    getCurrentLocator: () => mutableState.requestedLocator ?? mutableState.anchorLocator,
    recordLocationChange(change) {
      updateReturnPoint(change);
      mutableState.location = change.location;
      setLocation(change.location);
      if (change.cause === 'layout') return;
      mutableState.anchorLocator = change.location.locator;
      mutableState.requestedLocator = null;
      scheduleSave(change);
      // The first position starts the item, which must not rearrange the library as the reader closes.
      if (change.cause !== 'scroll' || mutableState.savedLocator === null) void flushSave();
      // Reading a linked endnote on the last page does not finish the item.
      if (change.location.isAtEnd && isReadingStep(change) && !isFollowingLink()) markFinished();
    },
    goToReturnPoint() {
      if (!returnPoint) return;
      mutableState.isReturning = true;
      clearReturnPoint();
      requestLocator(returnPoint.locator);
    },
    dismissReturnPoint: clearReturnPoint,
    markFinished,
    flushPosition: flushSave,
  };
}
