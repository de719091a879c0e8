import { backgroundContract } from '@endleaf/contracts/engine/background';
import { BOOK_FLOWS, type BookAppearance, bookContract } from '@endleaf/contracts/engine/book';
import { type EngineJobs, engineJobs, type JobName } from '@endleaf/contracts/engine/jobs';
import { pdfContract } from '@endleaf/contracts/engine/pdf';
import { parsePdfLocator } from '@endleaf/contracts/engine/pdf-locator';
import type { ParametersOf, ResultOf } from '@endleaf/contracts/engine/rpc';
import { speechContract } from '@endleaf/contracts/engine/speech';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { buildCbr } from '../../dev/file-builders/build-cbr';
import { buildEpub, renderParagraphs } from '../../dev/file-builders/build-epub';
import { buildPdf } from '../../dev/file-builders/build-pdf';
import { drawPanelPage } from '../support/comic-actions';
import { buildPlainJpeg } from '../support/import-fixtures';
import type { WebKitBrowser } from './webkit-browser';
import { type EngineDocument, test } from './webkit-test';

// One browser serves all of these tests.
test.describe.configure({ mode: 'default', timeout: 90_000 });

const CHAPTERS = [
  {
    title: 'Departure',
    body: renderParagraphs(Array(120).fill('The ferry left at dawn. Nobody waved from the pier.')),
  },
  {
    title: 'Arrival',
    body: `<p>The lighthouse was dark.</p><img src="cover.jpg" alt=""/>
      <script>document.querySelector('img').remove()</script>`,
  },
];

async function buildBook() {
  return buildEpub({
    title: 'The Ferry',
    chapters: CHAPTERS,
    coverJpeg: await buildPlainJpeg('red'),
  });
}

async function buildReport() {
  return buildPdf({
    title: 'Harbour Report',
    pages: [
      { heading: 'Tides', paragraphs: ['High water was at noon.'] },
      { heading: 'The lighthouse', jpeg: await buildPlainJpeg('red') },
    ],
  });
}

async function measureRedFraction(image: Buffer) {
  const pixels = await sharp(image).removeAlpha().raw().toBuffer();
  let redCount = 0;
  for (let offset = 0; offset < pixels.length; offset += 3)
    if (pixels[offset]! > 200 && pixels[offset + 1]! < 60) redCount += 1;
  return redCount / (pixels.length / 3);
}

function expectRedImageOnScreen(webKit: WebKitBrowser) {
  return expect
    .poll(async () => measureRedFraction(await webKit.captureScreenshot()))
    .toBeGreaterThan(0.05);
}

async function runJob<Name extends JobName>(
  { callMethod, file }: EngineDocument<typeof backgroundContract>,
  name: Name,
  parameters: ParametersOf<EngineJobs[Name]>,
) {
  const job = { jobId: 0, name, file, parameters };
  const result = await callMethod('runJob', { workerId: 'worker', job });
  return engineJobs[name].result.parse(result) as ResultOf<EngineJobs[Name]>;
}

function openBook(
  { callMethod, file }: EngineDocument<typeof bookContract>,
  flow: BookAppearance['flow'],
) {
  return callMethod('openBook', {
    source: { file, format: 'epub' },
    locator: null,
    appearance: {
      flow,
      font: 'serif',
      fontSize: 18,
      lineHeight: 1.5,
      margin: 24,
      isJustified: true,
      theme: 'light',
      colors: { background: '#FFFFFF', text: '#000000', link: '#0000FF' },
      insets: { top: 0, right: 0, bottom: 0, left: 0 },
    },
    marks: { highlights: [], bookmarkLocators: [] },
    labels: {
      section: 'Text',
      damagedSection: 'Damaged',
      imageViewer: 'Image',
      closeImage: 'Close',
    },
  });
}

