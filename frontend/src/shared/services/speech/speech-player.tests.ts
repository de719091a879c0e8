import { SentenceSource } from './sentence-source';
import { SpeechPlayer } from './speech-player';

/** Each sentence lasts 10 s. The second section has no text. */
async function createPlayer(position = { sectionIndex: 0, charOffset: 0 }) {
  const listSentences = jest.fn(async (sectionIndex) =>
    Array.from({ length: sectionIndex === 1 ? 0 : 4 }, (_, index) => ({
      text: `S${sectionIndex}${index} second third`.padEnd(150, '.'),
      charOffset: index * 151,
      locator: '',
      percent: 0,
    })),
  );
  const source = new SentenceSource({ sectionCount: 3, listSentences });
  const utterances = [];
  const session = { setPlaying: jest.fn(), close: jest.fn() };
  const synthesizer = {
    speakUtterance: (utterance) =>
      new Promise((resolve, reject) => utterances.push({ ...utterance, resolve, reject })),
    openPlaybackSession: (options) => Object.assign(session, options),
  };
  const player = new SpeechPlayer(
    { cursor: await source.findCursor(position), rate: 1, voiceId: 'voice' },
    { title: '', source, synthesizer, onCheckpoint() {} },
  );
  player.startPlayback();
  await new Promise(setImmediate);
  const listFirstWords = () => utterances.map(({ text }) => text.split(/[ .]/)[0]);
  return { player, utterances, listFirstWords, listSentences, session };
}

test('speech continues across an empty section to the end, from prefetched text', async () => {
  const { player, utterances, listFirstWords, listSentences, session } = await createPlayer({
    sectionIndex: 0,
    charOffset: 3 * 151,
  });
  listSentences.mockRejectedValue(new Error('WebView suspended'));
  while (player.getState().status === 'playing') {
    utterances.at(-1).resolve();
    await new Promise(setImmediate);
  }
  expect(listFirstWords()).toEqual(['S03', 'S20', 'S21', 'S22', 'S23']);
  expect(player.getState().status).toBe('ended');
  expect(session.close).toHaveBeenCalledTimes(1);
});

test('speech starts and resumes at the current word', async () => {
  const { player, utterances, listFirstWords } = await createPlayer({
    sectionIndex: 0,
    charOffset: 6,
  });
  utterances[0].onWordStart(7);
  player.pausePlayback();
  player.startPlayback();
  expect(listFirstWords()).toEqual(['second', 'third']);
});

test('rapid skips add up and stop at the ends of the book', async () => {
  const { player, listFirstWords } = await createPlayer();
  await Promise.all(
    [30, 30, 30, -30, -300].map((seconds) =>
      player.seekTo((cursor, source) => source.skipSeconds(cursor, seconds)),
    ),
  );
  expect(listFirstWords()).toEqual(['S00', 'S03', 'S22', 'S23', 'S20', 'S00']);
});

test('a synthesis error ends the playback session', async () => {
  const { player, utterances, session } = await createPlayer();
  utterances[0].reject(new Error('Synthesis failed'));
  await new Promise(setImmediate);
  expect(player.getState().status).toBe('failed');
  expect(session.close).toHaveBeenCalled();
});

test('the system controls pause and resume one session, until playback is stopped', async () => {
  const { player, utterances, session } = await createPlayer();
  session.onPauseRequested();
  expect(player.getState().status).toBe('paused');
  session.onPlayRequested();
  session.onPlayRequested();
  expect(utterances).toHaveLength(2);
  player.pausePlayback();
  expect(session.setPlaying.mock.calls.flat()).toEqual([true, false, true, false]);
  expect(session.close).not.toHaveBeenCalled();
  player.stopPlayback();
  expect(session.close).toHaveBeenCalledTimes(1);
});
