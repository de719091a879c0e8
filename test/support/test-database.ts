import { createHash, randomUUID } from 'node:crypto';
import initializeSqlite from '@sqlite.org/sqlite-wasm';
import type { ItemFormat } from '@endleaf/contracts/item';
import type { MetadataValues, Provenance } from '@endleaf/contracts/metadata';
import { createWasmDatabaseDriver } from '../../dev/adapters/storage/wasm-database-driver';
import type {
  LibraryDatabase,
  WriteContext,
} from '../../frontend/src/shared/database/database.types';
import { openDatabase } from '../../frontend/src/shared/database/open-database';
import {
  insertItems,
  type InsertResult,
  type NewItem,
} from '../../frontend/src/shared/database/repositories/item.repository';

let sqlite: ReturnType<typeof initializeSqlite> | undefined;

export function createMemoryDatabaseDriver() {
  sqlite ??= initializeSqlite();
  return createWasmDatabaseDriver(sqlite.then(({ oo1 }) => new oo1.DB(':memory:')));
}

export function createFakeClock(initialTime = Date.UTC(2027, 0, 1)) {
  let time = initialTime;
  return { getTime: () => time, advanceTime: (durationMs: number) => void (time += durationMs) };
}

export function createTestDatabase(clock = createFakeClock()) {
  return openDatabase({
    databaseDriver: createMemoryDatabaseDriver(),
    clock,
    generateUuid: randomUUID,
  });
}

/** Inserts an item whose file hash derives from `fileName`, and returns its id. */
export async function insertTestItem(
  database: LibraryDatabase,
  {
    format = 'epub',
    provenance = 'embedded',
    fileName,
    ...values
  }: Partial<MetadataValues> & {
    title: string;
    format?: ItemFormat;
    provenance?: Provenance;
    fileName?: string;
  },
) {
  const originalFileName = fileName ?? `${values.title}.${format}`;
  const { itemId } = await database.write((context) =>
    insertItem(context, {
      format,
      fileHash: createHash('sha256').update(originalFileName).digest('hex'),
      sizeBytes: 1000,
      originalFileName,
      contentInfo: { parser: format, pageCount: null },
      patches: [{ provenance, values: { kind: 'book', ...values } }],
    }),
  );
  return itemId;
}

export async function insertItem(context: WriteContext, newItem: NewItem): Promise<InsertResult> {
  return (await insertItems(context, [newItem]))[0] as InsertResult;
}
