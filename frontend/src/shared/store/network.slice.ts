import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';
import type { NetworkState } from '../bridge/network-monitor';
import { rootReducer } from './root-reducer';

const slice = createSlice({
  name: 'network',
  initialState: { isOnline: false, isMetered: true } as NetworkState,
  reducers: { networkChanged: (_state, action: PayloadAction<NetworkState>) => action.payload },
  selectors: { selectNetworkState: (state) => state },
});

declare module './root-reducer' {
  interface FeatureSlices extends WithSlice<typeof slice> {}
}

export const { networkChanged } = slice.actions;
export const { selectNetworkState } = slice.injectInto(rootReducer).selectors;
