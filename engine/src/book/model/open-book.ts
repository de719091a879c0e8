import type { BookSource } from '@endleaf/contracts/engine/book';
import type { RangeReader } from '../../host/range-reader';
import { openTextBook } from '../../text/text-book';
import { openEpubBook } from '../epub/epub-book';
import type { Book } from './book.types';

export function openBook(file: RangeReader, source: Omit<BookSource, 'file'>): Promise<Book> {
  return source.format === 'txt' ? openTextBook(file, source) : openEpubBook(file, source);
}
