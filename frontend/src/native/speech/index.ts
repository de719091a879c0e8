import type { SpeechSynthesizer } from '../../shared/bridge/speech-synthesizer';

export function createNativeSpeechSynthesizer(): SpeechSynthesizer {
  return {};
}
