import type { AppRuntime } from '@endleaf/frontend/src/shared/store/start-runtime';

export function createLibraryAutomation(runtime: AppRuntime): object {
  return { runtime };
}
