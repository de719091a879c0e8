import { useEffect, useState } from 'react';
import { useServices } from './services.context';
import type { QueryBuilder } from '../database/database.types';

export type QuerySnapshot<Value> =
  { state: 'loading' } | { state: 'failed'; retry: () => void } | { state: 'loaded'; value: Value };

/** Runs a query once. Unlike a cached query, it is never stale and a page turn does not repeat it. */
export function useQuerySnapshot<Value>(
  query: (db: QueryBuilder, options: { itemId: string }) => Promise<Value>,
  itemId: string,
): QuerySnapshot<Value> {
  const { database, adapters } = useServices();
  const [snapshot, setSnapshot] = useState<QuerySnapshot<Value>>({ state: 'loading' });

  useEffect(() => {
    function runQuery(): void {
      query(database.db, { itemId }).then(
        (value) => setSnapshot({ state: 'loaded', value }),
        (error: unknown) => {
          adapters.crashReporter.reportError(error);
          setSnapshot({ state: 'failed', retry: runQuery });
        },
      );
    }
    runQuery();
  }, [adapters, database, itemId, query]);

  return snapshot;
}
