import type { AssetManifest } from '../asset-manifest';

export const comicAssets: AssetManifest = {
  'unrar.wasm': { sourcePath: require.resolve('node-unrar-js/esm/js/unrar.wasm') },
};
