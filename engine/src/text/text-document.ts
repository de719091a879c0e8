import textStyles from './text.css';
import type { TextBlock } from './text-blocks';
import { CJK_CHARACTER, type SourceLine } from './text-lines';

export interface TextDocument {
  root: HTMLElement;
  body: HTMLElement;
  /** The offset in the decoded file of each text node's first character. */
  sourceOffsets: Map<Node, number>;
}

const TAG_NAMES = { heading: 'h2', paragraph: 'p', line: 'p', code: 'pre' } as const;
const MAX_INDENT_COLUMNS = 12;

function getLineSeparator(line: SourceLine, nextLine: SourceLine): string {
  return CJK_CHARACTER.test(line.text.slice(-1) + nextLine.text.charAt(0)) ? '' : ' ';
}

/** Gives each source line its own text node, so that DOM positions map back to file offsets. */
export function createTextDocument(blocks: TextBlock[]): TextDocument {
  const { documentElement: root, head, body } = document.implementation.createHTMLDocument();
  const { ownerDocument } = root;
  const sourceOffsets = new Map<Node, number>();
  head.appendChild(ownerDocument.createElement('style')).textContent = textStyles;

  for (const { kind, lines, startsGroup, indent } of blocks) {
    const element = body.appendChild(ownerDocument.createElement(TAG_NAMES[kind]));
    element.dir = 'auto';
    if (kind === 'line') {
      element.className = startsGroup ? 'line group-start' : 'line';
      if (indent > 0)
        element.style.marginInlineStart = `${Math.min(indent, MAX_INDENT_COLUMNS) / 3}em`;
    }
    const commonIndentLength = Math.min(...lines.map((line) => line.indentation.length));
    lines.forEach((line, index) => {
      const nextLine = lines[index + 1];
      const prefix = kind === 'code' ? line.indentation.slice(commonIndentLength) : '';
      const suffix = !nextLine ? '' : kind === 'code' ? '\n' : getLineSeparator(line, nextLine);
      const node = element.appendChild(ownerDocument.createTextNode(prefix + line.text + suffix));
      sourceOffsets.set(node, line.start - prefix.length);
    });
  }
  return { root, body, sourceOffsets };
}
