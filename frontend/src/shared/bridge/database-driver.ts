export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  parameters: readonly SqlValue[];
}

/** One SQLite connection with FTS5. The caller serialises statements and transactions. */
export interface DatabaseDriver {
  /** Runs one statement and returns its rows. Use `RETURNING` to learn what a write changed. */
  executeStatement(statement: SqlStatement): Promise<unknown[]>;
}
