import type { TextSpan } from '../book/model/section-text';

/** One line without its surrounding white space. `start` and `end` are offsets in the decoded file. */
export interface SourceLine extends TextSpan {
  text: string;
  indentation: string;
  /** In columns, like `width`. */
  indent: number;
  /** The column at which the line ends. A CJK character takes two. */
  width: number;
}

/** Characters of scripts that put no spaces between words. */
export const CJK_CHARACTER = /[\u2E80-\u9FFF\uF900-\uFAFF\uFF00-\uFF60]/;
const WIDE_CHARACTERS = /[\u2E80-\u9FFF\uAC00-\uD7AF\uF900-\uFAFF\uFF00-\uFF60]+/g;
const TAB_WIDTH = 4;

export function measureWidth(text: string): number {
  return 2 * text.length - text.replace(WIDE_CHARACTERS, '').length;
}

/** Accepts LF, CRLF and CR line ends, and the CRCRLF that a double conversion leaves. */
export function listLines(source: string, span: TextSpan): SourceLine[] {
  const lines: SourceLine[] = [];
  for (const match of source
    .slice(span.start, span.end)
    .matchAll(/([^\r\n]*)(?:\r{0,2}\n|\r|$)/g)) {
    if (match[0] === '') break;
    const line = (match[1] ?? '').trimEnd();
    const text = line.trimStart();
    const indentation = line.slice(0, line.length - text.length);
    const indent = measureWidth(indentation.replaceAll('\t', ' '.repeat(TAB_WIDTH)));
    const start = span.start + match.index + indentation.length;
    lines.push({
      start,
      end: start + text.length,
      text,
      indentation,
      indent,
      width: indent + measureWidth(text),
    });
  }
  return lines;
}
