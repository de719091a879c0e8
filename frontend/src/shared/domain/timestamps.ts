/**
 * Returns the `updatedAt` for a change to a record. It exceeds the previous value even when that
 * came from a device whose clock is ahead, so a change always wins over the state that it replaced.
 */
export function getNextTimestamp(now: number, previousUpdatedAt: number | undefined): number {
  return Math.max(now, (previousUpdatedAt ?? 0) + 1);
}
