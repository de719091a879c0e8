import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');

/** Without these, the Expo CLI calls Expo's servers and announces itself on the local network. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
const BUNDLER_ENVIRONMENT = { EXPO_NO_TYPESCRIPT_SETUP: '1', EXPO_NO_METRO_LAZY: '1' };

/** Sends the child's output to stderr, so that the caller's stdout stays machine-readable. */
const STDERR_ONLY: StdioOptions = ['ignore', 2, 2];

export function spawnExpo(project: 'dev' | 'frontend', expoArguments: string[]): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: path.join(ROOT_DIRECTORY, project),
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...BUNDLER_ENVIRONMENT },
    stdio: STDERR_ONLY,
  });
}

export async function waitForSuccess(child: ChildProcess): Promise<void> {
  const [exitCode] = (await once(child, 'exit')) as [number | null];
  if (exitCode !== 0)
    throw new Error(`Command failed: exitCode=${exitCode}, command=${child.spawnargs.join(' ')}`);
}

export function buildEngine(): Promise<void> {
  return waitForSuccess(
    spawn(process.execPath, ['--import', 'tsx', 'engine/scripts/build-engine.ts'], {
      cwd: ROOT_DIRECTORY,
      stdio: STDERR_ONLY,
    }),
  );
}
