import type { ItemRecord } from '@endleaf/contracts/item';
import { buffers, type SagaIterator } from 'redux-saga';
import { actionChannel, call, put, take } from 'typed-redux-saga';
import { listCleanupRecords } from '../../database/queries/cleanup.queries';
import { getItemState } from '../../database/queries/item.queries';
import { completeItemCleanup } from '../../database/repositories/item.repository';
import { getItemPasswordKey } from '../../domain/secret-keys';
import { getItemCacheDirectory, getItemFilePath } from '../../domain/storage-paths';
import { matchDatabaseChange } from '../../store/app.actions';
import type { AppServices } from '../app-services';
import { preferenceScopeRemoved } from '../preferences/preferences.slice';
import { removeUnusedCover } from './cover.service';
import { runWithItemFileLock } from './item-file-lock';

const BATCH_SIZE = 100;

/** Resolves to false, and removes nothing, when an import or a sync has restored the item. */
function removeItemData(
  services: AppServices,
  { id: itemId, fileHash }: ItemRecord,
): Promise<boolean> {
  const { fileStorage, secureStorage } = services.adapters;
  // The lock excludes an import of the same file, and the transaction excludes a sync.
  return runWithItemFileLock(fileHash, () =>
    services.database.write(async (context) => {
      const state = await getItemState(context.db, { itemId });
      if (state?.deleted) {
        await Promise.all([
          fileStorage.removePath({ path: getItemFilePath(state.record) }),
          fileStorage.removePath({ path: getItemCacheDirectory(itemId) }),
          secureStorage.removeValue({ key: getItemPasswordKey(itemId) }),
        ]);
        await removeUnusedCover(services, context, state.record.metadata.coverHash?.value);
      }
      await completeItemCleanup(context, { itemId });
      return state?.deleted === true;
    }),
  );
}

/** Removes the files, password and preferences of deleted items. */
export function* runItemCleanupSaga(services: AppServices): SagaIterator {
  const triggers = yield* actionChannel(matchDatabaseChange('items'), buffers.sliding(1));
  for (;;) {
    const records = yield* call(listCleanupRecords, services.database.db, { limit: BATCH_SIZE });
    for (const record of records) {
      if (yield* call(removeItemData, services, record))
        yield* put(preferenceScopeRemoved({ scope: record.id }));
    }
    if (records.length < BATCH_SIZE) yield* take(triggers);
  }
}
