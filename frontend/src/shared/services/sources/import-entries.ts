import type { ImportOrigin, ImportRequest } from '../../domain/import/import-job';
import {
  listSupportedFiles,
  type SourceEntry,
  type SourceFile,
} from '../../domain/sources/source-entry';
import { getOrigin } from '../../domain/sources/source-urls';
import { describeDirectory, type OriginEntry } from '../import/origins/origin-provider';

export interface SourceRoot {
  sourceId: string;
  rootUrl: string;
}

/** The source's id replaces its origin, so that jobs and watched directories survive a new address. */
export function encodeOriginUri({ sourceId, rootUrl }: SourceRoot, url: string): string {
  const origin = getOrigin(url);
  return origin === getOrigin(rootUrl) ? sourceId + url.slice(origin.length) : url;
}

export function decodeOriginUri({ sourceId, rootUrl }: SourceRoot, uri: string): string {
  return uri.startsWith(sourceId) ? getOrigin(rootUrl) + uri.slice(sourceId.length) : uri;
}

function createImportOrigin(root: SourceRoot, url: string): ImportOrigin {
  return { type: 'source', sourceId: root.sourceId, uri: encodeOriginUri(root, url) };
}

export function createImportRequest(
  root: SourceRoot,
  { fields, tags, sidecarUrl, coverUrl }: SourceEntry,
  { url, fileName, sizeBytes, format, originKey }: SourceFile,
): ImportRequest {
  return {
    fileName,
    sizeBytes,
    origin: createImportOrigin(root, url),
    originKeys: [originKey],
    // The titles of feeds, such as "Newest", name neither a series nor a tag.
    ...(fields && format && { sourceFields: fields, tags, directoryNames: [] }),
    ...(sidecarUrl && { sidecarOrigin: createImportOrigin(root, sidecarUrl) }),
    ...(coverUrl && { coverOrigin: { ...createImportOrigin(root, coverUrl), isOptional: true } }),
  };
}

/** Describes entries to the import queue. A publication is represented by its best format. */
export function createImportEntries(root: SourceRoot, entries: SourceEntry[]): OriginEntry[] {
  return entries.flatMap((entry) => {
    if (entry.directoryUrl !== undefined) {
      return describeDirectory({
        uri: encodeOriginUri(root, entry.directoryUrl),
        // A scan would skip a feed such as ".NET" as hidden.
        name: entry.title.replace(/^\.(?!\.)/, ''),
      });
    }
    const file = listSupportedFiles(entry)[0] ?? entry.files[0];
    if (!file) return [];
    return {
      uri: encodeOriginUri(root, file.url),
      name: file.fileName,
      isDirectory: false,
      mimeType: null,
      sizeBytes: file.sizeBytes,
      modifiedAt: file.modifiedAt,
      jobFields: createImportRequest(root, entry, file),
    };
  });
}
