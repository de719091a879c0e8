import * as Sentry from '@sentry/react-native';
import { createSentryCrashReporter } from './crash-reporter.adapter';

const options = { release: 'endleaf@1.0.0', operatingSystem: { name: 'ios', version: '18.0' } };
const PRIVATE_VALUES = ['tax-return-2026.pdf', 'My private note', 'hunter2', 'nas.example'];

test('Sentry is not started without a DSN', () => {
  const sentry = { init: jest.fn(), captureException: jest.fn() };
  createSentryCrashReporter(sentry, { ...options, dsn: undefined }).reportError(new Error('x'));
  expect(sentry.init).not.toHaveBeenCalled();
  expect(sentry.captureException).not.toHaveBeenCalled();
});

test('events from the Sentry client contain no file name, note, password or URL', async () => {
  const envelopes = [];
  const transport = () => ({
    send: async (envelope) => (envelopes.push(envelope), {}),
    flush: async () => true,
  });
  const sentry = { ...Sentry, init: (initOptions) => Sentry.init({ ...initOptions, transport }) };
  const reporter = createSentryCrashReporter(sentry, { ...options, dsn: 'http://key@127.0.0.1/1' });

  const error = Object.assign(
    new TypeError(PRIVATE_VALUES.join(' '), { cause: new Error('hunter2') }),
    { config: { url: 'https://nas.example' } },
  );
  error.stack = `TypeError: My private note\n    at hunter2 (tax-return-2026.pdf:1:2)\n    at openItem (address at main.jsbundle:1:4242)`;
  Sentry.addBreadcrumb({ message: 'GET https://nas.example/tax-return-2026.pdf' });
  Sentry.setExtra('note', 'My private note');
  const reportedValues = [
    error,
    'hunter2',
    { password: 'hunter2', 'My private note': 1 },
    Object.assign(new Error('x'), { name: 'tax-return-2026.pdf' }),
  ];
  reportedValues.forEach(reporter.reportError);
  await Sentry.flush();
  await Sentry.close();

  const events = envelopes.flatMap(([, items]) => items.map(([, payload]) => payload));
  expect(events).toHaveLength(reportedValues.length);
  expect(events[0].exception.values[0]).toMatchObject({
    type: 'TypeError',
    stacktrace: {
      frames: expect.arrayContaining([
        expect.objectContaining({ filename: 'app:///main.jsbundle', lineno: 1 }),
      ]),
    },
  });
  for (const value of PRIVATE_VALUES) expect(JSON.stringify(envelopes)).not.toContain(value);
});
