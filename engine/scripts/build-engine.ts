// Bundles src/entries/ and the binary assets into dist/, as strings that the app bundle embeds.
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  MIN_CHROMIUM_VERSION,
  MIN_SAFARI_VERSION,
} from '@endleaf/contracts/engine/web-view-versions';
import { build, type Plugin } from 'esbuild';
import type { AssetManifest } from './asset-manifest';
import { bookAssets } from './assets/book.assets';
import { comicAssets } from './assets/comic.assets';
import { pdfAssets } from './assets/pdf.assets';
import { renderDocument } from './render-document';

const ENTRY_DIRECTORY = path.join(__dirname, '../src/entries');
const OUTPUT_DIRECTORY = path.join(__dirname, '../dist');

/** zip.js declares no `sideEffects`, so each document would otherwise parse its unused writer. */
const omitZipWriter: Plugin = {
  name: 'omit-zip-writer',
  setup: ({ onResolve }) =>
    onResolve({ filter: /^\.\/core\/zip-writer\.js$/ }, (request) => ({
      path: path.join(request.resolveDir, request.path),
      sideEffects: false,
    })),
};

/** zod would add 500 KB and 100 ms to each start of a document. */
const rejectZod: Plugin = {
  name: 'reject-zod',
  setup: ({ onResolve }) =>
    onResolve({ filter: /^zod/ }, ({ importer }) => ({
      errors: [{ text: `The engine may import only types from a schema module: path=${importer}` }],
    })),
};

async function bundleEntries(): Promise<Record<string, string>> {
  const { outputFiles } = await build({
    entryPoints: readdirSync(ENTRY_DIRECTORY).map((name) => path.join(ENTRY_DIRECTORY, name)),
    outdir: OUTPUT_DIRECTORY,
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: [`safari${MIN_SAFARI_VERSION}`, `chrome${MIN_CHROMIUM_VERSION}`],
    loader: { '.css': 'text' },
    // Emscripten and pdf.js builds reference these modules on code paths that only Node takes.
    external: ['fs', 'path', 'module', 'url', 'node:*'],
    logOverride: { 'empty-import-meta': 'silent' },
    legalComments: 'none',
    plugins: [omitZipWriter, rejectZod],
  });
  return Object.fromEntries(
    outputFiles.map((file) => {
      const [name, role] = path.basename(file.path).split('.');
      return role === 'document'
        ? [`documents/${name}.html`, renderDocument(file.text)]
        : [`workers/${name}.js`, file.text];
    }),
  );
}

function readBinaryAssets(manifest: AssetManifest): Record<string, string> {
  return Object.fromEntries(
    Object.entries(manifest).flatMap(([name, { sourcePath, filter }]) =>
      statSync(sourcePath).isDirectory()
        ? readdirSync(sourcePath)
            .filter((fileName) => filter?.test(fileName) ?? true)
            .map((fileName) => [
              `${name}/${fileName}`,
              readFileSync(path.join(sourcePath, fileName), 'base64'),
            ])
        : [[name, readFileSync(sourcePath, 'base64')]],
    ),
  );
}

/** Skips identical content, so that a running Metro does not reload the app. */
function writeOutput(fileName: string, content: string): void {
  const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
  if (existsSync(outputPath) && readFileSync(outputPath, 'utf8') === content) return;
  writeFileSync(outputPath, content);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
void bundleEntries().then((assets) => writeOutput('text-assets.json', JSON.stringify(assets)));
writeOutput(
  'binary-assets.json',
  JSON.stringify(readBinaryAssets({ ...bookAssets, ...comicAssets, ...pdfAssets })),
);
writeOutput(
  'index.js',
  `exports.getEngineAsset = (name) => {
  const assets = /^(documents|workers)\\//.test(name)
    ? require('./text-assets.json')
    : require('./binary-assets.json');
  return Object.hasOwn(assets, name) ? assets[name] : undefined;
};
`,
);
