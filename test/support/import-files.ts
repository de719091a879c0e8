import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import type {} from '../../dev/automation/automation-api';

export type ImportedFile = string | { name: string; buffer: Uint8Array; mimeType?: string };

export function getImportSheet(page: Page) {
  return page
    .getByRole('dialog')
    .filter({ has: page.getByRole('heading', { name: 'Import', exact: true }) });
}

function createFilePayload(file: ImportedFile) {
  const { name, buffer, mimeType } =
    typeof file === 'string'
      ? { name: path.basename(file), buffer: readFileSync(file), mimeType: undefined }
      : file;
  return { name, buffer: Buffer.from(buffer), mimeType: mimeType ?? 'application/octet-stream' };
}

/** Picks files in the open Import sheet. */
export async function chooseFiles(page: Page, files: ImportedFile[]) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getImportSheet(page).getByRole('button', { name: 'Choose files' }).click(),
  ]);
  const arePaths = files.every((file) => typeof file === 'string');
  await chooser.setFiles(arePaths ? files : files.map(createFilePayload));
}

/** Picks a directory in the open Import sheet, which then asks for a confirmation. */
export async function chooseDirectory(page: Page, directory: string) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getImportSheet(page).getByRole('button', { name: 'Choose a folder' }).click(),
  ]);
  await chooser.setFiles(directory);
}

export function getImportJob(page: Page, fileName: string) {
  return page.getByTestId('import-job').filter({ has: page.getByText(fileName, { exact: true }) });
}

/** Runs `startImport`, then waits until the jobs that it added have finished. */
export async function waitForImport(page: Page, startImport: () => Promise<unknown>) {
  const previousJobId = await page.evaluate(() => window.endleaf.importing.getLastJobId());
  await startImport();
  await page.evaluate(async (jobId) => {
    const { importing } = window.endleaf;
    if ((await importing.waitForSelection(jobId)) === 'confirming') importing.confirmSelection();
    await importing.waitUntilIdle();
  }, previousJobId);
}

export async function closeImportSheet(page: Page) {
  await getImportSheet(page).getByRole('button', { name: 'Close', exact: true }).click();
  await getImportSheet(page).waitFor({ state: 'detached' });
}

/** Imports files through the Import sheet, from any screen, and closes the sheet. */
export async function importFiles(page: Page, files: ImportedFile[]) {
  await page.evaluate(() => window.endleaf.importing.openSheet());
  await waitForImport(page, () => chooseFiles(page, files));
  await closeImportSheet(page);
}
