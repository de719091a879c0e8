import { serializeValue } from './sync-record';

/**
 * Returns the value with the higher rank, comparing the elements of the ranks in order. The
 * serialised content breaks a tie, so the result does not depend on the order of the arguments.
 */
export function selectByRank<Value>(
  left: Value,
  right: Value,
  getRank: (value: Value) => number[],
): Value {
  const rightRank = getRank(right);
  const difference = getRank(left)
    .map((element, index) => element - (rightRank[index] ?? 0))
    .find((value) => value !== 0);
  if (difference !== undefined) return difference > 0 ? left : right;
  return serializeValue(left) >= serializeValue(right) ? left : right;
}

export function selectNewest<Value extends { updatedAt: number }>(
  left: Value,
  right: Value,
): Value {
  return selectByRank(left, right, ({ updatedAt }) => [updatedAt]);
}

/** A tombstone wins over any live copy, whatever its timestamp. */
export function selectTombstoneOrNewest<Value extends { updatedAt: number; deleted: boolean }>(
  left: Value,
  right: Value,
): Value {
  return selectByRank(left, right, ({ deleted, updatedAt }) => [Number(deleted), updatedAt]);
}
