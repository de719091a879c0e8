import { getEnclosingElement, type SectionText } from '../book/model/section-text';

const SILENT_ROLE = /\b(noteref|backlink|pagebreak|footnote)\b/;
const MARKER_TEXT = /^\s*[[(]?(\d{1,4}|[a-z]|[*†‡§↩]+)[\])]?\s*$/i;

function isSilentElement(element: Element | null): boolean {
  if (!element) return false;
  if (SILENT_ROLE.test(`${element.getAttribute('epub:type')} ${element.getAttribute('role')}`))
    return true;
  return (
    (element.matches('a[href*="#"]') && MARKER_TEXT.test(element.textContent)) ||
    isSilentElement(element.parentElement)
  );
}

/** Replaces footnotes, their markers and page numbers with zero-width spaces, which keeps all offsets. */
export function maskSilentText({ value, segments }: SectionText): string {
  const maskText = (text: string): string => '\u200B'.repeat(text.length);
  let result = '';
  for (const { node, start, end } of segments) {
    if (isSilentElement(getEnclosingElement(node)))
      result += value.slice(result.length, start) + maskText(value.slice(start, end));
  }
  return (result + value.slice(result.length)).replace(
    /\[\d{1,3}\]|《[\u3041-\u30ff]+》|［＃[^］\n]*］/g,
    maskText,
  );
}
