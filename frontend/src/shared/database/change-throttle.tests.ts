import { createChangeThrottle } from './change-throttle';

function createThrottle() {
  const onPublish = jest.fn();
  return {
    onPublish,
    ...createChangeThrottle({ minIntervalMs: 100, maxIntervalMs: 400, onPublish }),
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
