import type { Facet } from '@endleaf/contracts/collection';
import type { MetadataValues } from '@endleaf/contracts/metadata';
import { foldText } from '../text/fold-text';

/** Returns the key under which spelling variants of one label compare equal. */
export function createFacetKey({ label }: { facet: Facet; label: string }): string {
  return foldText(label).replace(/[^\p{L}\p{N}]+/gu, '') || label;
}

/** Returns the key that is equal for all items of one series run. */
export function createSeriesKey({
  series,
}: Pick<MetadataValues, 'series' | 'seriesYear'>): string | null {
  return series === null ? null : createFacetKey({ facet: 'series', label: series });
}
