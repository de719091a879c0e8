import type { AppRuntime } from '@endleaf/frontend/src/shared/store/start-runtime';

export function createOrganizerAutomation(runtime: AppRuntime): object {
  return { runtime };
}
