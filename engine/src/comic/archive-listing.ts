import { selectPageEntries } from '@endleaf/contracts/comic-pages';
import type { ComicIndex, RarLayout } from '@endleaf/contracts/engine/comic-jobs';
import { EngineError } from '@endleaf/contracts/engine/engine-error';
import { LIMITS } from '@endleaf/contracts/limits';
import { readZipDirectory, readZipEntry } from '../archive/zip-reader';
import type { JobContext } from '../jobs/job.types';
import { scanRarBlocks } from './rar-blocks';
import { extractRarEntry } from './rar-extraction';
import { loadUnrarModule, SparseExtractor } from './sparse-extractor';

export type ComicParser = 'cbz' | 'cbr';

export interface ArchiveEntry {
  entryIndex: number;
  name: string;
  safeName?: string;
  sizeBytes: number;
  isEncrypted: boolean;
  readBytes(): Promise<Uint8Array<ArrayBuffer>>;
}

interface ArchiveListing {
  entries: ArchiveEntry[];
  comment: string;
  rarLayout?: RarLayout;
}

export interface ComicListing extends ArchiveListing {
  pageEntries: ArchiveEntry[];
}

/** An empty, `.` or `..` segment, a backslash, a control character or an invalid UTF-8 sequence. */
const UNSAFE_NAME = /(?:^|\/)\.{0,2}(?:\/|$)|[\\\p{Cc}\uFFFD]/u;

async function listZipArchive({ file }: JobContext): Promise<ArchiveListing> {
  const { entries, comment } = await readZipDirectory(file);
  const decoder = new TextDecoder();
  const entriesByName = Map.groupBy(entries, (entry) => decoder.decode(entry.rawFilename));
  return {
    comment: decoder.decode(comment),
    entries: entries.map((entry, entryIndex) => {
      const utf8Name = decoder.decode(entry.rawFilename);
      const isSafe = !UNSAFE_NAME.test(utf8Name) && entriesByName.get(utf8Name)?.length === 1;
      return {
        entryIndex,
        name: isSafe ? utf8Name : entry.filename,
        safeName: isSafe ? utf8Name : undefined,
        sizeBytes: entry.uncompressedSize,
        isEncrypted: entry.encrypted,
        readBytes: () => readZipEntry(entry),
      };
    }),
  };
}

async function listRarArchive(context: JobContext): Promise<ArchiveListing> {
  const [module, { layout, headers }] = await Promise.all([
    loadUnrarModule(context),
    scanRarBlocks(context.file),
  ]);
  const extractor = new SparseExtractor(module, layout, headers[0]?.offset ?? 0);
  const { comment, fileHeaders } = extractor.runWithRanges(headers, () => {
    const list = extractor.getFileList();
    return { comment: list.arcHeader.comment, fileHeaders: [...list.fileHeaders] };
  });
  if (fileHeaders.length !== layout.spans.length) {
    throw new EngineError(
      'corruptFile',
      `Invalid RAR headers: listedCount=${fileHeaders.length}, blockCount=${layout.spans.length}`,
    );
  }
  return {
    comment,
    rarLayout: layout,
    entries: fileHeaders.flatMap(({ name, flags, unpSize }, entryIndex) =>
      flags.directory
        ? []
        : {
            entryIndex,
            name,
            sizeBytes: unpSize,
            isEncrypted: flags.encrypted,
            readBytes: async () =>
              new Uint8Array(
                await (await extractRarEntry(context, layout, entryIndex)).arrayBuffer(),
              ),
          },
    ),
  };
}

/** Rejects unless the archive has at least one page, and none is encrypted or over the size limit. */
export async function listComicArchive(
  context: JobContext,
  parser: ComicParser,
): Promise<ComicListing> {
  const listing = await (parser === 'cbr' ? listRarArchive(context) : listZipArchive(context));
  const pageEntries = selectPageEntries(listing.entries);
  if (pageEntries.length === 0) {
    throw new EngineError('noPages', `Archive has no images: entryCount=${listing.entries.length}`);
  }
  for (const { entryIndex, isEncrypted, sizeBytes } of pageEntries) {
    if (isEncrypted)
      throw new EngineError('encryptedArchive', `Page is encrypted: entryIndex=${entryIndex}`);
    if (sizeBytes > LIMITS.archiveEntryBytes) {
      throw new EngineError(
        'entryTooLarge',
        `Page too large: sizeBytes=${sizeBytes}, limit=${LIMITS.archiveEntryBytes}`,
      );
    }
  }
  return { ...listing, pageEntries };
}

export function createComicIndex({ pageEntries, rarLayout }: ComicListing): ComicIndex {
  return {
    pages: pageEntries.map(({ entryIndex, safeName }) => ({ entryIndex, safeName })),
    rarLayout,
  };
}
