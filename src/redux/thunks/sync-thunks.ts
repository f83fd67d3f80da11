import { CLOCK_OFFSET_TOLERANCE_MS } from '../../constants/sync';
import { isPending } from '../../services/sync/operation';
import {
  sendOperation,
  type SendOutcome,
} from '../../services/sync/send-operation';
import type { SendResult } from '../../services/sync/sync-loop';
import {
  selectIsSignInRequired,
  selectIsStaffUnlocked,
  selectOperations,
  selectRevision,
} from '../selectors';
import { staffAreaLocked } from '../slices/auth-slice';
import {
  clockOffsetMeasured,
  linkChanged,
  reachabilityChanged,
} from '../slices/sync-slice';
import type { StoreThunk } from '../types';
import {
  dismissOperation,
  findRefusedCreate,
  updateOperation,
} from './queue-thunks';

/** Sends the queue and refreshes the snapshot now. It never rejects: see `selectSyncStatus`. */
export function requestSync(): StoreThunk<Promise<void>> {
  return (_dispatch, _getState, { syncLoop }) => syncLoop.sync();
}

/** Locks the staff area and syncs, so that the kiosk shows the latest changes. */
export function lockStaffArea(): StoreThunk {
  return (dispatch, getState, { syncLoop }) => {
    if (selectIsStaffUnlocked(getState())) {
      dispatch(staffAreaLocked());
      void syncLoop.sync();
    }
  };
}

/** `cachedRevision` is the revision of the cache when the request was sent. */
function getAcknowledgedRevision(
  outcome: SendOutcome,
  cachedRevision: number,
): number | null {
  if (outcome.kind !== 'acknowledged') {
    return null;
  }
  // A restored database counts from an older revision, so the cache would seem to include the operation.
  return outcome.revision < cachedRevision
    ? cachedRevision + 1
    : outcome.revision;
}

export function sendNextOperation(): StoreThunk<Promise<SendResult>> {
  return async (dispatch, getState, { authorizedClient }) => {
    const operation = selectOperations(getState()).find(isPending);
    if (!operation || selectIsSignInRequired(getState())) {
      return 'idle';
    }

    const refusedCreate =
      operation.type === 'undo' && findRefusedCreate(getState(), operation);
    if (refusedCreate) {
      dispatch(dismissOperation(refusedCreate.opId));
      return 'sent';
    }

    const cachedRevision = selectRevision(getState());
    const outcome = await sendOperation(authorizedClient, operation);
    // After a sign-out, the stored operation stays pending for the next sign-in to its gym.
    const isStillQueued = selectOperations(getState()).some(
      ({ opId }) => opId === operation.opId,
    );
    if (!isStillQueued) {
      return 'idle';
    }
    dispatch(
      updateOperation({
        ...operation,
        attempts: operation.attempts + 1,
        lastError: outcome.kind === 'refused' ? outcome.code : null,
        acknowledgedRevision: getAcknowledgedRevision(outcome, cachedRevision),
      }),
    );
    return outcome.kind === 'retry' ? 'failed' : 'sent';
  };
}

export function recordReachability(isServerReachable: boolean): StoreThunk {
  return (dispatch, getState) => {
    if (getState().sync.isServerReachable !== isServerReachable) {
      dispatch(reachabilityChanged(isServerReachable));
    }
  };
}

export function recordServerTime(serverTimeMs: number): StoreThunk {
  return (dispatch, getState) => {
    const clockOffsetMs = serverTimeMs - Date.now();
    const changeMs = Math.abs(clockOffsetMs - getState().sync.clockOffsetMs);
    if (changeMs > CLOCK_OFFSET_TOLERANCE_MS) {
      const isNoise = Math.abs(clockOffsetMs) <= CLOCK_OFFSET_TOLERANCE_MS;
      dispatch(clockOffsetMeasured(isNoise ? 0 : clockOffsetMs));
    }
  };
}

/** A link event triggers a sync and never prevents one, because the reported state can be wrong. */
export function handleLinkChange(isConnected: boolean): StoreThunk {
  return (dispatch, _getState, { syncLoop }) => {
    dispatch(linkChanged(isConnected));
    void syncLoop.sync();
  };
}
