import type { analysisJobs, FileFacts } from '@endleaf/contracts/engine/analysis-jobs';
import { EngineError, getEngineErrorCode } from '@endleaf/contracts/engine/engine-error';
import type { ItemFormat } from '@endleaf/contracts/item';
import { analyzeComic } from '../comic/analyze-comic';
import { createPrefetchingReader } from '../host/prefetching-reader';
import { createCoverThumbnail } from '../images/cover-thumbnail';
import type { JobContext, JobHandlers } from '../jobs/job.types';
import { parseOpfFields } from '../metadata/opf-fields';
import { analyzePdf } from '../pdf/analyze-pdf';
import { analyzeEpub } from './analyze-epub';
import { analyzeText } from './analyze-text';
import { detectParser, isEndMarkerMissing } from './file-signature';

const SMALL_FILE_BYTES = 128 * 1024;
/** Covers the signature, and the first entries of a ZIP with their read-ahead. */
const HEAD_BYTES = 24 * 1024;

function runParser(
  context: JobContext,
  parser: ItemFormat,
  password: string | undefined,
): Promise<FileFacts> {
  switch (parser) {
    case 'epub':
      return analyzeEpub(context);
    case 'txt':
      return analyzeText(context.file);
    case 'pdf':
      return analyzePdf(context, { password });
    case 'cbz':
    case 'cbr':
      return analyzeComic(context, { parser });
  }
}

export const analysisJobHandlers: JobHandlers<typeof analysisJobs> = {
  async analyzeFile({ format, password }, context) {
    const { sizeBytes } = context.file;
    if (sizeBytes === 0) throw new EngineError('emptyFile', 'File has sizeBytes=0');
    const file = createPrefetchingReader(context.file);
    file.prefetchRange(0, sizeBytes <= SMALL_FILE_BYTES ? sizeBytes : HEAD_BYTES);
    const parser = await detectParser(file, format);
    try {
      return await runParser({ ...context, file }, parser, password);
    } catch (error) {
      if (getEngineErrorCode(error) === 'corruptFile' && (await isEndMarkerMissing(file, parser))) {
        throw new EngineError(
          'truncatedFile',
          `End marker not found: parser=${parser}, sizeBytes=${file.sizeBytes}`,
        );
      }
      throw error;
    }
  },
  parseSidecar: async (_parameters, { file }) =>
    parseOpfFields(await file.readBytes(0, file.sizeBytes)),
  createCover: async (_parameters, { file }) => ({
    coverBase64: await createCoverThumbnail(await file.readBytes(0, file.sizeBytes)),
  }),
};
