import { buildPdf } from '../../dev/file-builders/build-pdf';
import { importFiles } from '../support/import-files';
import { openItemDetails } from '../support/library-actions';
import { expect, restartApp, setDeviceControls, test } from '../support/preview-test';

test('acceptance 03 a PDF without metadata gets a clean title and a queued lookup', async ({
  page,
}) => {
  await setDeviceControls(page, { isOffline: true });
  const buffer = await buildPdf({
    pages: [{ heading: 'Tide Tables', paragraphs: ['High water.'] }],
  });
  await importFiles(page, [{ name: 'book_final_v3.pdf', buffer }]);
  await restartApp(page);

  await openItemDetails(page, 'book');
  await expect(page.getByRole('heading', { name: 'book', exact: true })).toBeVisible();
  await expect(page.getByText('book_final_v3.pdf')).toBeVisible();
  await expect(page.getByText('Lookup queued. It will run when you’re back online.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Listen' })).toBeDisabled();

  await setDeviceControls(page, { isOffline: false });
  await expect(page.getByText('The online lookup found no match.')).toBeVisible();
});
