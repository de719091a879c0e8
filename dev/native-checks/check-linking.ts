import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../scripts/expo-cli';

const FRONTEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'frontend');
const MODULE_DIRECTORY = path.join(FRONTEND_DIRECTORY, 'modules');

function runScript(packageName: string, scriptPath: string, scriptArguments: string[]): string {
  const packageDirectory = path.dirname(require.resolve(`${packageName}/package.json`));
  return execFileSync(
    process.execPath,
    [path.join(packageDirectory, scriptPath), ...scriptArguments],
    { cwd: FRONTEND_DIRECTORY, encoding: 'utf8' },
  );
}

/** Fails on duplicate native dependencies, and on a local module that autolinking does not find. */
export function checkAutolinking(): string {
  runScript('expo', 'bin/autolinking', ['verify']);
  const modules = readdirSync(MODULE_DIRECTORY, { withFileTypes: true }).filter((entry) =>
    entry.isDirectory(),
  );
  for (const platform of ['android', 'apple']) {
    const resolution = runScript('expo', 'bin/autolinking', [
      'resolve',
      '--platform',
      platform,
      '--json',
    ]);
    for (const { name } of modules) {
      const { platforms } = JSON.parse(
        readFileSync(path.join(MODULE_DIRECTORY, name, 'expo-module.config.json'), 'utf8'),
      ) as { platforms: string[] };
      if (platforms.includes(platform) && !resolution.includes(`modules/${name}/`))
        throw new Error(`Module is not linked: name=${name}, platform=${platform}`);
    }
  }
  return 'Autolinking finds every local module';
}

export function runCodegen(): string {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'endleaf-codegen-'));
  try {
    runScript('react-native', 'scripts/generate-codegen-artifacts.js', [
      '-p',
      '.',
      '-t',
      'all',
      '-o',
      outputDirectory,
    ]);
    return `Codegen wrote ${readdirSync(outputDirectory, { recursive: true }).length} entries`;
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
