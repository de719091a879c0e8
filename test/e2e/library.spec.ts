import type { Page } from '@playwright/test';
import { tapPageEdge } from '../support/book-actions';
import { importFiles } from '../support/import-files';
import {
  getCollectionCell,
  getItemCell,
  getItemCells,
  listItemTitles,
  openItemDetails,
  searchLibrary,
  seedItems,
  tapButton,
} from '../support/library-actions';
import { expect, openTab, querySql, restartApp, test } from '../support/preview-test';
import { waitForReader } from '../support/reader-actions';

const SEEDS = [
  { title: 'The Salt Road', authors: ['Mara Voss'], ageDays: 1, percent: 40 },
  { title: 'Émile', authors: ['Tomas Ekberg'], ageDays: 2, noteText: 'Ask about the lighthouse' },
  {
    title: 'Voyage',
    series: 'Tides',
    seriesIndex: 1,
    kind: 'comic' as const,
    ageDays: 3,
    percent: 100,
  },
  { title: 'Arrival', series: 'Tides', seriesIndex: 2, kind: 'comic' as const, ageDays: 4 },
];

async function chooseViewOption(page: Page, name: string, role: 'radio' | 'switch' = 'radio') {
  await tapButton(page, 'Sort and filter');
  await page.getByRole(role, { name, exact: true }).tap();
  await tapButton(page, 'Close');
}

function countCachedEntries(page: Page) {
  return page.evaluate(
    () =>
      Object.values(window.endleaf.store.getState().database.queries).flatMap((query) =>
        query?.endpointName === 'getLibraryPage'
          ? ((query.data as { entries: unknown[] })?.entries ?? [])
          : [],
      ).length,
  );
}

test('the library filters, searches, sorts and groups, and keeps its view after a restart', async ({
  page,
}) => {
  const expectTitles = () => expect.poll(() => listItemTitles(page));
  await expect(page.getByRole('button', { name: 'Import files' })).toBeVisible();
  await seedItems(page, SEEDS);
  await expectTitles().toEqual(['The Salt Road', 'Émile', 'Voyage', 'Arrival']);
  await expect(
    page.getByRole('button', { name: 'Continue The Salt Road, 40% read' }),
  ).toBeVisible();

  await page.getByRole('radio', { name: 'Comics' }).tap();
  await chooseViewOption(page, 'Unread');
  await expectTitles().toEqual(['Arrival']);
  await searchLibrary(page, 'emile');
  await tapButton(page, 'Show everything');
  await expect(getItemCells(page)).toHaveCount(4);

  await searchLibrary(page, 'LIGHTH');
  await expectTitles().toEqual(['Émile']);
  await expect(page.getByRole('button', { name: 'Ask about the lighthouse' })).toBeVisible();
  await tapButton(page, 'Clear');

  await chooseViewOption(page, 'Title');
  await expectTitles().toEqual(['Arrival', 'Émile', 'The Salt Road', 'Voyage']);
  await chooseViewOption(page, 'Group by series', 'switch');
  await tapButton(page, 'Show as list');
  await getItemCell(page, 'Tides').tap();
  await expectTitles().toEqual(['Voyage', 'Arrival']);

  await querySql(page, "UPDATE items SET syncState = 'error' WHERE title = 'Émile'");
  await restartApp(page);
  await expectTitles().toEqual(['Émile', 'The Salt Road', 'Tides']);
  await expect(page.getByRole('button', { name: 'Show as grid' })).toBeVisible();
  await expect(getItemCell(page, 'Émile')).toHaveAccessibleName(/Upload failed/);
});

