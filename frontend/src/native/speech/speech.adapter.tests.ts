import { EventEmitter } from 'node:events';
import { createTtsSpeechSynthesizer } from './speech.adapter';

const PLATFORMS = [
  { name: 'android', utteranceId: '69609650', progress: { start: 6, end: 11 } },
  { name: 'ios', utteranceId: 105553, progress: { location: 6, length: 5 } },
];

function createSynthesizer({ name, utteranceId }, overrides = {}) {
  const events = new EventEmitter();
  const tts = {
    getInitStatus: async () => 'success',
    setDefaultVoice: jest.fn(async () => 'success'),
    setDefaultRate: jest.fn(async () => 'success'),
    speak: jest.fn(async () => utteranceId),
    stop: jest.fn(async () => true),
    addListener(eventName, listener) {
      if (name === 'ios' && eventName === 'tts-error')
        throw new Error(`Unsupported event: eventName=${eventName}`);
      events.on(eventName, listener);
      return { remove: () => events.off(eventName, listener) };
    },
    ...overrides,
  };
  const synthesizer = createTtsSpeechSynthesizer({
    tts,
    playbackSession: {},
    isAndroid: name === 'android',
  });
  const controller = new AbortController();
  const onWordStart = jest.fn();
  const speakText = (rate = 1) =>
    synthesizer.speakUtterance({
      text: 'Hello world',
      voiceId: 'voice',
      rate,
      signal: controller.signal,
      onWordStart,
    });
  return { synthesizer, tts, events, controller, onWordStart, speakText };
}

describe.each(PLATFORMS)('$name', (platform) => {
  const { utteranceId } = platform;

  test('reports the words of its own utterance and removes its listeners at the end', async () => {
    const { events, onWordStart, speakText } = createSynthesizer(platform);
    const completion = speakText();
    events.emit('tts-finish', { utteranceId: 'other' });
    events.emit('tts-cancel', { utteranceId });
    await new Promise(setImmediate);
    events.emit('tts-progress', { utteranceId, ...platform.progress });
    events.emit('tts-finish', { utteranceId });
    await completion;
    expect(onWordStart.mock.calls).toEqual([[6]]);
    expect(events.eventNames()).toEqual([]);
  });

  test.each([
    [0.5, 0.25],
    [1, 0.5],
    [1.5, 0.625],
    [2, 0.75],
  ])('converts rate %d to %d', async (rate, expectedRate) => {
    const { tts, events, speakText } = createSynthesizer(platform);
    const completion = speakText(rate);
    events.emit('tts-finish', { utteranceId });
    await completion;
    expect(tts.setDefaultRate).toHaveBeenCalledWith(expectedRate);
  });

  test('aborting during the voice setup speaks nothing', async () => {
    const { tts, controller, speakText } = createSynthesizer(platform);
    const completion = speakText();
    controller.abort();
    await Promise.all([completion, new Promise(setImmediate)]);
    expect(tts.stop).toHaveBeenCalledWith(false);
    expect(tts.speak).not.toHaveBeenCalled();
  });
});

test('an Android synthesis error rejects the utterance', async () => {
  const { events, speakText } = createSynthesizer(PLATFORMS[0]);
  const completion = speakText();
  events.emit('tts-error', { utteranceId: PLATFORMS[0].utteranceId });
  await expect(completion).rejects.toThrow('voiceId=voice');
});

test('voices that need a download or the network are omitted', async () => {
  const voices = [
    { id: 'a', quality: 300 },
    { id: 'b', notInstalled: true },
    { id: 'c', networkConnectionRequired: true },
    { id: 'd', quality: 500 },
  ];
  const { synthesizer } = createSynthesizer(PLATFORMS[0], { voices: async () => voices });
  expect((await synthesizer.listVoices()).map(({ id }) => id)).toEqual(['d', 'a']);
});

test('a device without a speech engine has no voices', async () => {
  const { synthesizer } = createSynthesizer(PLATFORMS[0], {
    getInitStatus: () => Promise.reject(new Error('no_engine')),
  });
  expect(await synthesizer.listVoices()).toEqual([]);
});

test('a session forwards only changes of state, and pauses when the system refuses it', async () => {
  const updateSession = jest.fn(async () => undefined);
  const onPauseRequested = jest.fn();
  const session = createTtsSpeechSynthesizer({
    playbackSession: { updateSession, addListener() {} },
  }).openPlaybackSession({ title: 'Book', onPauseRequested });
  [false, true, true, false].forEach(session.setPlaying);
  expect(updateSession.mock.calls).toEqual([
    ['Book', true],
    ['Book', false],
  ]);
  updateSession.mockRejectedValue(new Error('Audio session refused'));
  session.setPlaying(true);
  await new Promise(setImmediate);
  expect(onPauseRequested).toHaveBeenCalledTimes(1);
});
