import { miniSerializeError } from '@reduxjs/toolkit';
import type { Plan } from '../../bridge/billing-client';
import { databaseApi } from '../../store/database-api';
import type { AppServices } from '../app-services';

export const { useListPlansQuery } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    listPlans: build.query<Plan[], void>({
      // An unreachable store is routine, so it is not reported as a crash.
      queryFn: (_argument, { extra }) =>
        (extra as AppServices).adapters.billingClient.getPlans().then(
          (data) => ({ data }),
          (error: unknown) => ({ error: miniSerializeError(error) }),
        ),
    }),
  }),
});
