import { createHash, randomUUID } from 'node:crypto';
import { computeItemId, type ItemRecord } from '@endleaf/contracts/item';
import type { Annotation, ReadingPosition } from '@endleaf/contracts/reading';
import type { SyncRecord } from '@endleaf/contracts/sync/sync-record';

export function computeHash(content: Buffer | string) {
  return createHash('sha256').update(content).digest('hex');
}

export function createItemRecord(
  content: Buffer | string,
  fields: Partial<ItemRecord> = {},
): SyncRecord<'item'> {
  const fileHash = fields.fileHash ?? computeHash(content);
  return {
    entity: 'item',
    value: {
      id: computeItemId(fileHash),
      fileHash,
      format: 'epub',
      sizeBytes: content.length,
      originalFileName: 'book.epub',
      contentInfo: { parser: 'epub', pageCount: null },
      metadata: { title: { value: 'Book', provenance: 'embedded', updatedAt: 1 } },
      metadataLock: { isLocked: false, updatedAt: 0 },
      originKeys: [],
      importIds: [randomUUID()],
      deletedImportIds: [],
      addedAt: 1,
      lastOpenedAt: null,
      updatedAt: 1,
      ...fields,
    },
  };
}

export function createAnnotationRecord(fields: Partial<Annotation> = {}): SyncRecord<'annotation'> {
  return {
    entity: 'annotation',
    value: {
      id: randomUUID(),
      itemId: randomUUID(),
      kind: 'note',
      locator: 'epubcfi(/6/4!/4/12,/1:20,/1:140)',
      percent: 10,
      sectionLabel: 'Chapter 1',
      quote: 'A passage',
      noteText: 'A note',
      colour: 'yellow',
      createdAt: 1,
      updatedAt: 1,
      noteUpdatedAt: 1,
      colourUpdatedAt: 1,
      deleted: false,
      ...fields,
    },
  };
}

export function createPositionRecord(
  fields: Partial<ReadingPosition> = {},
): SyncRecord<'position'> {
  return {
    entity: 'position',
    value: {
      itemId: randomUUID(),
      locator: '1',
      percent: 1,
      updatedAt: 1,
      deviceId: 'device',
      ...fields,
    },
  };
}

export function changeRecord<Original extends SyncRecord>(
  record: Original,
  changes: Partial<Original['value']>,
): Original {
  return { ...record, value: { ...record.value, ...changes } };
}

export function createItemTombstone(record: SyncRecord<'item'>) {
  return changeRecord(record, { deletedImportIds: record.value.importIds });
}
