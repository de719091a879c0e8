import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  type BrowserContext,
  type BrowserContextOptions,
  chromium,
  type Page,
} from '@playwright/test';
import type {} from '../automation/automation-api';
import { startPreviewServer } from '../server/preview-server';
import { buildPreview, PREVIEW_BUILD_DIRECTORY } from './build-preview';
import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from './chromium';

export interface HeadlessPreview {
  url: string;
  context: BrowserContext;
  page: Page;
  close(): Promise<void>;
}

/** Resolves once the app's runtime has started and its tabs are on screen. */
export function waitForApp(page: Page): Promise<void> {
  return new Promise((resolve, reject) => {
    page.once('pageerror', reject);
    page.getByRole('tab', { name: 'Library' }).waitFor({ timeout: 60_000 }).then(resolve, reject);
  });
}

/** Opens a production build with an empty library, in a browser profile on disk. */
export async function openHeadlessPreview(
  contextOptions: BrowserContextOptions = {},
): Promise<HeadlessPreview> {
  await buildPreview();
  const server = await startPreviewServer({
    port: 0,
    app: { buildDirectory: PREVIEW_BUILD_DIRECTORY },
  });
  const profileDirectory = mkdtempSync(path.join(tmpdir(), 'endleaf-profile-'));
  const context = await chromium.launchPersistentContext(profileDirectory, {
    ...getLaunchOptions(),
    ...PHONE_CONTEXT_OPTIONS,
    ...contextOptions,
  });
  // tsx wraps named functions in a `__name` helper, also inside the callbacks of `page.evaluate`.
  await context.addInitScript('globalThis.__name = (value) => value');
  const page = context.pages()[0] ?? (await context.newPage());
  page.on('pageerror', (error) => console.error(error));
  await page.goto(server.url);
  await waitForApp(page);
  return {
    url: server.url,
    context,
    page,
    async close() {
      await context.close();
      await server.close();
      rmSync(profileDirectory, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
