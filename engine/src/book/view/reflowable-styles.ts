import type { SectionContent } from '../model/book.types';
import { getEnclosingElement } from '../model/section-text';
import { PAGE_PADDING, type PageLayout } from './page-layout';
import { FONT_FAMILIES } from './reader-fonts';
import reflowableCss from './reflowable.css';

export const OVERFLOW_ATTRIBUTE = 'data-endleaf-overflow';
/** Vertical text needs room between its lines for ruby. */
const RUBY_LINE_HEIGHT = 0.25;
const FONT_SAMPLE_COUNT = 15;
/** A shorter section, such as a title page, may have no body text. */
const MIN_BODY_TEXT_LENGTH = 1000;

/** What the publisher's styles say before the reader's settings apply. */
export interface PublisherTraits {
  isVertical: boolean;
  isRightToLeft: boolean;
  /** The publisher's text colours assume a page colour other than white. */
  hasPageColor: boolean;
}

/** Call once, after the section's root is in its frame. */
export function installReflowableStyles({ root, body, text }: SectionContent): PublisherTraits {
  const { writingMode, direction } = getComputedStyle(body);
  const hasPageColor = [root, body].some(
    (element) =>
      !/^rgba\(.*, 0\)$|^rgb\(2[3-5]\d, 2[3-5]\d, 2[3-5]\d\)$/.test(
        getComputedStyle(element).backgroundColor,
      ),
  );
  Object.assign(root.style, { writingMode, direction });
  root.toggleAttribute('data-endleaf-picture-page', /^\s*\uFFFC\s*$/.test(text.value));
  const { head } = root.ownerDocument;
  head.appendChild(root.ownerDocument.createElement('style')).textContent = reflowableCss;
  return {
    isVertical: writingMode.startsWith('vertical'),
    isRightToLeft: direction === 'rtl',
    hasPageColor,
  };
}

/** Scales the root so that body text has the chosen size, also under `html { font-size: 62.5% }`. */
function normalizeFontSize({ root, text }: SectionContent, fontSize: number): void {
  if (text.value.length < MIN_BODY_TEXT_LENGTH) return;
  const sizes = Array.from({ length: FONT_SAMPLE_COUNT }, (_, index) => {
    const segment =
      text.segments[text.findSegmentIndex(((index + 0.5) / FONT_SAMPLE_COUNT) * text.value.length)];
    return segment
      ? parseFloat(getComputedStyle(getEnclosingElement(segment.node)).fontSize)
      : fontSize;
  }).sort((left, right) => left - right);
  const scale = fontSize / (sizes[FONT_SAMPLE_COUNT >> 1] || fontSize);
  if (Math.abs(scale - 1) > 0.01)
    root.style.setProperty('--endleaf-font-scale', String(Math.min(2, scale)));
}

/** Gives tables and formulas that are wider than a column their own scroll area. */
function markWideElements({ body }: SectionContent, columnWidth: number): void {
  const wideElements = [...body.querySelectorAll('table, math')].filter((element) => {
    const width = element.localName === 'math' ? element.scrollWidth : 0;
    return Math.max(width, element.getClientRects()[0]?.width ?? 0) > columnWidth + 1;
  });
  for (const element of wideElements) {
    if (!element.closest(`[${OVERFLOW_ATTRIBUTE}]`)) element.setAttribute(OVERFLOW_ATTRIBUTE, '');
  }
}

/** An inline block or a scroll area cannot break across pages, so a long one would lose its end. */
function markLongElements({ root, body }: SectionContent, isVertical: boolean): void {
  const [pageSize, contentSize] = isVertical
    ? [root.clientWidth, root.scrollWidth]
    : [root.clientHeight, root.scrollHeight];
  if (contentSize <= pageSize) return;
  const longElements = [
    ...body.querySelectorAll('div, section, article, aside, blockquote, pre, p, ul, ol, span'),
  ].filter((element) => {
    const { display, overflow } = getComputedStyle(element);
    const isUnbreakable = display.startsWith('inline-') || overflow !== 'visible';
    return (
      isUnbreakable && (isVertical ? element.scrollWidth : element.scrollHeight) > pageSize / 2
    );
  });
  for (const element of longElements) element.setAttribute('data-endleaf-breakable', '');
}

export function applyReflowableStyles(
  content: SectionContent,
  traits: PublisherTraits,
  layout: PageLayout,
  frameWidth: number,
): void {
  const { root } = content;
  const { flow, font, fontSize, lineHeight, margin, isJustified, theme, colors } =
    layout.appearance;
  const verticalPadding = PAGE_PADDING.top + PAGE_PADDING.bottom;
  const pageHeight = layout.stageHeight - verticalPadding;
  const columnWidth = frameWidth / (traits.isVertical ? 1 : layout.columnCount) - 2 * margin;
  const variables = {
    'frame-width': `${frameWidth}px`,
    'frame-height': `${layout.stageHeight}px`,
    'page-height': `${pageHeight}px`,
    'image-width': traits.isVertical ? `${columnWidth}px` : '100%',
    'column-width': `${traits.isVertical ? pageHeight : columnWidth}px`,
    'column-gap': `${traits.isVertical ? verticalPadding : 2 * margin}px`,
    padding: `${PAGE_PADDING.top}px ${margin}px ${PAGE_PADDING.bottom}px`,
    'font-family': traits.isVertical && font !== 'sans' ? 'serif' : FONT_FAMILIES[font],
    'font-size': `${fontSize}px`,
    'font-scale': '1',
    'line-height': String(lineHeight + (traits.isVertical ? RUBY_LINE_HEIGHT : 0)),
    'text-align': isJustified ? 'justify' : 'start',
    'paragraph-align': isJustified ? 'justify' : 'left',
    hyphens: isJustified ? 'auto' : 'manual',
    'text-color': colors.text,
    'link-color': colors.link,
  };
  const flags = {
    paginated: flow === 'paginated',
    // Vertical text keeps its pages in scrolled flow, where they follow one another downwards.
    columns: flow === 'paginated' || traits.isVertical,
    'font-override': font !== 'publisher',
    'color-override': theme !== 'light' || traits.hasPageColor,
    dark: theme === 'dark',
  };
  for (const [name, value] of Object.entries(variables))
    root.style.setProperty(`--endleaf-${name}`, value);
  for (const [name, isSet] of Object.entries(flags))
    root.toggleAttribute(`data-endleaf-${name}`, isSet);
  for (const element of root.querySelectorAll(`[${OVERFLOW_ATTRIBUTE}]`))
    element.removeAttribute(OVERFLOW_ATTRIBUTE);
  normalizeFontSize(content, fontSize);
  if (!traits.isVertical) markWideElements(content, columnWidth);
  if (flags.columns) markLongElements(content, traits.isVertical);
}
