import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { buildEngine, ROOT_DIRECTORY, spawnExpo, waitForSuccess } from '../scripts/expo-cli';

const FORBIDDEN_SOURCE =
  /^\/(dev|test|bench|server)\/|\.tests\.tsx?$|\/node_modules\/(react-native-web|react-dom|@sqlite\.org)\//;

export interface ReleaseBundle {
  platform: string;
  sizeBytes: number;
  /** Module paths from the repository root, each with a leading slash. */
  sources: string[];
}

/** Compiles the Android and iOS bundles to Hermes bytecode. */
async function exportReleaseBundles(): Promise<ReleaseBundle[]> {
  await buildEngine();
  await waitForSuccess(
    spawnExpo('frontend', ['export', '-p', 'android', '-p', 'ios', '--source-maps']),
  );
  return ['android', 'ios'].map((platform) => {
    const directory = path.join(ROOT_DIRECTORY, 'frontend/dist/_expo/static/js', platform);
    const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
    if (!bundleName) throw new Error(`No Hermes bytecode: directory=${directory}`);
    const bundlePath = path.join(directory, bundleName);
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
      sources: string[];
    };
    return { platform, sizeBytes: statSync(bundlePath).size, sources };
  });
}

export async function checkReleaseBundles(): Promise<string> {
  const summaries = (await exportReleaseBundles()).map(({ platform, sizeBytes, sources }) => {
    if (!sources.includes('/frontend/index.ts'))
      throw new Error(`Source map lacks the entry point: platform=${platform}`);
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
    if (forbiddenSources.length > 0)
      throw new Error(
        `Bundle contains development code: platform=${platform}\n${forbiddenSources.join('\n')}`,
      );
    return `The ${platform} bundle has ${sources.length} modules in ${(sizeBytes / 1e6).toFixed(1)} MB of Hermes bytecode, none from dev/ or test/`;
  });
  return summaries.join('\n');
}
