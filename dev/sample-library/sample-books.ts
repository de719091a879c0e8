import { buildEpub, escapeXml, renderParagraphs } from '../file-builders/build-epub';
import type { Scene } from './draw-scene';
import { renderCover } from './render-cover';
import type { SampleFile } from './sample-file';
import { listTales } from './sample-texts';

interface BookDefinition extends Scene, Pick<SampleFile, 'title' | 'series'> {
  imprint: string;
  subject: string;
}

const TIDEWATER = { imprint: 'Tidewater Tales', subject: 'FICTION / Fantasy / General' };
const UPLAND = { imprint: 'Upland Fables', subject: 'Fantasy fiction' };
const ORBITAL = { imprint: 'Orbital Stories', subject: 'FICTION / Science Fiction / General' };
const LAMPLIGHT = { imprint: 'Lamplight Mysteries', subject: 'Detective and mystery stories' };

const BOOKS: BookDefinition[] = [
  {
    title: 'The Salt Lighthouse',
    ...TIDEWATER,
    series: { name: 'Gannet Point', index: 1 },
    motif: 'lighthouse',
    palette: 'dusk',
  },
  {
    title: 'A Map of Low Tide',
    ...TIDEWATER,
    series: { name: 'Gannet Point', index: 2 },
    motif: 'boat',
    palette: 'sea',
  },
  {
    title: 'The Night Ferry',
    ...TIDEWATER,
    series: { name: 'Gannet Point', index: 3 },
    motif: 'boat',
    palette: 'night',
  },
  {
    title: 'Winter Harbour',
    ...TIDEWATER,
    series: { name: 'Gannet Point', index: 5 },
    motif: 'lighthouse',
    palette: 'frost',
  },
  { title: 'The Orchard of Clocks', ...UPLAND, motif: 'forest', palette: 'ember' },
  { title: 'Paper Mountains', ...UPLAND, motif: 'mountains', palette: 'plum' },
  {
    title: 'The Quiet Orbit',
    ...ORBITAL,
    series: { name: 'Far Stations', index: 1 },
    motif: 'planet',
    palette: 'night',
  },
  {
    title: 'Gardens of the Far Side',
    ...ORBITAL,
    series: { name: 'Far Stations', index: 2 },
    motif: 'planet',
    palette: 'plum',
  },
  { title: 'The Lantern Street Affair', ...LAMPLIGHT, motif: 'city', palette: 'ember' },
  { title: 'Nine Keys to the Attic', ...LAMPLIGHT, motif: 'city', palette: 'night' },
  {
    title: 'A Year Among Pines',
    imprint: 'Field Essays',
    subject: 'NATURE / Essays',
    motif: 'forest',
    palette: 'moss',
  },
  {
    title: 'Bread and Weather',
    imprint: 'Field Essays',
    subject: 'COOKING / Essays',
    motif: 'mountains',
    palette: 'ember',
  },
];

const CHAPTER_STYLE =
  '<style>h1{margin:1.5em 0 1em;font-size:1.5em;text-align:center}p{margin:0}p+p{text-indent:1.4em}</style>';

async function generateBook({
  title,
  imprint,
  subject,
  series,
  ...scene
}: BookDefinition): Promise<SampleFile> {
  const tales = listTales(title);
  const metadata = {
    title,
    series,
    authors: [imprint],
    subjects: [subject],
    description: `${tales[0]?.paragraphs[0]} So begins the first of ${tales.length} short pieces.`,
    coverJpeg: await renderCover({ title, caption: imprint, scene, titleStyle: 'serif' }),
  };
  const chapters = tales.map((tale) => ({
    title: tale.title,
    head: CHAPTER_STYLE,
    body: `<h1>${escapeXml(tale.title)}</h1>${renderParagraphs(tale.paragraphs)}`,
  }));
  return {
    ...metadata,
    directoryName: 'Books',
    fileName: `${title.toLowerCase().replaceAll(' ', '_')}.epub`,
    format: 'epub',
    content: buildEpub({ ...metadata, chapters }),
  };
}

export function generateSampleBooks(): Promise<SampleFile[]> {
  return Promise.all(BOOKS.map(generateBook));
}
