import { buildEpub } from '../../dev/file-builders/build-epub';
import { importFiles } from '../support/import-files';
import {
  getCollectionCell,
  getItemCell,
  listItemTitles,
  seedItems,
  tapButton,
} from '../support/library-actions';
import { expect, openTab, setDeviceControls, test } from '../support/preview-test';

const SEEDS = [
  { title: 'Voyage', authors: ['Mara Voss'], series: 'Tides', seriesIndex: 1, percent: 100 },
  { title: 'Arrival', authors: ['Mara Voss'], series: 'Tides', seriesIndex: 4, ageDays: 5 },
  { title: 'Dust', authors: ['Mara Voss'] },
  { title: 'Juniper', authors: ['Marra Vos'] },
];

test('acceptance 07 series collection', async ({ page }) => {
  const files = ['Saga Vol. 2', 'Saga Vol. 1'].map((title) => ({
    name: `${title}.epub`,
    buffer: Buffer.from(
      buildEpub({ title, chapters: [{ title, body: '<p>At first light.</p>' }] }),
    ),
  }));
  await importFiles(page, files);
  await openTab(page, 'Collections');
  await expect(getCollectionCell(page, 'Saga')).toContainText('2 items');
  await getCollectionCell(page, 'Saga').tap();
  await expect(page.getByText('Series is Saga')).toBeVisible();
  await expect.poll(() => listItemTitles(page)).toEqual(['Saga Vol. 1', 'Saga Vol. 2']);
});

test('a smart collection is validated, previewed, kept current, edited and deleted', async ({
  page,
}) => {
  await seedItems(page, SEEDS);
  await openTab(page, 'Collections');
  await tapButton(page, 'New collection');
  await tapButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText([/1 to 60 characters/, /at least one rule/]);
  await page.getByRole('textbox', { name: 'Name' }).fill('Fresh');
  await tapButton(page, 'Add rule: Author');
  await tapButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Choose or enter a value.');
  await tapButton(page, 'Mara Voss');
  await expect(page.getByText('3 items match')).toBeVisible();
  await tapButton(page, 'Add rule: Unread');
  await tapButton(page, 'Add rule: Recently added');
  await page.getByRole('textbox', { name: 'Number of days' }).fill('7');
  await tapButton(page, 'Back');
  await tapButton(page, 'Keep editing');
  await tapButton(page, 'Save');
  await expect(page.getByText('Added in the last 7 days').filter({ visible: true })).toBeVisible();
  await expect.poll(() => listItemTitles(page)).toEqual(['Dust', 'Arrival']);

  await setDeviceControls(page, { clockOffsetDays: 3 });
  await tapButton(page, 'Back');
  await expect(getCollectionCell(page, 'Fresh')).toContainText('1 item');

  await getCollectionCell(page, 'Fresh').tap();
  await tapButton(page, 'Edit collection');
  await page.getByRole('radio', { name: 'is not' }).tap();
  await tapButton(page, 'Save');
  await expect.poll(() => listItemTitles(page)).toEqual(['Juniper']);
  await tapButton(page, 'Delete collection');
  await tapButton(page, 'Delete');
  await expect(getCollectionCell(page, 'Tides')).toBeVisible();
  await expect(getCollectionCell(page, 'Fresh')).toBeHidden();
});

test('items of a manual collection are added, reordered and removed', async ({ page }) => {
  await seedItems(page, SEEDS);
  await openTab(page, 'Collections');
  await tapButton(page, 'New collection');
  await page.getByRole('textbox', { name: 'Name' }).fill('Holiday');
  await page.getByRole('radio', { name: 'Manual' }).tap();
  await tapButton(page, 'Save');
  await tapButton(page, 'Add items');
  for (const title of ['Dust', 'Voyage', 'Juniper']) await getItemCell(page, title).tap();
  await tapButton(page, 'Add 3 items');
  await expect.poll(() => listItemTitles(page)).toEqual(['Dust', 'Voyage', 'Juniper']);

  await tapButton(page, 'Reorder');
  await tapButton(page, 'Move Juniper');
  await tapButton(page, 'Move up');
  await expect(page.getByTestId('reorder-row')).toHaveText([/Dust/, /Juniper/, /Voyage/]);
  await expect(page.getByRole('dialog')).toBeHidden();
  // A touch drag ends in a fling, and Chromium discards the tap that follows one.
  await page.getByRole('button', { name: 'Move Dust' }).hover();
  const target = (await page.getByRole('button', { name: 'Move Voyage' }).boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 16 });
  await page.mouse.up();
  await expect(page.getByTestId('reorder-row')).toHaveText([/Juniper/, /Voyage/, /Dust/]);
  await tapButton(page, 'Done');
  await tapButton(page, 'Select');
  await getItemCell(page, 'Dust').tap();
  await tapButton(page, 'Remove from this collection');
  await expect.poll(() => listItemTitles(page)).toEqual(['Juniper', 'Voyage']);

  await tapButton(page, 'Back');
  await openTab(page, 'Library');
  await tapButton(page, 'Select');
  await tapButton(page, 'Select all');
  await tapButton(page, 'Add to collection');
  await getCollectionCell(page, 'Holiday').tap();
  await expect(page.getByText('Added to “Holiday”')).toBeVisible();
  await openTab(page, 'Collections');
  await expect(getCollectionCell(page, 'Holiday')).toContainText('4 items');
});

test('a series is renamed, hidden and shown, and two authors are merged', async ({ page }) => {
  await seedItems(page, SEEDS);
  await openTab(page, 'Collections');
  await getCollectionCell(page, 'Tides').tap();
  await expect(page.getByText('Missing: #2–3')).toBeVisible();
  await expect(page.getByText('1 of 2 read')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue reading #4' })).toBeVisible();
  await tapButton(page, 'Rename or merge');
  await page.getByRole('textbox', { name: 'Name' }).fill('Currents');
  await tapButton(page, 'Rename');
  await expect(getItemCell(page, 'Voyage')).toHaveAccessibleName(/Currents #1/);
  await tapButton(page, 'Hide from Collections');
  await tapButton(page, 'Back');
  await expect(getCollectionCell(page, 'Currents')).toBeHidden();
  await page.getByRole('button', { name: 'Hidden collections' }).tap();
  await tapButton(page, 'Show Currents');
  await expect(getCollectionCell(page, 'Currents')).toBeVisible();

  await page.getByRole('button', { name: 'Authors' }).tap();
  await getCollectionCell(page, 'Marra Vos').tap();
  await tapButton(page, 'Rename or merge');
  await page.getByRole('textbox', { name: 'Name' }).fill('mara voss');
  await tapButton(page, 'Merge into “Mara Voss”');
  await expect(page.getByRole('heading', { name: 'Mara Voss', exact: true })).toBeVisible();
  await expect.poll(() => listItemTitles(page)).toEqual(['Voyage', 'Arrival', 'Dust', 'Juniper']);
});
