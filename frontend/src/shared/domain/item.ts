import type { ContentInfo, ItemFormat } from '@endleaf/contracts/item';
import type { MetadataRecord, MetadataValues } from '@endleaf/contracts/metadata';
import type { ReadStatus } from '@endleaf/contracts/reading';
import type { StoredFile } from './storage-paths';

export type SyncState = 'local' | 'uploading' | 'synced' | 'error';
export type MetadataSource = 'file' | 'lookup' | 'user';

/** The fields that a list cell shows. */
export interface ItemSummary extends Pick<
  MetadataValues,
  'title' | 'authors' | 'series' | 'seriesIndex' | 'kind'
> {
  id: string;
  format: ItemFormat;
  /** Equal for all items of one series run. */
  seriesKey: string | null;
  /** A `FileStorage` path. */
  coverUri: string | null;
  addedAt: number;
  lastOpenedAt: number | null;
  syncState: SyncState;
  readStatus: ReadStatus;
  /** 0 to 100. An unread item has 0 and a finished item 100, whatever the stored position. */
  percent: number;
}

export interface Item extends ItemSummary, MetadataValues {
  /** A `FileStorage` path. The file is absent until an item from another device is downloaded. */
  fileUri: string;
  fileHash: string;
  sizeBytes: number;
  pageCount: number | null;
  originalFileName: string;
  contentInfo: ContentInfo;
  /** Stored values with their provenance, before `inferredValues` apply. */
  metadata: MetadataRecord;
  /** Values derived on this device from sibling items and renames. They never sync. */
  inferredValues: Partial<MetadataValues>;
  metadataLocked: boolean;
  metadataSource: MetadataSource;
  sourceId: string | null;
  updatedAt: number;
}

export function getItemFile(item: Item): StoredFile {
  return { path: item.fileUri, sizeBytes: item.sizeBytes };
}
