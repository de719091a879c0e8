import { sql } from 'kysely';
import { groupValues } from '../../domain/list-operations';
import type { SiblingLink } from '../../domain/metadata/siblings/item-inference';
import { createValueList, replaceRows } from '../bulk-statements';
import type { QueryBuilder, Tables } from '../database.types';
import type { GroupedFacet } from '../schema/organizer.schema';

type LinkRow = Tables['siblingLinks'];

/** Returns the stored links of `itemIds`, by item id. */
export async function loadSiblingLinks(
  db: QueryBuilder,
  { facet, itemIds }: { facet: GroupedFacet; itemIds: Iterable<string> },
): Promise<Map<string, LinkRow[]>> {
  // A `facet` condition would make the planner scan the primary key instead of the item index.
  const rows = await db
    .selectFrom('siblingLinks')
    .selectAll()
    .where('itemId', 'in', createValueList(itemIds))
    .execute();
  return groupValues(
    rows.filter((row) => row.facet === facet),
    (row) => row.itemId,
  );
}

/** A series can have a thousand links, and drivers return one JSON value much faster than rows. */
async function loadGroupRows(
  db: QueryBuilder,
  facet: GroupedFacet,
  keys: Set<string>,
): Promise<LinkRow[]> {
  const { json } = await db
    .selectFrom('siblingLinks')
    .select(sql<string>`json_group_array(json_array(key, itemId, evidence, resolution))`.as('json'))
    .where('facet', '=', facet)
    .where('key', 'in', createValueList(keys))
    .executeTakeFirstOrThrow();
  const tuples = JSON.parse(json) as [string, string, string, string][];
  return tuples.map(([key, itemId, evidence, resolution]) => ({
    facet,
    key,
    itemId,
    evidence,
    resolution,
  }));
}

function serializeLinks(rows: readonly LinkRow[] = []): string {
  return rows
    .map(({ key, evidence }) => key + evidence)
    .sort()
    .join();
}

/**
 * Replaces the links of the items in `linksByItemId`, and resolves each group that gained, lost or
 * changed a link. Returns the ids of the items whose resolution changed.
 */
export async function replaceSiblingLinks<Evidence>(
  db: QueryBuilder,
  {
    facet,
    linksByItemId,
    resolveGroup,
  }: {
    facet: GroupedFacet;
    linksByItemId: ReadonlyMap<string, SiblingLink<Evidence>[]>;
    resolveGroup: (members: Evidence[], key: string) => unknown[];
  },
): Promise<string[]> {
  const storedRows = await loadSiblingLinks(db, { facet, itemIds: linksByItemId.keys() });
  const addedRows: LinkRow[] = [];
  const removedRows: LinkRow[] = [];
  for (const [itemId, links] of linksByItemId) {
    const rows = links.map(({ key, evidence }) => ({
      facet,
      key,
      itemId,
      evidence: JSON.stringify(evidence),
      resolution: '',
    }));
    if (serializeLinks(rows) === serializeLinks(storedRows.get(itemId))) continue;
    addedRows.push(...rows);
    removedRows.push(...(storedRows.get(itemId) ?? []));
  }
  const changedKeys = new Set([...addedRows, ...removedRows].map(({ key }) => key));
  if (changedKeys.size === 0) return [];

  if (removedRows.length > 0) {
    await db
      .deleteFrom('siblingLinks')
      .where('facet', '=', facet)
      .where('key', 'in', createValueList(new Set(removedRows.map(({ key }) => key))))
      .where('itemId', 'in', createValueList(new Set(removedRows.map(({ itemId }) => itemId))))
      .execute();
  }
  const siblingRows = await loadGroupRows(db, facet, changedKeys);
  const groups = groupValues(siblingRows.concat(addedRows), ({ key }) => key);
  const changedRows = [...groups].flatMap(([key, rows]) => {
    const resolutions = resolveGroup(
      rows.map(({ evidence }) => JSON.parse(evidence) as Evidence),
      key,
    );
    const texts = new Map([...new Set(resolutions)].map((value) => [value, JSON.stringify(value)]));
    return rows.flatMap((row, index) => {
      const resolution = texts.get(resolutions[index]) ?? 'null';
      return resolution === row.resolution ? [] : [{ ...row, resolution }];
    });
  });
  await replaceRows(db, 'siblingLinks', changedRows);
  return changedRows.map(({ itemId }) => itemId);
}
