import type { FacetOverride } from '@endleaf/contracts/collection';
import { getOverrideId } from '../../domain/metadata/facet-renames';
import type { QueryBuilder } from '../database.types';

/** Returns every override, by `getOverrideId`. */
export async function loadFacetOverrides(db: QueryBuilder): Promise<Map<string, FacetOverride>> {
  const rows = await db.selectFrom('facetOverrides').selectAll().execute();
  return new Map(rows.map((row) => [getOverrideId(row), { ...row, isHidden: row.isHidden === 1 }]));
}
