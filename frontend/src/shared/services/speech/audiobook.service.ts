import type { BookTarget } from '@endleaf/contracts/engine/book';
import type { ContentsEntry } from '@endleaf/contracts/engine/reader';
import type { TextPosition } from '@endleaf/contracts/engine/speech';
import type { Voice } from '../../bridge/speech-synthesizer';
import type { WriteContext } from '../../database/database.types';
import { getAudioSession } from '../../database/queries/audio-session.queries';
import { getReaderStart } from '../../database/queries/reader-start.queries';
import { saveAudioSession } from '../../database/repositories/audio-session.repository';
import { markItemOpened } from '../../database/repositories/item.repository';
import {
  saveReadingPosition,
  setReadStatus,
} from '../../database/repositories/progress.repository';
import type { Item } from '../../domain/item';
import { inferScriptLanguage } from '../../domain/speech/speech-text';
import { normalizeLanguageTag, rankVoices } from '../../domain/speech/voice-choice';
import type { AppServices } from '../app-services';
import { SentenceSource } from './sentence-source';
import type { SpeechDocument } from './speech-document';
import { type PlayerState, SpeechPlayer } from './speech-player';

/** Each saved reading position starts a sync, so continuous speech saves it no more often than this. */
const POSITION_SAVE_INTERVAL_MS = 30_000;

export interface Audiobook {
  player: SpeechPlayer;
  contents: ContentsEntry[];
  /** The best match for the book comes first. */
  voices: Voice[];
  language: string;
  seekToTarget(target: BookTarget): void;
}

interface AudiobookOptions {
  item: Item;
  /** Where to start. The default is the reading position. */
  locator: string | undefined;
  speechDocument: SpeechDocument;
  writeDatabase: (operation: (context: WriteContext) => Promise<void>) => unknown;
}

export async function openAudiobook(
  { adapters, database, deviceId }: AppServices,
  { item, speechDocument, writeDatabase, ...options }: AudiobookOptions,
): Promise<Audiobook | 'noVoice' | 'noText'> {
  const itemId = item.id;
  const [book, installedVoices, session, readerStart] = await Promise.all([
    speechDocument.runWithBook((openedBook) => openedBook.book),
    adapters.speechSynthesizer.listVoices(),
    getAudioSession(database.db, { itemId }),
    getReaderStart(database.db, { itemId }),
  ]);
  const findPosition = (target: BookTarget): Promise<TextPosition> =>
    speechDocument.runWithBook(({ connection }) => connection.callMethod('findPosition', target));
  const source = new SentenceSource({
    sectionCount: book.sectionCount,
    listSentences: (sectionIndex) =>
      speechDocument.runWithBook(({ connection }) =>
        connection.callMethod('listSentences', { sectionIndex }),
      ),
  });

  let locator = options.locator ?? readerStart?.storedPosition?.locator ?? '';
  const cursor = await source.findCursor(
    session?.locator === locator
      ? { sectionIndex: session.chapterIndex, charOffset: session.charOffset }
      : await findPosition({ locator }),
  );
  if (!cursor) return 'noText';

  const deviceLanguage = Intl.DateTimeFormat().resolvedOptions().locale;
  const language =
    normalizeLanguageTag(book.language) ??
    inferScriptLanguage(
      (await source.loadSection(cursor.sectionIndex)).map(({ text }) => text).join(''),
    ) ??
    deviceLanguage;
  const voices = rankVoices(installedVoices, { bookLanguage: language, deviceLanguage });
  const voice = voices.find(({ id }) => id === session?.voiceId) ?? voices[0];
  if (!voice) return 'noVoice';

  let sentenceLocator = cursor.sentence.locator;
  let positionSavedAt = adapters.clock.getTime();
  function saveCheckpoint({
    status,
    rate,
    voiceId,
    cursor: { sentence, sectionIndex, charIndex },
  }: PlayerState): void {
    const now = adapters.clock.getTime();
    const isDue =
      status !== 'playing' || Math.abs(now - positionSavedAt) >= POSITION_SAVE_INTERVAL_MS;
    // The first sentence may begin on the previous page, so it leaves the reading position as it is.
    const shouldSavePosition = isDue && sentence.locator !== sentenceLocator;
    if (shouldSavePosition) {
      locator = sentenceLocator = sentence.locator;
      positionSavedAt = now;
    }
    const checkpoint = {
      itemId,
      locator,
      rate,
      voiceId,
      chapterIndex: sectionIndex,
      charOffset: sentence.charOffset + charIndex,
    };
    writeDatabase(async (context) => {
      await saveAudioSession(context, checkpoint);
      if (shouldSavePosition)
        await saveReadingPosition(context, {
          itemId,
          locator: sentence.locator,
          percent: sentence.percent,
          deviceId,
        });
      if (status === 'ended') await setReadStatus(context, { itemId, status: 'finished' });
    });
  }

  writeDatabase((context) => markItemOpened(context, { itemId }));
  const player = new SpeechPlayer(
    { cursor, rate: session?.rate ?? 1, voiceId: voice.id },
    {
      title: item.title,
      source,
      synthesizer: adapters.speechSynthesizer,
      onCheckpoint: saveCheckpoint,
    },
  );
  return {
    player,
    contents: book.contents,
    voices,
    language,
    seekToTarget: (target) =>
      void player.seekTo(async () => source.findCursor(await findPosition(target))),
  };
}
