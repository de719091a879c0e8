import { miniSerializeError, type SerializedError } from '@reduxjs/toolkit';
import { type BaseQueryApi, createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { CHANGE_TOPICS, type QueryBuilder } from '../database/database.types';
import type { AppServices } from '../services/app-services';

/** Caches query results. Its tags are the change topics, which committed writes invalidate. */
export const databaseApi = createApi({
  reducerPath: 'database',
  baseQuery: fakeBaseQuery<SerializedError>(),
  tagTypes: CHANGE_TOPICS,
  keepUnusedDataFor: 10,
  endpoints: () => ({}),
});

type QueryFunction<Argument, Result> = (
  argument: Argument,
  api: BaseQueryApi,
) => Promise<{ data: Result } | { error: SerializedError }>;

/** Returns a `queryFn` that calls `query` with the app's services. */
export function wrapServiceQuery<Result, Argument = void>(
  query: (services: AppServices, argument: Argument) => Promise<Result>,
): QueryFunction<Argument, Result> {
  return async (argument, api) => {
    const services = api.extra as AppServices;
    try {
      return { data: await query(services, argument) };
    } catch (error) {
      services.adapters.crashReporter.reportError(error);
      return { error: miniSerializeError(error) };
    }
  };
}

/** Returns a `queryFn` that calls a function from `database/queries`. */
export function wrapDatabaseQuery<Result, Argument = void>(
  query: (db: QueryBuilder, argument: Argument) => Promise<Result>,
): QueryFunction<Argument, Result> {
  return wrapServiceQuery(({ database }, argument: Argument) => query(database.db, argument));
}
