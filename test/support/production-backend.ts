import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { PLAN_IDS } from '@endleaf/contracts/api/account';
import { createFakeReceipt } from '../../dev/backend/fake-receipt';
import { createPlayPurchase, startStoreApiMock } from '../fakes/store-api-mock';
import { signInClient } from './api-client';
import { startPostgres } from './postgres';
import { startSmtpServer } from './smtp-server';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');

async function startServerProcess(scriptPath: string, environment: Record<string, string>) {
  const child = spawn(process.execPath, [scriptPath], { env: environment as NodeJS.ProcessEnv });
  const exit = once(child, 'close');
  let log = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (log += chunk));
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findUrl() {
      const listeningUrl = /listening at (http:[^"]+)"/.exec(log)?.[1];
      if (!listeningUrl) return;
      child.stdout.off('data', findUrl);
      resolve(listeningUrl);
    });
    exit.then(() => reject(new Error(`Server did not start: ${log}`)), reject);
  });
  return {
    url,
    processId: child.pid as number,
    getLog: () => log,
    /** Resolves to the exit code. */
    async stop() {
      child.kill('SIGTERM');
      return (await exit)[0] as number | null;
    },
  };
}

/** Runs the production build on PostgreSQL, a local SMTP server and the mock of Google Play. */
export async function startProductionBackend() {
  const directory = mkdtempSync(path.join(tmpdir(), 'endleaf-server-'));
  await promisify(execFile)('npm', ['run', 'build', '--', `--outdir=${directory}`], {
    cwd: SERVER_DIRECTORY,
  });
  const postgres = await startPostgres();
  const [smtp, store] = await Promise.all([startSmtpServer(), startStoreApiMock()]);
  const keyPath = path.join(directory, 'service-account.json');
  writeFileSync(keyPath, store.googlePlayOptions.serviceAccountJson);
  const environment = {
    DATABASE_URL: postgres.databaseUrl,
    BLOB_DIRECTORY: path.join(directory, 'blobs'),
    SMTP_URL: smtp.smtpUrl,
    MAIL_FROM: 'Endleaf <sign-in@example.com>',
    HASH_SECRET: randomUUID(),
    PORT: '0',
    GOOGLE_PLAY_PACKAGE_NAME: store.googlePlayOptions.packageName,
    GOOGLE_PLAY_KEY_FILE: keyPath,
    GOOGLE_PLAY_API_URL: store.googlePlayOptions.apiUrl,
  };
  const instances: Awaited<ReturnType<typeof startServerProcess>>[] = [];

  /** Records a purchase in the store, and returns its receipt. */
  function addPurchase(purchaseId: string) {
    const receipt = createFakeReceipt({ tier: 'pro', purchaseId });
    store.playPurchases.set(receipt.token, createPlayPurchase({ productId: PLAN_IDS.pro }));
    return receipt;
  }

  return {
    environment,
    mailbox: smtp.mailbox,
    addPurchase,
    async startInstance(overrides: Record<string, string> = {}) {
      const instance = await startServerProcess(path.join(directory, 'main.js'), {
        ...environment,
        ...overrides,
      });
      instances.push(instance);
      return instance;
    },
    async createSubscriber(options: Omit<Parameters<typeof signInClient>[0], 'mailbox'>) {
      const client = await signInClient({ ...options, mailbox: smtp.mailbox });
      await client.requestJson('POST', '/account/receipt', addPurchase(randomUUID()));
      return client;
    },
    async stop() {
      await Promise.all(instances.map((instance) => instance.stop()));
      await Promise.all([postgres.stop(), smtp.stop(), store.stop()]);
      rmSync(directory, { recursive: true, force: true });
    },
  };
}

export type ProductionBackend = Awaited<ReturnType<typeof startProductionBackend>>;
