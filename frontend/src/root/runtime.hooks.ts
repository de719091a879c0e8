import { useCallback, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { AppConfiguration, PlatformAdapters } from '../shared/bridge/platform-adapters';
import { type AppRuntime, startRuntime } from '../shared/store/start-runtime';

export interface RuntimeOptions {
  adapters: PlatformAdapters;
  configuration: AppConfiguration;
  /** Called after each start, with null when it failed. Its identity must not change. */
  onStartupEnd: (runtime: AppRuntime | null) => void;
}

/** Runtimes share one database connection, so each starts only after the previous one has stopped. */
let previousShutdown: Promise<unknown> = Promise.resolve();

export function useRuntime({ adapters, configuration, onStartupEnd }: RuntimeOptions): {
  runtime: AppRuntime | null;
  restartRuntime: () => void;
} {
  const { showBoundary } = useErrorBoundary();
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    const pendingRuntime = previousShutdown
      .then(() => startRuntime({ adapters, configuration }))
      .catch((error: unknown) => {
        showBoundary(error);
        return null;
      });
    void pendingRuntime.then((startedRuntime) => {
      setRuntime(startedRuntime);
      onStartupEnd(startedRuntime);
    });
    return () => {
      previousShutdown = pendingRuntime.then((startedRuntime) => startedRuntime?.stop());
    };
  }, [adapters, configuration, onStartupEnd, restartCount, showBoundary]);

  const restartRuntime = useCallback(() => {
    setRuntime(null);
    setRestartCount((count) => count + 1);
  }, []);
  return { runtime, restartRuntime };
}
