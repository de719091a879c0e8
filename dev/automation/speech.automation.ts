import type { AppRuntime } from '@endleaf/frontend/src/shared/store/start-runtime';

export function createSpeechAutomation(runtime: AppRuntime): object {
  return { runtime };
}
