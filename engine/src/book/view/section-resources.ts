import { BASE_PATH_ATTRIBUTE, RESOURCE_ATTRIBUTE } from '../epub/sanitize-section';
import { findFirstElementIndex } from '../model/binary-search';
import type { SectionContent } from '../model/book.types';
import { type BookResources, replaceAsync } from './book-resources';
import { ARCHIVE_URL_PATTERN, rewritePublisherCss } from './publisher-css';

const MEDIA_CONCURRENCY = 4;
/** In characters. */
const MAX_PAGE_LENGTH = 2000;
const RULE_WITH_URL = /(?<=^|[{}])([^{}]*)\{(?=[^{}]*url\("archive:)[^{}]*\}/g;

function matchesSelector(root: Element, selector: string): boolean {
  try {
    return (
      root.ownerDocument.querySelector(
        selector.replace(/::?(before|after|marker|first-l\w+)/g, ''),
      ) !== null
    );
  } catch {
    // `querySelector` rejects namespace prefixes, which are valid in a style sheet.
    return true;
  }
}

/** Puts styles and media into one section, and owns the object URLs that this creates. */
export class SectionResources {
  private readonly bookResources: BookResources;
  private readonly content: SectionContent;
  private readonly urls = new Map<string, Promise<string | null>>();
  private readonly onImageLoad: () => void;
  private readonly unloadedElements: Element[];
  private isDisposed = false;

  constructor(bookResources: BookResources, content: SectionContent, onImageLoad: () => void) {
    this.bookResources = bookResources;
    this.content = content;
    this.onImageLoad = onImageLoad;
    this.unloadedElements = [
      ...content.body.querySelectorAll(
        `:is(img, image, audio, video, source)[${RESOURCE_ATTRIBUTE}]`,
      ),
    ];
  }

  async loadStyles(isFixedLayout: boolean): Promise<void> {
    const { root } = this.content;
    const basePath = root.getAttribute(BASE_PATH_ATTRIBUTE);
    if (basePath === null) return;
    const sheetTasks = Array.from(root.querySelectorAll('style'), async (element) => {
      const path = element.getAttribute(RESOURCE_ATTRIBUTE);
      const css = await (path === null
        ? this.bookResources.prepareCss(element.textContent, basePath, isFixedLayout)
        : this.bookResources.loadStyleSheet(path, isFixedLayout));
      // One style sheet may name a background for every page of the book.
      element.textContent = await replaceAsync(
        css,
        RULE_WITH_URL,
        async ([rule, selector = '']) => {
          if (/@font-face/i.test(selector))
            return this.bindUrls(rule, (fontPath) => this.bookResources.loadFontUrl(fontPath));
          return matchesSelector(root, selector) ? this.bindUrls(rule) : '';
        },
      );
    });
    const attributeTasks = Array.from(root.querySelectorAll('[style]'), async (element) => {
      const css = (element.getAttribute('style') ?? '').replace(/!\s*important/gi, '');
      element.setAttribute(
        'style',
        await this.bindUrls(rewritePublisherCss(css, { basePath, isFixedLayout })),
      );
    });
    await Promise.all([...sheetTasks, ...attributeTasks]);
  }

  /**
   * Loads the images that decide what the page at text offset `offset` shows: those on it, and those
   * before it, which move its breaks. The nearest load first.
   */
  loadPageMedia(offset: number): Promise<void> {
    const { text } = this.content;
    const count = findFirstElementIndex(
      this.unloadedElements,
      (element) => text.getOffset(element, 0, 'start') > offset + MAX_PAGE_LENGTH,
    );
    return this.loadMedia(this.unloadedElements.splice(0, count), offset);
  }

  loadRemainingMedia(): Promise<void> {
    return this.loadMedia(this.unloadedElements.splice(0), 0);
  }

  dispose(): void {
    this.isDisposed = true;
    for (const pendingUrl of this.urls.values())
      void pendingUrl.then((url) => url && URL.revokeObjectURL(url));
  }

  private async loadMedia(elements: Element[], priorityOffset: number): Promise<void> {
    const queue = elements
      .map((element) => ({
        element,
        distance: Math.abs(this.content.text.getOffset(element, 0, 'start') - priorityOffset),
      }))
      .sort((left, right) => right.distance - left.distance);
    const drainQueue = async (): Promise<void> => {
      for (let entry = queue.pop(); entry && !this.isDisposed; entry = queue.pop())
        await this.loadElement(entry.element);
    };
    await Promise.all(Array.from({ length: MEDIA_CONCURRENCY }, drainQueue));
  }

  private async loadElement(element: Element): Promise<void> {
    const url = await this.loadUrl(element.getAttribute(RESOURCE_ATTRIBUTE) ?? '');
    if (url === null) return;
    element.setAttribute(element.localName === 'image' ? 'href' : 'src', url);
    if (element.localName === 'source') element.closest<HTMLMediaElement>('audio, video')?.load();
    if (element.localName !== 'img') return;
    await new Promise((resolve) =>
      ['load', 'error'].forEach((type) => element.addEventListener(type, resolve)),
    );
    this.onImageLoad();
  }

  private loadUrl(path: string): Promise<string | null> {
    const url =
      this.urls.get(path) ??
      this.bookResources
        .loadBlob(path)
        .then((blob) => (blob && !this.isDisposed ? URL.createObjectURL(blob) : null));
    this.urls.set(path, url);
    return url;
  }

  private bindUrls(
    css: string,
    loadUrl = (path: string): Promise<string | null> => this.loadUrl(path),
  ): Promise<string> {
    return replaceAsync(
      css,
      ARCHIVE_URL_PATTERN,
      async ([, encodedPath = '']) =>
        `url("${(await loadUrl(decodeURIComponent(encodedPath))) ?? 'data:,'}")`,
    );
  }
}
