import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import type {
  Belt,
  Cancellation,
  ClassSlot,
  Gym,
  SnapshotSession,
  Student,
} from '../../types/api';
import {
  compareRosterEntries,
  createRosterEntry,
  type RosterEntry,
} from '../../utils/names';
import type { StoreState } from '../types';

const EMPTY_LIST: never[] = [];

export function selectHasSnapshot(state: StoreState): boolean {
  return state.cache.snapshot !== null;
}

/** -1 while there is no snapshot. */
export function selectRevision(state: StoreState): number {
  return state.cache.snapshot?.revision ?? -1;
}

export function selectGym(state: StoreState): Gym | null {
  return state.cache.snapshot?.gym ?? null;
}

export function selectSlots(state: StoreState): ClassSlot[] {
  return state.cache.snapshot?.slots ?? EMPTY_LIST;
}

export function selectCancellations(state: StoreState): Cancellation[] {
  return state.cache.snapshot?.cancellations ?? EMPTY_LIST;
}

export function selectSnapshotSessions(state: StoreState): SnapshotSession[] {
  return state.cache.snapshot?.sessions ?? EMPTY_LIST;
}

function selectStudents(state: StoreState): Student[] {
  return state.cache.snapshot?.students ?? EMPTY_LIST;
}

export const selectBelts = createSelector(
  [(state: StoreState) => state.cache.snapshot?.belts],
  (belts): Belt[] => sortBy(belts, belt => belt.order),
);

export const selectBeltsById = createSelector(
  [selectBelts],
  (belts): Record<string, Belt> => keyBy(belts, belt => belt.id),
);

export const selectStudentsById = createSelector(
  [selectStudents],
  (students): Record<string, Student> => keyBy(students, student => student.id),
);

/** An unchanged student keeps the same entry from one snapshot to the next. */
const getRosterEntry = weakMapMemoize(createRosterEntry);

export const selectRoster = createSelector(
  [selectStudents],
  (students): RosterEntry[] =>
    students.map(student => getRosterEntry(student)).sort(compareRosterEntries),
);

export const selectActiveRoster = createSelector(
  [selectRoster],
  (roster): RosterEntry[] => roster.filter(entry => entry.student.active),
);
