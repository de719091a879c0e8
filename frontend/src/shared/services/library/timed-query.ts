import type { QueryBuilder } from '../../database/database.types';
import type { AtTime } from '../../database/queries/item-conditions';
import { wrapServiceQuery } from '../../store/database-api';

/**
 * Returns a `queryFn` that adds the clock's time to the argument. It holds the connection, so that
 * no write commits between the statements of `query`.
 */
export function wrapTimedQuery<Result, Argument extends AtTime<object>>(
  query: (db: QueryBuilder, argument: Argument) => Promise<Result>,
): ReturnType<typeof wrapServiceQuery<Result, Omit<Argument, 'now'>>> {
  return wrapServiceQuery(({ database, adapters }, argument: Omit<Argument, 'now'>) =>
    database.db
      .connection()
      .execute((db) => query(db, { ...argument, now: adapters.clock.getTime() } as Argument)),
  );
}
