import { useState } from 'react';
import { useDatabaseWrite } from '../../context/database-write.hooks';
import type { WriteContext } from '../../database/database.types';

/** Bounds each transaction, so that reads continue while thousands of items change. */
const BATCH_SIZE = 100;

export type ItemOperation = (
  context: WriteContext,
  target: { itemId: string; index: number },
) => Promise<void>;

export interface BulkWrite {
  /** Null while no write is running. */
  percent: number | null;
  /** Resolves to whether every batch committed. */
  writeItems: (operation: ItemOperation) => Promise<boolean>;
}

export function useBulkWrite(itemIds: readonly string[]): BulkWrite {
  const writeDatabase = useDatabaseWrite();
  const [percent, setPercent] = useState<number | null>(null);
  return {
    percent,
    async writeItems(operation) {
      let isCommitted = true;
      for (let offset = 0; isCommitted && offset < itemIds.length; offset += BATCH_SIZE) {
        setPercent((100 * offset) / itemIds.length);
        isCommitted = await writeDatabase(async (context) => {
          for (const [index, itemId] of itemIds.slice(offset, offset + BATCH_SIZE).entries()) {
            await operation(context, { itemId, index: offset + index });
          }
        });
      }
      setPercent(null);
      return isCommitted;
    },
  };
}
