import type { DatabaseDriver } from '../bridge/database-driver';

/** Returns the database file to its state before the first migration. */
export async function eraseDatabase(driver: DatabaseDriver): Promise<void> {
  const executeSql = (sql: string): Promise<unknown[]> =>
    driver.executeStatement({ sql, parameters: [] });
  // Dropping a virtual table also drops its shadow tables.
  const tables = (await executeSql(
    "SELECT name FROM pragma_table_list WHERE schema = 'main' AND type IN ('table', 'virtual') AND name NOT GLOB 'sqlite_*'",
  )) as { name: string }[];
  for (const { name } of tables) await executeSql(`DROP TABLE "${name}"`);
  await executeSql('PRAGMA user_version = 0');
  await executeSql('VACUUM');
  await executeSql('PRAGMA wal_checkpoint(TRUNCATE)');
}
