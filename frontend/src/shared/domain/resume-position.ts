import type { ReadingPosition } from '@endleaf/contracts/reading';
import type { ItemSummary } from './item';

const FINAL_PERCENT = 95;

/** Returns where reading resumes, or null for the start. A finished item marked unread starts over. */
export function getResumePosition(
  { readStatus }: Pick<ItemSummary, 'readStatus'>,
  position: ReadingPosition | null,
): ReadingPosition | null {
  if (!position?.locator) return null;
  return readStatus === 'unread' && position.percent > FINAL_PERCENT ? null : position;
}
