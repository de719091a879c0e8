import type { AppRuntime } from '@endleaf/frontend/src/shared/store/start-runtime';

export function createBackendAutomation(runtime: AppRuntime): object {
  return { runtime };
}
