import type { Account } from '@endleaf/contracts/api/account';
import { createAction, createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';
import { rootReducer } from '../../store/root-reducer';

/** Reloads the account from the server, and sends the store's receipt if it grants more. */
export const accountRefreshRequested = createAction('account/refreshRequested');

const slice = createSlice({
  name: 'account',
  initialState: {
    account: null as Account | null,
    /** Set from a 401 until the sign-in screen opens. */
    rejectedEmail: null as string | null,
  },
  reducers: {
    sessionStarted: (_state, action: PayloadAction<Account>) => ({
      account: action.payload,
      rejectedEmail: null,
    }),
    accountUpdated(state, { payload }: PayloadAction<Account>) {
      // A response can arrive after its session has ended.
      if (state.account?.userId === payload.userId) Object.assign(state.account, payload);
    },
    subscriptionLapsed(state) {
      if (state.account) state.account = { ...state.account, tier: 'free', quotaBytes: 0 };
    },
    sessionEnded: () => ({ account: null, rejectedEmail: null }),
    sessionRejected: (state) =>
      state.account ? { account: null, rejectedEmail: state.account.email } : state,
    signInPrompted(state) {
      state.rejectedEmail = null;
    },
  },
  selectors: {
    selectAccount: (state) => state.account,
    selectIsSubscribed: (state) => state.account !== null && state.account.tier !== 'free',
    selectRejectedEmail: (state) => state.rejectedEmail,
  },
});

declare module '../../store/root-reducer' {
  interface FeatureSlices extends WithSlice<typeof slice> {}
}

export const {
  sessionStarted,
  accountUpdated,
  subscriptionLapsed,
  sessionEnded,
  sessionRejected,
  signInPrompted,
} = slice.actions;
export const { selectAccount, selectIsSubscribed, selectRejectedEmail } =
  slice.injectInto(rootReducer).selectors;
