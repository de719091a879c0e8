import { execFile, spawn } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';
import { findFreePort } from '../support/postgres';

const HOST = '127.0.0.1';
const MAX_CALIBRE_ATTEMPT_COUNT = 60;
const APACHE_MODULES = [
  'mpm_event',
  'authn_core',
  'authn_file',
  'authz_core',
  'authz_user',
  'auth_digest',
  'dav',
  'dav_fs',
  'dir',
];

export const runCommand = promisify(execFile);

export interface Login {
  username: string;
  password: string;
}

export function createLogin(): Login {
  return { username: 'reader', password: randomUUID() };
}

/** Other users can read it, because Apache gives up root. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'endleaf-interop-'));
  chmodSync(directory, 0o755);
  return directory;
}

async function isListening(port: number) {
  const socket = connect(port, HOST);
  const isConnected = await once(socket, 'connect').then(Boolean, () => false);
  socket.destroy();
  return isConnected;
}

/** Starts a server on a free loopback port, and resolves once it accepts connections. */
export async function startServer(
  command: string,
  getArguments: (port: number) => string[],
  env = process.env,
) {
  const port = await findFreePort();
  // Apache signals its whole process group when it stops, so each server gets its own.
  const child = spawn(command, getArguments(port), { env, detached: true, stdio: 'pipe' });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  await once(child, 'spawn');
  const exitEvent = once(child, 'exit');
  const terminateServer = () => void child.kill();
  process.once('exit', terminateServer);
  while (!(await isListening(port))) {
    if (child.exitCode !== null) throw new Error(`${command} exited: output=${output}`);
    await delay(50);
  }
  return {
    host: `${HOST}:${port}`,
    async stop() {
      process.off('exit', terminateServer);
      terminateServer();
      await exitEvent;
    },
  };
}
export type RealServer = Awaited<ReturnType<typeof startServer>>;

export function startRclone(rootDirectory: string, login: Login, extraArguments: string[] = []) {
  return startServer('rclone', (port) => [
    ...['serve', 'webdav', rootDirectory, '--read-only', '--config=', `--addr=${HOST}:${port}`],
    ...[`--user=${login.username}`, `--pass=${login.password}`, ...extraArguments],
  ]);
}

/** Serves `rootDirectory` with mod_dav and Digest authentication. */
export function startApache(rootDirectory: string, login: Login, stateDirectory: string) {
  const { username, password } = login;
  const realm = 'Books, comics and more';
  const userHash = createHash('md5').update(`${username}:${realm}:${password}`).digest('hex');
  const configurationPath = path.join(stateDirectory, 'httpd.conf');
  writeFileSync(path.join(stateDirectory, 'users'), `${username}:${realm}:${userHash}\n`);
  writeFileSync(
    configurationPath,
    `ServerRoot "${stateDirectory}"
    ServerName ${HOST}
    DefaultRuntimeDir .
    PidFile httpd.pid
    ErrorLog error.log
    User nobody
    Group nogroup
    ${APACHE_MODULES.map((name) => `LoadModule ${name}_module /usr/lib/apache2/modules/mod_${name}.so`).join('\n')}
    DocumentRoot "${rootDirectory}"
    <Directory "${rootDirectory}">
      Dav On
      AuthType Digest
      AuthName "${realm}"
      AuthUserFile users
      Require valid-user
    </Directory>\n`,
  );
  return startServer('/usr/sbin/apache2', (port) => [
    ...['-f', configurationPath, '-DFOREGROUND'],
    ...['-c', `Listen ${HOST}:${port}`],
  ]);
}

/** Calibre permits one process per user, so another test run on the machine must finish first. */
async function retryWhileCalibreRuns<Result>(operation: () => Promise<Result>) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await operation();
    } catch (error) {
      const isLocked = String(error).includes('Another calibre program');
      if (!isLocked || attemptCount === MAX_CALIBRE_ATTEMPT_COUNT) throw error;
      await delay(1000);
    }
  }
}

/** Runs Calibre's programs with a configuration of their own. */
export function createCalibre(stateDirectory: string) {
  const env = {
    ...process.env,
    CALIBRE_CONFIG_DIRECTORY: stateDirectory,
    CALIBRE_OVERRIDE_LANG: 'en',
  };
  const userDatabaseOption = `--userdb=${path.join(stateDirectory, 'users.sqlite')}`;
  const getServerArguments = (port: number) => [
    ...[`--listen-on=${HOST}`, `--port=${port}`, userDatabaseOption, '--shutdown-timeout=1'],
    ...['--disable-use-bonjour', '--disable-fallback-to-detected-interface'],
  ];
  return {
    addBooks: (libraryDirectory: string, inputDirectory: string) =>
      retryWhileCalibreRuns(() =>
        runCommand('calibredb', ['add', '-r', inputDirectory, '--with-library', libraryDirectory], {
          env,
        }),
      ),
    addUser: ({ username, password }: Login) =>
      runCommand(
        'calibre-server',
        [userDatabaseOption, '--manage-users', '--', 'add', username, password, '--readonly'],
        { env },
      ),
    startServer: (extraArguments: string[]) =>
      retryWhileCalibreRuns(() =>
        startServer(
          'calibre-server',
          (port) => [...getServerArguments(port), ...extraArguments],
          env,
        ),
      ),
  };
}
