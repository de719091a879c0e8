import { type ItemSeed, storeItemSeeds } from '../../dev/automation/library.automation';
import { getLibraryPage } from '../../frontend/src/shared/database/queries/library.queries';
import type { LibraryQuery } from '../../frontend/src/shared/domain/library/library-query';
import { organizeAllItems } from '../../frontend/src/shared/services/organizer/organize-items';
import { createFakeClock, createTestDatabase } from './test-database';

/** Returns an organised in-memory library. */
export async function createSeededLibrary(seeds: ItemSeed[]) {
  const clock = createFakeClock();
  const database = await createTestDatabase(clock);
  const itemIds = await database.write((context) => storeItemSeeds(context, seeds));
  await organizeAllItems(database);
  const now = clock.getTime();
  const getPage = (query: Partial<Parameters<typeof getLibraryPage>[1]> = {}) =>
    getLibraryPage(database.db, {
      filter: {},
      sort: 'title',
      offset: 0,
      limit: 1000,
      now,
      ...query,
    });
  const listTitles = async (query: Partial<LibraryQuery & { now: number }> = {}) =>
    (await getPage(query)).entries.map(({ title }) => title);
  return { database, db: database.db, itemIds, now, getPage, listTitles };
}
