import { createSelector } from '@reduxjs/toolkit';
import type { Account } from '../../services/auth/account-store';
import type { AuthStatus } from '../slices/auth-slice';
import type { Preferences } from '../slices/preferences-slice';
import type { StoreState } from '../types';

export function selectAuthStatus(state: StoreState): AuthStatus {
  return state.auth.status;
}

/** `gymName` follows the snapshot, because the gym may be renamed after sign-in. */
export const selectAccount = createSelector(
  [
    (state: StoreState) => state.auth.account,
    (state: StoreState) => state.cache.snapshot?.gym.name,
  ],
  (account, gymName): Account | null =>
    account && { ...account, gymName: gymName ?? account.gymName },
);

export function selectGymId(state: StoreState): string | null {
  return state.auth.account?.gymId ?? null;
}

export function selectDeviceId(state: StoreState): string | null {
  return state.auth.account?.deviceId ?? null;
}

export function selectIsOwner(state: StoreState): boolean {
  return state.auth.account?.role === 'owner';
}

export function selectIsSignInRequired(state: StoreState): boolean {
  return state.auth.isSignInRequired;
}

export function selectIsStaffUnlocked(state: StoreState): boolean {
  return state.auth.isStaffUnlocked;
}

export const selectPreferences = createSelector(
  [(state: StoreState) => state.preferences],
  ({ theme, language, deviceName }): Preferences => ({
    theme,
    language,
    deviceName,
  }),
);
