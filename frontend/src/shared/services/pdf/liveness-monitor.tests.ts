import { LIVENESS_INTERVAL_MS, MAX_MISSED_INTERVALS, monitorLiveness } from './liveness-monitor';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['a slow answer is no hang', (MAX_MISSED_INTERVALS - 1) * LIVENESS_INTERVAL_MS, 0],
  ['a missing answer is reported once', 2 ** 30, 1],
])('%s', async (_title, answerDelayMs, expectedHangCount) => {
  const onHang = jest.fn();
  const stopMonitor = monitorLiveness({
    checkLiveness: () => new Promise((resolve) => setTimeout(resolve, answerDelayMs)),
    onHang,
  });
  await jest.advanceTimersByTimeAsync(5 * MAX_MISSED_INTERVALS * LIVENESS_INTERVAL_MS);
  stopMonitor();
  expect(onHang).toHaveBeenCalledTimes(expectedHangCount);
});
