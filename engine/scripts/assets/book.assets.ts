import path from 'node:path';
import type { AssetManifest } from '../asset-manifest';

function getFontDirectory(packageName: string): string {
  return path.join(path.dirname(require.resolve(packageName)), 'files');
}

export const bookAssets: AssetManifest = {
  'fonts/literata': {
    sourcePath: getFontDirectory('@fontsource/literata'),
    filter: /^literata-(latin|latin-ext|cyrillic|greek|vietnamese)-[47]00-\w+\.woff2$/,
  },
  'fonts/opendyslexic': {
    sourcePath: getFontDirectory('@fontsource/opendyslexic'),
    filter: /\.woff2$/,
  },
};
