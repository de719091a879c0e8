import type { Facet, FacetOverride } from '@endleaf/contracts/collection';
import { createFacetKey, joinSeriesKey, splitSeriesKey } from './facet-keys';

export type FacetRename = Pick<FacetOverride, 'replacementLabel' | 'labelUpdatedAt'>;

/** Every override, by `getOverrideId`. */
export type FacetRenames = ReadonlyMap<string, FacetRename>;

export function getOverrideId({ facet, key }: { facet: Facet; key: string }): string {
  return `${facet}/${key}`;
}

/**
 * Follows the user's renames from `key`. Returns null when none applies. A rename older than
 * `editedAt` does not apply, because the user typed the value after it.
 */
export function resolveRename(
  renames: FacetRenames,
  { facet, key, editedAt = 0 }: { facet: Facet; key: string; editedAt?: number },
): { key: string; label: string } | null {
  const steps: { sourceKey: string; key: string; label: string; updatedAt: number }[] = [];
  for (let sourceKey = key; ;) {
    const cycleStart = steps.findIndex((step) => step.sourceKey === sourceKey);
    if (cycleStart >= 0) {
      // Two devices can rename in opposite directions. The newest rename of the cycle wins.
      const cycle = steps.slice(cycleStart);
      cycle.sort(
        (left, right) => right.updatedAt - left.updatedAt || (left.key < right.key ? -1 : 1),
      );
      return cycle[0] ?? null;
    }
    const { nameKey, seriesRun } = splitSeriesKey(sourceKey);
    const ownRename = renames.get(getOverrideId({ facet, key: sourceKey }));
    const rename = ownRename?.replacementLabel
      ? ownRename
      : renames.get(getOverrideId({ facet, key: nameKey }));
    if (!rename?.replacementLabel || rename.labelUpdatedAt < editedAt) return steps.at(-1) ?? null;

    const label = rename.replacementLabel;
    const targetNameKey = createFacetKey({ facet, label });
    // Runs stay apart unless the user gave this run a name of its own.
    const keepsRun = rename !== ownRename || targetNameKey === nameKey;
    const targetKey = joinSeriesKey(targetNameKey, keepsRun ? seriesRun : undefined);
    steps.push({ sourceKey, key: targetKey, label, updatedAt: rename.labelUpdatedAt });
    sourceKey = targetKey;
  }
}
