import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';
import { appForegrounded } from '../../store/app.actions';
import { rootReducer } from '../../store/root-reducer';
import {
  importSheetOpened,
  type PickerKind,
  pickerRequested,
  rescanRequested,
  selectionCancelled,
} from './import.actions';

export type PauseReason = 'user' | 'storageFull';

/** What the user confirms before a directory or a large selection is imported. */
export interface SelectionSummary {
  directoryNames: string[];
  isWatchable: boolean;
  fileCount: number;
  unsupportedCount: number;
  /** Files whose provider reports no size. `sizeBytes` excludes them. */
  unknownSizeCount: number;
  sizeBytes: number;
  freeBytes: number;
  hasSpace: boolean;
  /** A few of the tags that subdirectory names would give. */
  sampleTags: string[];
}

/** The steps between picking documents and queuing them. */
export type SelectionStep =
  | { name: 'scanning'; fileCount: number }
  | { name: 'confirming'; summary: SelectionSummary }
  | { name: 'failed'; reason: 'accessDenied' | 'unavailable' | 'storageFull' };

interface ImportState {
  isSheetOpen: boolean;
  /** On iOS, a picker stays pending after it closes, until the chosen files are downloaded. */
  pendingPicker: PickerKind | null;
  /** True during a rescan that the user requested. */
  isRescanning: boolean;
  selectionStep: SelectionStep | null;
  isRunning: boolean;
  pauseReason: PauseReason | null;
  /** The queue ran while the sheet was closed, and the user has not looked at the result. */
  hasUnseenResult: boolean;
  /** By job id, for slow copies only. */
  copiedBytes: Record<string, number>;
  /** The item for a file that another app opened with this one, until the reader shows it. */
  incomingItemId: string | null;
}

const initialState: ImportState = {
  isSheetOpen: false,
  pendingPicker: null,
  isRescanning: false,
  selectionStep: null,
  isRunning: false,
  pauseReason: null,
  hasUnseenResult: false,
  copiedBytes: {},
  incomingItemId: null,
};

const slice = createSlice({
  name: 'import',
  initialState,
  reducers: {
    importSheetClosed(state) {
      state.isSheetOpen = false;
    },
    selectionStepChanged(state, action: PayloadAction<SelectionStep | null>) {
      state.selectionStep = action.payload;
    },
    pickerClosed(state) {
      state.pendingPicker = null;
    },
    rescanFinished(state) {
      state.isRescanning = false;
    },
    queueStarted(state) {
      state.isRunning = true;
    },
    queueStopped(state) {
      state.isRunning = false;
      state.hasUnseenResult = !state.isSheetOpen;
    },
    queuePaused(state, action: PayloadAction<PauseReason>) {
      state.pauseReason = action.payload;
    },
    queueResumed(state) {
      state.pauseReason = null;
    },
    resultDismissed(state) {
      state.hasUnseenResult = false;
    },
    copyProgressed(state, { payload }: PayloadAction<{ jobId: string; copiedBytes: number }>) {
      state.copiedBytes[payload.jobId] = payload.copiedBytes;
    },
    copyEnded(state, { payload }: PayloadAction<{ jobId: string }>) {
      delete state.copiedBytes[payload.jobId];
    },
    incomingItemChanged(state, action: PayloadAction<string | null>) {
      state.incomingItemId = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(importSheetOpened, (state) => {
        state.isSheetOpen = true;
        state.hasUnseenResult = false;
      })
      .addCase(pickerRequested, (state, action) => {
        state.pendingPicker = action.payload;
      })
      .addCase(rescanRequested, (state) => {
        state.isRescanning = true;
      })
      .addCase(selectionCancelled, (state) => {
        state.selectionStep = null;
      })
      // The user may have freed space in another app.
      .addCase(appForegrounded, (state) => {
        if (state.pauseReason === 'storageFull') state.pauseReason = null;
      }),
  selectors: {
    selectIsSheetOpen: (state) => state.isSheetOpen,
    selectPendingPicker: (state) => state.pendingPicker,
    selectIsRescanning: (state) => state.isRescanning,
    selectSelectionStep: (state) => state.selectionStep,
    selectIsQueueRunning: (state) => state.isRunning,
    selectPauseReason: (state) => state.pauseReason,
    selectHasUnseenResult: (state) => state.hasUnseenResult,
    selectCopiedBytes: (state, jobId: string): number | undefined => state.copiedBytes[jobId],
    selectIncomingItemId: (state) => state.incomingItemId,
  },
});

declare module '../../store/root-reducer' {
  interface FeatureSlices extends WithSlice<typeof slice> {}
}

export const {
  importSheetClosed,
  selectionStepChanged,
  pickerClosed,
  rescanFinished,
  queueStarted,
  queueStopped,
  queuePaused,
  queueResumed,
  resultDismissed,
  copyProgressed,
  copyEnded,
  incomingItemChanged,
} = slice.actions;
export const {
  selectIsSheetOpen,
  selectPendingPicker,
  selectIsRescanning,
  selectSelectionStep,
  selectIsQueueRunning,
  selectPauseReason,
  selectHasUnseenResult,
  selectCopiedBytes,
  selectIncomingItemId,
} = slice.injectInto(rootReducer).selectors;
