import type { SpeechSynthesizer } from '@endleaf/frontend/src/shared/bridge/speech-synthesizer';

export function createBrowserSpeechSynthesizer(): SpeechSynthesizer {
  return {};
}
