import { ROLLBACK_REPLY_COUNT } from '../../constants/sync';
import { rethrowUnlessApiFailure } from '../../services/api/api-failure';
import { baseApi, STAFF_DATA_TAG } from '../../services/api/base-api';
import {
  fetchSnapshot,
  type TaggedSnapshot,
} from '../../services/sync/fetch-snapshot';
import {
  isAcknowledged,
  isIncludedInRevision,
  isSetAside,
} from '../../services/sync/operation';
import { shareSnapshotStructure } from '../../services/sync/share-snapshot-structure';
import { getScheduleState } from '../../utils/class-windows';
import {
  selectGymId,
  selectIsOffline,
  selectIsSignInRequired,
  selectOperations,
  selectRevision,
} from '../selectors';
import { snapshotReceived } from '../slices/cache-slice';
import {
  outdatedSnapshotIgnored,
  snapshotConfirmed,
  snapshotFailed,
} from '../slices/sync-slice';
import type { StoreState, StoreThunk } from '../types';
import { removeOperations, updateOperation } from './queue-thunks';

export function needsFrequentRefresh(
  state: StoreState,
  nowMs: number,
): boolean {
  const { snapshot } = state.cache;
  if (
    !snapshot ||
    selectIsOffline(state) ||
    !selectOperations(state).every(isSetAside)
  ) {
    return true;
  }
  const { slots, cancellations, gym } = snapshot;
  const { timeZone } = gym;
  const schedule = getScheduleState({ slots, cancellations, timeZone, nowMs });
  return schedule.openClasses.length > 0;
}

/** A restored database may lack operations that it acknowledged, and repeating them is safe. */
function resendAcknowledgedOperations(): StoreThunk {
  return (dispatch, getState, { syncLoop }) => {
    for (const operation of selectOperations(getState()).filter(
      isAcknowledged,
    )) {
      dispatch(updateOperation({ ...operation, acknowledgedRevision: null }));
    }
    void syncLoop.sendOperations();
  };
}

/** Returns false when the snapshot is ignored as a stale reply. */
function storeSnapshot({
  snapshot,
  etag,
}: TaggedSnapshot): StoreThunk<boolean> {
  return (dispatch, getState) => {
    const { cache, sync } = getState();
    if (cache.snapshot && snapshot.revision < cache.snapshot.revision) {
      if (sync.outdatedReplyCount + 1 < ROLLBACK_REPLY_COUNT) {
        dispatch(outdatedSnapshotIgnored());
        return false;
      }
      dispatch(resendAcknowledgedOperations());
    }
    dispatch(
      snapshotReceived({
        snapshot: cache.snapshot
          ? shareSnapshotStructure(cache.snapshot, snapshot)
          : snapshot,
        etag,
      }),
    );
    return true;
  };
}

/** The cache is written first, so a crash in between cannot remove a tick. */
function removeIncludedOperations(): StoreThunk<Promise<void>> {
  return async (dispatch, getState, { flushPersistedState }) => {
    const revision = selectRevision(getState());
    await flushPersistedState();
    dispatch(
      removeOperations(
        selectOperations(getState()).filter(operation =>
          isIncludedInRevision(operation, revision),
        ),
      ),
    );
  };
}

function hasFailedStaffQuery(state: StoreState): boolean {
  return Object.values(state.api.queries).some(
    query => query?.status === 'rejected',
  );
}

/** Resolves to false when the request failed. Call it through the sync loop, which prevents overlap. */
export function refreshSnapshot(): StoreThunk<Promise<boolean>> {
  return async (dispatch, getState, { authorizedClient }) => {
    const gymId = selectGymId(getState());
    if (gymId === null || selectIsSignInRequired(getState())) {
      return false;
    }
    const { cache } = getState();

    let result: TaggedSnapshot | null;
    try {
      result = await fetchSnapshot(authorizedClient, gymId, cache.etag);
    } catch (error) {
      rethrowUnlessApiFailure(error);
      dispatch(snapshotFailed());
      return false;
    }

    // A sign-out during the request clears the cache that the reply refers to.
    const hasSignedOut =
      selectGymId(getState()) !== gymId ||
      getState().cache.snapshot !== cache.snapshot;
    if (hasSignedOut || (result && !dispatch(storeSnapshot(result)))) {
      return true;
    }
    dispatch(snapshotConfirmed(Date.now()));
    if (result || hasFailedStaffQuery(getState())) {
      dispatch(baseApi.util.invalidateTags([STAFF_DATA_TAG]));
    }
    await dispatch(removeIncludedOperations());
    return true;
  };
}
