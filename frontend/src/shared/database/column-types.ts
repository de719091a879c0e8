/** SQLite has no boolean type. */
export type SqlBoolean = 0 | 1;

/** A record type with each boolean property stored as 0 or 1. */
export type StoredRow<Value> = {
  [Key in keyof Value]: Value[Key] extends boolean ? SqlBoolean : Value[Key];
};

export function encodeBoolean(value: boolean): SqlBoolean {
  return value ? 1 : 0;
}

export function decodeDeletedFlag<Row extends { deleted: SqlBoolean }>(
  row: Row,
): Omit<Row, 'deleted'> & { deleted: boolean } {
  return { ...row, deleted: row.deleted === 1 };
}
