import type { Item } from '../../../shared/domain/item';
import { bookMode } from './book/book.mode';
import { comicMode } from './comic/comic.mode';
import { pdfMode } from './pdf/pdf.mode';

export const READING_MODES = { book: bookMode, comic: comicMode, pdf: pdfMode };
export type ReadingModeName = keyof typeof READING_MODES;

const MODE_BY_PARSER = {
  epub: 'book',
  txt: 'book',
  pdf: 'pdf',
  cbz: 'comic',
  cbr: 'comic',
} as const;

export function isComicPdf({ kind, contentInfo }: Item): boolean {
  return kind === 'comic' && contentInfo.parser === 'pdf';
}

export function selectModeName(
  item: Item,
  { readsPdfAsComic }: { readsPdfAsComic: boolean },
): ReadingModeName {
  return readsPdfAsComic && isComicPdf(item) ? 'comic' : MODE_BY_PARSER[item.contentInfo.parser];
}
