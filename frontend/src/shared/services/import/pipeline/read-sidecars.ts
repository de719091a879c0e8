import type { EmbeddedFields } from '@endleaf/contracts/engine/embedded-fields';
import { EngineError } from '@endleaf/contracts/engine/engine-error';
import type { ItemFormat } from '@endleaf/contracts/item';
import type { ImportOrigin } from '../../../domain/import/import-job';
import { createCalibreOriginKey } from '../../../domain/import/origin-keys';
import type { StoredFile } from '../../../domain/storage-paths';
import { ORIGIN_PROVIDERS } from '../origins/origin-providers';
import { getImportErrorCode } from './import-errors';
import type { JobContext } from './job-context';

const MAX_SIDECAR_BYTES = 32_000_000;

export interface SourceMetadata {
  sourceFields: EmbeddedFields | undefined;
  originKeys: string[];
}

/** A missing or damaged sidecar is ignored. A failed transfer fails the job, so it can be retried. */
async function readSidecar<Result>(
  { services, paths, signal }: JobContext,
  origin: ImportOrigin | undefined,
  parseFile: (file: StoredFile) => Promise<Result>,
): Promise<Result | undefined> {
  if (!origin) return undefined;
  const { fileStorage } = services.adapters;
  const path = paths.sidecar;
  try {
    await ORIGIN_PROVIDERS[origin.type].fetchFile(services, {
      origin,
      targetPath: path,
      maxBytes: MAX_SIDECAR_BYTES,
      signal,
      onProgress: () => undefined,
    });
    return await parseFile({ path, sizeBytes: (await fileStorage.getFileSize({ path })) ?? 0 });
  } catch (error) {
    const isUnusable =
      error instanceof EngineError ||
      ['notFound', 'fileTooLarge'].includes(getImportErrorCode(error));
    if (!isUnusable || signal.aborted) throw error;
    return undefined;
  } finally {
    await fileStorage.removePath({ path });
  }
}

export async function readSourceMetadata(
  job: JobContext,
  format: ItemFormat,
): Promise<SourceMetadata> {
  const { sidecarOrigin, sourceFields, originKeys = [] } = job.request;
  const sidecarFields = await readSidecar(job, sidecarOrigin, (file) =>
    job.services.engine.runJob({
      name: 'parseSidecar',
      parameters: {},
      file,
      lane: 'background',
      signal: job.signal,
    }),
  );
  const bookUuid = sidecarFields?.identifiers?.find((identifier) => identifier.startsWith('uuid:'));
  return {
    sourceFields: sourceFields ?? sidecarFields,
    originKeys: bookUuid
      ? [
          ...originKeys,
          createCalibreOriginKey({ bookUuid: bookUuid.slice('uuid:'.length), format }),
        ]
      : originKeys,
  };
}

export async function readSourceCover(job: JobContext): Promise<string | undefined> {
  const cover = await readSidecar(job, job.request.coverOrigin, (file) =>
    job.services.engine.runJob({
      name: 'createCover',
      parameters: {},
      file,
      lane: 'background',
      signal: job.signal,
    }),
  );
  return cover?.coverBase64;
}
