import { createFakeAdapters } from '../../../../../test/fakes/fake-adapters';
import { insertTestItem } from '../../../../../test/support/test-database';
import { waitUntil } from '../../../../../test/support/wait-until';
import { getItem } from '../../database/queries/item.queries';
import { getReadingPosition } from '../../database/queries/progress.queries';
import { createAppServices } from '../app-services';
import { openAudiobook } from './audiobook.service';

const SENTENCE_DURATION_MS = 10_000;

const sentences = Array.from({ length: 20 }, (_, index) => ({
  text: 'Sentence.',
  charOffset: index * 10,
  locator: `sentence-${index}`,
  percent: index * 5,
}));

async function createListener({ language }) {
  const pendingUtterances = [];
  const adapters = createFakeAdapters({
    speechSynthesizer: {
      listVoices: async () => ['en-US', 'de-DE'].map((id) => ({ id, name: id, language: id })),
      openPlaybackSession: () => ({ setPlaying() {}, close() {} }),
      speakUtterance: () => new Promise((resolve) => pendingUtterances.push(resolve)),
    },
  });
  const services = await createAppServices({ adapters, configuration: { backendUrl: null } });
  const { db, write: writeDatabase } = services.database;
  const itemId = await insertTestItem(services.database, { title: 'Book' });
  const openedBook = {
    book: { sectionCount: 1, contents: [], language },
    connection: {
      callMethod: async (name) =>
        name === 'listSentences' ? sentences : { sectionIndex: 0, charOffset: 0 },
    },
  };
  const speechDocument = { runWithBook: async (operation) => operation(openedBook) };
  return {
    openBook: async () =>
      openAudiobook(services, {
        item: await getItem(db, { itemId }),
        speechDocument,
        writeDatabase,
      }),
    getLocator: async () => (await getReadingPosition(db, { itemId }))?.locator,
    async finishSentences(count) {
      for (let index = 0; index < count; index += 1) {
        adapters.clock.advanceTime(SENTENCE_DURATION_MS);
        pendingUtterances.pop()();
        await waitUntil(() => pendingUtterances.length > 0);
      }
    },
  };
}

it('chooses the voice for a three-letter language code', async () => {
  const { player } = await (await createListener({ language: 'ger' })).openBook();
  expect(player.getState().voiceId).toBe('de-DE');
});

it('saves the synced position every 30 s and on pause, and resumes at the last sentence', async () => {
  const listener = await createListener({ language: 'en' });
  const { player } = await listener.openBook();
  player.startPlayback();
  await listener.finishSentences(5);
  expect(await listener.getLocator()).toBe('sentence-3');
  expect((await listener.openBook()).player.getState().cursor.sentenceIndex).toBe(5);
  player.pausePlayback();
  await waitUntil(async () => (await listener.getLocator()) === 'sentence-5');
});
