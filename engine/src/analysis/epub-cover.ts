import { getEngineErrorCode } from '@endleaf/contracts/engine/engine-error';
import { readZipEntry, type ZipEntry } from '../archive/zip-reader';
import { createCoverThumbnail } from '../images/cover-thumbnail';
import { type ImageDimensions, readImageDimensions } from '../images/decode-image';
import { findElements } from '../metadata/xml';
import type { EpubPackage } from './epub-package';

const FRONT_SECTION_COUNT = 2;
const MIN_COVER_WIDTH = 200;
const MAX_TEXT_LENGTH_BEFORE_COVER = 1500;
const MARKUP_NAME_PATTERN = /\.(?:x?html?|xml|svg)$/i;
const IMAGE_REFERENCE_PATTERN =
  /<(?:\w+:)?(?:img|image)\b[^<>]*?[\s:](?:src|href)\s*=\s*(["'])([^<>]*?)\1/i;

/** Rejects logos, ornaments and banners. */
function hasCoverShape({ width, height }: ImageDimensions): boolean {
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
  if (!match) return undefined;
  const precedingText = markup
    .slice(Math.max(0, markup.indexOf('<body')), match.index)
    .replace(/<[^<>]*>|\s/g, '');
  return precedingText.length <= MAX_TEXT_LENGTH_BEFORE_COVER
    ? book.findEntry(match[2], entry)
    : undefined;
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
export async function createEpubCover(book: EpubPackage): Promise<string | null> {
  const declaredCovers = listDeclaredCovers(book);
  for (const candidate of new Set([...declaredCovers, ...listPossibleCovers(book)])) {
    try {
      const imageEntry = candidate && (await resolveImageEntry(book, candidate));
      if (!imageEntry) continue;
      const bytes = await readZipEntry(imageEntry);
      if (declaredCovers.includes(candidate) || hasCoverShape(readImageDimensions(bytes))) {
        return await createCoverThumbnail(bytes);
      }
    } catch (error) {
      // A damaged or oversized cover leaves the book readable.
      if (getEngineErrorCode(error) === 'internal') throw error;
    }
  }
  return null;
}
