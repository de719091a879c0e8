import type { Item } from '../../domain/item';
import type { AppServices } from '../app-services';

/** A source of page images, in reading order. */
export interface ComicArchive {
  pageCount: number;
  /** True when extracting a page requires decompressing all earlier pages. */
  isSequential: boolean;
  /** Writes each page to the path that `getPagePath` returns for it. */
  extractPages(options: {
    pageIndices: number[];
    outputDirectory: string;
    signal: AbortSignal;
  }): Promise<void>;
  /** Returns a base64 JPEG. Present where that is cheaper than scaling the extracted page. */
  renderThumbnail?(options: { pageIndex: number; signal: AbortSignal }): Promise<string>;
}

export interface ArchiveOptions {
  services: AppServices;
  item: Item;
  /** PDF only. */
  password?: string;
}

/** Names are numeric, so that no entry name reaches a URI or decides a path. */
export function getPagePath(outputDirectory: string, pageIndex: number): string {
  return `${outputDirectory}/${pageIndex}`;
}