test('selected items get a series, type, tag and status, and can be deleted', async ({ page }) => {
  async function startAction(name: string) {
    await tapButton(page, 'Select');
    for (const title of ['Émile', 'The Salt Road']) await getItemCell(page, title).tap();
    await tapButton(page, name);
  }
  await seedItems(page, SEEDS);
  await startAction('Set series');
  await page.getByRole('textbox', { name: 'Series' }).fill('Coast');
  await page.getByRole('switch', { name: 'Number the items' }).tap();
  await tapButton(page, 'Save');
  await startAction('Set type');
  await tapButton(page, 'Document');
  await startAction('Edit tags');
  await page.getByRole('textbox', { name: 'Add a tag' }).fill('holiday');
  await tapButton(page, 'Save');
  await startAction('Set status');
  await tapButton(page, 'Mark as read');
  await expect(getItemCell(page, 'The Salt Road')).toHaveAccessibleName(/Coast #2, Finished/);

  await openTab(page, 'Collections');
  await expect(getCollectionCell(page, 'Coast')).toContainText('2 items');
  await openTab(page, 'Library');

  await page.getByRole('radio', { name: 'Documents' }).tap();
  await searchLibrary(page, 'holiday');
  await tapButton(page, 'Select');
  await tapButton(page, 'Select all');
  await tapButton(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).tap();
  await tapButton(page, 'Show everything');
  await expect.poll(() => listItemTitles(page)).toEqual(['Voyage', 'Arrival']);
});

test('the alphabet index reaches unloaded items, and a covered library keeps its position without refetching', async ({
  page,
}) => {
  const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
  await seedItems(
    page,
    letters.flatMap((first) => letters.map((second) => ({ title: `${first}orth ${second}ale` }))),
  );
  await chooseViewOption(page, 'Title');
  await page.getByRole('slider', { name: 'Alphabet index' }).getByText('W').tap();
  await expect(getItemCell(page, 'Worth Aale')).toBeInViewport({ ratio: 0.9 });
  expect(await countCachedEntries(page)).toBeLessThan(letters.length ** 2);

  await openItemDetails(page, 'Worth Aale');
  await tapButton(page, 'Back');
  await expect(getItemCell(page, 'Worth Aale')).toBeInViewport({ ratio: 0.9 });

  await openTab(page, 'Settings');
  await seedItems(page, [{ title: 'Worth Abbey' }]);
  await expect.poll(() => countCachedEntries(page)).toBe(0);
  await openTab(page, 'Library');
  await expect(getItemCell(page, 'Worth Abbey')).toBeInViewport();
});

test('the library takes its new order while the reader still covers it', async ({ page }) => {
  await importFiles(page, [{ name: 'Tides.txt', buffer: Buffer.from('High water. '.repeat(900)) }]);
  await seedItems(page, [{ title: 'Newer' }]);
  const titles = page.getByTestId('cell-title');
  await expect(titles).toHaveText(['Newer', 'Tides']);
  await getItemCell(page, 'Tides').tap();
  await waitForReader(page);
  await expect(titles).toHaveText(['Tides', 'Newer']);
  await tapPageEdge(page, 'right');
  await expect(page.getByText('Continue reading')).toBeAttached();
});

test('in landscape, a row of results is fully visible, and no title is repeated below itself', async ({
  page,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await seedItems(page, [...SEEDS, { title: 'Ebb #3', series: 'Ebb', seriesIndex: 3 }]);
  await searchLibrary(page, 'ebb');
  await expect(getItemCells(page)).toHaveCount(1);
  await expect(getItemCell(page, 'Ebb #3')).toBeInViewport({ ratio: 1 });
  await expect(getItemCell(page, 'Ebb #3')).toHaveAccessibleName('Ebb #3, Unread');
});

test('Item Details lists an automatic collection only while organisation is on', async ({
  page,
}) => {
  await seedItems(page, SEEDS);
  await openItemDetails(page, 'Voyage');
  await expect(page.getByRole('button', { name: 'Tides', exact: true })).toBeVisible();
  await tapButton(page, 'Back');
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Automatic organisation' }).tap();
  await openTab(page, 'Library');
  await openItemDetails(page, 'Voyage');
  await expect(page.getByRole('heading', { name: 'Voyage' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Tides', exact: true })).toBeHidden();
});

test.describe('a cover file that is missing', () => {
  test.use({ expectedConsoleError: /Failed to load resource/ });

  test('is replaced by a generated cover', async ({ page }) => {
    await seedItems(page, [{ title: 'Dust', coverHash: 'a'.repeat(64) }]);
    await expect(getItemCell(page, 'Dust').getByTestId('generated-cover')).toHaveText('Dust');
  });
});
