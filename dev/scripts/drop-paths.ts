import type { Page } from '@playwright/test';

/** Drops files and directories from the disk on the app, as a file manager would. */
export async function dropPaths(page: Page, absolutePaths: string[]): Promise<void> {
  const client = await page.context().newCDPSession(page);
  const data = { items: [], files: absolutePaths, dragOperationsMask: 1 };
  for (const type of ['dragEnter', 'dragOver', 'drop'] as const) {
    await client.send('Input.dispatchDragEvent', { type, x: 100, y: 20, data });
  }
  await client.detach();
}
