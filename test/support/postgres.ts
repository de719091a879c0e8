import { execFile, spawn, spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  realpathSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { Client } from 'pg';
import { findExecutable } from '../../dev/scripts/chromium';

const DEBIAN_VERSIONS_DIRECTORY = '/usr/lib/postgresql';

export interface TestPostgres {
  /** An empty database. */
  databaseUrl: string;
  stop(): Promise<void>;
}

function readCommandOutput(command: string, ...commandArguments: string[]) {
  const { status, stdout } = spawnSync(command, commandArguments, { encoding: 'utf8' });
  return status === 0 ? stdout.trim() : undefined;
}

/** Returns the directory of `initdb` and `postgres`, or undefined when they are not installed. */
export function findPostgresBinDirectory(): string | undefined {
  const versions = existsSync(DEBIAN_VERSIONS_DIRECTORY)
    ? readdirSync(DEBIAN_VERSIONS_DIRECTORY)
    : [];
  const initdbPath = findExecutable(
    ['initdb'],
    [
      readCommandOutput('pg_config', '--bindir') ?? [],
      versions
        .sort((left, right) => Number(right) - Number(left))
        .map((version) => path.join(DEBIAN_VERSIONS_DIRECTORY, version, 'bin')),
    ].flat(),
  );
  return initdbPath && path.dirname(realpathSync(initdbPath));
}

/** PostgreSQL refuses to run as root. */
function findUnprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const name = ['postgres', 'nobody'].find((candidate) => readCommandOutput('id', candidate));
  if (!name)
    throw new Error('Neither the postgres nor the nobody user exists: set TEST_DATABASE_URL');
  return {
    uid: Number(readCommandOutput('id', '-u', name)),
    gid: Number(readCommandOutput('id', '-g', name)),
  };
}

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export async function queryPostgres(connectionString: string, statement: string) {
  const client = new Client({ connectionString });
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
}

async function startCluster(): Promise<TestPostgres> {
  const binDirectory = findPostgresBinDirectory();
  if (!binDirectory) throw new Error('PostgreSQL not found: install it or set TEST_DATABASE_URL');
  const user = findUnprivilegedUser();
  const directory = mkdtempSync(path.join(tmpdir(), 'endleaf-postgres-'));
  const password = randomBytes(16).toString('hex');
  const passwordPath = path.join(directory, 'password');
  writeFileSync(passwordPath, password);
  if (user)
    for (const ownedPath of [directory, passwordPath]) chownSync(ownedPath, user.uid, user.gid);
  const processOptions = { ...user, cwd: directory, env: { ...process.env, LC_ALL: 'C' } };
  await promisify(execFile)(
    path.join(binDirectory, 'initdb'),
    [
      '--pgdata=data',
      '--username=endleaf',
      '--pwfile=password',
      '--auth=scram-sha-256',
      '--encoding=UTF8',
      '--no-sync',
    ],
    processOptions,
  );

  const port = await findFreePort();
  const server = spawn(
    path.join(binDirectory, 'postgres'),
    ['-D', 'data', '-h', '127.0.0.1', '-p', String(port), '-k', ''],
    {
      ...processOptions,
      stdio: ['ignore', 'ignore', 'pipe'],
    },
  );
  const exit = once(server, 'exit');
  await new Promise<void>((resolve, reject) => {
    let log = '';
    server.stderr.on(
      'data',
      (chunk) => (log += chunk).includes('ready to accept connections') && resolve(),
    );
    exit.then(() => reject(new Error(`PostgreSQL did not start: ${log}`)), reject);
  });
  return {
    databaseUrl: `postgres://endleaf:${password}@127.0.0.1:${port}/postgres`,
    async stop() {
      server.kill('SIGQUIT');
      await exit;
      rmSync(directory, { recursive: true, force: true });
    },
  };
}

/** Creates a throwaway database on the server at TEST_DATABASE_URL, or else in a cluster of its own. */
export async function startPostgres(): Promise<TestPostgres> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) return startCluster();
  const name = `endleaf_test_${randomBytes(8).toString('hex')}`;
  await queryPostgres(serverUrl, `CREATE DATABASE ${name}`);
  return {
    databaseUrl: Object.assign(new URL(serverUrl), { pathname: name }).href,
    stop: async () =>
      void (await queryPostgres(serverUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`)),
  };
}
