import type { ChangeTopic } from './database.types';

export interface ChangeThrottle {
  reportChanges(topics: ChangeTopic[]): void;
  /** Cancels the timers, and returns the topics that have an unpublished change. */
  takePendingTopics(): ChangeTopic[];
}

interface TopicState {
  /** `open`: the interval ended without a change, so the next change is published immediately. */
  phase: 'throttled' | 'pending' | 'open';
  nextIntervalMs: number;
  timer: ReturnType<typeof setTimeout>;
}

/**
 * Publishes a single change immediately. While changes to a topic continue, the interval between
 * its publications doubles from `minIntervalMs` to `maxIntervalMs`. It returns to the minimum
 * `resetDelayMs` after an interval without a change.
 */
export function createChangeThrottle({
  minIntervalMs,
  maxIntervalMs,
  resetDelayMs = 0,
  onPublish,
}: {
  minIntervalMs: number;
  maxIntervalMs: number;
  resetDelayMs?: number;
  onPublish: (topics: ChangeTopic[]) => void;
}): ChangeThrottle {
  const states = new Map<ChangeTopic, TopicState>();
  const isPending = (topic: ChangeTopic): boolean => states.get(topic)?.phase === 'pending';

  function startInterval(topic: ChangeTopic): void {
    const previousState = states.get(topic);
    clearTimeout(previousState?.timer);
    const intervalMs = previousState?.nextIntervalMs ?? minIntervalMs;
    const state: TopicState = {
      phase: 'throttled',
      nextIntervalMs: Math.min(intervalMs * 2, maxIntervalMs),
      timer: setTimeout(() => {
        if (isPending(topic)) return publishTopics([topic]);
        state.phase = 'open';
        state.timer = setTimeout(() => states.delete(topic), resetDelayMs);
      }, intervalMs),
    };
    states.set(topic, state);
  }

  function publishTopics(topics: ChangeTopic[]): void {
    topics.forEach(startInterval);
    if (topics.length > 0) onPublish(topics);
  }

  return {
    reportChanges(topics) {
      for (const topic of topics) {
        const state = states.get(topic);
        if (state?.phase === 'throttled') state.phase = 'pending';
      }
      publishTopics(topics.filter((topic) => !isPending(topic)));
    },
    takePendingTopics() {
      const topics = [...states.keys()].filter(isPending);
      states.forEach(({ timer }) => clearTimeout(timer));
      states.clear();
      return topics;
    },
  };
}
