import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import {
  expectVisibleText,
  getBookFrame,
  getSectionFrame,
  importAndOpenBook,
  readScreen,
  tapPageEdge,
  tapText,
} from '../support/book-actions';
import {
  BOOK_TITLE,
  createEpubFile,
  createImageResource,
  generateChapters,
} from '../support/book-fixtures';
import { performPinch } from '../support/gestures';
import { expect, test } from '../support/preview-test';
import { closeSheet, getStoredPosition, waitForSheetToClose } from '../support/reader-actions';

test.describe('isolation', () => {
  test.use({ expectedConsoleError: /Content Security Policy/ });

  test('a book runs no script and makes no request', async ({ page }) => {
    let connectionCount = 0;
    const server = createServer((_request, response) => response.end()).on(
      'connection',
      () => (connectionCount += 1),
    );
    await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
    const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    const script = "top.document.title='script ran'";
    const head = `<link rel="preconnect" href="${url}"/><link rel="stylesheet" href="${url}/a.css"/><meta http-equiv="refresh" content="0;url=${url}"/>
      <style>@import "${url}/b.css"; p { background: url(${url}/c.png) }</style><script src="local.js"/>`;
    const body = `<p onpointerdown="${script}">Quiet page</p><script>${script}</script><img src="${url}/d.png" srcset="${url}/e.png 1x" onerror="${script}"/>
      <iframe src="${url}"/><p><a href="javascript:${script}">Script link</a></p><p><a href="${url}/site">Web link</a></p>`;
    try {
      await importAndOpenBook(
        page,
        createEpubFile({
          chapters: [{ title: 'One', head, body }],
          resources: [
            { href: 'local.js', mediaType: 'text/javascript', content: Buffer.from(script) },
          ],
        }),
      );
      await expectVisibleText(page, 'Quiet page');
      await tapText(page, 'Script link');
      await tapText(page, 'Web link');
      await expect(page.getByText('Open this link?')).toBeVisible();

      // Markup that the sanitiser missed would meet the policy that the section's frame inherits.
      const blockedDirectives = await getSectionFrame(page, 0)
        .locator('body')
        .evaluate(
          (element, markup) =>
            new Promise((resolve) => {
              const directives: string[] = [];
              document.addEventListener(
                'securitypolicyviolation',
                (event) =>
                  directives.push(event.effectiveDirective) === 2 && resolve(directives.sort()),
              );
              element.append(document.createRange().createContextualFragment(markup));
            }),
          `<script>${script}</script><img src="${url}/f.png">`,
        );
      expect(blockedDirectives).toEqual(['img-src', 'script-src-elem']);
      expect(await page.title()).not.toBe('script ran');
      expect(connectionCount).toBe(0);
    } finally {
      server.close();
    }
  });
});

test('a footnote opens in a pop-up, a picture zooms, and a link sets a return point', async ({
  page,
}) => {
  const body = `<p>The tide turned.<a epub:type="noteref" href="chapter-3.xhtml#n1">1</a></p><p>The ferry left the quay.<sup><a href="chapter-3.xhtml#n2">2</a></sup></p>
    <p><a href="chapter-2.xhtml">Read on</a></p><img alt="Chart" src="chart.jpg"/>`;
  const notes =
    '<aside id="n1" epub:type="footnote"><p>At <i>six</i> sharp. <a epub:type="backlink" href="chapter-1.xhtml">Return</a></p></aside><p><a id="n2"/>From the north pier.</p>';
  await importAndOpenBook(
    page,
    createEpubFile({
      chapters: [
        { title: 'Start', body },
        ...generateChapters(1, 3),
        { title: 'Notes', body: notes },
      ],
      resources: [await createImageResource('chart.jpg')],
    }),
  );
  for (const [marker, expectedNote] of [
    ['1', 'At six sharp.'],
    ['2', 'From the north pier.'],
  ] as const) {
    await tapText(page, marker);
    await expect(page.getByRole('dialog').getByText(expectedNote, { exact: true })).toBeVisible();
    await closeSheet(page);
  }
  expect(await getStoredPosition(page)).toBeUndefined();

  await getSectionFrame(page, 0).getByAltText('Chart').tap();
  const picture = getBookFrame(page).getByRole('dialog').getByAltText('Chart');
  await expect(picture).toBeVisible();
  await performPinch(page, { x: 195, y: 420 }, 2);
  await expect.poll(async () => (await picture.boundingBox())?.width).toBeGreaterThan(600);
  await getBookFrame(page).getByRole('button', { name: 'Close picture' }).tap();
  await expect(picture).toHaveCount(0);

  await waitForSheetToClose(page);
  await tapText(page, 'Read on');
  await expectVisibleText(page, 'Entry1x1:');
  const returnButton = page.getByRole('button', { name: 'Back to 0%' });
  const textArea = (await getBookFrame(page).locator('main').boundingBox())!;
  expect((await returnButton.getByText('Back to').boundingBox())!.y).toBeGreaterThanOrEqual(
    textArea.y + textArea.height,
  );
  await returnButton.tap();
  await expectVisibleText(page, 'The tide turned.');
});

