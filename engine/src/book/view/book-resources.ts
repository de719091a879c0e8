import { LIMITS } from '@endleaf/contracts/limits';
import { resolveReference } from '../../archive/epub-paths';
import { encodeBase64 } from '../../host/base64';
import { readImageDimensions } from '../../images/decode-image';
import { decodeXml } from '../../metadata/decode-xml';
import type { Book, BookResource } from '../model/book.types';
import { rewritePublisherCss } from './publisher-css';

const MAX_IMPORT_DEPTH = 4;

/** `String.replace` with an asynchronous replacer. All replacements are computed concurrently. */
export async function replaceAsync(
  text: string,
  pattern: RegExp,
  createReplacement: (match: RegExpExecArray) => Promise<string>,
): Promise<string> {
  const replacements = await Promise.all(Array.from(text.matchAll(pattern), createReplacement));
  let index = 0;
  return text.replace(pattern, () => replacements[index++] ?? '');
}

/** Decoding such an image would end the WebView's process, so the page shows its `alt` text instead. */
function exceedsPixelLimit({ bytes, mediaType }: BookResource): boolean {
  if (!/^image\/(?!svg)/.test(mediaType)) return false;
  try {
    const { width, height } = readImageDimensions(bytes);
    return width * height > LIMITS.imagePixelCount;
  } catch {
    // The browser accepts some headers that `readImageDimensions` rejects.
    return false;
  }
}

/** Loads a book's files for display. Style sheets and fonts stay cached while the book is open. */
export class BookResources {
  private readonly book: Book;
  private readonly styleSheets = new Map<string, Promise<string>>();
  private readonly fontUrls = new Map<string, Promise<string | null>>();

  constructor(book: Book) {
    this.book = book;
  }

  async loadBlob(path: string): Promise<Blob | null> {
    const resource = await this.book.loadResource(path);
    if (!resource || exceedsPixelLimit(resource)) return null;
    const { bytes, mediaType } = resource;
    return new Blob(
      [mediaType === 'image/svg+xml' ? await this.embedSvgImages(decodeXml(bytes), path) : bytes],
      { type: mediaType },
    );
  }

  loadFontUrl(path: string): Promise<string | null> {
    const url =
      this.fontUrls.get(path) ??
      this.loadBlob(path).then((blob) => blob && URL.createObjectURL(blob));
    this.fontUrls.set(path, url);
    return url;
  }

  loadStyleSheet(path: string, isFixedLayout: boolean, depth = 0): Promise<string> {
    const key = `${isFixedLayout}:${depth}:${path}`;
    const css =
      this.styleSheets.get(key) ??
      this.book
        .loadResource(path)
        .then((resource) =>
          resource ? this.prepareCss(decodeXml(resource.bytes), path, isFixedLayout, depth) : '',
        );
    this.styleSheets.set(key, css);
    return css;
  }

  /** Rewrites `css` and inlines its imports, so that it applies without a further load. */
  async prepareCss(
    css: string,
    basePath: string,
    isFixedLayout: boolean,
    depth = 0,
  ): Promise<string> {
    const flatCss = await replaceAsync(
      rewritePublisherCss(css, { basePath, isFixedLayout }),
      /@import\s*(?:url\("archive:([^"]*)"\))?([^;]*);?/gi,
      async ([, encodedPath, media = '']) => {
        if (encodedPath === undefined || depth >= MAX_IMPORT_DEPTH) return '';
        const importedCss = await this.loadStyleSheet(
          decodeURIComponent(encodedPath),
          isFixedLayout,
          depth + 1,
        );
        return media.trim() ? `@media ${media}{${importedCss}}` : importedCss;
      },
    );
    // A namespace rule is valid only before all style rules.
    return (flatCss.match(/@namespace[^;]*;/g) ?? []).join('') + flatCss;
  }

  /** An SVG shown as an image may load nothing, so its bitmaps become data URLs. */
  private embedSvgImages(svg: string, basePath: string): Promise<string> {
    const markup = svg.replace(/^\s*<\?xml[^>]*>/, '');
    return replaceAsync(
      markup,
      /(<image\b[^<>]*?href=["'])([^"':]+)(?=["'])/g,
      async ([match, prefix, reference = '']) => {
        const image = await this.book.loadResource(resolveReference(reference, basePath).path);
        return image
          ? `${prefix}data:${image.mediaType};base64,${await encodeBase64(image.bytes)}`
          : match;
      },
    );
  }
}
