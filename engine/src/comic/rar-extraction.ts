import type { RarLayout } from '@endleaf/contracts/engine/comic-jobs';
import { EngineError } from '@endleaf/contracts/engine/engine-error';
import type { RangeReader } from '../host/range-reader';
import type { JobContext } from '../jobs/job.types';
import { loadUnrarModule, SparseExtractor, type UnrarModule } from './sparse-extractor';

/** Extracts consecutive entries, holding one entry's bytes at a time. */
class RarCursor {
  nextEntryIndex: number;
  private readonly layout: RarLayout;
  private readonly extractor: SparseExtractor;
  private entries: Generator | undefined;

  constructor(module: UnrarModule, layout: RarLayout, entryIndex: number) {
    this.layout = layout;
    this.nextEntryIndex = entryIndex;
    this.extractor = new SparseExtractor(module, layout, layout.spans[entryIndex]?.[0] ?? 0);
  }

  async extractNextEntry(file: RangeReader): Promise<Blob> {
    const entryIndex = this.nextEntryIndex;
    const span = this.layout.spans[entryIndex];
    if (!span) throw new RangeError(`entryIndex out of range: entryIndex=${entryIndex}`);
    const [offset, , endOffset] = span;
    // After an entry, UnRAR reads ahead to the next entry's header.
    const readEndOffset = this.layout.spans[entryIndex + 1]?.[1] ?? endOffset;
    const bytes = await file.readBytes(offset, readEndOffset - offset);
    // A failure closes the archive, so no later entry can continue from this cursor.
    this.nextEntryIndex = Infinity;
    const { done } = this.extractor.runWithRanges([{ offset, bytes }], () => {
      this.entries ??= this.extractor.extract().files;
      return this.entries.next();
    });
    if (done) throw new EngineError('corruptFile', `RAR entry not found: offset=${offset}`);
    this.nextEntryIndex = entryIndex + 1;
    return this.extractor.takeOutput();
  }

  /** The library frees its dictionary only when the iterator meets the end of the archive. */
  close(): void {
    this.extractor.runWithRanges([], () => this.entries?.next());
  }
}

/** A solid entry depends on all earlier ones, so the last cursor stays open for the next page. */
let solidSession: { handle: string; cursor: RarCursor } | undefined;

function takeSolidCursor(handle: string, entryIndex: number): RarCursor | undefined {
  const session = solidSession;
  solidSession = undefined;
  if (session?.handle === handle && session.cursor.nextEntryIndex <= entryIndex)
    return session.cursor;
  session?.cursor.close();
  return undefined;
}

export async function extractRarEntry(
  context: JobContext,
  layout: RarLayout,
  entryIndex: number,
): Promise<Blob> {
  const { file } = context;
  const module = await loadUnrarModule(context);
  const cursor = layout.isSolid
    ? (takeSolidCursor(file.handle, entryIndex) ?? new RarCursor(module, layout, 0))
    : new RarCursor(module, layout, entryIndex);
  try {
    while (cursor.nextEntryIndex < entryIndex) await cursor.extractNextEntry(file);
    return await cursor.extractNextEntry(file);
  } finally {
    if (layout.isSolid) {
      solidSession?.cursor.close();
      solidSession = { handle: file.handle, cursor };
    } else {
      cursor.close();
    }
  }
}
