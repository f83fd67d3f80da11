import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { CLOCK_WARNING_OFFSET_MS } from '../../constants/sync';
import {
  isPending,
  isSetAside,
  type Operation,
} from '../../services/sync/operation';
import type { StoreState } from '../types';
import { selectHasSnapshot } from './snapshot-selectors';

export interface SyncStatus {
  /** The link is down, or the last request did not reach the API. */
  isOffline: boolean;
  pendingOperationCount: number;
  /** Epoch milliseconds on the device clock. */
  oldestPendingAt: number | null;
  /** Epoch milliseconds on the device clock. */
  snapshotConfirmedAt: number | null;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
  /** There is no cached snapshot, and the last request for one failed. */
  hasFirstSnapshotFailed: boolean;
}

export function selectOperations(state: StoreState): Operation[] {
  return state.queue.operations;
}

export const selectPendingOperations = createSelector(
  [selectOperations],
  (operations): Operation[] => operations.filter(isPending),
);

export const selectSetAsideOperations = createSelector(
  [selectOperations],
  (operations): Operation[] => operations.filter(isSetAside),
);

export function selectUnreadableEntryCount(state: StoreState): number {
  return state.queue.unreadableEntryCount;
}

export function selectIsOffline(state: StoreState): boolean {
  return !state.sync.isLinkUp || !state.sync.isServerReachable;
}

/** The device clock is far enough from the server's to tell staff. */
export function selectIsClockWrong(state: StoreState): boolean {
  return Math.abs(state.sync.clockOffsetMs) > CLOCK_WARNING_OFFSET_MS;
}

export const selectSyncStatus = createSelector(
  [
    selectIsOffline,
    (state: StoreState) => selectPendingOperations(state).length,
    (state: StoreState) =>
      selectPendingOperations(state)[0]?.payload.occurredAt,
    (state: StoreState) => state.sync.snapshotConfirmedAt,
    (state: StoreState) => state.sync.clockOffsetMs,
    (state: StoreState) =>
      state.sync.hasSnapshotFailed && !selectHasSnapshot(state),
  ],
  (
    isOffline,
    pendingOperationCount,
    oldestOccurredAt,
    snapshotConfirmedAt,
    clockOffsetMs,
    hasFirstSnapshotFailed,
  ): SyncStatus => ({
    isOffline,
    pendingOperationCount,
    oldestPendingAt: oldestOccurredAt ? Date.parse(oldestOccurredAt) : null,
    snapshotConfirmedAt,
    clockOffsetMs,
    hasFirstSnapshotFailed,
  }),
  // With only primitive inputs, the default memoizer would keep every result forever.
  { memoize: lruMemoize },
);
