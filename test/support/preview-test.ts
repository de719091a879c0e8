import { test as baseTest, expect, type Page } from '@playwright/test';
import { PREVIEW_BUILD_DIRECTORY } from '../../dev/scripts/build-preview';
import { waitForApp } from '../../dev/scripts/headless-preview';
import { startPreviewServer } from '../../dev/server/preview-server';

/**
 * `page` is a fresh install, open on the Library tab. A console error fails the test unless it
 * matches `expectedConsoleError`. Set PREVIEW_URL to test a running `npm run dev`.
 */
export const test = baseTest.extend<
  { expectedConsoleError: RegExp | null },
  { previewUrl: string }
>({
  expectedConsoleError: [null, { option: true }],
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from the pattern.
    async ({}, provide) => {
      if (process.env.PREVIEW_URL) return provide(process.env.PREVIEW_URL);
      const server = await startPreviewServer({
        port: 0,
        app: { buildDirectory: PREVIEW_BUILD_DIRECTORY },
      });
      await provide(server.url);
      await server.close();
    },
    { scope: 'worker' },
  ],
  page: async ({ page, previewUrl, expectedConsoleError }, provide) => {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.stack ?? error.message));
    page.on(
      'console',
      (message) => message.type() === 'error' && errorMessages.push(message.text()),
    );
    await page.goto(previewUrl);
    await waitForApp(page).catch((cause) => {
      throw new Error(`App did not start: ${errorMessages.join('\n')}`, { cause });
    });
    await provide(page);
    expect(errorMessages.filter((message) => !expectedConsoleError?.test(message))).toEqual([]);
  },
});

/** Ends the app without warning and starts it again with the same storage. */
export async function restartApp(page: Page) {
  await page.reload();
  await waitForApp(page);
}

export function querySql<Row = Record<string, unknown>>(
  page: Page,
  sql: string,
  parameters: unknown[] = [],
) {
  return page.evaluate(([text, values]) => window.endleaf.querySql(text, values), [
    sql,
    parameters,
  ] as const) as Promise<Row[]>;
}

export function setDeviceControls(
  page: Page,
  changes: Parameters<Window['endleaf']['deviceControls']['setValues']>[0],
) {
  return page.evaluate((values) => window.endleaf.deviceControls.setValues(values), changes);
}

export function setForeground(page: Page, isForeground: boolean) {
  return page.evaluate((value) => window.endleaf.setForeground(value), isForeground);
}

export function openTab(page: Page, name: 'Library' | 'Collections' | 'Radar' | 'Settings') {
  return page.getByRole('tab', { name }).tap();
}

export { expect };
