import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildEngine, ROOT_DIRECTORY, spawnExpo, waitForSuccess } from './expo-cli';

export const PREVIEW_BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');
const FINGERPRINT_PATH = path.join(PREVIEW_BUILD_DIRECTORY, 'fingerprint.txt');
const SOURCE_DIRECTORIES = [
  'contracts/src',
  'engine/src',
  'engine/scripts',
  'frontend/src',
  'dev/adapters',
  'dev/automation',
  'dev/control-panel',
  'dev/controls',
  'dev/public',
  'patches',
];
const SOURCE_FILES = ['package-lock.json', 'metro.base.js', 'dev/index.tsx', 'dev/mount-app.tsx'];

function computeSourceFingerprint(): string {
  const filePaths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true, withFileTypes: true }),
  )
    .filter((entry) => entry.isFile() && !entry.name.includes('.tests.'))
    .map((entry) => path.join(entry.parentPath, entry.name));
  const hash = createHash('sha256');
  for (const filePath of [
    ...filePaths,
    ...SOURCE_FILES.map((name) => path.join(ROOT_DIRECTORY, name)),
  ]) {
    hash.update(path.relative(ROOT_DIRECTORY, filePath)).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

/** Exports a production build of the preview, unless the existing one matches the sources. */
export async function buildPreview(): Promise<void> {
  const fingerprint = computeSourceFingerprint();
  if (existsSync(FINGERPRINT_PATH) && readFileSync(FINGERPRINT_PATH, 'utf8') === fingerprint)
    return;
  await buildEngine();
  await waitForSuccess(spawnExpo('dev', ['export', '--platform', 'web', '--no-minify']));
  writeFileSync(FINGERPRINT_PATH, fingerprint);
}
