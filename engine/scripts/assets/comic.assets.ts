import type { AssetManifest } from '../asset-manifest';

export const comicAssets: AssetManifest = {};
