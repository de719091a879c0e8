import { randomUUID } from 'node:crypto';
import type { PlatformAdapters } from '../../frontend/src/shared/bridge/platform-adapters';
import { createFakeClock, createMemoryDatabaseDriver } from '../support/test-database';
import { createMemoryFileStorage } from './memory-file-storage';

function createMemoryKeyValueStorage() {
  const values = new Map<string, string>();
  return {
    values,
    getValue: async ({ key }) => values.get(key) ?? null,
    setValue: async ({ key, value }) => void values.set(key, value),
    removeValue: async ({ key }) => void values.delete(key),
    removeAllValues: async () => values.clear(),
  };
}

function createFakeMonitor<State>(initialState: State) {
  const listeners = new Set<(state: State) => void>();
  let state = initialState;
  return {
    getState: async () => state,
    subscribe(listener: (state: State) => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setState(changes: Partial<State>) {
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener(state));
    },
  };
}

/** In-memory adapters that every service needs. A test passes the others that it uses. */
export function createFakeAdapters<Overrides extends Partial<PlatformAdapters>>(
  overrides = {} as Overrides,
) {
  const reportedErrors: unknown[] = [];
  const adapters = {
    clock: createFakeClock(),
    crashReporter: {
      reportedErrors,
      reportError: (error: unknown) => void reportedErrors.push(error),
    },
    databaseDriver: createMemoryDatabaseDriver(),
    displayController: { acquireWakeLock: () => () => undefined, setFullScreen: () => undefined },
    fileStorage: createMemoryFileStorage(),
    generateUuid: randomUUID,
    lifecycleMonitor: createFakeMonitor({ isForeground: true }),
    networkMonitor: createFakeMonitor({ isOnline: true, isMetered: false }),
    secureStorage: createMemoryKeyValueStorage(),
    settingsStorage: createMemoryKeyValueStorage(),
    ...overrides,
  };
  return adapters as typeof adapters & PlatformAdapters;
}
