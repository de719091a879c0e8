import type { Footnote, TextRun } from '@endleaf/contracts/engine/book';
import type { SectionContent } from '../model/book.types';
import {
  getEnclosingElement,
  isBlockElement,
  normalizeSpaces,
  SectionText,
} from '../model/section-text';
import { findFragmentElement } from './epub-locators';

const MAX_NOTE_LENGTH = 6000;
/** A note marker such as `12`, `[3]`, `(a)` or `†`. */
const MARKER_PATTERN = /^[[({]?\s*(\p{Nd}{1,4}|[a-z]|[*†‡§¶]+)\s*[\])}]?$/iu;

function hasSemantics(element: Element, pattern: RegExp): boolean {
  return pattern.test(`${element.getAttribute('epub:type')} ${element.getAttribute('role')}`);
}

function isBacklink(link: Element): boolean {
  return hasSemantics(link, /backlink|referrer/) || /^[↩↑⏎]/.test(link.textContent.trim());
}

function findEnclosingBlock(element: Element): Element {
  let block = element;
  while (!isBlockElement(block) && block.parentElement) block = block.parentElement;
  return block;
}

/** EPUB 2 has no note semantics: there, a reference is a raised or bracketed marker that follows text. */
export function isNoteReference(link: Element): boolean {
  if (hasSemantics(link, /(note|gloss|biblio)ref/)) return true;
  const marker = link.textContent.trim();
  if (isBacklink(link) || !MARKER_PATTERN.test(marker)) return false;
  const precedingText = link.ownerDocument.createRange();
  precedingText.setStart(findEnclosingBlock(link), 0);
  precedingText.setEndBefore(link);
  const isRaised = [link.parentElement, link, link.firstElementChild].some(
    (element) =>
      element && !isBlockElement(element) && getComputedStyle(element).verticalAlign !== 'baseline',
  );
  return /\p{L}/u.test(precedingText.toString()) && (isRaised || /^[^\p{L}\p{Nd}]/u.test(marker));
}

function findNoteElement(target: Element): Element | null {
  const block = findEnclosingBlock(target);
  if (block.localName === 'body') return target.nextElementSibling;
  // The target may hold only the marker, as in a definition list or a two-column table.
  const text = block.textContent.trim();
  return text === '' || MARKER_PATTERN.test(text) || block.localName === 'dt'
    ? block.nextElementSibling
    : block;
}

function listParagraphs(note: Element): TextRun[][] {
  const { value, segments } = new SectionText(note);
  const paragraphs: TextRun[][] = [];
  for (const { node, start, end } of segments) {
    if (start > MAX_NOTE_LENGTH) break;
    if (start === 0 || value[start - 1] === '\n') paragraphs.push([]);
    const element = getEnclosingElement(node);
    const link = element.closest('a');
    const runs = paragraphs.at(-1);
    if (!runs || (link && isBacklink(link))) continue;
    const text = normalizeSpaces(value.slice(start, end));
    runs.push({
      text: /\S$/.test(runs.at(-1)?.text ?? '') ? text : text.trimStart(),
      isItalic: element.closest('i, em, cite') !== null,
      isBold: element.closest('b, strong') !== null,
    });
  }
  return paragraphs.filter((runs) => runs.some((run) => run.text !== ''));
}

/** Returns null when `locator` addresses no element with text. */
export function extractFootnote(content: SectionContent, locator: string): Footnote | null {
  const target = findFragmentElement(locator, content.root);
  const note = target && findNoteElement(target);
  const paragraphs = note ? listParagraphs(note) : [];
  return paragraphs.length > 0 ? { locator, paragraphs } : null;
}
