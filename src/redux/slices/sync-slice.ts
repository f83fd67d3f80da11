import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { cacheCleared } from './cache-slice';

export interface ConnectionState {
  isLinkUp: boolean;
  isServerReachable: boolean;
  hasSnapshotFailed: boolean;
  /** Consecutive snapshot replies with a revision older than the cached one. */
  outdatedReplyCount: number;
  /** When the server last confirmed the cache, in epoch milliseconds on the device clock. */
  snapshotConfirmedAt: number | null;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
}

const initialState: ConnectionState = {
  isLinkUp: true,
  isServerReachable: true,
  hasSnapshotFailed: false,
  outdatedReplyCount: 0,
  snapshotConfirmedAt: null,
  clockOffsetMs: 0,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    linkChanged(state, action: PayloadAction<boolean>) {
      state.isLinkUp = action.payload;
    },
    reachabilityChanged(state, action: PayloadAction<boolean>) {
      state.isServerReachable = action.payload;
    },
    clockOffsetMeasured(state, action: PayloadAction<number>) {
      state.clockOffsetMs = action.payload;
    },
    snapshotConfirmed(state, action: PayloadAction<number>) {
      state.snapshotConfirmedAt = action.payload;
      state.hasSnapshotFailed = false;
      state.outdatedReplyCount = 0;
    },
    snapshotFailed(state) {
      state.hasSnapshotFailed = true;
    },
    outdatedSnapshotIgnored(state) {
      state.outdatedReplyCount += 1;
    },
  },
  extraReducers: builder => {
    builder.addCase(cacheCleared, state => {
      state.snapshotConfirmedAt = null;
      state.hasSnapshotFailed = false;
      state.outdatedReplyCount = 0;
    });
  },
});

export const {
  linkChanged,
  reachabilityChanged,
  clockOffsetMeasured,
  snapshotConfirmed,
  snapshotFailed,
  outdatedSnapshotIgnored,
} = syncSlice.actions;