test('hard-coded colours, obfuscated fonts, wide tables and damaged sections stay readable', async ({
  page,
}) => {
  const key = createHash('sha1')
    .update(`endleaf:${encodeURIComponent(BOOK_TITLE)}`)
    .digest();
  const font = readFileSync(
    require.resolve('@fontsource/literata/files/literata-latin-700-italic.woff2'),
  ).map((byte, index) => (index < 1040 ? byte ^ key[index % 20]! : byte));
  const encryption = `<encryption xmlns="urn:oasis:names:tc:opendocument:xmlns:container"><EncryptedData xmlns="http://www.w3.org/2001/04/xmlenc#">
    <EncryptionMethod Algorithm="http://www.idpf.org/2008/embedding"/><CipherData><CipherReference URI="EPUB/font.woff2"/></CipherData></EncryptedData></encryption>`;
  const head =
    '<style>@font-face { font-family: House; src: url(font.woff2) } p#first { font-family: House; font-size: 9pt; color: #000 !important; background: #fff }</style>';
  await importAndOpenBook(
    page,
    createEpubFile({
      chapters: [
        {
          title: 'One',
          head,
          body: `<p id="first">Black on white</p><img alt="" src="absent.png"/><table><tr>${'<td>Measurement</td>'.repeat(12)}</tr></table>`,
        },
        { title: 'Two', body: '' },
      ],
      resources: [{ href: 'font.woff2', mediaType: 'font/woff2', content: font }],
      extraEntries: {
        'META-INF/encryption.xml': encryption,
        'EPUB/chapter-2.xhtml':
          '\n<html><head><title/></head><body><p>Salt & rope&nbsp;sold<br>here<p>Never closed',
      },
    }),
  );
  const section = getSectionFrame(page, 0);
  await expect(section.locator('p')).toHaveCSS('color', 'rgb(221, 217, 209)');
  await expect(section.locator('p')).toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
  await expect
    .poll(() =>
      section
        .locator('p')
        .evaluate(() => [...document.fonts].find((face) => face.family === 'House')?.status),
    )
    .toBe('loaded');
  expect(
    await section
      .locator('table')
      .evaluate((table) => table.clientWidth < innerWidth && table.scrollWidth > innerWidth),
  ).toBe(true);
  await tapPageEdge(page, 'right');
  await expectVisibleText(page, 'Salt & rope sold');
  await expectVisibleText(page, 'Never closed');
});

test('vertical text turns towards the left', async ({ page }) => {
  const body = Array.from(
    { length: 30 },
    (_, index) =>
      `<p>No${index}<ruby>港<rt>みなと</rt></ruby>${'の灯りが静かに揺れていた。'.repeat(4)}</p>`,
  ).join('');
  await importAndOpenBook(
    page,
    createEpubFile({
      language: 'ja',
      spineAttributes: 'page-progression-direction="rtl"',
      chapters: [
        { title: '一', head: '<style>html { -epub-writing-mode: vertical-rl }</style>', body },
      ],
    }),
  );
  await expect(getSectionFrame(page, 0).locator('body')).toHaveCSS('writing-mode', 'vertical-rl');
  const lastNumber = Number((await readScreen(page)).text.match(/\d+/g)!.at(-1));
  await tapPageEdge(page, 'left');
  await expect
    .poll(async () => (await readScreen(page)).text.match(/\d+/)?.[0])
    .toBe(String(lastNumber + 1));
});

test('fixed-layout pages fit the screen, and pair up in landscape', async ({ page }) => {
  await importAndOpenBook(
    page,
    createEpubFile({
      extraMetadata: '<meta property="rendition:layout">pre-paginated</meta>',
      chapters: ['A', 'B', 'C', 'D'].map((title) => ({
        title,
        head: '<meta name="viewport" content="width=600, height=900"/>',
        body: '<img alt="" src="page.jpg"/>',
      })),
      resources: [await createImageResource('page.jpg')],
    }),
  );
  await tapPageEdge(page, 'right');
  await expect.poll(() => readScreen(page)).toMatchObject({ sectionIndices: [1], imageCount: 1 });
  expect((await getSectionFrame(page, 1).owner().boundingBox())?.width).toBeCloseTo(390);
  await page.setViewportSize({ width: 844, height: 390 });
  await expect
    .poll(() => readScreen(page))
    .toMatchObject({ sectionIndices: [1, 2], imageCount: 2 });
  await tapPageEdge(page, 'right');
  await expect.poll(() => readScreen(page)).toMatchObject({ sectionIndices: [3] });
});
