import type { Dispatch } from '@reduxjs/toolkit';
import { createChangeThrottle } from '../database/change-throttle';
import type { LibraryDatabase } from '../database/database.types';
import type { AppServices } from '../services/app-services';
import { appBackgrounded, appForegrounded, databaseChanged } from './app.actions';
import { databaseApi } from './database-api';
import { networkChanged } from './network.slice';

const MIN_INVALIDATION_INTERVAL_MS = 50;
const MAX_INVALIDATION_INTERVAL_MS = 1000;

/** Throttles invalidation, so that refetching does not compete with a series of writes. */
function forwardDatabaseChanges(database: LibraryDatabase, dispatch: Dispatch): () => void {
  const throttle = createChangeThrottle({
    minIntervalMs: MIN_INVALIDATION_INTERVAL_MS,
    maxIntervalMs: MAX_INVALIDATION_INTERVAL_MS,
    onPublish(topics) {
      dispatch(databaseApi.util.invalidateTags(topics));
      dispatch(databaseChanged({ topics }));
    },
  });
  const unsubscribe = database.subscribe(throttle.reportChanges);
  return () => {
    unsubscribe();
    throttle.takePendingTopics();
  };
}

/** Dispatches database, lifecycle and network events. Returns the unsubscribe function. */
export function forwardEvents({ adapters, database }: AppServices, dispatch: Dispatch): () => void {
  const unsubscribeFunctions = [
    forwardDatabaseChanges(database, dispatch),
    adapters.lifecycleMonitor.subscribe(({ isForeground }) =>
      dispatch(isForeground ? appForegrounded() : appBackgrounded()),
    ),
    adapters.networkMonitor.subscribe((state) => dispatch(networkChanged(state))),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
