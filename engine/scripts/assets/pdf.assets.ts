import type { AssetManifest } from '../asset-manifest';

export const pdfAssets: AssetManifest = {};
