import { useEffect, useState } from 'react';
import { useDatabaseWrite } from '../../shared/context/database-write.hooks';
import { useServices } from '../../shared/context/services.context';
import type { Item } from '../../shared/domain/item';
import { scoreLanguageMatch } from '../../shared/domain/speech/voice-choice';
import { type Audiobook, openAudiobook } from '../../shared/services/speech/audiobook.service';
import {
  createSpeechDocument,
  type SpeechDocument,
} from '../../shared/services/speech/speech-document';

export type AudiobookState = Audiobook | 'loading' | 'noVoice' | 'noText' | 'unreadable';

export function hasMatchingVoice({ voices, language }: Audiobook): boolean {
  return voices.some((voice) => scoreLanguageMatch(voice.language, language) > 0);
}

/** Opens an item for listening and starts to speak. Unmounting pauses and saves the position. */
export function useAudiobook(
  item: Item,
  locator: string | undefined,
): { state: AudiobookState; speechDocument: SpeechDocument } {
  const services = useServices();
  const writeDatabase = useDatabaseWrite();
  const [speechDocument] = useState(() => createSpeechDocument(item));
  const [state, setState] = useState<AudiobookState>('loading');

  useEffect(() => {
    openAudiobook(services, { item, locator, speechDocument, writeDatabase }).then(setState, () =>
      setState('unreadable'),
    );
  }, [item, locator, services, speechDocument, writeDatabase]);

  useEffect(() => {
    if (typeof state === 'string') return undefined;
    if (hasMatchingVoice(state)) state.player.startPlayback();
    return () => state.player.stopPlayback();
  }, [state]);

  return { state, speechDocument };
}
