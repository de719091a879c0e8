import type { Account } from '@endleaf/contracts/api/account';
import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';
import { rootReducer } from '../../store/root-reducer';

const slice = createSlice({
  name: 'account',
  initialState: {
    account: null as Account | null,
    /** True from a 401 until the sign-in screen opens. */
    isSignInRequired: false,
  },
  reducers: {
    sessionStarted: (_state, action: PayloadAction<Account>) => ({
      account: action.payload,
      isSignInRequired: false,
    }),
    accountUpdated(state, { payload }: PayloadAction<Account>) {
      // A response can arrive after its session has ended.
      if (state.account?.userId === payload.userId) Object.assign(state.account, payload);
    },
    sessionEnded: () => ({ account: null, isSignInRequired: false }),
    sessionRejected: (state) => (state.account ? { account: null, isSignInRequired: true } : state),
    signInPrompted(state) {
      state.isSignInRequired = false;
    },
  },
  selectors: {
    selectAccount: (state) => state.account,
    selectIsSubscribed: (state) => state.account !== null && state.account.tier !== 'free',
    selectIsSignInRequired: (state) => state.isSignInRequired,
  },
});

declare module '../../store/root-reducer' {
  interface FeatureSlices extends WithSlice<typeof slice> {}
}

export const { sessionStarted, accountUpdated, sessionEnded, sessionRejected, signInPrompted } =
  slice.actions;
export const { selectAccount, selectIsSubscribed, selectIsSignInRequired } =
  slice.injectInto(rootReducer).selectors;
