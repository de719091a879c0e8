import { loadConfiguration } from './configuration';

const environment = {
  DATABASE_URL: 'postgres://localhost/endleaf',
  BLOB_DIRECTORY: 'blobs',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'sign-in@example.com',
  HASH_SECRET: 'x'.repeat(32),
};

it('listens on loopback and has no store by default', () => {
  expect(loadConfiguration({ ...environment, PORT: '', APP_STORE_KEY_ID: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    appStore: null,
    googlePlay: null,
  });
});

it.each([
  [{ PORT: 'eighty' }, 'PORT'],
  [{ SMTP_URL: 'localhost:25' }, 'SMTP_URL: Expected an smtp'],
  [{ APP_STORE_KEY_ID: 'key' }, 'APP_STORE_ISSUER_ID: Required'],
  [{ GOOGLE_PLAY_API_URL: 'http://example.com' }, 'GOOGLE_PLAY_API_URL: Expected an https URL'],
])('refuses %j', (overrides, expectedMessage) => {
  expect(() => loadConfiguration({ ...environment, ...overrides })).toThrow(expectedMessage);
});
