import { buildPdf } from '../file-builders/build-pdf';
import type { Scene } from './draw-scene';
import { renderCover } from './render-cover';
import { wrapText } from './render-svg';
import type { SampleFile } from './sample-file';
import { listTales, readSampleText } from './sample-texts';

interface PdfDefinition extends Scene {
  fileName: string;
  title: string;
  firstTale: string;
  /** Without it, the file has no embedded metadata. */
  publisher?: string;
}

const PDFS: PdfDefinition[] = [
  {
    fileName: 'estuary-review-spring.pdf',
    title: 'The Estuary Review: Spring',
    publisher: 'Estuary Review',
    firstTale: 'A Map of Low Tide',
    motif: 'boat',
    palette: 'moss',
  },
  {
    fileName: 'estuary-review-autumn.pdf',
    title: 'The Estuary Review: Autumn',
    publisher: 'Estuary Review',
    firstTale: 'The Orchard of Clocks',
    motif: 'boat',
    palette: 'ember',
  },
  {
    fileName: 'doc_0042.pdf',
    title: 'Notes for Hill Walkers',
    publisher: 'Field Essays',
    firstTale: 'Paper Mountains',
    motif: 'mountains',
    palette: 'frost',
  },
  {
    fileName: 'Night_Sky_Companion_final_v3.pdf',
    title: 'Night Sky Companion',
    firstTale: 'The Quiet Orbit',
    motif: 'mountains',
    palette: 'night',
  },
  {
    fileName: 'The_Keepers_Handbook_v2.pdf',
    title: 'The Keepers Handbook',
    firstTale: 'The Salt Lighthouse',
    motif: 'lighthouse',
    palette: 'sea',
  },
];

async function generatePdf({
  fileName,
  title,
  publisher,
  firstTale,
  ...scene
}: PdfDefinition): Promise<SampleFile> {
  const coverJpeg = await renderCover({
    title,
    caption: publisher ?? '',
    scene,
    titleStyle: 'sans',
  });
  const pages = [
    { jpeg: coverJpeg },
    ...listTales(firstTale).map((tale) => ({
      heading: tale.title,
      paragraphs: tale.paragraphs.flatMap((paragraph) => [paragraph, ' ']),
    })),
  ];
  const content = await buildPdf({ title: publisher && title, author: publisher, pages });
  return {
    directoryName: 'Documents',
    fileName,
    format: 'pdf',
    title,
    authors: publisher ? [publisher] : [],
    subjects: [],
    coverJpeg,
    content,
  };
}

function createTextFile(title: string, text: string): SampleFile {
  return {
    directoryName: 'Documents',
    fileName: `${title.replaceAll(' ', '_')}.txt`,
    format: 'txt',
    title,
    authors: [],
    subjects: [],
    content: Buffer.from(text),
  };
}

/** Returns four tales as hard-wrapped chapters. */
function formatTales(firstTale: string): string {
  const blocks = listTales(firstTale)
    .slice(0, 4)
    .flatMap(({ title, paragraphs }, index) => [
      `\nChapter ${index + 1}. ${title}`,
      ...paragraphs.map((paragraph) => wrapText(paragraph, 72).join('\n')),
    ]);
  return `${blocks.join('\n\n').trim()}\n`;
}

export async function generateSampleDocuments(): Promise<SampleFile[]> {
  return [
    createTextFile('Harbour Verses', readSampleText('verses.txt')),
    createTextFile('Tales for a Short Crossing', formatTales('The Night Ferry')),
    createTextFile('Stories After Dark', formatTales('The Quiet Orbit')),
    createTextFile('Kitchen Table Essays', formatTales('A Year Among Pines')),
    ...(await Promise.all(PDFS.map(generatePdf))),
  ];
}
