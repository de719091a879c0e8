import { access, constants, mkdir, readFile } from 'node:fs/promises';
import { TIER_QUOTA_BYTES } from '@endleaf/contracts/api/account';
import type { FastifyInstance } from 'fastify';
import { createAppStoreVerifier } from './billing/plugins/app-store/app-store-verifier';
import { createGooglePlayVerifier } from './billing/plugins/google-play/google-play-verifier';
import { type Configuration, loadConfiguration } from './configuration';
import { createServer } from './create-server';
import { exitWithError } from './exit-with-error';
import { createSmtpMailer } from './mail/plugins/smtp/smtp-mailer';
import { RATE_LIMITS } from './rate-limits';
import type { ServerDependencies } from './server-context';
import { createDirectoryBlobStore } from './storage/plugins/directory/directory-blob-store';
import { openPostgresDataStore } from './storage/plugins/postgres/postgres-data-store';

const SHUTDOWN_TIMEOUT_MS = 25_000;

async function createReceiptVerifiers({
  appStore,
  googlePlay,
}: Configuration): Promise<ServerDependencies['receiptVerifiers']> {
  const verifiers: ServerDependencies['receiptVerifiers'] = {};
  if (appStore) {
    verifiers.appStore = await createAppStoreVerifier({
      apiUrls: appStore.APP_STORE_API_URLS,
      bundleId: appStore.APP_STORE_BUNDLE_ID,
      issuerId: appStore.APP_STORE_ISSUER_ID,
      keyId: appStore.APP_STORE_KEY_ID,
      privateKeyPem: (await readFile(appStore.APP_STORE_KEY_FILE, 'utf8')).trim(),
    });
  }
  if (googlePlay) {
    verifiers.googlePlay = await createGooglePlayVerifier({
      apiUrl: googlePlay.GOOGLE_PLAY_API_URL,
      packageName: googlePlay.GOOGLE_PLAY_PACKAGE_NAME,
      serviceAccountJson: (await readFile(googlePlay.GOOGLE_PLAY_KEY_FILE, 'utf8')).trim(),
    });
  }
  return verifiers;
}

/** Stops accepting connections, lets active requests finish, and then closes the database. */
function handleShutdownSignals(server: FastifyInstance): void {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      server.log.info({ signal }, 'Shutting down');
      setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
      server.close().catch(exitWithError);
    });
  }
}

async function startServer(): Promise<void> {
  const configuration = loadConfiguration(process.env);
  await mkdir(configuration.BLOB_DIRECTORY, { recursive: true, mode: 0o700 });
  await access(configuration.BLOB_DIRECTORY, constants.W_OK);
  const receiptVerifiers = await createReceiptVerifiers(configuration);
  const dataStore = await openPostgresDataStore(configuration.DATABASE_URL);
  const server = await createServer({
    trustedProxies: configuration.TRUSTED_PROXIES,
    logLevel: configuration.LOG_LEVEL,
    dependencies: {
      dataStore,
      blobStore: createDirectoryBlobStore(configuration.BLOB_DIRECTORY),
      mailer: createSmtpMailer({ smtpUrl: configuration.SMTP_URL, from: configuration.MAIL_FROM }),
      receiptVerifiers,
      quotaBytesByTier: TIER_QUOTA_BYTES,
      rateLimits: RATE_LIMITS,
      hashSecret: configuration.HASH_SECRET,
      getTime: Date.now,
    },
  });
  server.addHook('onClose', () => dataStore.close());
  handleShutdownSignals(server);
  await server.listen({ host: configuration.HOST, port: configuration.PORT });
}

startServer().catch(exitWithError);
