import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';
import { rootReducer } from '../../store/root-reducer';

/** The fields that the user changed, by storage key. Every other field has its default. */
export type StoredPreferences = Record<string, Record<string, unknown>>;

const slice = createSlice({
  name: 'preferences',
  initialState: {} as StoredPreferences,
  reducers: {
    preferencesLoaded: (_state, action: PayloadAction<StoredPreferences>) => action.payload,
    preferencesChanged(
      state,
      { payload }: PayloadAction<{ key: string; changes: Record<string, unknown> }>,
    ) {
      state[payload.key] = { ...state[payload.key], ...payload.changes };
    },
    preferencesReset(state, { payload }: PayloadAction<{ key: string }>) {
      delete state[payload.key];
    },
    preferenceScopeRemoved(state, { payload }: PayloadAction<{ scope: string }>) {
      for (const key of Object.keys(state))
        if (key.endsWith(`/${payload.scope}`)) delete state[key];
    },
  },
  selectors: { selectStoredPreferences: (state) => state },
});

declare module '../../store/root-reducer' {
  interface FeatureSlices extends WithSlice<typeof slice> {}
}

export const { preferencesLoaded, preferencesChanged, preferencesReset, preferenceScopeRemoved } =
  slice.actions;
export const { selectStoredPreferences } = slice.injectInto(rootReducer).selectors;
