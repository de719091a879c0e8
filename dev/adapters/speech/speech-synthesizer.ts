import type {
  PlaybackSessionOptions,
  SpeechSynthesizer,
  Utterance,
} from '@endleaf/frontend/src/shared/bridge/speech-synthesizer';
import { SILENT_VOICES, speakSilently } from './silent-voice';
import { speechControls } from './speech.controls';

const VOICE_LIST_TIMEOUT_MS = 300;

/** What tests observe and trigger. */
export const speechProbe = {
  utterances: [] as Pick<Utterance, 'text' | 'voiceId' | 'rate'>[],
  /** Null outside a playback session. */
  session: null as PlaybackSessionOptions | null,
};

async function loadBrowserVoices(): Promise<SpeechSynthesisVoice[]> {
  if (speechSynthesis.getVoices().length === 0) {
    await new Promise((resolve) => {
      speechSynthesis.addEventListener('voiceschanged', resolve, { once: true });
      setTimeout(resolve, VOICE_LIST_TIMEOUT_MS);
    });
  }
  return speechSynthesis.getVoices().filter((voice) => voice.localService);
}

function speakAloud({ text, voiceId, rate, signal, onWordStart }: Utterance): Promise<void> {
  const cancelSpeech = (): void => speechSynthesis.cancel();
  signal.addEventListener('abort', cancelSpeech);
  return new Promise<void>((resolve, reject) => {
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.voice =
      speechSynthesis.getVoices().find((voice) => voice.voiceURI === voiceId) ?? null;
    utterance.rate = rate;
    utterance.onboundary = (event) => onWordStart(event.charIndex);
    utterance.onend = () => resolve();
    utterance.onerror = (event) =>
      signal.aborted
        ? resolve()
        : reject(new Error(`Speech synthesis failed: error=${event.error}`));
    speechSynthesis.speak(utterance);
  }).finally(() => signal.removeEventListener('abort', cancelSpeech));
}

/** Uses the browser's voices. Where it has none, and under automation, it offers silent ones. */
export function createBrowserSpeechSynthesizer(): SpeechSynthesizer {
  return {
    async listVoices() {
      if (speechControls.getValues().isVoiceMissing) return [];
      const voices = navigator.webdriver ? [] : await loadBrowserVoices();
      return voices.length === 0
        ? SILENT_VOICES
        : voices.map(({ voiceURI, name, lang }) => ({ id: voiceURI, name, language: lang }));
    },
    speakUtterance(utterance) {
      const { text, voiceId, rate } = utterance;
      speechProbe.utterances.push({ text, voiceId, rate });
      return SILENT_VOICES.some(({ id }) => id === voiceId)
        ? speakSilently(utterance)
        : speakAloud(utterance);
    },
    openPlaybackSession(options) {
      speechProbe.session = options;
      return { setPlaying: () => undefined, close: () => void (speechProbe.session = null) };
    },
  };
}
