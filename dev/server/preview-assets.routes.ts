import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import type { FastifyInstance } from 'fastify';

const ADAPTER_DIRECTORY = path.join(__dirname, '../adapters');
const STATIC_ASSET_PATHS = [
  require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
  require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'),
  path.join(__dirname, '../../frontend/assets/icon.svg'),
];
const CONTENT_TYPES: Record<string, string> = {
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
  '.svg': 'image/svg+xml',
};

/** Serves the browser adapters' workers and WebAssembly modules under `/preview/`. */
export async function registerPreviewAssetRoutes(server: FastifyInstance): Promise<void> {
  const { outputFiles } = await build({
    entryPoints: readdirSync(ADAPTER_DIRECTORY, { recursive: true, encoding: 'utf8' })
      .filter((name) => name.endsWith('.worker.ts'))
      .map((name) => path.join(ADAPTER_DIRECTORY, name)),
    entryNames: '[name]',
    outdir: 'preview',
    bundle: true,
    format: 'esm',
    write: false,
  });
  const assets = [
    ...outputFiles,
    ...STATIC_ASSET_PATHS.map((assetPath) => ({
      path: assetPath,
      contents: readFileSync(assetPath),
    })),
  ];
  for (const asset of assets) {
    const body = Buffer.from(asset.contents);
    server.get(`/preview/${path.basename(asset.path)}`, (_request, reply) =>
      reply
        .headers({
          'content-type': CONTENT_TYPES[path.extname(asset.path)],
          'service-worker-allowed': '/',
        })
        .send(body),
    );
  }
}
