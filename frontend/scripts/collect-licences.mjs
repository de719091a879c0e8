// Writes generated/licences.json, for the licences screen, from the installed dependencies.
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  realpathSync,
  writeFileSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const FRONTEND_DIRECTORY = path.join(import.meta.dirname, '..');
/** These packages ship, but their dependencies are build tools. */
const LEAF_PACKAGE =
  /^(expo(-.*)?|react-native(-worklets|-blob-util)?|@shopify\/react-native-skia|pdfjs-dist)$/;
const EXCLUDED_PACKAGE = /^@types\/|^@sentry\/(cli|babel)/;
/** Subdirectories that hold the licences of bundled third-party code and data. */
const NOTICE_DIRECTORIES = { 'pdfjs-dist': ['cmaps', 'standard_fonts', 'wasm'] };
/** The Liberation fonts are not bundled. */
const NOTICE_FILE = /^(licen[cs]e|notice|copying)(?!_liberation)/i;

const entries = new Map();

function readNotices(name, packageDirectory) {
  return ['.', ...(NOTICE_DIRECTORIES[name] ?? [])].flatMap((directory) =>
    readdirSync(path.join(packageDirectory, directory), { withFileTypes: true })
      .filter((entry) => entry.isFile() && NOTICE_FILE.test(entry.name))
      .map((entry) => readFileSync(path.join(entry.parentPath, entry.name), 'utf8')),
  );
}

function addEntry(name, licence, notices) {
  // Joins hard-wrapped lines, which would wrap again on a phone.
  const text = notices
    .join('\n\n')
    .replace(/(\S)[ \t]*\r?\n[ \t]*(?=\S)/g, '$1 ')
    .trim();
  entries.set(name, { name, licence, text: text || licence });
}

function collectPackage(packageDirectory) {
  const manifestPath = path.join(packageDirectory, 'package.json');
  const { name, license = '', dependencies = {} } = JSON.parse(readFileSync(manifestPath, 'utf8'));
  if (entries.has(name) || EXCLUDED_PACKAGE.test(name)) return;
  if (!name.startsWith('@endleaf/'))
    addEntry(name, license.type ?? license, readNotices(name, packageDirectory));
  if (LEAF_PACKAGE.test(name)) return;
  for (const dependency of Object.keys(dependencies)) {
    const searchPaths = createRequire(manifestPath).resolve.paths(`${dependency}/`);
    collectPackage(
      realpathSync(
        searchPaths.map((directory) => path.join(directory, dependency)).find(existsSync),
      ),
    );
  }
}

collectPackage(FRONTEND_DIRECTORY);
addEntry('UnRAR', 'UnRAR licence', [
  readFileSync(path.join(FRONTEND_DIRECTORY, 'assets/unrar-notice.txt'), 'utf8'),
]);
mkdirSync(path.join(FRONTEND_DIRECTORY, 'generated'), { recursive: true });
writeFileSync(
  path.join(FRONTEND_DIRECTORY, 'generated/licences.json'),
  JSON.stringify([...entries.values()].sort((left, right) => left.name.localeCompare(right.name))),
);
