import { isHiddenEntry, splitEntryPath } from '@endleaf/contracts/comic-pages';
import type { FileFacts } from '@endleaf/contracts/engine/analysis-jobs';
import type { ComicIndex } from '@endleaf/contracts/engine/comic-jobs';
import type { EmbeddedFields } from '@endleaf/contracts/engine/embedded-fields';
import { getEngineErrorCode } from '@endleaf/contracts/engine/engine-error';
import { createCoverThumbnail } from '../images/cover-thumbnail';
import type { JobContext } from '../jobs/job.types';
import { parseComicBookInfo, parseComicInfo } from '../metadata/comic-fields';
import {
  type ArchiveEntry,
  type ComicListing,
  type ComicParser,
  createComicIndex,
  listComicArchive,
} from './archive-listing';

const COVER_CANDIDATE_COUNT = 3;
const MAX_COMIC_INFO_BYTES = 4_000_000;

async function readEmbeddedFields({ entries, comment }: ComicListing): Promise<EmbeddedFields> {
  const [comicInfoEntry] = entries
    .filter(
      ({ name, sizeBytes }) =>
        /(?:^|[\\/])comicinfo\.xml$/i.test(name) &&
        !isHiddenEntry(name) &&
        sizeBytes <= MAX_COMIC_INFO_BYTES,
    )
    .sort((left, right) => splitEntryPath(left.name).length - splitEntryPath(right.name).length);
  const comicInfo = comicInfoEntry ? parseComicInfo(await comicInfoEntry.readBytes()) : {};
  const statedFields = Object.entries(comicInfo).filter(([, value]) =>
    Array.isArray(value) ? value.length > 0 : value !== undefined,
  );
  return { ...parseComicBookInfo(comment), ...Object.fromEntries(statedFields) };
}

/** Uses the first page that decodes. Rejects with `corruptFile` if no candidate can be extracted. */
async function createCover(pageEntries: ArchiveEntry[]): Promise<string | null> {
  const errors: unknown[] = [];
  for (const entry of pageEntries.slice(0, COVER_CANDIDATE_COUNT)) {
    try {
      return await createCoverThumbnail(await entry.readBytes());
    } catch (error) {
      if (getEngineErrorCode(error) === 'internal') throw error;
      errors.push(error);
    }
  }
  if (errors.every((error) => getEngineErrorCode(error) === 'corruptFile')) throw errors[0];
  return null;
}

export async function analyzeComic(
  context: JobContext,
  { parser }: { parser: ComicParser },
): Promise<FileFacts & { comicIndex: ComicIndex }> {
  const listing = await listComicArchive(context, parser);
  // A solid archive usually stores ComicInfo.xml after the pages, so this order needs one pass.
  const coverBase64 = await createCover(listing.pageEntries);
  const embedded = await readEmbeddedFields(listing);
  return {
    contentInfo: {
      parser,
      pageCount: listing.pageEntries.length,
      isRightToLeft: embedded.isRightToLeft,
    },
    embedded,
    firstPages: [],
    coverBase64,
    comicIndex: createComicIndex(listing),
  };
}
