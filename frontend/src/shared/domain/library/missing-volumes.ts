/** Both bounds are included. */
export interface VolumeRange {
  first: number;
  last: number;
}

/** A run whose lowest index is at least this is numbered by year or date, not from 1. */
const MIN_DATE_INDEX = 1800;

/** Returns the whole-numbered volumes that are absent below the highest of `seriesIndexes`. */
export function findMissingVolumes(seriesIndexes: readonly number[]): VolumeRange[] {
  const sortedIndexes = [...seriesIndexes].sort((left, right) => left - right);
  const [lowestIndex = 0] = sortedIndexes;
  const ranges: VolumeRange[] = [];
  let expectedIndex = lowestIndex >= MIN_DATE_INDEX ? Math.ceil(lowestIndex) : 1;
  for (const index of sortedIndexes) {
    const last = Math.ceil(index) - 1;
    if (last >= expectedIndex) ranges.push({ first: expectedIndex, last });
    expectedIndex = Math.max(expectedIndex, Math.floor(index) + 1);
  }
  return ranges;
}
