import { getEngineErrorCode } from '@endleaf/contracts/engine/engine-error';
import type { Size } from '@endleaf/contracts/geometry';
import { readZipEntry, type ZipEntry } from '../archive/zip-reader';
import {
  COVER_MAX_HEIGHT,
  COVER_MAX_WIDTH,
  createCoverThumbnail,
  encodeCoverThumbnail,
} from '../images/cover-thumbnail';
import { readImageDimensions } from '../images/decode-image';
import type { JobContext } from '../jobs/job.types';
import { findElements } from '../metadata/xml';
import type { EpubPackage } from './epub-package';

const FRONT_SECTION_COUNT = 2;
const MIN_COVER_WIDTH = 200;
const MAX_TEXT_LENGTH_BEFORE_COVER = 1500;
/** SVG is drawn on the document's thread, which Android shares with the reader. */
const MAX_SVG_BYTES = 5_000_000;
const MARKUP_NAME_PATTERN = /\.(?:x?html?|xml|svg)$/i;
const SVG_NAME_PATTERN = /\.svg$/i;
const IMAGE_REFERENCE_PATTERN =
  /<(?:\w+:)?(?:img|image)\b[^<>]*?[\s:](?:src|href)\s*=\s*(["'])(?!data:)([^<>]*?)\1/i;

/** Rejects logos, ornaments and banners. */
function hasCoverShape({ width, height }: Size): boolean {
  return width >= MIN_COVER_WIDTH && height >= width * 1.1 && height <= width * 2;
}

/** Returns an image entry itself, and for a page or an SVG wrapper the image near its start. */
async function resolveImageEntry(
  book: EpubPackage,
  entry: ZipEntry,
): Promise<ZipEntry | undefined> {
  if (!MARKUP_NAME_PATTERN.test(entry.filename)) return entry;
  const markup = new TextDecoder().decode(await readZipEntry(entry));
  const match = IMAGE_REFERENCE_PATTERN.exec(markup);
  if (!match) return SVG_NAME_PATTERN.test(entry.filename) ? entry : undefined;
  const precedingText = markup
    .slice(Math.max(0, markup.indexOf('<body')), match.index)
    .replace(/<[^<>]*>|\s/g, '');
  return precedingText.length <= MAX_TEXT_LENGTH_BEFORE_COVER
    ? book.findEntry(match[2], entry)
    : undefined;
}

async function createSvgThumbnail(
  { rasterizeSvg }: JobContext,
  bytes: Uint8Array,
): Promise<string | null> {
  if (bytes.length > MAX_SVG_BYTES) return null;
  const { width, height } = readImageDimensions(bytes);
  const scale = Math.min(COVER_MAX_WIDTH / width, COVER_MAX_HEIGHT / height);
  const request = {
    markup: new TextDecoder().decode(bytes),
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
  const image = await rasterizeSvg(request).catch(() => null);
  return image && encodeCoverThumbnail(image).finally(() => image.close());
}

/** Lists the covers that EPUB 3, EPUB 2 and the guide declare, in that order. */
function listDeclaredCovers({
  document,
  manifest,
  findEntry,
  packageEntry,
}: EpubPackage): (ZipEntry | undefined)[] {
  const coverId = findElements(document, 'meta').find(
    ({ attributes }) => attributes.name === 'cover',
  )?.attributes.content;
  const guideReference = findElements(document, 'reference').find(
    ({ attributes }) => attributes.type === 'cover',
  );
  return [
    manifest.find(({ attributes }) => attributes.properties?.includes('cover-image'))?.entry,
    manifest.find(({ attributes }) => coverId && attributes.id === coverId)?.entry ??
      findEntry(coverId, packageEntry),
    findEntry(guideReference?.attributes.href, packageEntry),
  ];
}

function listPossibleCovers({ manifest, spine }: EpubPackage): (ZipEntry | undefined)[] {
  const namedImage = manifest.find(({ entry }) =>
    /(?:^|\/)(?:front[-_ ]?)?cover\.(?:jpe?g|png|webp|gif)$/i.test(entry.filename),
  );
  return [namedImage, ...spine.slice(0, FRONT_SECTION_COUNT)].map((item) => item?.entry);
}

/** Uses a declared cover, or else an image at the front of the book that has a cover's shape. */
export async function createEpubCover(
  context: JobContext,
  book: EpubPackage,
): Promise<string | null> {
  const declaredCovers = listDeclaredCovers(book);
  for (const candidate of new Set([...declaredCovers, ...listPossibleCovers(book)])) {
    try {
      const imageEntry = candidate && (await resolveImageEntry(book, candidate));
      if (!imageEntry) continue;
      const bytes = await readZipEntry(imageEntry);
      if (!declaredCovers.includes(candidate) && !hasCoverShape(readImageDimensions(bytes)))
        continue;
      const coverBase64 = await (SVG_NAME_PATTERN.test(imageEntry.filename)
        ? createSvgThumbnail(context, bytes)
        : createCoverThumbnail(bytes));
      if (coverBase64) return coverBase64;
    } catch (error) {
      // A damaged or oversized cover leaves the book readable.
      if (getEngineErrorCode(error) === 'internal') throw error;
    }
  }
  return null;
}
