import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { Operation } from '../../services/sync/operation';
import type { StoredQueue } from '../../services/sync/operation-store';
import { signedOut } from './auth-slice';

const RECENT_OPERATION_COUNT = 20;

/** Mirrors the durable queue of the signed-in gym. Thunks write the durable copy first. */
export interface QueueState extends StoredQueue {
  /** The latest operations, newest first. An undo needs its create after that has left the queue. */
  recentOperations: Operation[];
}

const initialState: QueueState = {
  operations: [],
  unreadableEntryCount: 0,
  recentOperations: [],
};

/** Searching a draft would create a proxy for every operation in the queue. */
function getPlainState(draft: QueueState): QueueState {
  return original(draft) ?? draft;
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    queueLoaded: (_state, action: PayloadAction<StoredQueue>) => ({
      ...action.payload,
      recentOperations: [],
    }),
    operationEnqueued(state, action: PayloadAction<Operation>) {
      state.operations.push(action.payload);
      state.recentOperations = [
        action.payload,
        ...getPlainState(state).recentOperations,
      ].slice(0, RECENT_OPERATION_COUNT);
    },
    operationUpdated(state, action: PayloadAction<Operation>) {
      const index = getPlainState(state).operations.findIndex(
        operation => operation.opId === action.payload.opId,
      );
      if (index !== -1) {
        state.operations[index] = action.payload;
      }
    },
    operationsRemoved(state, action: PayloadAction<string[]>) {
      const opIds = new Set(action.payload);
      state.operations = getPlainState(state).operations.filter(
        operation => !opIds.has(operation.opId),
      );
    },
  },
  extraReducers: builder => {
    builder.addCase(signedOut, () => initialState);
  },
});

export const {
  queueLoaded,
  operationEnqueued,
  operationUpdated,
  operationsRemoved,
} = queueSlice.actions;
