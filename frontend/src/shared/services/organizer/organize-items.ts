import type { LibraryDatabase, WriteContext } from '../../database/database.types';
import { listItemStates } from '../../database/queries/item.queries';
import { hasOrganizerWork } from '../../database/queries/organizer.queries';
import { storeItemProjections } from '../../database/repositories/item-projection';
import { patchItemMetadata } from '../../database/repositories/item.repository';
import { updateLookups } from '../../database/repositories/lookup.repository';
import {
  deferOrganizing,
  queueForOrganizing,
  takeDeferredItems,
  takeQueuedItems,
} from '../../database/repositories/organizer-queue.repository';
import { createLookupRequest } from '../../domain/metadata/lookup-rules';
import { extractInferredValues } from '../../domain/metadata/siblings/item-inference';
import { type InferredItem, inferItems } from './infer-items';

/** Bounds the time for which one transaction keeps the screens' queries waiting. */
const BATCH_SIZE = 100;

export interface OrganizerOptions {
  isOrganizingEnabled: boolean;
}

async function resumeDeferredItems(context: WriteContext): Promise<void> {
  const entries = await takeDeferredItems(context, { limit: BATCH_SIZE });
  if (entries.length === 0) return;
  for (const entry of entries)
    if (entry.patches.length > 0) await patchItemMetadata(context, entry);
  await queueForOrganizing(context, {
    itemIds: entries.map(({ itemId }) => itemId),
    needsLookup: true,
  });
}

async function storeInferredValues(context: WriteContext, items: InferredItem[]): Promise<void> {
  const states = items.flatMap(({ values, ...state }) => {
    const inferredValues = state.deleted
      ? state.inferredValues
      : extractInferredValues(state.record, values);
    return JSON.stringify(inferredValues) === JSON.stringify(state.inferredValues)
      ? []
      : [{ ...state, inferredValues }];
  });
  for (let offset = 0; offset < states.length; offset += BATCH_SIZE) {
    await storeItemProjections(context, states.slice(offset, offset + BATCH_SIZE));
  }
}

/** Returns the number of queued items that it processed. */
async function organizeBatch(
  context: WriteContext,
  { isOrganizingEnabled }: OrganizerOptions,
): Promise<number> {
  if (isOrganizingEnabled) await resumeDeferredItems(context);
  const entries = await takeQueuedItems(context, { limit: BATCH_SIZE });
  if (entries.length === 0) return 0;
  const itemIds = entries.map(({ itemId }) => itemId);
  const changedStates = await listItemStates(context.db, { itemIds });
  const items = await inferItems(context.db, { changedStates, isOrganizingEnabled });
  await storeInferredValues(context, items);
  if (!isOrganizingEnabled) {
    await deferOrganizing(context, { itemIds });
    return entries.length;
  }
  const lookupIds = new Set(
    entries.filter((entry) => entry.needsLookup).map(({ itemId }) => itemId),
  );
  await updateLookups(
    context,
    items
      .filter(
        ({ record, deleted }) =>
          lookupIds.has(record.id) || deleted || record.metadataLock.isLocked,
      )
      .map(({ record, values, deleted }) => ({
        itemId: record.id,
        request: deleted ? null : createLookupRequest(record, values),
      })),
  );
  return entries.length;
}

/**
 * Organises the queued items. It ends after a partial batch, so that a running import can fill
 * the next one.
 */
export async function organizeAllItems(
  database: LibraryDatabase,
  options: OrganizerOptions = { isOrganizingEnabled: true },
): Promise<void> {
  if (!(await hasOrganizerWork(database.db, options))) return;
  while ((await database.write((context) => organizeBatch(context, options))) === BATCH_SIZE);
}
