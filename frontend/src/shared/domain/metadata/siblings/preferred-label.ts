import { groupValues } from '../../list-operations';

/**
 * Selects one of several spellings, whatever their order: by rank, then mixed case, then accents,
 * then frequency, then length.
 */
export function selectPreferredLabel(
  spellings: readonly { label: string; rank: number }[],
): string {
  const candidates = [...groupValues(spellings, ({ label }) => label)].map(([label, uses]) => ({
    label,
    scores: [
      uses.reduce((rank, use) => Math.max(rank, use.rank), 0),
      Number(label !== label.toLowerCase() && label !== label.toUpperCase()),
      Number(label !== label.normalize('NFD')),
      uses.length,
      label.length,
    ],
  }));
  candidates.sort(
    (left, right) =>
      right.scores.map((score, index) => score - (left.scores[index] ?? 0)).find(Boolean) ??
      (left.label < right.label ? -1 : 1),
  );
  return candidates[0]?.label ?? '';
}
