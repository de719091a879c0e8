import type { comicJobs } from '@endleaf/contracts/engine/comic-jobs';
import { listZipEntries, readZipEntry } from '../archive/zip-reader';
import type { JobHandlers } from '../jobs/job.types';
import { createComicIndex, listComicArchive } from './archive-listing';
import { extractRarEntry } from './rar-extraction';
import { tilePageImage } from './tile-page-image';

export const comicJobHandlers: JobHandlers<typeof comicJobs> = {
  indexComic: async ({ parser }, context) =>
    createComicIndex(await listComicArchive(context, parser)),
  async extractZipEntry({ entryIndex }, context) {
    const entry = (await listZipEntries(context.file))[entryIndex];
    if (!entry) throw new RangeError(`entryIndex out of range: entryIndex=${entryIndex}`);
    await context.emitOutput(entryIndex, await readZipEntry(entry));
  },
  async extractRarEntries({ layout, entryIndices }, context) {
    for (const entryIndex of entryIndices.toSorted((left, right) => left - right)) {
      await context.emitOutput(entryIndex, await extractRarEntry(context, layout, entryIndex));
    }
  },
  tilePageImage,
};
