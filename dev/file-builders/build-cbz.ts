import { strToU8, zipSync } from 'fflate';
import { ARCHIVE_ENTRY_TIME, escapeXml } from './build-epub';

export interface ComicOptions {
  /** JPEG images, stored as `001.jpg`, `002.jpg` and so on. */
  pages: Uint8Array[];
  /** Elements of ComicInfo.xml. */
  comicInfo?: Record<string, string | number>;
  /** Archive entries by full path. */
  extraEntries?: Record<string, Uint8Array>;
}

export function listComicEntries({
  pages,
  comicInfo,
  extraEntries,
}: ComicOptions): Record<string, Uint8Array> {
  const elements = Object.entries(comicInfo ?? {}).map(
    ([name, value]) => `<${name}>${escapeXml(String(value))}</${name}>`,
  );
  return {
    ...Object.fromEntries(
      pages.map((page, index) => [`${String(index + 1).padStart(3, '0')}.jpg`, page]),
    ),
    ...(comicInfo && {
      'ComicInfo.xml': strToU8(`<?xml version="1.0"?><ComicInfo>${elements.join('')}</ComicInfo>`),
    }),
    ...extraEntries,
  };
}

export function buildCbz(options: ComicOptions): Uint8Array {
  return zipSync(listComicEntries(options), { level: 0, mtime: ARCHIVE_ENTRY_TIME });
}
