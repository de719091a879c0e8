import type { TFunction } from 'i18next';
import {
  listSupportedFiles,
  type SourceEntry,
  type SourceFile,
} from '../../shared/domain/sources/source-entry';
import { formatBytes } from '../../shared/domain/text/format-bytes';

type Translator = TFunction<'sources'>;

function joinFormatLabels(files: SourceFile[]): string {
  return [...new Set(files.map(({ formatLabel }) => formatLabel))].filter(Boolean).join(', ');
}

/** Returns the authors and the series, where the server states them. */
export function listBylines(t: Translator, { fields = {} }: SourceEntry): string[] {
  const { authors = [], series = '', seriesIndex: index } = fields;
  const seriesText =
    series && index !== undefined ? t('browser.series', { series, index }) : series;
  return [authors.join(', '), seriesText].filter(Boolean);
}

/** Such as "EPUB · 1.2 MB". */
export function formatFile({ formatLabel, sizeBytes }: SourceFile): string {
  return sizeBytes === null ? formatLabel : `${formatLabel} · ${formatBytes(sizeBytes)}`;
}

/** Names the files that the app cannot read, or returns an empty string. */
export function formatUnsupportedFiles(t: Translator, entry: SourceEntry): string {
  const files = entry.files.filter(({ format }) => format === null);
  const formats = joinFormatLabels(files);
  if (formats) return t('browser.unsupportedFormats', { formats });
  return files.length > 0 ? t('browser.unsupported') : '';
}

/** Describes what a directory holds, or the formats of a publication. */
export function formatContents(t: Translator, entry: SourceEntry): string {
  const { directoryUrl, publicationCount: count, summary = '' } = entry;
  if (directoryUrl) return count === undefined ? summary : t('browser.publicationCount', { count });
  const [file, ...otherFiles] = listSupportedFiles(entry);
  if (!file) return formatUnsupportedFiles(t, entry) || t('browser.noFiles');
  return otherFiles.length > 0 ? joinFormatLabels([file, ...otherFiles]) : formatFile(file);
}
