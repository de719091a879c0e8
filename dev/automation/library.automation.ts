import { computeItemId, type ItemFormat } from '@endleaf/contracts/item';
import type { ItemKind, MetadataValues } from '@endleaf/contracts/metadata';
import type { WriteContext } from '@endleaf/frontend/src/shared/database/database.types';
import type { ItemState } from '@endleaf/frontend/src/shared/database/queries/item.queries';
import { saveAnnotation } from '@endleaf/frontend/src/shared/database/repositories/annotation.repository';
import { replaceRows } from '@endleaf/frontend/src/shared/database/repositories/bulk-statements';
import { storeItemStates } from '@endleaf/frontend/src/shared/database/repositories/item-projection';
import { applyMetadataPatches } from '@endleaf/frontend/src/shared/domain/metadata/metadata-patch';
import { organizeAllItems } from '@endleaf/frontend/src/shared/services/organizer/organize-items';
import { editItemValues } from '@endleaf/frontend/src/shared/database/repositories/item-edit.repository';
import type { AppRuntime } from '@endleaf/frontend/src/shared/store/start-runtime';
import { millisecondsInDay } from 'date-fns/constants';

const BATCH_SIZE = 1000;
const FORMATS_BY_KIND: Record<ItemKind, ItemFormat> = {
  book: 'epub',
  comic: 'cbz',
  document: 'pdf',
};

/** An item that has database rows but no file. */
export interface ItemSeed extends Partial<MetadataValues> {
  title: string;
  /** Days since the item was added and, with `percent`, last opened. */
  ageDays?: number;
  /** 100 marks the item as finished. */
  percent?: number;
  noteText?: string;
}

export interface LibraryAutomation {
  /** Resolves to the ids of the items once they are organised. */
  seedItems(seeds: readonly ItemSeed[]): Promise<string[]>;
  /** Resolves to the milliseconds from a user's edit until the library is organised again. */
  measureEdit(edit: Parameters<typeof editItemValues>[1]): Promise<number>;
}

function createItemState(
  context: WriteContext,
  { ageDays = 0, percent, noteText, kind = 'book', ...values }: ItemSeed,
): ItemState {
  const importId = context.generateUuid();
  const fileHash = importId.replaceAll('-', '').repeat(2);
  const format = FORMATS_BY_KIND[kind];
  const addedAt = Math.round(context.now - ageDays * millisecondsInDay);
  const patches = [{ provenance: 'embedded' as const, values: { kind, ...values } }];
  return {
    deleted: false,
    inferredValues: {},
    record: {
      id: computeItemId(fileHash),
      format,
      fileHash,
      sizeBytes: 1_000_000,
      originalFileName: `${values.title}.${format}`,
      contentInfo: { parser: format, pageCount: null },
      metadata: applyMetadataPatches({ metadata: {}, patches, isLocked: false, now: addedAt }),
      metadataLock: { isLocked: false, updatedAt: 0 },
      originKeys: [],
      importIds: [importId],
      deletedImportIds: [],
      addedAt,
      lastOpenedAt: percent === undefined ? null : addedAt,
      updatedAt: addedAt,
    },
  };
}

/** Stores up to 1,000 items and returns their ids. */
export async function storeItemSeeds(
  context: WriteContext,
  seeds: readonly ItemSeed[],
): Promise<string[]> {
  const items = seeds.map((seed) => {
    const state = createItemState(context, seed);
    return { ...seed, state, itemId: state.record.id, updatedAt: state.record.addedAt };
  });
  await storeItemStates(
    context,
    items.map(({ state }) => state),
  );
  const openedItems = items.filter(({ percent }) => percent !== undefined);
  await replaceRows(
    context.db,
    'readingPositions',
    openedItems.map(({ itemId, updatedAt, percent = 0 }) => ({
      itemId,
      updatedAt,
      percent,
      locator: '',
      deviceId: 'seed',
    })),
  );
  await replaceRows(
    context.db,
    'readStatuses',
    openedItems.map(({ itemId, updatedAt, percent }) => ({
      itemId,
      updatedAt,
      status: percent === 100 ? ('finished' as const) : ('reading' as const),
    })),
  );
  for (const { itemId, noteText, title } of items) {
    if (noteText === undefined) continue;
    const anchor = { locator: '1', percent: 0, sectionLabel: '', quote: title };
    await saveAnnotation(context, {
      ...anchor,
      id: context.generateUuid(),
      itemId,
      noteText,
      colour: 'yellow',
    });
  }
  return items.map(({ itemId }) => itemId);
}

export function createLibraryAutomation({ services: { database } }: AppRuntime): LibraryAutomation {
  return {
    async seedItems(seeds) {
      const itemIds: string[] = [];
      for (let offset = 0; offset < seeds.length; offset += BATCH_SIZE) {
        itemIds.push(
          ...(await database.write((context) =>
            storeItemSeeds(context, seeds.slice(offset, offset + BATCH_SIZE)),
          )),
        );
      }
      await organizeAllItems(database);
      return itemIds;
    },
    async measureEdit(edit) {
      const startTime = performance.now();
      await database.write((context) => editItemValues(context, edit));
      await organizeAllItems(database);
      return performance.now() - startTime;
    },
  };
}
