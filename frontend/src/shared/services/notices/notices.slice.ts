import {
  createSlice,
  nanoid,
  type PayloadAction,
  type UnknownAction,
  type WithSlice,
} from '@reduxjs/toolkit';
import { rootReducer } from '../../store/root-reducer';

/** A short message over the screen. */
export interface Notice {
  message: string;
  /** Shows it at the top and above any modal, where neither a sheet nor the keyboard covers it. */
  isUrgent?: boolean;
  /** A button, such as Undo, that dispatches `action`. */
  button?: { label: string; action: UnknownAction };
}

const slice = createSlice({
  name: 'notices',
  initialState: { current: null as (Notice & { id: string }) | null },
  reducers: {
    noticeShown: {
      prepare: (notice: Notice) => ({ payload: { ...notice, id: nanoid() } }),
      reducer(state, action: PayloadAction<Notice & { id: string }>) {
        state.current = action.payload;
      },
    },
    noticeDismissed(state) {
      state.current = null;
    },
  },
  selectors: { selectCurrentNotice: (state) => state.current },
});

declare module '../../store/root-reducer' {
  interface FeatureSlices extends WithSlice<typeof slice> {}
}

export const { noticeShown, noticeDismissed } = slice.actions;
export const { selectCurrentNotice } = slice.injectInto(rootReducer).selectors;
