import { createChangeThrottle } from '../../../database/change-throttle';
import type { ChangeTopic, LibraryDatabase } from '../../../database/database.types';

const MIN_REFRESH_INTERVAL_MS = 250;
const MAX_REFRESH_INTERVAL_MS = 20_000;
/** Items that arrive further apart than this, such as downloads, each appear immediately. */
const REFRESH_RESET_DELAY_MS = 3000;

export interface ThrottledDatabase extends LibraryDatabase {
  flushChanges(): void;
}

/**
 * Reports the queue's library changes less often the longer they continue without a gap, because
 * each report replaces every visible cover. The user's own writes still refresh lists at once.
 */
export function createThrottledDatabase(database: LibraryDatabase): ThrottledDatabase {
  const throttle = createChangeThrottle({
    minIntervalMs: MIN_REFRESH_INTERVAL_MS,
    maxIntervalMs: MAX_REFRESH_INTERVAL_MS,
    resetDelayMs: REFRESH_RESET_DELAY_MS,
    onPublish: database.publishChanges,
  });
  return {
    ...database,
    async write(operation) {
      const libraryTopics = new Set<ChangeTopic>();
      const result = await database.write((context) =>
        operation({
          ...context,
          reportChange(...topics) {
            for (const topic of topics) {
              if (topic === 'importJobs') context.reportChange(topic);
              else libraryTopics.add(topic);
            }
          },
        }),
      );
      throttle.reportChanges([...libraryTopics]);
      return result;
    },
    flushChanges: () => database.publishChanges(throttle.takePendingTopics()),
  };
}