for (const flow of BOOK_FLOWS) {
  test(`WebKit reads and searches a ${flow} EPUB without running its script`, async ({
    openEngine,
    webKit,
  }) => {
    const engine = await openEngine(bookContract, await buildBook());
    const getLocation = () => engine.events.locationChange.at(-1)?.location;
    const { contents, location } = await openBook(engine, flow);
    expect(contents.map(({ label }) => label)).toEqual(['Departure', 'Arrival']);
    expect(location.excerpt).toContain('The ferry left at dawn.');

    await engine.callMethod('turnPage', { step: 1 });
    await expect.poll(() => getLocation()?.percent).toBeGreaterThan(location.percent);

    await engine.callMethod('searchText', { searchId: 1, query: 'LIGHTHOUSE' });
    const matches = engine.events.searchMatches.flatMap((event) => event.matches);
    expect(matches).toMatchObject([{ matchedText: 'lighthouse', sectionLabel: 'Arrival' }]);
    await engine.callMethod('goTo', { locator: matches[0]!.locator });
    await expectRedImageOnScreen(webKit);
  });
}

test('WebKit splits an EPUB into sentences', async ({ openEngine }) => {
  const { callMethod, file } = await openEngine(speechContract, await buildBook());
  await callMethod('openBook', { source: { file, format: 'epub' } });
  const sentences = await callMethod('listSentences', { sectionIndex: 0 });
  expect(sentences).toHaveLength(240);
  expect(sentences[1]!.text).toBe('Nobody waved from the pier.');
});

test('WebKit draws and searches a PDF', async ({ openEngine, webKit }) => {
  const { callMethod, events, file } = await openEngine(pdfContract, await buildReport());
  await callMethod('openDocument', {
    file,
    locator: '1',
    zoom: 1,
    appearance: {
      layout: 'singlePage',
      cropsMargins: false,
      pageTheme: null,
      backgroundColor: '#000000',
    },
    labels: { pageFailed: 'Failed', internalLink: 'Link' },
  });
  await expect
    .poll(() => webKit.runScript('return document.querySelector(".text-layer")?.textContent ?? ""'))
    .toContain('High water was at noon.');

  await callMethod('searchText', { searchId: 1, query: 'LIGHTHOUSE' });
  const listMatches = () => events.matchesFound.flatMap((event) => event.matches);
  await expect.poll(listMatches).toMatchObject([{ matchedText: 'lighthouse' }]);
  const { locator } = listMatches()[0]!;
  expect(parsePdfLocator(locator).pageIndex).toBe(1);
  await callMethod('goTo', { locator });
  await expectRedImageOnScreen(webKit);
});

test('a WebKit worker reads the title and cover of an EPUB', async ({ openEngine }) => {
  const engine = await openEngine(backgroundContract, await buildBook());
  const { embedded, coverBase64 } = await runJob(engine, 'analyzeFile', { format: 'epub' });
  expect(embedded.title).toBe('The Ferry');
  expect(await measureRedFraction(Buffer.from(coverBase64!, 'base64'))).toBe(1);
});

test('a WebKit worker analyses a PDF and renders a thumbnail', async ({ openEngine }) => {
  const engine = await openEngine(backgroundContract, await buildReport());
  expect(await runJob(engine, 'analyzeFile', { format: 'pdf' })).toMatchObject({
    contentInfo: { pageCount: 2, hasTextLayer: true },
    embedded: { title: 'Harbour Report' },
    coverBase64: expect.any(String),
  });
  const { base64 } = await runJob(engine, 'renderPdfPage', { pageIndex: 1, maxDimension: 200 });
  expect(await measureRedFraction(Buffer.from(base64, 'base64'))).toBeGreaterThan(0.9);
});

test('a WebKit worker extracts a CBR page and detects its panels', async ({ openEngine }) => {
  const pages = [await buildPlainJpeg('red'), await drawPanelPage(2).jpeg().toBuffer()];
  const engine = await openEngine(
    backgroundContract,
    buildCbr({ pages, comicInfo: { Series: 'Tides' } }),
  );
  const { embedded, comicIndex } = await runJob(engine, 'analyzeFile', { format: 'cbr' });
  expect(embedded.series).toBe('Tides');
  expect(comicIndex!.pages).toHaveLength(2);
  const { entryIndex } = comicIndex!.pages[1]!;
  await runJob(engine, 'extractRarEntries', {
    layout: comicIndex!.rarLayout!,
    entryIndices: [entryIndex],
  });
  expect(engine.events.jobOutput).toMatchObject([{ base64: pages[1]!.toString('base64') }]);

  const pageEngine = await openEngine(backgroundContract, pages[1]!);
  const { panels } = await runJob(pageEngine, 'detectPanels', { isRightToLeft: false });
  expect(panels).toHaveLength(4);
});
