import type { Annotation } from '@endleaf/contracts/reading';

export type AnnotationExcerpt = Pick<
  Annotation,
  'quote' | 'noteText' | 'colour' | 'percent' | 'sectionLabel'
>;

export interface AnnotatedItem {
  title: string;
  authors: string[];
  annotations: AnnotationExcerpt[];
}

/** Escapes CommonMark syntax, and the table, strikethrough and maths syntax of its extensions. */
function escapeLine(line: string): string {
  return line
    .trimEnd()
    .replace(/[\\`*_[\]<>&#|~$]|^[-+=:]/g, '\\$&')
    .replace(/^(\d+)([.)])/, '$1\\$2')
    .replace(/^\s+/, (indent) => indent.replace(/\s/g, (space) => `&#${space.charCodeAt(0)};`));
}

function escapeInlineText(text: string): string {
  return escapeLine(text.replace(/\s+/g, ' ').trim());
}

/** Keeps paragraphs, and turns the other line breaks into hard breaks. */
function escapeBlockText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/^\s*\n/, '')
    .trimEnd()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.split('\n').map(escapeLine).join('  \n'))
    .join('\n\n');
}

function renderItem({ title, authors, annotations }: AnnotatedItem): string {
  const blocks = [`# ${escapeInlineText(title)}`, escapeInlineText(authors.join(', '))];
  annotations.forEach(({ quote, noteText, colour, percent, sectionLabel }, index) => {
    if (sectionLabel !== '' && sectionLabel !== annotations[index - 1]?.sectionLabel)
      blocks.push(`## ${escapeInlineText(sectionLabel)}`);
    blocks.push(
      `> ${escapeBlockText(quote).replaceAll('\n', '\n> ')}`,
      escapeBlockText(noteText ?? ''),
      `*${Math.round(percent)}% · ${colour}*`,
    );
  });
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}

export function renderAnnotationsMarkdown(items: readonly AnnotatedItem[]): string {
  return items.map(renderItem).join('\n');
}
