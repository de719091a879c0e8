// `npm run screenshots`: the pictures in docs/, from the sample library.
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { ROOT_DIRECTORY } from './expo-cli';
import { openHeadlessPreview } from './headless-preview';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'docs/screenshots');
const SCALE = 1.5;
const SCREEN = { width: 390 * SCALE, height: 844 * SCALE, gap: 24 };
const ANIMATION_DURATION_MS = 1200;

async function writeStrip(fileName: string, screenshots: Buffer[]): Promise<void> {
  const { width, height, gap } = SCREEN;
  const mask = Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="${width}" height="${height}" rx="36"/></svg>`,
  );
  const layers = await Promise.all(
    screenshots.map(async (screenshot, index) => ({
      input: await sharp(screenshot)
        .composite([{ input: mask, blend: 'dest-in' }])
        .toBuffer(),
      left: gap + index * (width + gap),
      top: gap,
    })),
  );
  await sharp({
    create: {
      width: gap + layers.length * (width + gap),
      height: height + 2 * gap,
      channels: 3,
      background: '#393548',
    },
  })
    .composite(layers)
    .jpeg({ quality: 86 })
    .toFile(path.join(OUTPUT_DIRECTORY, fileName));
}

async function captureStrips(page: Page): Promise<void> {
  const tapControl = (name: string, role: 'button' | 'radio' | 'tab' = 'button'): Promise<void> =>
    page.getByRole(role, { name, exact: true }).tap();
  const captureScreen = (): Promise<Buffer> =>
    page.waitForTimeout(ANIMATION_DURATION_MS).then(() => page.screenshot());
  const searchField = page.getByRole('searchbox', { name: 'Search your library' });

  async function openItem(title: string, turnCount: number): Promise<void> {
    await searchField.fill(title);
    await page.getByTestId('item-cell').filter({ hasText: title }).first().tap();
    await tapControl('Show controls');
    for (let turn = 0; turn < turnCount; turn += 1) await tapControl('Next page');
  }

  await page.evaluate(() => window.endleaf.importSampleLibrary());
  await tapControl('Import');
  const importSheet = await captureScreen();
  await tapControl('Close');

  await openItem('Notes for Hill Walkers', 1);
  await tapControl('Back');

  await openItem('Tin Courier Vol. 1', 1);
  const comicPage = await captureScreen();
  await tapControl('Appearance');
  await tapControl('Guided', 'radio');
  await tapControl('Close');
  await tapControl('Show controls');
  await tapControl('Next page');
  const guidedPanel = await captureScreen();
  await tapControl('Back');

  await openItem('The Salt Lighthouse', 0);
  await tapControl('Contents');
  await tapControl('The Orchard of Clocks');
  await tapControl('Stay here');
  await tapControl('Show controls');
  await tapControl('Appearance');
  await tapControl('Sepia', 'radio');
  const appearance = await captureScreen();
  await tapControl('Close');
  const bookPage = await captureScreen();
  await tapControl('Show controls');
  await tapControl('Listen');
  const listen = await captureScreen();
  await tapControl('Back');
  await tapControl('Back');

  await searchField.fill('');
  await searchField.blur();
  const library = await captureScreen();
  await tapControl('Collections', 'tab');
  const collections = await captureScreen();

  await writeStrip('overview.jpg', [library, bookPage, comicPage, collections]);
  await writeStrip('features.jpg', [importSheet, appearance, guidedPanel, listen]);
}

async function captureScreenshots(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const preview = await openHeadlessPreview({ deviceScaleFactor: SCALE });
  await captureStrips(preview.page).finally(() => preview.close());
}

void captureScreenshots();
