import type { TextLine } from '@endleaf/contracts/engine/analysis-jobs';
import type { EmbeddedFields } from '@endleaf/contracts/engine/embedded-fields';
import { hasNameForm } from './author-names';
import { normalizeIsbn } from './isbn';

const MAX_HEADER_LINE_COUNT = 60;
const HEADER_FIELD =
  /^\s*(title|titre|titel|书名|書名|authors?|auteur|autor|作者|著者|language|series|subject|genre|isbn)\s*[:：]\s*(\S.*)$/i;
const FIELD_ALIASES: Record<string, string> = {
  titre: 'title',
  titel: 'title',
  书名: 'title',
  書名: 'title',
  authors: 'author',
  auteur: 'author',
  autor: 'author',
  作者: 'author',
  著者: 'author',
  genre: 'subject',
};
const LANGUAGE_TAGS: Record<string, string> = {
  chinese: 'zh',
  danish: 'da',
  dutch: 'nl',
  english: 'en',
  finnish: 'fi',
  french: 'fr',
  german: 'de',
  greek: 'el',
  hungarian: 'hu',
  italian: 'it',
  japanese: 'ja',
  korean: 'ko',
  latin: 'la',
  polish: 'pl',
  portuguese: 'pt',
  russian: 'ru',
  spanish: 'es',
  swedish: 'sv',
};

const COPYRIGHT_NOTICE =
  /©|\(c\) ?\d|copyright|rights reserved|published|printed (?:in|by)|library of congress|edition|verlag|rechte vorbehalten|droits réservés|dépôt légal|depósito legal|出版|発行/i;
const CITATION = /^\[\w+\]|^\d{1,3}\. \p{Lu}|\bet al\b|\bpp\. ?\d|\p{Lu}\. \((?:19|20)\d\d\)/u;
const BIBLIOGRAPHY_HEADING =
  /^(?:[\dIVX]+\.? )?(?:references|bibliograph(?:y|ie)|works cited|further reading|literatur(?:e|verzeichnis)?)$/i;

/** Reads a title followed by a `by` line, at the start of a text. */
function parseByline(lines: string[]): EmbeddedFields {
  const [first = '', second = ''] = lines.map((line) => line.trim()).filter(Boolean);
  const [, title, author] =
    /^(?:The )?Project Gutenberg(?:['’]s| e(?:Book|text)(?: of|,)) (.+), by (.+)$/i.exec(first) ??
    /^(.{2,100})\nby:? (.+)$/i.exec(`${first}\n${second}`) ??
    [];
  return author && hasNameForm(author) ? { title, authors: [author] } : {};
}

/** Reads `Title:` and similar fields from the start of a text. Indented lines continue a title. */
export function parseTextHeader(page: readonly TextLine[]): EmbeddedFields {
  const lines = page.slice(0, MAX_HEADER_LINE_COUNT).map((line) => line.text.trimEnd());
  const fields = new Map<string, string>();
  for (const [index, line] of lines.entries()) {
    const [, label = '', value = ''] = HEADER_FIELD.exec(line) ?? [];
    const name = FIELD_ALIASES[label.toLowerCase()] ?? label.toLowerCase();
    if (!value || fields.has(name)) continue;
    const nextLine = lines[index + 1] ?? '';
    // After a short line, an indented line is a subtitle and not the rest of a wrapped title.
    const isWrapped = name === 'title' && line.length > 55 && /^\s{2,}[^\s:][^:]*$/.test(nextLine);
    fields.set(name, (isWrapped ? `${value} ${nextLine}` : value).replace(/^"([^"]*)"$/, '$1'));
  }
  if (!fields.has('title') && !fields.has('author')) return parseByline(lines);
  const language = fields.get('language');
  const [, series, seriesIndex] =
    /^(.+?)(?:,? (?:#|book |vol\.? |\[)(\d+(?:\.\d+)?)\]?)?$/i.exec(fields.get('series') ?? '') ??
    [];
  return {
    title: fields.get('title'),
    authors: [fields.get('author') ?? ''],
    series,
    seriesIndex: seriesIndex === undefined ? undefined : Number(seriesIndex),
    subjects: [fields.get('subject') ?? ''],
    identifiers: [`isbn:${fields.get('isbn') ?? ''}`],
    language:
      Object.entries(LANGUAGE_TAGS).find(([name]) => name === language?.toLowerCase())?.[1] ??
      language,
  };
}

/** Whether a page has a DOI or an abstract. */
export function isArticlePage(page: readonly TextLine[]): boolean {
  return page.some(
    ({ text }) =>
      /\b10\.\d{4,9}\/\S/.test(text) ||
      /^(?:Abstract|ABSTRACT)(?:$| ?[.:—–-]| [A-Z]\w* [a-z])|a b s t r a c t|A B S T R A C T|^abstract$/.test(
        text.trim(),
      ),
  );
}

/** Returns the ISBN on a copyright page. An ISBN in a citation belongs to another work. */
export function findCopyrightIsbn(pages: readonly (readonly TextLine[])[]): string | undefined {
  for (const page of pages) {
    const allLines = page.map(({ text }) => text.trim());
    const bibliographyIndex = allLines.findIndex((line) => BIBLIOGRAPHY_HEADING.test(line));
    const lines = bibliographyIndex < 0 ? allLines : allLines.slice(0, bibliographyIndex);
    const hasNotice =
      lines.some((line) => COPYRIGHT_NOTICE.test(line) && !/ISBN/i.test(line)) ||
      lines.some((line) => /©|copyright/i.test(line));
    for (const [index, line] of lines.entries()) {
      const labelIndex = line.search(/ISBN/i);
      if (labelIndex < 0 || (!hasNotice && (labelIndex > 2 || lines.length > 15))) continue;
      if (lines.slice(Math.max(0, index - 1), index + 1).some((text) => CITATION.test(text)))
        continue;
      const text = `${line.slice(labelIndex)} ; ${lines[index + 1] ?? ''}`.replace(
        /ISBN[ -]?1[03]\b/gi,
        '',
      );
      const isbn = text
        .match(/(?:97[89][ \p{Pd}]?)?(?:\d[ \p{Pd}]?){9}[\dX]/giu)
        ?.map(normalizeIsbn)
        .find(Boolean);
      if (isbn) return isbn;
    }
    if (bibliographyIndex >= 0) break;
  }
  return undefined;
}
