import type { Page } from '@playwright/test';
import { tapButton } from '../support/library-actions';
import { test as previewTest } from '../support/preview-test';
import { closeReader } from '../support/reader-actions';
import { openSourceEntries } from '../support/source-actions';
import type { RealServer } from './real-servers';

/** `runServer` stops its server after the test, and resolves to the host and port. */
export const test = previewTest.extend<{
  runServer: (server: Promise<RealServer>) => Promise<string>;
}>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from the pattern.
  runServer: async ({}, provide) => {
    let server: RealServer | undefined;
    await provide(async (startingServer) => (server = await startingServer).host);
    await server?.stop();
  },
});

/** Opens a downloaded entry in the reader, waits for its first page, and returns to the listing. */
export async function readSourceEntry(page: Page, title: string, formatLabel: string) {
  await openSourceEntries(page, title);
  await tapButton(page, `Open ${formatLabel}`);
  await closeReader(page);
}
