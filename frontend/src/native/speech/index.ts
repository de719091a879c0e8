import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import Tts from 'react-native-tts';
import type { SpeechSynthesizer } from '../../shared/bridge/speech-synthesizer';
import { createTtsSpeechSynthesizer, type PlaybackSessionModule } from './speech.adapter';

export function createNativeSpeechSynthesizer(): SpeechSynthesizer {
  return createTtsSpeechSynthesizer({
    tts: Tts,
    playbackSession: requireNativeModule<PlaybackSessionModule>('PlaybackSession'),
    isAndroid: Platform.OS === 'android',
  });
}
