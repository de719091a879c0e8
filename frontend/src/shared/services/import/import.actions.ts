import { createAction } from '@reduxjs/toolkit';
import type { ImportOrigin } from '../../domain/import/import-job';
import type { OriginEntry } from './origins/origin-provider';

export const importSheetOpened = createAction('import/sheetOpened');

/** Rescans every watched directory. */
export const rescanRequested = createAction('import/rescanRequested');

export type PickerKind = 'files' | 'directory';
export const pickerRequested = createAction<PickerKind>('import/pickerRequested');

export interface EntrySelection {
  entries: OriginEntry[];
  /** Combined with an entry's `uri`, it addresses that entry. */
  originBase: Omit<ImportOrigin, 'uri'>;
  /** Opens the reader when the selection is a single file. */
  shouldOpenItem?: boolean;
  /** False for the feeds of a catalogue. */
  isWatchable?: boolean;
}

/** Opens the sheet, scans the directories among the entries, and queues the files. */
export const entriesSelected = createAction<EntrySelection>('import/entriesSelected');

export interface DirectoryOptions {
  hasDirectoryTags: boolean;
  isWatched: boolean;
}

export const selectionConfirmed = createAction<DirectoryOptions>('import/selectionConfirmed');
export const selectionCancelled = createAction('import/selectionCancelled');

export const queueCancelled = createAction('import/queueCancelled');
