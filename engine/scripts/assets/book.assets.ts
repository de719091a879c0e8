import type { AssetManifest } from '../asset-manifest';

export const bookAssets: AssetManifest = {};
