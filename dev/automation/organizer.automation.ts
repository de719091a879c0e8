import { hasOrganizerWork } from '@endleaf/frontend/src/shared/database/queries/organizer.queries';
import { selectIsOrganizingEnabled } from '@endleaf/frontend/src/shared/services/organizer/organizer.selectors';
import type { AppRuntime } from '@endleaf/frontend/src/shared/store/start-runtime';
import { waitUntil } from './wait-until';

const POLL_INTERVAL_MS = 4;

export interface OrganizerAutomation {
  /** Resolves once the background organiser has emptied its queue. Lookups may still be queued. */
  waitUntilIdle(): Promise<void>;
}

export function createOrganizerAutomation({ services, store }: AppRuntime): OrganizerAutomation {
  return {
    async waitUntilIdle() {
      const isOrganizingEnabled = selectIsOrganizingEnabled(store.getState());
      await waitUntil(
        async () => !(await hasOrganizerWork(services.database.db, { isOrganizingEnabled })),
        POLL_INTERVAL_MS,
      );
    },
  };
}
