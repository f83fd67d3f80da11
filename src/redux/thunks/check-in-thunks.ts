import clamp from 'lodash/clamp';
import { v4 as createUuid } from 'uuid';
import { UNDO_TIMEOUT_MS } from '../../constants/sync';
import { selectIsCheckedIn } from '../selectors';
import type { StoreThunk } from '../types';
import { enqueueOperation } from './queue-thunks';

export interface CheckInTarget {
  studentId: string;
  sessionId: string;
}

export interface LocalCheckIn {
  checkInId: string;
  /** ISO 8601, on the device clock. */
  createdAt: string;
}

/**
 * Synchronous, and throws when the check-in could not be stored.
 * Repeating a recent call returns the same check-in.
 */
export function checkInStudent({
  studentId,
  sessionId,
}: CheckInTarget): StoreThunk<LocalCheckIn> {
  return (dispatch, getState) => {
    const state = getState();
    if (!state.auth.account) {
      throw new Error('checkInStudent requires a signed-in account');
    }

    const latest = state.queue.recentOperations.find(
      ({ payload }) =>
        payload.studentId === studentId && payload.sessionId === sessionId,
    );
    if (
      latest?.type === 'create' &&
      selectIsCheckedIn(state, sessionId, studentId)
    ) {
      const createdAt = latest.payload.occurredAt;
      return { checkInId: latest.checkInId, createdAt };
    }

    const { gymId, deviceId } = state.auth.account;
    const checkInId = createUuid();
    const occurredAt = new Date().toISOString();
    dispatch(
      enqueueOperation({
        type: 'create',
        checkInId,
        payload: { gymId, sessionId, studentId, deviceId, occurredAt },
      }),
    );
    return { checkInId, createdAt: occurredAt };
  };
}

/**
 * Synchronous, and throws when the undo could not be stored. Repeating it has no effect.
 * The caller decides how long an undo is offered.
 */
export function undoCheckIn(checkInId: string): StoreThunk {
  return (dispatch, getState) => {
    const latest = getState().queue.recentOperations.find(
      operation => operation.checkInId === checkInId,
    );
    if (!latest) {
      throw new Error(`checkInId ${checkInId} is not a recent local check-in`);
    }
    if (latest.type === 'undo') {
      return;
    }

    // A late timer or a clock change must not make the server refuse an undo that the student was offered.
    const createdAtMs = Date.parse(latest.payload.occurredAt);
    const undoneAtMs = clamp(
      Date.now(),
      createdAtMs,
      createdAtMs + UNDO_TIMEOUT_MS,
    );
    const occurredAt = new Date(undoneAtMs).toISOString();
    dispatch(
      enqueueOperation({
        type: 'undo',
        checkInId,
        payload: { ...latest.payload, occurredAt },
      }),
    );
  };
}
