import { decode } from 'html-entities';

export const MAX_LABEL_LENGTH = 500;
export const MAX_DESCRIPTION_LENGTH = 10_000;

const HTML_BLOCK_TAG = /<\/?(?:p|div|h[1-6]|ul|ol|blockquote|table|tr|hr)(?:\s[^<>]*)?\/?>/gi;
const HTML_LINE_TAG = /<(?:br|li)(?:\s[^<>]*)?\/?>/gi;
const HTML_INLINE_TAG =
  /<\/?(?:[abiu]|em|strong|span|su[bp]|font|img|li|t[dh]|tbody|small|cite|code)(?:\s[^<>]*=[^<>]*)?\/?>/gi;

/** Returns one line without entities, control characters or repeated white space. */
export function cleanLabel(text: string): string {
  return decode(text.slice(0, MAX_DESCRIPTION_LENGTH), { scope: 'strict' })
    .normalize('NFC')
    .replace(/[\u00ad\u200b\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Shortens `text` to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

/** Converts a description, which publishers often write in HTML, to paragraphs of plain text. */
export function cleanDescription(text: string): string {
  const source = text.slice(0, 4 * MAX_DESCRIPTION_LENGTH);
  const hasBlockTags = source.search(HTML_BLOCK_TAG) >= 0;
  const paragraphs = (hasBlockTags ? source.replace(/\s+/g, ' ') : source)
    .replace(HTML_BLOCK_TAG, '\n\n')
    .replace(HTML_LINE_TAG, '\n')
    .replace(HTML_INLINE_TAG, '')
    .split(/\r\n?|\n/)
    .map(cleanLabel)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n');
  return truncateText(paragraphs.trim(), MAX_DESCRIPTION_LENGTH);
}
