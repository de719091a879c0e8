import { ITEM_FORMATS, type ItemFormat } from '@endleaf/contracts/item';
import { LIMITS } from '@endleaf/contracts/limits';
import type { ImportErrorCode, ImportRequest } from './import-job';

const FORMATS_BY_MIME_TYPE = new Map<string, ItemFormat>([
  ['application/epub+zip', 'epub'],
  ['application/pdf', 'pdf'],
  ['application/vnd.comicbook+zip', 'cbz'],
  ['application/x-cbz', 'cbz'],
  ['application/vnd.comicbook-rar', 'cbr'],
  ['application/x-cbr', 'cbr'],
  ['text/plain', 'txt'],
]);

/** An extension has a letter, so that the ends of "Vol.2" and "2301.00001" are not extensions. */
const EXTENSION_PATTERN = /\.(\d?[a-z][a-z\d]*)$/i;

export function getExtension(fileName: string): string | undefined {
  return EXTENSION_PATTERN.exec(fileName.trimEnd())?.[1]?.toLowerCase();
}

export function getFormatByFileName(fileName: string): ItemFormat | undefined {
  const extension = getExtension(fileName);
  return ITEM_FORMATS.find((format) => format === extension);
}

export function getFormatByMimeType(mimeType: string): ItemFormat | undefined {
  return FORMATS_BY_MIME_TYPE.get(mimeType.replace(/;.*/, '').trim().toLowerCase());
}

/** Appends the extension that a provider left out, where its media type identifies the format. */
export function completeFileName({
  name,
  mimeType,
}: {
  name: string;
  mimeType: string | null;
}): string {
  const format = getFormatByMimeType(mimeType ?? '');
  // Providers also report logs and source code as plain text.
  const isComplete = format === 'txt' ? getExtension(name) : getFormatByFileName(name);
  return format && !isComplete ? `${name}.${format}` : name;
}

export function getSizeLimit(format: ItemFormat): { maxBytes: number; errorCode: ImportErrorCode } {
  return format === 'txt'
    ? { maxBytes: LIMITS.textFileBytes, errorCode: 'textFileTooLarge' }
    : { maxBytes: LIMITS.fileBytes, errorCode: 'fileTooLarge' };
}

/** Returns the reason to refuse a file without reading it, or null. */
export function getRejectionCode({
  fileName,
  sizeBytes,
  directoryNames = [],
}: ImportRequest): ImportErrorCode | null {
  const format = getFormatByFileName(fileName);
  if (!format) return directoryNames.length > 0 ? 'unsupportedInDirectory' : 'unsupportedFormat';
  const { maxBytes, errorCode } = getSizeLimit(format);
  return (sizeBytes ?? 0) > maxBytes ? errorCode : null;
}
