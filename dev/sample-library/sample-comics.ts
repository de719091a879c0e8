import { buildCbr } from '../file-builders/build-cbr';
import { buildCbz } from '../file-builders/build-cbz';
import { COMIC_SCRIPTS } from './comic-scripts';
import type { Scene } from './draw-scene';
import { drawMoth, drawRobot, PANELS_PER_PAGE, renderComicPage } from './render-comic-page';
import { renderCover } from './render-cover';
import type { SampleFile } from './sample-file';

interface SeriesDefinition {
  name: string;
  format: 'cbz' | 'cbr';
  /** Without it, the series must be detected from the file names. */
  hasComicInfo: boolean;
  isRightToLeft: boolean;
  volumes: Scene[];
}

const STUDIO = 'Parcel Post Studio';

const SERIES: SeriesDefinition[] = [
  {
    name: 'Tin Courier',
    format: 'cbz',
    hasComicInfo: true,
    isRightToLeft: false,
    volumes: [
      { motif: 'city', palette: 'dusk' },
      { motif: 'forest', palette: 'sea' },
      { motif: 'city', palette: 'frost' },
    ],
  },
  {
    name: 'Moth Express',
    format: 'cbr',
    hasComicInfo: false,
    isRightToLeft: false,
    volumes: [
      { motif: 'lighthouse', palette: 'plum' },
      { motif: 'mountains', palette: 'moss' },
      { motif: 'forest', palette: 'frost' },
    ],
  },
  {
    name: 'Moon Mail',
    format: 'cbz',
    hasComicInfo: true,
    isRightToLeft: true,
    volumes: [
      { motif: 'planet', palette: 'dusk' },
      { motif: 'planet', palette: 'sea' },
      { motif: 'planet', palette: 'ember' },
    ],
  },
];

async function generateComic(
  { name, format, hasComicInfo, isRightToLeft }: SeriesDefinition,
  scene: Scene,
  volumeIndex: number,
): Promise<SampleFile> {
  const index = volumeIndex + 1;
  const script = COMIC_SCRIPTS[volumeIndex] ?? [];
  const coverJpeg = await renderCover({
    title: name.toUpperCase(),
    caption: `Volume ${index}`,
    scene,
    titleStyle: 'comic',
    foreground: drawRobot(250, 800, 2) + drawMoth(460, 420, 1.3),
  });
  const pages = await Promise.all(
    Array.from({ length: script.length / PANELS_PER_PAGE }, (_, pageIndex) =>
      renderComicPage({ scene, script, pageIndex, isRightToLeft }),
    ),
  );
  const description = 'A robot and a moth deliver the parcels that nobody else can.';
  const comicInfo = {
    Series: name,
    Number: index,
    Writer: STUDIO,
    Genre: 'Adventure',
    Summary: description,
    Manga: isRightToLeft ? 'YesAndRightToLeft' : 'No',
  };
  return {
    directoryName: 'Comics',
    fileName: `${name.replaceAll(' ', '_')}_v0${index}_(digital).${format}`,
    format,
    title: `${name} Vol. ${index}`,
    authors: [STUDIO],
    series: { name, index },
    subjects: [comicInfo.Genre],
    description,
    coverJpeg,
    content: (format === 'cbz' ? buildCbz : buildCbr)({
      pages: [coverJpeg, ...pages],
      comicInfo: hasComicInfo ? comicInfo : undefined,
    }),
  };
}

export function generateSampleComics(): Promise<SampleFile[]> {
  return Promise.all(
    SERIES.flatMap((series) =>
      series.volumes.map((scene, volumeIndex) => generateComic(series, scene, volumeIndex)),
    ),
  );
}
