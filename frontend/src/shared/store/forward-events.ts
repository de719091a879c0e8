import type { Dispatch } from '@reduxjs/toolkit';
import type { ChangeTopic, LibraryDatabase } from '../database/database.types';
import type { AppServices } from '../services/app-services';
import { appBackgrounded, appForegrounded, databaseChanged } from './app.actions';
import { databaseApi } from './database-api';
import { networkChanged } from './network.slice';

const MIN_INVALIDATION_INTERVAL_MS = 50;
const MAX_INVALIDATION_INTERVAL_MS = 1000;
/** Refetching items replaces every visible cell during an import, which slows the import. */
const MAX_ITEM_INVALIDATION_INTERVAL_MS = 3000;

/**
 * Invalidates queries immediately after a single write. While writes to a topic continue, as
 * during an import, the interval doubles, so that refetching does not compete with them.
 */
function forwardDatabaseChanges(database: LibraryDatabase, dispatch: Dispatch): () => void {
  const throttles = new Map<
    ChangeTopic,
    { timer: ReturnType<typeof setTimeout>; hasPendingChange: boolean }
  >();

  function publishTopics(topics: ChangeTopic[], intervalMs: number): void {
    for (const topic of topics) {
      const maxIntervalMs =
        topic === 'items' ? MAX_ITEM_INVALIDATION_INTERVAL_MS : MAX_INVALIDATION_INTERVAL_MS;
      const timer = setTimeout(() => {
        const hasPendingChange = throttles.get(topic)?.hasPendingChange;
        throttles.delete(topic);
        if (hasPendingChange) publishTopics([topic], Math.min(intervalMs * 2, maxIntervalMs));
      }, intervalMs);
      throttles.set(topic, { timer, hasPendingChange: false });
    }
    dispatch(databaseApi.util.invalidateTags(topics));
    dispatch(databaseChanged({ topics }));
  }

  const unsubscribe = database.subscribe((topics) => {
    const idleTopics = topics.filter((topic) => !throttles.has(topic));
    for (const topic of topics) {
      const throttle = throttles.get(topic);
      if (throttle) throttle.hasPendingChange = true;
    }
    if (idleTopics.length > 0) publishTopics(idleTopics, MIN_INVALIDATION_INTERVAL_MS);
  });
  return () => {
    unsubscribe();
    throttles.forEach(({ timer }) => clearTimeout(timer));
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
