import { buildEpub } from '../../dev/file-builders/build-epub';
import { buildPdf } from '../../dev/file-builders/build-pdf';
import {
  expectVisibleText,
  getVisibleText,
  importAndOpenBook,
  tapPageEdge,
} from '../support/book-actions';
import { tapButton } from '../support/library-actions';
import { expect, querySql, test } from '../support/preview-test';
import {
  dragSlider,
  getStoredPosition,
  showReaderBars,
  waitForSheetToClose,
} from '../support/reader-actions';

const numberedText = Array.from(
  { length: 300 },
  (_, index) => `Paragraph${index} is one of many that the keeper wrote down.`,
).join('\n\n');
const textFile = { name: 'log.txt', buffer: Buffer.from(numberedText) };

const listUtterances = (page) => page.evaluate(() => window.endleaf.speechProbe.utterances);
const setSpeechControls = (page, changes) =>
  page.evaluate((values) => window.endleaf.speechControls.setValues(values), changes);

async function startListening(page) {
  await showReaderBars(page);
  await tapButton(page, 'Listen');
}

test('acceptance 09: speech starts at the position and charOffset is saved on pause', async ({
  page,
}) => {
  await importAndOpenBook(page, textFile);
  await tapPageEdge(page, 'right');
  await expect.poll(() => getStoredPosition(page)).toBeDefined();
  const pageText = (await getVisibleText(page)).trim();
  const sentence = page.getByTestId('current-sentence');

  await startListening(page);
  await expect.poll(async () => (await listUtterances(page)).length).toBeGreaterThan(1);
  await tapButton(page, 'Pause');
  const [{ text: firstUtterance }] = await listUtterances(page);
  expect(pageText.slice(0, firstUtterance.length)).toBe(firstUtterance);
  expect(firstUtterance).not.toContain('Paragraph0');

  const expectedOffset =
    numberedText.replaceAll('\n\n', '\n').indexOf(await sentence.textContent()) +
    (await sentence.locator('span').textContent()).length;
  await expect
    .poll(() => querySql(page, 'SELECT charOffset FROM audioSessions'))
    .toEqual([{ charOffset: expectedOffset }]);

  const pausedSentence = await sentence.textContent();
  await dragSlider(page, 'Listening position', 0.7);
  await expect(sentence).not.toHaveText(pausedSentence);
  const [lastWord] = (await sentence.textContent()).split(' ');
  await tapButton(page, 'Back');
  await expectVisibleText(page, lastWord);
});

test('acceptance 09: Listen is disabled for a PDF', async ({ page }) => {
  await importAndOpenBook(page, {
    name: 'manual.pdf',
    buffer: await buildPdf({ pages: [{ heading: 'Manual' }] }),
  });
  await showReaderBars(page);
  await expect(page.getByRole('button', { name: 'Listen' })).toBeDisabled();
  await expect(page.getByText('EPUB and TXT only')).toBeVisible();
});

test('an EPUB is spoken across chapters in its language, without ruby or footnote markers', async ({
  page,
}) => {
  const chapters = [
    {
      title: '一',
      body: '<p><ruby>山路<rt>やまみち</rt></ruby>を登る<a epub:type="noteref" href="#n">注</a>。</p><aside id="n" epub:type="footnote">脚注。</aside>',
    },
    { title: '二', body: '<p>こう考えた<sup><a href="chapter-1.xhtml#n">12</a></sup>。</p>' },
  ];
  await importAndOpenBook(page, {
    name: 'a.epub',
    buffer: buildEpub({ title: '山', language: 'ja', chapters }),
  });
  await startListening(page);
  await expect(page.getByText('You’ve reached the end.')).toBeVisible();
  expect(await listUtterances(page)).toEqual(
    ['山路を登る。', 'こう考えた。'].map((text) => ({ text, voiceId: 'silent-ja-JP', rate: 1 })),
  );
  await expect
    .poll(() => querySql(page, 'SELECT status FROM readStatuses'))
    .toEqual([{ status: 'finished' }]);
});

test('a missing voice is explained, and speed, voice and interruptions apply', async ({ page }) => {
  await setSpeechControls(page, { isVoiceMissing: true });
  await importAndOpenBook(page, textFile);
  await startListening(page);
  await expect(page.getByText('No voice is installed')).toBeVisible();
  await setSpeechControls(page, { isVoiceMissing: false });
  await tapButton(page, 'Try again');

  await dragSlider(page, 'Speed', 1);
  await page.getByRole('button', { name: /^Voice/ }).tap();
  await page.getByRole('radio', { name: /French \(FR\)/ }).tap();
  await waitForSheetToClose(page);
  expect((await listUtterances(page)).at(-1)).toMatchObject({ rate: 2, voiceId: 'silent-fr-FR' });

  await page.evaluate(() => window.endleaf.speechProbe.session.onPauseRequested());
  await expect(page.getByRole('button', { name: 'Play' })).toBeVisible();
  await page.evaluate(() => window.endleaf.speechProbe.session.onPlayRequested());
  await tapButton(page, 'Pause');
  await tapButton(page, 'Back');
  await expect.poll(() => page.evaluate(() => window.endleaf.speechProbe.session)).toBeNull();
});
