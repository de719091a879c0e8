import type { NativeEventEmitter } from 'react-native';
import type Tts from 'react-native-tts';
import type { SpeechSynthesizer } from '../../shared/bridge/speech-synthesizer';

/** The interface of modules/playback-session. */
export interface PlaybackSessionModule {
  updateSession(title: string, isPlaying: boolean): Promise<void>;
  stopSession(): Promise<void>;
  addListener(
    eventName: 'onPlayRequested' | 'onPauseRequested',
    listener: () => void,
  ): { remove(): void };
}

/** Android reports a word's index as `start`, and iOS as `location`. */
interface TtsEvent {
  utteranceId: string | number;
  start?: number;
  location?: number;
}

/** iOS lists these effect voices with the same quality as its natural ones. */
const NOVELTY_VOICE_ID = /speech\.synthesis\.voice|eloquence/;

/** On both platforms, the library's 0.25, 0.5 and 0.75 mean half, normal and double speed. */
function convertRate(rate: number): number {
  return rate <= 1 ? rate / 2 : (rate + 1) / 4;
}

export function createTtsSpeechSynthesizer({
  tts,
  playbackSession,
  isAndroid,
}: {
  tts: typeof Tts;
  playbackSession: PlaybackSessionModule;
  isAndroid: boolean;
}): SpeechSynthesizer {
  const emitter: NativeEventEmitter = tts;
  let selectedVoiceId: string | undefined;

  return {
    async listVoices() {
      // Android rejects with `no_engine` when no speech engine is installed.
      const voices = await tts.getInitStatus().then(
        () => tts.voices(),
        () => [],
      );
      const getRank = ({ id, quality }: { id: string; quality: number }): number =>
        NOVELTY_VOICE_ID.test(id) ? 0 : quality;
      return voices
        .filter((voice) => !voice.notInstalled && !voice.networkConnectionRequired)
        .sort((left, right) => getRank(right) - getRank(left))
        .map(({ id, name, language }) => ({ id, name, language }));
    },

    speakUtterance({ text, voiceId, rate, signal, onWordStart }) {
      async function startUtterance(): Promise<string | number | null> {
        if (voiceId !== selectedVoiceId) await tts.setDefaultVoice(voiceId);
        selectedVoiceId = voiceId;
        await tts.setDefaultRate(convertRate(rate));
        return signal.aborted ? null : tts.speak(text);
      }

      const subscriptions: { remove(): void }[] = [];
      return new Promise<void>((resolve, reject) => {
        const pendingId = startUtterance().catch(reject);
        void pendingId.then((utteranceId) => utteranceId === null && resolve());
        function addListener(eventName: string, listener: (event: TtsEvent) => void): void {
          // An event can arrive before `speak` has resolved with the utterance's id.
          const filterEvent = (event: TtsEvent): void =>
            void pendingId.then(
              (utteranceId) => utteranceId === event.utteranceId && listener(event),
            );
          subscriptions.push(emitter.addListener(eventName, filterEvent));
        }
        // `tts-cancel` is ignored. Android's ids are text hashes, so the cancellation of a stopped
        // utterance would also end its restart. Android's `pause` does nothing, hence `stop`.
        function stopUtterance(): void {
          tts.stop(false).catch(reject);
          resolve();
        }
        signal.addEventListener('abort', stopUtterance);
        subscriptions.push({ remove: () => signal.removeEventListener('abort', stopUtterance) });
        addListener('tts-progress', ({ start, location }) => onWordStart(start ?? location ?? 0));
        addListener('tts-finish', () => resolve());
        // Subscribing to an event that the iOS module does not declare is an error.
        if (isAndroid)
          addListener('tts-error', () =>
            reject(new Error(`Speech synthesis failed: voiceId=${voiceId}`)),
          );
      }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
    },

    openPlaybackSession({ title, onPlayRequested, onPauseRequested }) {
      const subscriptions = [
        playbackSession.addListener('onPlayRequested', onPlayRequested),
        playbackSession.addListener('onPauseRequested', onPauseRequested),
      ];
      let wasPlaying = false;
      return {
        setPlaying(isPlaying) {
          if (isPlaying === wasPlaying) return;
          wasPlaying = isPlaying;
          // The system refuses the audio session during a call.
          playbackSession.updateSession(title, isPlaying).catch(onPauseRequested);
        },
        close() {
          subscriptions.forEach((subscription) => subscription.remove());
          void playbackSession.stopSession();
        },
      };
    },
  };
}
