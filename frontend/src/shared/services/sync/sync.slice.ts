import type { ReadingPosition } from '@endleaf/contracts/reading';
import { createAction, createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';
import type { SyncLink } from '../../database/schema/sync.schema';
import { rootReducer } from '../../store/root-reducer';
import type { UploadBlocker } from './files/uploads';

/** The user agreed to add this library to an account other than the one it last synced with. */
export const accountSwitchConfirmed = createAction('sync/accountSwitchConfirmed');

export interface SyncActivity {
  phase: 'idle' | 'awaitingConfirmation' | 'syncing' | 'failed';
  rejectedRecordCount: number;
  remainingUploadCount: number;
  uploadBlocker: UploadBlocker | null;
}

export const IDLE_ACTIVITY: SyncActivity = {
  phase: 'idle',
  rejectedRecordCount: 0,
  remainingUploadCount: 0,
  uploadBlocker: null,
};

const slice = createSlice({
  name: 'sync',
  initialState: {
    activity: IDLE_ACTIVITY,
    link: null as Omit<SyncLink, 'cursor'> | null,
    requestCount: 0,
    /** The value of `requestCount` when the most recently settled pull began. */
    settledRequestCount: 0,
    acceptedPosition: null as ReadingPosition | null,
  },
  reducers: {
    /** Syncs now, even during a backoff. */
    syncRequested(state) {
      state.requestCount += 1;
    },
    pullSettled(state, { payload }: PayloadAction<{ requestCount: number }>) {
      state.settledRequestCount = payload.requestCount;
    },
    remotePositionAccepted(state, { payload }: PayloadAction<ReadingPosition>) {
      state.acceptedPosition = payload;
    },
    syncActivityChanged(state, { payload }: PayloadAction<Partial<SyncActivity>>) {
      Object.assign(state.activity, payload);
    },
    syncLinkLoaded(state, { payload }: PayloadAction<Omit<SyncLink, 'cursor'> | null>) {
      state.link = payload;
    },
  },
  selectors: {
    selectSyncActivity: (state) => state.activity,
    selectAcceptedPosition: (state) => state.acceptedPosition,
    selectSyncLink: (state) => state.link,
    selectSyncRequestCount: (state) => state.requestCount,
    selectIsPullPending: (state) => state.settledRequestCount < state.requestCount,
  },
});

declare module '../../store/root-reducer' {
  interface FeatureSlices extends WithSlice<typeof slice> {}
}

export const {
  remotePositionAccepted,
  syncRequested,
  pullSettled,
  syncActivityChanged,
  syncLinkLoaded,
} = slice.actions;
export const {
  selectAcceptedPosition,
  selectSyncActivity,
  selectSyncLink,
  selectSyncRequestCount,
  selectIsPullPending,
} = slice.injectInto(rootReducer).selectors;
