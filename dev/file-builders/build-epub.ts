import { strToU8, type Zippable, zipSync } from 'fflate';
import { encode } from 'html-entities';

export interface EpubResource {
  /** Relative to the package document, like the chapters. */
  href: string;
  mediaType: string;
  content: Uint8Array;
}

export interface EpubOptions {
  title?: string;
  authors?: string[];
  language?: string;
  series?: { name: string; index: number };
  subjects?: string[];
  description?: string;
  /** Chapter N is `chapter-N.xhtml`, counted from 1. `body` and `head` are XHTML. */
  chapters: { title: string; body: string; head?: string }[];
  coverJpeg?: Uint8Array;
  resources?: EpubResource[];
  /** XML appended to `<metadata>`. */
  extraMetadata?: string;
  spineAttributes?: string;
  /** Archive entries by full path. They replace generated entries. */
  extraEntries?: Record<string, string | Uint8Array>;
}

/** A fixed entry time keeps the archive's hash reproducible. */
export const ARCHIVE_ENTRY_TIME = new Date(2024, 0, 1);

export function escapeXml(text: string): string {
  return encode(text, { level: 'xml' });
}

export function renderParagraphs(paragraphs: readonly string[]): string {
  return paragraphs.map((paragraph) => `<p>${escapeXml(paragraph)}</p>`).join('\n');
}

function renderXhtml({ title, body, head = '' }: EpubOptions['chapters'][number]): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops"><head><title>${escapeXml(title)}</title>${head}</head><body>${body}</body></html>`;
}

function renderPackage(options: EpubOptions, resources: EpubResource[]): string {
  const {
    title,
    authors = [],
    language = 'en',
    series,
    subjects = [],
    description,
    chapters,
  } = options;
  const renderElements = (name: string, values: (string | undefined)[]): string =>
    values
      .map((value) => (value === undefined ? '' : `<dc:${name}>${escapeXml(value)}</dc:${name}>`))
      .join('');
  const seriesXml = series
    ? `<meta property="belongs-to-collection" id="series">${escapeXml(series.name)}</meta><meta refines="#series" property="collection-type">series</meta><meta refines="#series" property="group-position">${series.index}</meta>`
    : '';
  return `<?xml version="1.0" encoding="UTF-8"?>
<package xmlns="http://www.idpf.org/2007/opf" version="3.0" unique-identifier="id">
<metadata xmlns:dc="http://purl.org/dc/elements/1.1/" xmlns:opf="http://www.idpf.org/2007/opf">
<dc:identifier id="id">endleaf:${encodeURIComponent(title ?? '')}</dc:identifier>
${renderElements('title', [title])}${renderElements('creator', authors)}${renderElements('language', [language])}
${renderElements('subject', subjects)}${renderElements('description', [description])}${seriesXml}${options.extraMetadata ?? ''}
</metadata>
<manifest>
<item id="nav" href="nav.xhtml" media-type="application/xhtml+xml" properties="nav"/>
${chapters.map((_, index) => `<item id="c${index + 1}" href="chapter-${index + 1}.xhtml" media-type="application/xhtml+xml"/>`).join('\n')}
${resources.map(({ href, mediaType }, index) => `<item id="r${index}" href="${href}" media-type="${mediaType}"${href === 'cover.jpg' ? ' properties="cover-image"' : ''}/>`).join('\n')}
</manifest>
<spine ${options.spineAttributes ?? ''}>${chapters.map((_, index) => `<itemref idref="c${index + 1}"/>`).join('')}</spine>
</package>`;
}

export function buildEpub(options: EpubOptions): Uint8Array {
  const { chapters, coverJpeg } = options;
  const resources = [
    ...(coverJpeg ? [{ href: 'cover.jpg', mediaType: 'image/jpeg', content: coverJpeg }] : []),
    ...(options.resources ?? []),
  ];
  const navigationItems = chapters.map(
    ({ title }, index) => `<li><a href="chapter-${index + 1}.xhtml">${escapeXml(title)}</a></li>`,
  );
  const contents: Record<string, string | Uint8Array> = {
    mimetype: strToU8('application/epub+zip'),
    'META-INF/container.xml':
      '<container version="1.0" xmlns="urn:oasis:names:tc:opendocument:xmlns:container"><rootfiles><rootfile full-path="EPUB/package.opf" media-type="application/oebps-package+xml"/></rootfiles></container>',
    'EPUB/package.opf': renderPackage(options, resources),
    'EPUB/nav.xhtml': renderXhtml({
      title: 'Contents',
      body: `<nav epub:type="toc"><ol>${navigationItems.join('')}</ol></nav>`,
    }),
    ...Object.fromEntries(
      chapters.map((chapter, index) => [`EPUB/chapter-${index + 1}.xhtml`, renderXhtml(chapter)]),
    ),
    ...Object.fromEntries(resources.map(({ href, content }) => [`EPUB/${href}`, content])),
    ...options.extraEntries,
  };
  // Text is deflated and binary content is stored.
  const entries: Zippable = Object.fromEntries(
    Object.entries(contents).map(([name, content]) => [
      name,
      typeof content === 'string' ? strToU8(content) : [content, { level: 0 }],
    ]),
  );
  return zipSync(entries, { mtime: ARCHIVE_ENTRY_TIME });
}
