import type { Page } from '@playwright/test';
import { closeImportSheet, getImportSheet } from './import-files';
import { tapButton } from './library-actions';

export interface ServerInput {
  type: 'OPDS' | 'WebDAV' | 'Calibre';
  address: string;
  username?: string;
  password?: string;
  name?: string;
}

/** Opens the Sources screen from any screen. */
export async function openSources(page: Page) {
  await page.evaluate(() => window.endleaf.importing.openSheet());
  await getImportSheet(page)
    .getByRole('button', { name: /^Sources/ })
    .tap();
  await getImportSheet(page).waitFor({ state: 'detached' });
}

export function getFormField(page: Page, label: 'Address' | 'Username' | 'Password' | 'Name') {
  return page.getByLabel(label, { exact: true });
}

/** Starts on the Sources screen, and leaves the form filled in. */
export async function fillServerForm(page: Page, input: ServerInput) {
  await tapButton(page, 'Add a server');
  await page.getByRole('radio', { name: input.type }).tap();
  await getFormField(page, 'Address').fill(input.address);
  await getFormField(page, 'Username').fill(input.username ?? '');
  await getFormField(page, 'Password').fill(input.password ?? '');
  await getFormField(page, 'Name').fill(input.name ?? 'Home');
}

export function getSourceCard(page: Page, name = 'Home') {
  return page.getByTestId('source-card').filter({ has: page.getByText(name, { exact: true }) });
}

export function openServer(page: Page, name?: string) {
  return getSourceCard(page, name).getByRole('button').first().tap();
}

/** Adds a server and opens its first page. */
export async function addServer(page: Page, input: ServerInput) {
  await openSources(page);
  await fillServerForm(page, input);
  await tapButton(page, 'Save');
  await openServer(page, input.name);
}

/** The rendered rows of the current screen. */
export function getSourceEntries(page: Page) {
  return page
    .getByRole('button')
    .or(page.getByRole('checkbox'))
    .and(page.getByTestId('source-entry'));
}

export function getSourceEntry(page: Page, title: string) {
  return getSourceEntries(page).filter({
    has: page.getByTestId('entry-title').and(page.getByText(title, { exact: true })),
  });
}

export async function openSourceEntries(page: Page, ...titles: string[]) {
  for (const title of titles) await getSourceEntry(page, title).tap();
}

/** Scrolls the listing down until the entry is rendered. */
export async function scrollToSourceEntry(page: Page, title: string) {
  await getSourceEntries(page).first().waitFor();
  await page.mouse.move(150, 400);
  while (!(await getSourceEntry(page, title).isVisible())) {
    await page.mouse.wheel(0, 400);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

export async function downloadSourceEntry(page: Page, title: string) {
  await tapButton(page, `Download ${title}`);
  await getSourceEntry(page, title).getByText('In library').waitFor();
}

/** Downloads the current directory or feed, with the default options of the confirmation. */
export async function downloadAllEntries(page: Page, expectedFileCount: number) {
  await tapButton(page, 'Download all');
  await tapButton(page, `Import ${expectedFileCount} files`);
  await page.evaluate(() => window.endleaf.importing.waitUntilIdle());
  await closeImportSheet(page);
}

export function searchSource(page: Page, text: string) {
  return page.getByRole('searchbox', { name: /Search this server|Filter by name/ }).fill(text);
}
