import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** "Added within N days" changes without a write. */
const CLOCK_POLLING_INTERVAL_MS = 60_000;

/** Returns query options under which a covered screen neither refetches nor renders on writes. */
export function useFocusedQueryOptions(): {
  skip: boolean;
  refetchOnMountOrArgChange: boolean;
  pollingInterval: number;
} {
  return {
    skip: !useIsFocused(),
    refetchOnMountOrArgChange: true,
    pollingInterval: CLOCK_POLLING_INTERVAL_MS,
  };
}

/** Returns the last data that a query had, also while it is skipped or loads another argument. */
export function useRetainedData<Data>({ currentData }: { currentData?: Data }): Data | undefined {
  const [retainedData, setRetainedData] = useState(currentData);
  if (currentData === undefined) return retainedData;
  if (currentData !== retainedData) setRetainedData(currentData);
  return currentData;
}
