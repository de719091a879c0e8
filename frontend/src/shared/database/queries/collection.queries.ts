import type { Rule } from '@endleaf/contracts/collection';
import type { NotNull } from 'kysely';
import {
  applyRenamesToRules,
  AUTOMATIC_FACETS,
  type Collection,
  type CollectionReference,
  type CollectionSummary,
  createCollectionQuery,
  type FacetCollection,
  MIN_BROWSED_ITEM_COUNTS,
  MIN_ITEM_COUNTS,
  MOSAIC_COVER_COUNT,
} from '../../domain/library/collection';
import type { LibraryEntry } from '../../domain/library/library-query';
import type { ListPage } from '../../domain/library/list-page';
import { findMissingVolumes, type VolumeRange } from '../../domain/library/missing-volumes';
import { createTitleSortKey } from '../../domain/text/sort-keys';
import type { QueryBuilder } from '../database.types';
import { loadFacetOverrides } from './facet-override.queries';
import {
  countFacetCollections,
  getFacetPage,
  listFacetCollections,
  resolveFacetKey,
} from './facet.queries';
import { type AtTime, compileItemFilter } from './item-conditions';
import { countItems, listLibraryEntries } from './library.queries';

const OVERVIEW_RANGE = { offset: 0, limit: 10, isRanked: true };

export interface CollectionOverview {
  userCollections: CollectionSummary[];
  series: ListPage<CollectionSummary>;
  genre: ListPage<CollectionSummary>;
  hiddenCollections: FacetCollection[];
  authorCount: number;
  genreCount: number;
  tagCount: number;
}

export interface CollectionDetails extends CollectionSummary {
  /** The item in progress that was opened last, or else the first unread one. */
  nextEntry: LibraryEntry | null;
  missingVolumes: VolumeRange[];
}

async function listUserCollections(db: QueryBuilder): Promise<Collection[]> {
  const rows = await db.selectFrom('collections').selectAll().where('deleted', '=', 0).execute();
  const overrides = await loadFacetOverrides(db);
  return rows
    .map((row) => ({ ...row, sortKey: `${createTitleSortKey(row.name)}\n${row.id}` }))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
    .map(({ id, name, smart, rules, updatedAt }) => ({
      source: 'user',
      key: id,
      name,
      rules: smart
        ? applyRenamesToRules(
            { rules: JSON.parse(rules) as Rule[], editedAt: updatedAt },
            overrides,
          )
        : null,
    }));
}

async function summarizeUserCollection(
  db: QueryBuilder,
  collection: Collection,
  now: number,
): Promise<CollectionSummary> {
  const query = { ...createCollectionQuery(collection), now };
  const entries = await listLibraryEntries(db, { ...query, offset: 0, limit: MOSAIC_COVER_COUNT });
  return {
    ...collection,
    itemCount: await countItems(db, query),
    finishedCount: await countItems(db, {
      filter: { ...query.filter, readStatus: 'finished' },
      now,
    }),
    isHidden: false,
    year: null,
    covers: entries.map(({ id, title, coverUri, firstAuthor }) => ({
      id,
      title,
      coverUri,
      authors: [firstAuthor],
    })),
  };
}

export async function listManualCollections(
  db: QueryBuilder,
  { now }: AtTime<object>,
): Promise<CollectionSummary[]> {
  const collections = (await listUserCollections(db)).filter(({ rules }) => rules === null);
  return Promise.all(collections.map((collection) => summarizeUserCollection(db, collection, now)));
}

export async function getCollectionOverview(
  db: QueryBuilder,
  { now }: AtTime<object>,
): Promise<CollectionOverview> {
  const collections = await listUserCollections(db);
  const hiddenGroups = await Promise.all(
    AUTOMATIC_FACETS.map((facet) => listFacetCollections(db, { facet, isHidden: true })),
  );
  return {
    userCollections: await Promise.all(
      collections.map((collection) => summarizeUserCollection(db, collection, now)),
    ),
    series: await getFacetPage(db, { facet: 'series', ...OVERVIEW_RANGE }),
    genre: await getFacetPage(db, { facet: 'genre', ...OVERVIEW_RANGE }),
    hiddenCollections: hiddenGroups.flat(),
    authorCount: await countFacetCollections(db, { facet: 'author' }),
    genreCount: await countFacetCollections(db, {
      facet: 'genre',
      minItemCount: MIN_BROWSED_ITEM_COUNTS.genre,
    }),
    tagCount: await countFacetCollections(db, { facet: 'tag' }),
  };
}

async function getCollectionSummary(
  db: QueryBuilder,
  { source, key, now }: AtTime<CollectionReference>,
): Promise<CollectionSummary | undefined> {
  if (source !== 'user') {
    const [summary] = await listFacetCollections(db, { facet: source, key });
    if (summary) return summary;
    const currentKey = await resolveFacetKey(db, { facet: source, key });
    return (await listFacetCollections(db, { facet: source, key: currentKey }))[0];
  }
  const collection = (await listUserCollections(db)).find((candidate) => candidate.key === key);
  return collection && summarizeUserCollection(db, collection, now);
}

async function listMissingVolumes(db: QueryBuilder, seriesKey: string): Promise<VolumeRange[]> {
  const rows = await db
    .selectFrom('items')
    .select('seriesIndex')
    .where('seriesKey', '=', seriesKey)
    .where('seriesIndex', 'is not', null)
    .$narrowType<{ seriesIndex: NotNull }>()
    .execute();
  return findMissingVolumes(rows.map(({ seriesIndex }) => seriesIndex));
}

/** Returns null for a deleted collection, and for a facet value that no item has. */
export async function getCollectionDetails(
  db: QueryBuilder,
  reference: AtTime<CollectionReference>,
): Promise<CollectionDetails | null> {
  const summary = await getCollectionSummary(db, reference);
  if (!summary) return null;
  const { filter, sort } = createCollectionQuery(summary);
  const range = { now: reference.now, offset: 0, limit: 1 };
  const [nextEntry = null] = [
    ...(await listLibraryEntries(db, {
      ...range,
      filter: { ...filter, readStatus: 'reading' },
      sort: 'recent',
    })),
    ...(await listLibraryEntries(db, {
      ...range,
      filter: { ...filter, readStatus: 'unread' },
      sort,
    })),
  ];
  const missingVolumes =
    summary.source === 'series' ? await listMissingVolumes(db, summary.key) : [];
  return { ...summary, nextEntry, missingVolumes };
}

/** Returns the user's collections and the visible automatic collections that contain an item. */
export async function listItemCollections(
  db: QueryBuilder,
  { itemId, now }: AtTime<{ itemId: string }>,
): Promise<Collection[]> {
  const itemQuery = db.selectFrom('items').select('seriesKey').where('id', '=', itemId);
  const collections: Collection[] = [];
  for (const collection of await listUserCollections(db)) {
    const condition = compileItemFilter({ ...createCollectionQuery(collection), now });
    if (await itemQuery.where(condition).executeTakeFirst()) collections.push(collection);
  }
  const seriesKey = (await itemQuery.executeTakeFirst())?.seriesKey;
  const facetValues = await db
    .selectFrom('itemFacets')
    .select(['facet', 'key'])
    .where((eb) => eb.and({ itemId, facet: 'genre' }))
    .execute();
  if (seriesKey) facetValues.unshift({ facet: 'series', key: seriesKey });
  for (const facetValue of facetValues) {
    const [summary] = await listFacetCollections(db, facetValue);
    if (summary && !summary.isHidden && summary.itemCount >= MIN_ITEM_COUNTS[facetValue.facet])
      collections.push(summary);
  }
  return collections;
}
