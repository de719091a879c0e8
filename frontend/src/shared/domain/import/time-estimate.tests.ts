import { estimateRemainingMs } from './time-estimate';

const FIRST_SAMPLE = { time: 0, pendingCount: 100, pendingBytes: 1000 };

test.each([
  ['equal files', { time: 10_000, pendingCount: 75, pendingBytes: 750 }, 30_000],
  ['larger files ahead', { time: 10_000, pendingCount: 50, pendingBytes: 900 }, 50_000],
  ['unknown sizes', { time: 10_000, pendingCount: 50, pendingBytes: 1000 }, 10_000],
  ['too short an interval', { time: 500, pendingCount: 90, pendingBytes: 900 }, null],
  ['no progress', { ...FIRST_SAMPLE, time: 10_000 }, null],
])('estimates the remaining time with %s', (_description, lastSample, expectedMs) => {
  expect(estimateRemainingMs(FIRST_SAMPLE, lastSample)).toBe(expectedMs);
});
