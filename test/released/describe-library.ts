import {
  listItemAnnotations,
  listItemBookmarks,
} from '../../frontend/src/shared/database/queries/annotation.queries';
import { getAudioSession } from '../../frontend/src/shared/database/queries/audio-session.queries';
import { listItemCollections } from '../../frontend/src/shared/database/queries/collection.queries';
import { loadFacetOverrides } from '../../frontend/src/shared/database/queries/facet-override.queries';
import { listWatchedDirectories } from '../../frontend/src/shared/database/queries/import.queries';
import { getItem } from '../../frontend/src/shared/database/queries/item.queries';
import { hasOrganizerWork } from '../../frontend/src/shared/database/queries/organizer.queries';
import { getReadingPosition } from '../../frontend/src/shared/database/queries/progress.queries';
import { listRadarItems } from '../../frontend/src/shared/database/queries/radar.queries';
import { listSources } from '../../frontend/src/shared/database/queries/source.queries';
import { RADAR_IDLE_DURATION_MS } from '../../frontend/src/shared/domain/radar';
import { getItemPasswordKey } from '../../frontend/src/shared/domain/secret-keys';
import { comicPreferences } from '../../frontend/src/shared/services/comic/comic.preferences';
import { libraryPreferences } from '../../frontend/src/shared/services/library/library.preferences';
import { pdfPreferences } from '../../frontend/src/shared/services/pdf/pdf.preferences';
import {
  displayPreferences,
  generalPreferences,
} from '../../frontend/src/shared/services/preferences/general.preferences';
import { syncPreferences } from '../../frontend/src/shared/services/sync/sync.preferences';
import { bookPreferences } from '../../frontend/src/shared/widgets/book-appearance/book.preferences';
import { waitUntil } from '../support/wait-until';
import type { Device } from './release-fixture';

export const PREFERENCE_GROUPS = {
  book: bookPreferences,
  comic: comicPreferences,
  display: displayPreferences,
  general: generalPreferences,
  library: libraryPreferences,
  pdf: pdfPreferences,
  sync: syncPreferences,
};

export async function listItems({ services: { database } }: Device) {
  const { db } = database;
  const rows = await db
    .selectFrom('items')
    .select('id')
    .where('deleted', '=', 0)
    .orderBy('id')
    .execute();
  return Promise.all(rows.map(async ({ id }) => (await getItem(db, { itemId: id }))!));
}

/** Returns what every device of the account shows. */
export async function describeSyncedData(device: Device) {
  const { db } = device.services.database;
  await waitUntil(async () => !(await hasOrganizerWork(db, { isOrganizingEnabled: true })));
  const now = device.adapters.clock.getTime();
  const items = [];
  for (const { metadata, inferredValues, ...item } of await listItems(device)) {
    const itemId = item.id;
    items.push({
      ...item,
      position: await getReadingPosition(db, { itemId }),
      annotations: await listItemAnnotations(db, { itemId }),
      bookmarks: await listItemBookmarks(db, { itemId }),
      collections: await listItemCollections(db, { itemId, now }),
    });
  }
  return { items, facetOverrides: Object.fromEntries(await loadFacetOverrides(db)) };
}

/** Returns what stays on one device. */
export async function describeLocalData(device: Device) {
  const { db } = device.services.database;
  const { clock, secureStorage } = device.adapters;
  const state = device.store.getState();
  const items = (await listItems(device)).map(async ({ id: itemId }) => ({
    itemId,
    audioSession: (await getAudioSession(db, { itemId })) ?? null,
    password: await secureStorage.getValue({ key: getItemPasswordKey(itemId) }),
    fontSize: bookPreferences.selectValues(state, itemId).fontSize,
  }));
  const sources = (await listSources(db)).map(async (source) => ({
    ...source,
    secrets: await secureStorage.getValue({ key: source.credentialRef }),
  }));
  const radarItems = await listRadarItems(db, { now: clock.getTime() + RADAR_IDLE_DURATION_MS });
  return {
    deviceId: device.services.deviceId,
    items: await Promise.all(items),
    sources: await Promise.all(sources),
    watchedDirectories: (await listWatchedDirectories(db)).map(
      ({ name, origin, hasDirectoryTags }) => ({ name, origin, hasDirectoryTags }),
    ),
    radarTitles: radarItems.map(({ title }) => title).sort(),
    preferences: Object.fromEntries(
      Object.entries(PREFERENCE_GROUPS).map(([name, group]) => [name, group.selectValues(state)]),
    ),
  };
}
