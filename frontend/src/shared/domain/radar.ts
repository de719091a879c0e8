import { millisecondsInDay, secondsInMonth } from 'date-fns/constants';
import type { ItemSummary } from './item';

export const RADAR_ITEM_LIMIT = 10;
export const RADAR_IDLE_DURATION_MS = 60 * millisecondsInDay;
export const RADAR_SNOOZE_DURATION_MS = 30 * millisecondsInDay;
export const PARTLY_READ_PERCENT_RANGE = { min: 5, max: 95 };

export type RadarReason = 'neverOpened' | 'started' | 'opened' | 'finished';

export function getRadarReason({ readStatus, lastOpenedAt }: ItemSummary): RadarReason {
  if (readStatus === 'finished') return 'finished';
  if (readStatus === 'reading') return 'started';
  return lastOpenedAt === null ? 'neverOpened' : 'opened';
}

export function getIdleDuration(
  { lastOpenedAt, addedAt }: ItemSummary,
  now: number,
): { unit: 'months' | 'years'; count: number } {
  const monthCount = Math.round((now - (lastOpenedAt ?? addedAt)) / 1000 / secondsInMonth);
  return monthCount < 24
    ? { unit: 'months', count: monthCount }
    : { unit: 'years', count: Math.floor(monthCount / 12) };
}
