import { createChangeThrottle } from './change-throttle';

function createThrottle(resetDelayMs = 0) {
  const onPublish = jest.fn();
  return {
    onPublish,
    ...createChangeThrottle({ minIntervalMs: 100, maxIntervalMs: 400, resetDelayMs, onPublish }),
  };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('doubles the interval up to maxIntervalMs, publishes the last change, and resets when idle', () => {
  const { onPublish, reportChanges } = createThrottle();
  const publishTimes: number[] = [];
  onPublish.mockImplementation(() => publishTimes.push(Date.now()));
  while (Date.now() < 900) {
    reportChanges(['items']);
    jest.advanceTimersByTime(30);
  }
  jest.advanceTimersByTime(1100);
  reportChanges(['items']);
  expect(publishTimes).toEqual([0, 100, 300, 700, 1100, 2000]);
});

test('a throttled topic does not delay another topic', () => {
  const { onPublish, reportChanges, takePendingTopics } = createThrottle();
  reportChanges(['items']);
  reportChanges(['items', 'progress']);
  expect(takePendingTopics()).toEqual(['items']);
  jest.runAllTimers();
  expect(onPublish.mock.calls).toEqual([[['items']], [['progress']]]);
});

test('the interval keeps growing across gaps shorter than resetDelayMs', () => {
  const { onPublish, reportChanges } = createThrottle(1000);
  const publishTimes: number[] = [];
  onPublish.mockImplementation(() => publishTimes.push(Date.now()));
  while (Date.now() < 1000) {
    reportChanges(['items']);
    jest.advanceTimersByTime(160);
  }
  jest.runAllTimers();
  expect(publishTimes).toEqual([0, 160, 360, 760, 1160]);
});
