import type { StoreState } from '../types';
import {
  selectAuthStatus,
  selectIsOwner,
  selectIsStaffUnlocked,
} from './auth-selectors';
import { selectGym } from './snapshot-selectors';

/** Null when the gym has no PIN, and before its first snapshot. */
export function selectStaffPinHash(state: StoreState): string | null {
  return selectGym(state)?.staffPinHash ?? null;
}

/** The owner has never saved Gym Setup. */
export function selectIsFirstSetup(state: StoreState): boolean {
  return selectIsOwner(state) && selectGym(state)?.staffPinHash === null;
}

export function selectIsKioskShown(state: StoreState): boolean {
  return (
    selectAuthStatus(state) === 'signedIn' && !selectIsStaffUnlocked(state)
  );
}
