import type { ChangeTopic } from './database.types';

export interface ChangeThrottle {
  reportChanges(topics: ChangeTopic[]): void;
  /** Cancels the timers, and returns the topics that have an unpublished change. */
  takePendingTopics(): ChangeTopic[];
}

/**
 * Publishes a single change immediately. While changes to a topic continue, the interval between
 * its publications doubles from `minIntervalMs` to `maxIntervalMs`.
 */
export function createChangeThrottle({
  minIntervalMs,
  maxIntervalMs,
  onPublish,
}: {
  minIntervalMs: number;
  maxIntervalMs: number;
  onPublish: (topics: ChangeTopic[]) => void;
}): ChangeThrottle {
  const timers = new Map<ChangeTopic, ReturnType<typeof setTimeout>>();
  const pendingTopics = new Set<ChangeTopic>();

  function publishTopics(topics: ChangeTopic[], intervalMs: number): void {
    if (topics.length === 0) return;
    const timer = setTimeout(() => {
      topics.forEach((topic) => timers.delete(topic));
      publishTopics(
        topics.filter((topic) => pendingTopics.delete(topic)),
        Math.min(intervalMs * 2, maxIntervalMs),
      );
    }, intervalMs);
    topics.forEach((topic) => timers.set(topic, timer));
    onPublish(topics);
  }

  return {
    reportChanges(topics) {
      for (const topic of topics) if (timers.has(topic)) pendingTopics.add(topic);
      publishTopics(
        topics.filter((topic) => !timers.has(topic)),
        minIntervalMs,
      );
    },
    takePendingTopics() {
      const topics = [...pendingTopics];
      timers.forEach((timer) => clearTimeout(timer));
      timers.clear();
      pendingTopics.clear();
      return topics;
    },
  };
}
