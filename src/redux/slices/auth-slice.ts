import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '../../services/auth/account-store';

export type AuthStatus = 'restoring' | 'signedOut' | 'signedIn';

export interface AuthState {
  status: AuthStatus;
  account: Account | null;
  /** The server ended the session. The kiosk keeps queueing until staff sign in again. */
  isSignInRequired: boolean;
  isStaffUnlocked: boolean;
}

const initialState: AuthState = {
  status: 'restoring',
  account: null,
  isSignInRequired: false,
  isStaffUnlocked: false,
};

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    signedIn(state, action: PayloadAction<Account>) {
      state.status = 'signedIn';
      state.account = action.payload;
      state.isSignInRequired = false;
    },
    signedOut: (): AuthState => ({ ...initialState, status: 'signedOut' }),
    sessionEnded(state) {
      state.isSignInRequired = state.status === 'signedIn';
    },
    unlockStaffArea(state) {
      state.isStaffUnlocked = true;
    },
    staffAreaLocked(state) {
      state.isStaffUnlocked = false;
    },
  },
});

export const {
  signedIn,
  signedOut,
  sessionEnded,
  unlockStaffArea,
  staffAreaLocked,
} = authSlice.actions;
