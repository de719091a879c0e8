import type { Utterance, Voice } from '@endleaf/frontend/src/shared/bridge/speech-synthesizer';
import { speechControls } from './speech.controls';

const CHARACTER_DURATION_MS = 65;

export const SILENT_VOICES: Voice[] = ['en-GB', 'fr-FR', 'ja-JP', 'zh-CN'].map((language) => ({
  id: `silent-${language}`,
  name: 'Silent preview voice',
  language,
}));

/** Reports words at a speaking pace, without sound. */
export async function speakSilently({ text, rate, signal, onWordStart }: Utterance): Promise<void> {
  for (const { 0: word, index } of text.matchAll(/\S{1,12}\s*/g)) {
    if (signal.aborted) return;
    onWordStart(index);
    const durationMs =
      (word.length * CHARACTER_DURATION_MS) /
      rate /
      speechControls.getValues().silentVoiceSpeedFactor;
    await new Promise((resolve) => setTimeout(resolve, durationMs));
  }
}
