import { EngineError } from '@endleaf/contracts/engine/engine-error';
import { EPUB, type SpineSection, type TocItem } from 'foliate-js/epub.js';
import { getPathKey } from '../../archive/epub-paths';
import type { RangeReader } from '../../host/range-reader';
import { decodeXml } from '../../metadata/decode-xml';
import type { Book, BookContentsEntry, BookSection } from '../model/book.types';
import { SectionText } from '../model/section-text';
import { openEpubArchive } from './epub-archive';
import { createCfi, createSectionFinder, resolveEpubLocator } from './epub-locators';
import { expandFencedMath } from './legacy-mathml';
import { createImageDocument, parseSection, repairXml } from './parse-section';
import { sanitizeSection } from './sanitize-section';

const RIGHT_TO_LEFT_LANGUAGES = /^(ar|fa|he|ps|ur|yi)\b/i;
/** A picture page counts about as much as a page of text, although its markup is shorter. */
const FIXED_PAGE_WEIGHT = 1500;

function listSections(epub: EPUB): BookSection[] {
  const { cfis, spine } = epub.resources;
  const propertiesByCfi = new Map(cfis.map((cfi, index) => [cfi, spine[index]?.properties]));
  return epub.sections.map(({ cfi, size, pageSpread }) => {
    const override = propertiesByCfi.get(cfi)?.find((name) => name.startsWith('rendition:layout-'));
    const isFixedLayout = (override ?? epub.rendition.layout ?? '').endsWith('pre-paginated');
    return {
      weight: isFixedLayout ? FIXED_PAGE_WEIGHT : Math.max(1, size),
      isFixedLayout,
      spreadSide: epub.rendition.spread === 'none' ? 'center' : pageSpread,
    };
  });
}

function flattenContents(
  items: TocItem[],
  findSectionIndex: Book['findSectionIndex'],
  depth = 0,
): BookContentsEntry[] {
  return items.flatMap(({ label, href, subitems }) => {
    const children = flattenContents(subitems ?? [], findSectionIndex, depth + 1);
    const sectionIndex = href ? findSectionIndex(href) : null;
    // A heading without a link of its own leads to its first child.
    const target = href && sectionIndex !== null ? { locator: href, sectionIndex } : children[0];
    return target && label ? [{ ...target, label, depth }, ...children] : children;
  });
}

export async function openEpubBook(
  file: RangeReader,
  options: { language?: string },
): Promise<Book> {
  const archive = await openEpubArchive(file);
  const epub = new EPUB({
    getSize: archive.getSize,
    async loadText(path) {
      const bytes = await archive.readEntry(path);
      return bytes && repairXml(decodeXml(bytes));
    },
  });
  await epub.init().catch((error: unknown) => {
    throw new EngineError('corruptFile', `Invalid EPUB package: ${String(error)}`);
  });
  if (epub.sections.length === 0) throw new EngineError('noPages', 'EPUB spine has no items');

  const mediaTypes = new Map(
    epub.resources.manifest.map(({ href, mediaType }) => [getPathKey(String(href)), mediaType]),
  );
  const getMediaType = (path: string): string =>
    mediaTypes.get(getPathKey(path)) ?? (/\.svg$/i.test(path) ? 'image/svg+xml' : '');
  const findSectionIndex = createSectionFinder(epub.sections);
  const language = [epub.metadata.language].flat()[0] ?? options.language;

  async function loadDocument(path: string): Promise<Document | null> {
    if (/^image\/(?!svg)/.test(getMediaType(path))) return createImageDocument(path);
    const bytes = await archive.readEntry(path);
    return bytes && parseSection(decodeXml(bytes));
  }

  return {
    sections: listSections(epub),
    contents: flattenContents(epub.toc ?? [], findSectionIndex),
    language,
    isRightToLeft:
      epub.dir === 'rtl' || (epub.dir !== 'ltr' && RIGHT_TO_LEFT_LANGUAGES.test(language ?? '')),
    findSectionIndex,
    async loadSection(index) {
      const { id: path, cfi } = epub.sections[index] as SpineSection;
      const loadedDocument = await loadDocument(path).catch(() => null);
      const { documentElement: root, body } = loadedDocument ?? parseSection('');
      sanitizeSection(root, path);
      expandFencedMath(root);
      const text = new SectionText(body);
      return {
        index,
        root,
        body,
        text,
        isDamaged: loadedDocument === null,
        createLocator: (span) => createCfi(cfi, text.createRange(span)),
        resolveLocator: (locator) => resolveEpubLocator(locator, root, text),
      };
    },
    async loadResource(path) {
      const bytes = await archive.readEntry(path);
      if (!bytes) return null;
      const decodedBlob = await epub.findDecoder(path)?.(new Blob([bytes]));
      return {
        bytes: decodedBlob ? new Uint8Array(await decodedBlob.arrayBuffer()) : bytes,
        mediaType: getMediaType(path),
      };
    },
  };
}
