import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from './services.context';

/** "Added within N days" changes without a write. */
const CLOCK_POLLING_INTERVAL_MS = 60_000;
/** Lets the reader draw its page before the covered screen renders. */
const COVERED_REFRESH_DELAY_MS = 250;
const COVERED_REFRESH_DURATION_MS = 750;

/**
 * Returns true for a moment after a covered screen's items have moved, so that it shows the new
 * order when it is uncovered instead of changing under the user's finger.
 */
function useCoveredRefresh(isFocused: boolean): boolean {
  const { database } = useServices();
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const [phase, setPhase] = useState<'idle' | 'pending' | 'refreshing'>('idle');

  useEffect(() => {
    if (isFocused) return undefined;
    return database.subscribe((topics) => {
      if (!topics.includes('listOrder')) return;
      const state = navigation.getState();
      const isInactiveTab = state?.type === 'tab' && state.routes[state.index]?.key !== routeKey;
      if (!isInactiveTab) setPhase('pending');
    });
  }, [database, isFocused, navigation, routeKey]);

  useEffect(() => {
    if (phase === 'idle') return undefined;
    const timer =
      phase === 'pending'
        ? setTimeout(() => setPhase('refreshing'), COVERED_REFRESH_DELAY_MS)
        : setTimeout(() => setPhase('idle'), COVERED_REFRESH_DURATION_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  return phase === 'refreshing';
}

/** Returns query options under which a covered screen ignores page turns, imports and syncs. */
export function useFocusedQueryOptions(): {
  skip: boolean;
  refetchOnMountOrArgChange: boolean;
  pollingInterval: number;
} {
  const isFocused = useIsFocused();
  const isRefreshing = useCoveredRefresh(isFocused);
  return {
    skip: !isFocused && !isRefreshing,
    refetchOnMountOrArgChange: true,
    pollingInterval: CLOCK_POLLING_INTERVAL_MS,
  };
}

interface DisplayedQueryState<Data> {
  /** The last data that the query had, also while it is skipped or loads another argument. */
  data?: Data;
  isError: boolean;
}

/** A `selectFromResult` that omits the request's status, which changes twice in every fetch. */
export function selectDisplayedState<Data>({
  data,
  isError,
}: DisplayedQueryState<Data>): DisplayedQueryState<Data> {
  return { data, isError };
}
