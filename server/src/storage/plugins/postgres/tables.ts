import { type Generated, type Kysely, type RawBuilder, sql } from 'kysely';
import type {
  AccountRow,
  CatalogRow,
  CounterRow,
  RecordRow,
  SessionRow,
  SignInCodeRow,
  SubscriptionRow,
} from '../../data-store';

export interface Tables {
  accounts: { [Column in keyof AccountRow]: Generated<AccountRow[Column]> };
  blobRemovals: { storageKey: string; dueAt: number };
  catalogEntries: CatalogRow;
  counters: CounterRow;
  records: RecordRow & { accountId: string };
  sessions: SessionRow;
  signInCodes: SignInCodeRow;
  subscriptions: SubscriptionRow;
}

export type Database = Kysely<Tables>;

/** Binds a list as one parameter, so the statement is the same for any length, including zero. */
export function matchAny(values: string[]): RawBuilder<string> {
  return sql<string>`ANY(${values}::text[])`;
}
