// `npm run dev`: Metro, the engine's watcher and the preview server, on loopback.
import { watch } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { loadSampleFiles } from '../sample-library/load-sample-files';
import { startPreviewServer } from '../server/preview-server';
import { buildEngine, ROOT_DIRECTORY, spawnExpo } from './expo-cli';

const PREVIEW_PORT = Number(process.env.PORT ?? 8080);
const METRO_URL = `http://localhost:${PREVIEW_PORT + 1}`;

function watchEngineSources(): void {
  let debounceTimer: NodeJS.Timeout | undefined;
  for (const directory of ['engine/src', 'engine/scripts', 'contracts/src']) {
    watch(path.join(ROOT_DIRECTORY, directory), { recursive: true }, () => {
      clearTimeout(debounceTimer);
      // A failed build has printed its errors. The next change retries.
      debounceTimer = setTimeout(() => void buildEngine().catch(() => undefined), 300);
    }).on('error', () => undefined);
  }
}

async function waitForMetro(): Promise<void> {
  while (
    !(await fetch(`${METRO_URL}/status`).then(
      (response) => response.ok,
      () => false,
    ))
  )
    await delay(250);
}

async function startPreview(): Promise<void> {
  // On demand, the generation can exceed the app's timeout for the first request to a sample server.
  void loadSampleFiles();
  await buildEngine();
  watchEngineSources();
  const metro = spawnExpo('dev', ['start', '--localhost', '--port', new URL(METRO_URL).port]);
  metro.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('exit', () => metro.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));
  await waitForMetro();
  const { url } = await startPreviewServer({ port: PREVIEW_PORT, app: { metroUrl: METRO_URL } });
  console.log(`\nOpen Endleaf at ${url}\n`);
}

void startPreview();
