import { useIsFocused } from '@react-navigation/native';
import { useDatabaseWrite } from '../../shared/context/database-write.hooks';
import { useAppDispatch } from '../../shared/context/store.hooks';
import type { DownloadState, FileReference } from '../../shared/database/queries/source.queries';
import { enqueueImportJobs } from '../../shared/database/repositories/import-job.repository';
import type { Source } from '../../shared/domain/sources/source';
import type { SourceEntry, SourceFile } from '../../shared/domain/sources/source-entry';
import { entriesSelected } from '../../shared/services/import/import.actions';
import {
  createImportEntries,
  createImportRequest,
  encodeOriginUri,
  type SourceRoot,
} from '../../shared/services/sources/import-entries';
import { SOURCE_CLIENTS } from '../../shared/services/sources/plugins/source-clients';
import { useGetDownloadStatesQuery } from '../../shared/services/sources/sources.api';

export interface SourceDownloads {
  /** Queues the file at once. Its row shows the progress. */
  downloadFile: (entry: SourceEntry, file: SourceFile) => void;
  /** Opens the Import sheet, which scans directories and confirms a large selection. */
  downloadEntries: (entries: SourceEntry[]) => void;
}

export interface DownloadStateRequest {
  files: FileReference[];
}

function getSourceRoot({ id, rootUrl, baseUrl }: Source): SourceRoot {
  return { sourceId: id, rootUrl: rootUrl ?? baseUrl };
}

export function useSourceDownloads(source: Source): SourceDownloads {
  const dispatch = useAppDispatch();
  const writeDatabase = useDatabaseWrite();
  const root = getSourceRoot(source);
  return {
    downloadFile(entry, file) {
      const requests = [createImportRequest(root, entry, file)];
      void writeDatabase((context) => enqueueImportJobs(context, { requests }));
    },
    downloadEntries: (entries) =>
      void dispatch(
        entriesSelected({
          entries: createImportEntries(root, entries),
          originBase: { type: 'source', sourceId: source.id },
          isWatchable: SOURCE_CLIENTS[source.type].isWatchable,
        }),
      ),
  };
}

export function createStateRequest(source: Source, entries: SourceEntry[]): DownloadStateRequest {
  const root = getSourceRoot(source);
  return {
    files: entries
      .flatMap(({ files }) => files)
      .map(({ originKey, url }) => ({ originKey, originUri: encodeOriginUri(root, url) })),
  };
}

/**
 * Returns the states of `files` by origin key. A change to another file of `request` causes no
 * render, and a covered screen keeps its last result.
 */
export function useDownloadStates(
  request: DownloadStateRequest,
  files: readonly Pick<FileReference, 'originKey'>[] = request.files,
): Record<string, DownloadState | undefined> {
  const skip = !useIsFocused() || request.files.length === 0;
  return useGetDownloadStatesQuery(request, {
    skip,
    selectFromResult: ({ data }) =>
      Object.fromEntries(files.map(({ originKey }) => [originKey, data?.[originKey]])),
  });
}

export function isDownloadActive(state: DownloadState | undefined): boolean {
  return ['queued', 'copying', 'analysing'].includes(state?.jobState ?? '');
}
