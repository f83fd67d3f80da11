import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TaggedSnapshot } from '../../services/sync/fetch-snapshot';
import type { Snapshot } from '../../types/api';

/** Any change rewrites the whole stored cache, so values that change often belong in the sync slice. */
export interface CacheState {
  snapshot: Snapshot | null;
  etag: string | null;
}

const initialState: CacheState = { snapshot: null, etag: null };

export const cacheSlice = createSlice({
  name: 'cache',
  initialState,
  reducers: {
    snapshotReceived: (_state, action: PayloadAction<TaggedSnapshot>) =>
      action.payload,
    cacheCleared: () => initialState,
  },
});

export const { snapshotReceived, cacheCleared } = cacheSlice.actions;
