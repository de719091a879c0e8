import { computeItemId, type ItemFormat } from '@endleaf/contracts/item';
import type { ItemKind, MetadataValues } from '@endleaf/contracts/metadata';
import type { WriteContext } from '@endleaf/frontend/src/shared/database/database.types';
import type { ItemState } from '@endleaf/frontend/src/shared/database/queries/item.queries';
import { listRadarItems } from '@endleaf/frontend/src/shared/database/queries/radar.queries';
import { storeAnnotations } from '@endleaf/frontend/src/shared/database/repositories/annotation.repository';
import { storeItemStates } from '@endleaf/frontend/src/shared/database/repositories/item-projection';
import { applyMetadataPatches } from '@endleaf/frontend/src/shared/domain/metadata/metadata-patch';
import { writeAnnotationExport } from '@endleaf/frontend/src/shared/services/notes/annotation-export.service';
import { organizeAllItems } from '@endleaf/frontend/src/shared/services/organizer/organize-items';
import { editItemValues } from '@endleaf/frontend/src/shared/database/repositories/item-edit.repository';
import type { AppRuntime } from '@endleaf/frontend/src/shared/store/start-runtime';
import { millisecondsInDay } from 'date-fns/constants';
import { replaceRows } from '../../frontend/src/shared/database/bulk-statements';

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

type NoteSeed = Record<'itemId' | 'quote' | 'noteText', string>;

export interface LibraryAutomation {
  /** Resolves to the ids of the items once they are organised. */
  seedItems(seeds: readonly ItemSeed[]): Promise<string[]>;
  /** Resolves to the milliseconds from a user's edit until the library is organised again. */
  measureEdit(edit: Parameters<typeof editItemValues>[1]): Promise<number>;
  measureRadar(): Promise<number>;
  /** Adds `notes`, and then times the Markdown export of the whole library. */
  measureExport(notes: readonly NoteSeed[]): Promise<number>;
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

function storeNoteSeeds(context: WriteContext, notes: readonly NoteSeed[]): Promise<void> {
  const { now } = context;
  const defaults = {
    kind: 'note',
    colour: 'yellow',
    locator: '1',
    percent: 0,
    sectionLabel: '',
    deleted: false,
  } as const;
  const times = { createdAt: now, updatedAt: now, noteUpdatedAt: now, colourUpdatedAt: now };
  return storeAnnotations(
    context,
    notes.map((note) => ({ ...defaults, ...note, id: context.generateUuid(), ...times })),
  );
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
  await storeNoteSeeds(
    context,
    items.flatMap(({ itemId, noteText, title }) =>
      noteText ? [{ itemId, noteText, quote: title }] : [],
    ),
  );
  return items.map(({ itemId }) => itemId);
}

async function measureDuration(operation: () => Promise<unknown>): Promise<number> {
  const startTime = performance.now();
  await operation();
  return performance.now() - startTime;
}

export function createLibraryAutomation({ services }: AppRuntime): LibraryAutomation {
  const { database, adapters } = services;

  async function writeBatches<Seed, Result>(
    seeds: readonly Seed[],
    storeBatch: (context: WriteContext, batch: readonly Seed[]) => Promise<Result>,
  ): Promise<Result[]> {
    const results: Result[] = [];
    for (let offset = 0; offset < seeds.length; offset += BATCH_SIZE) {
      const batch = seeds.slice(offset, offset + BATCH_SIZE);
      results.push(await database.write((context) => storeBatch(context, batch)));
    }
    return results;
  }

  return {
    async seedItems(seeds) {
      const itemIds = await writeBatches(seeds, storeItemSeeds);
      await organizeAllItems(database);
      return itemIds.flat();
    },
    measureEdit: (edit) =>
      measureDuration(async () => {
        await database.write((context) => editItemValues(context, edit));
        await organizeAllItems(database);
      }),
    measureRadar: () =>
      measureDuration(() => listRadarItems(database.db, { now: adapters.clock.getTime() })),
    async measureExport(notes) {
      await writeBatches(notes, storeNoteSeeds);
      return measureDuration(() => writeAnnotationExport(services, {}));
    },
  };
}
