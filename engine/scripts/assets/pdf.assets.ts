import path from 'node:path';
import type { AssetManifest } from '../asset-manifest';

const PACKAGE_DIRECTORY = path.dirname(require.resolve('pdfjs-dist/package.json'));

/** Each name ends with the `kind` that pdf.js passes to its `BinaryDataFactory`. */
export const pdfAssets: AssetManifest = {
  'pdf/cMapUrl': { sourcePath: path.join(PACKAGE_DIRECTORY, 'cmaps'), filter: /\.bcmap$/ },
  // The Liberation fonts are GPL. The system's sans-serif font replaces them.
  'pdf/standardFontDataUrl': {
    sourcePath: path.join(PACKAGE_DIRECTORY, 'standard_fonts'),
    filter: /^Foxit/,
  },
  // The script interpreter is left out, so that no script in a PDF can run.
  'pdf/wasmUrl': {
    sourcePath: path.join(PACKAGE_DIRECTORY, 'wasm'),
    filter: /^(jbig2|openjpeg)\.wasm$/,
  },
};
