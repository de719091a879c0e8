import { MAX_MISSED_INTERVAL_COUNT, monitorLiveness, PROBE_INTERVAL_MS } from './liveness-monitor';

const HANG_TIMEOUT_MS = (MAX_MISSED_INTERVAL_COUNT + 1) * PROBE_INTERVAL_MS;
const sendUnansweredProbe = () => new Promise<void>(() => {});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['an answering document', async () => {}, false, 0],
  ['a silent document', sendUnansweredProbe, false, 1],
  ['a silent document in the background', sendUnansweredProbe, true, 0],
])('counts the hangs of %s', async (_name, sendProbe, isSuspended, expectedCount) => {
  const onHang = jest.fn();
  monitorLiveness({ sendProbe, isSuspended: () => isSuspended, onHang });
  await jest.advanceTimersByTimeAsync(3 * HANG_TIMEOUT_MS);
  expect(onHang).toHaveBeenCalledTimes(expectedCount);
});
