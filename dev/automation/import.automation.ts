import type { AppRuntime } from '@endleaf/frontend/src/shared/store/start-runtime';

export function createImportAutomation(runtime: AppRuntime): object {
  return { runtime };
}
