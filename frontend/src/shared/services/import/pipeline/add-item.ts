import type { FileFacts } from '@endleaf/contracts/engine/analysis-jobs';
import { getEngineErrorCode } from '@endleaf/contracts/engine/engine-error';
import type { ItemFormat } from '@endleaf/contracts/item';
import { ImportError } from '../../../domain/import/import-job';
import { createFilePatches } from '../../../domain/metadata/file-patches';
import type { MetadataPatch } from '../../../domain/metadata/metadata-patch';
import { getCoverPath, getItemFilePath } from '../../../domain/storage-paths';
import { writeTemporaryCover } from '../../items/cover.service';
import type { JobContext } from './job-context';
import { readSourceCover, type SourceMetadata } from './read-sidecars';

export interface CopiedFile extends SourceMetadata {
  format: ItemFormat;
  fileHash: string;
  sizeBytes: number;
}

const UNANALYZED_PDF_FACTS: FileFacts = {
  contentInfo: { parser: 'pdf', pageCount: null, isAnalysisPending: true },
  embedded: {},
  firstPages: [],
  coverBase64: null,
};

async function analyzeFile(
  { services, paths, signal }: JobContext,
  { format, sizeBytes }: CopiedFile,
): Promise<FileFacts> {
  try {
    return await services.engine.runJob({
      name: 'analyzeFile',
      parameters: { format },
      file: { path: paths.file, sizeBytes },
      lane: 'background',
      signal,
    });
  } catch (error) {
    // A PDF that exhausts the engine's memory or time may still open in the native view.
    if (format === 'pdf' && ['timeout', 'terminated'].includes(getEngineErrorCode(error)))
      return UNANALYZED_PDF_FACTS;
    throw error;
  }
}

/** Analyses the copy, moves it into the library, then inserts the item and ends the job atomically. */
export async function addItem(job: JobContext, file: CopiedFile): Promise<void> {
  const { id: jobId, request, paths } = job;
  const { fileStorage } = job.services.adapters;
  const { format, fileHash, sizeBytes, sourceFields, originKeys } = file;

  const { coverBase64: embeddedCover, ...facts } = await analyzeFile(job, file);
  const sourceCover = await readSourceCover(job);
  // An aborted analysis may have resolved without the parts that it could no longer read.
  if (job.signal.aborted) throw new ImportError('cancelled', `Job aborted: jobId=${jobId}`);
  const coverBase64 = sourceCover ?? embeddedCover;
  const coverHash =
    coverBase64 === null
      ? null
      : await writeTemporaryCover(fileStorage, { path: paths.cover, coverBase64 });
  const patches: MetadataPatch[] = [
    ...createFilePatches({
      fileName: request.fileName,
      directoryNames: request.directoryNames ?? [],
      format,
      facts,
      sourceFields,
      isOrganizingEnabled: job.isOrganizingEnabled,
    }),
    { provenance: sourceCover ? 'source' : 'embedded', values: { coverHash } },
    { provenance: 'source', values: { tags: request.tags } },
  ];

  const targets = { fileHash, format, coverHash };
  await job.writer.updateJob({ jobId, state: 'analysing', targets });
  job.targets = targets;
  await Promise.all([
    fileStorage.moveFile({ sourcePath: paths.file, targetPath: getItemFilePath(file) }),
    coverHash &&
      fileStorage.moveFile({ sourcePath: paths.cover, targetPath: getCoverPath(coverHash) }),
  ]);
  const item = {
    format,
    fileHash,
    sizeBytes,
    originalFileName: request.fileName,
    contentInfo: facts.contentInfo,
    patches,
    originKeys,
    sourceId: request.origin.sourceId,
  };
  await job.writer.completeJob({ jobId, item, comicIndex: facts.comicIndex });
}
