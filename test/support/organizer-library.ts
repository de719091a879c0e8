import { createHash } from 'node:crypto';
import type { EmbeddedFields } from '@endleaf/contracts/engine/embedded-fields';
import type { ItemFormat } from '@endleaf/contracts/item';
import type { MetadataValues } from '@endleaf/contracts/metadata';
import type { LibraryDatabase } from '../../frontend/src/shared/database/database.types';
import { getItem } from '../../frontend/src/shared/database/queries/item.queries';
import { editItemValues } from '../../frontend/src/shared/database/repositories/item-edit.repository';
import { createFilePatches } from '../../frontend/src/shared/domain/metadata/file-patches';
import { organizeAllItems } from '../../frontend/src/shared/services/organizer/organize-items';
import { createFakeClock, createTestDatabase, insertItem } from './test-database';

/** A library that runs the organiser after every write, as the app's saga does. */
export async function createOrganizedLibrary() {
  const clock = createFakeClock();
  const database = await createTestDatabase(clock);
  const options = { isOrganizingEnabled: true };
  const write: LibraryDatabase['write'] = async (operation) => {
    clock.advanceTime(1000);
    const result = await database.write(operation);
    await organizeAllItems(database, options);
    return result;
  };
  return {
    database,
    options,
    write,
    async importFile(fileName: string, embedded: EmbeddedFields = {}) {
      const format = fileName.split('.').at(-1) as ItemFormat;
      const contentInfo = { parser: format, pageCount: 1 };
      const facts = { contentInfo, embedded, firstPages: [] };
      const { itemId } = await write((context) =>
        insertItem(context, {
          format,
          contentInfo,
          fileHash: createHash('sha256')
            .update(JSON.stringify([fileName, embedded]))
            .digest('hex'),
          sizeBytes: 1,
          originalFileName: fileName,
          patches: createFilePatches({ fileName, directoryNames: [], format, facts, ...options }),
        }),
      );
      return itemId;
    },
    editItem: (itemId: string, values: Partial<MetadataValues>) =>
      write((context) => editItemValues(context, { itemId, values })),
    getItem: async (itemId: string) => (await getItem(database.db, { itemId }))!,
    listRows: () =>
      database.db
        .selectFrom('items')
        .select(['id', 'title', 'authors', 'series', 'seriesKey', 'seriesIndex', 'inferredValues'])
        .where('deleted', '=', 0)
        .orderBy('id')
        .execute(),
  };
}
