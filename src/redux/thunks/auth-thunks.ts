import { SIGN_OUT_SYNC_TIMEOUT_MS } from '../../constants/sync';
import {
  NOT_A_MEMBER_FAILURE,
  rethrowUnlessApiFailure,
} from '../../services/api/api-failure';
import { baseApi } from '../../services/api/base-api';
import {
  type Account,
  loadAccount,
  removeAccount,
  saveAccount,
} from '../../services/auth/account-store';
import {
  createLogoutRequest,
  requestGymSelection,
  requestLogin,
} from '../../services/auth/auth-requests';
import { isAcknowledged } from '../../services/sync/operation';
import { loadQueue } from '../../services/sync/operation-store';
import type { GymMembership, LoginReply, LoginRequest } from '../../types/api';
import { removeUnreadableCopies } from '../persistence';
import { selectGymId, selectIsOffline, selectOperations } from '../selectors';
import { signedIn, signedOut } from '../slices/auth-slice';
import { cacheCleared } from '../slices/cache-slice';
import { updatePreferences } from '../slices/preferences-slice';
import { queueLoaded } from '../slices/queue-slice';
import type { StoreThunk } from '../types';
import { removeOperations } from './queue-thunks';

// The sign-in thunks reject with an ApiFailure.

function openAccount(account: Account): StoreThunk {
  return (dispatch, getState, { adapters }) => {
    const { gymId } = account;
    if (getState().cache.snapshot?.gym.id !== gymId) {
      dispatch(cacheCleared());
    }
    if (selectGymId(getState()) !== gymId) {
      dispatch(queueLoaded(loadQueue(adapters.storage.queue, gymId)));
    }
    dispatch(signedIn(account));
  };
}

function closeAccount(): StoreThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStore, flushPersistedState }) => {
    dispatch(signedOut());
    dispatch(cacheCleared());
    dispatch(baseApi.util.resetApiState());
    await Promise.all([tokenStore.save(null), flushPersistedState()]);
  };
}

/** Reads only local stores, so it never waits for the network or the secure store. */
export function restoreSession(): StoreThunk {
  return (dispatch, _getState, { adapters }) => {
    const account = loadAccount(adapters.storage.device);
    if (account) {
      dispatch(openAccount(account));
    } else {
      // This also clears tokens from an earlier installation: the iOS keychain outlives an uninstall.
      void dispatch(closeAccount());
    }
  };
}

function startSession(
  login: LoginReply,
  gymId: string,
): StoreThunk<Promise<void>> {
  return async (dispatch, getState, { adapters, httpClient, tokenStore }) => {
    const { accessToken, refreshToken, user, gyms } = login;
    const gym = gyms.find(({ id }) => id === gymId);
    if (!gym) {
      throw NOT_A_MEMBER_FAILURE;
    }

    const deviceId = await adapters.deviceInfo.getDeviceId();
    const deviceName =
      getState().preferences.deviceName ??
      (await adapters.deviceInfo.getDeviceName());
    const registeredName = await requestGymSelection(httpClient, accessToken, {
      gymId,
      deviceId,
      deviceName,
    });
    if (registeredName !== deviceName) {
      dispatch(updatePreferences({ deviceName: registeredName }));
    }

    const account: Account = {
      user,
      gymId,
      gymName: gym.name,
      role: gym.role,
      deviceId,
    };
    await tokenStore.save({ accessToken, refreshToken });
    saveAccount(adapters.storage.device, account);
    dispatch(openAccount(account));
  };
}

/** Resolves to the account's gyms. The device is signed in after `signInToGym`. */
export function signIn(
  credentials: LoginRequest,
): StoreThunk<Promise<GymMembership[]>> {
  return async (_dispatch, _getState, context) => {
    const login = await requestLogin(context.httpClient, credentials);
    context.pendingLogin = login;
    return login.gyms;
  };
}

/** Resolves after the first snapshot request, also when that failed. */
export function signInToGym(gymId: string): StoreThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    if (!context.pendingLogin) {
      throw new Error('signInToGym requires a preceding signIn');
    }
    await dispatch(startSession(context.pendingLogin, gymId));
    context.pendingLogin = null;
    await context.syncLoop.refreshSnapshot();
    void context.syncLoop.sendOperationsNow();
  };
}

/** Replaces the session for the same gym, and keeps the cache and the queue. */
export function signInAgain(
  credentials: LoginRequest,
): StoreThunk<Promise<void>> {
  return async (dispatch, getState, { httpClient, syncLoop }) => {
    const gymId = selectGymId(getState());
    if (gymId === null) {
      throw new Error('signInAgain requires a signed-in account');
    }
    const login = await requestLogin(httpClient, credentials);
    await dispatch(startSession(login, gymId));
    void syncLoop.sync();
  };
}

async function waitWithTimeout(
  task: Promise<void>,
  timeoutMs: number,
): Promise<void> {
  await new Promise<void>((resolve, reject) => {
    const timer = setTimeout(resolve, timeoutMs);
    task.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Tries to send the queue first. Unsent operations stay stored under their gym. */
export function signOut(): StoreThunk<Promise<void>> {
  return async (
    dispatch,
    getState,
    { adapters, authorizedClient, syncLoop },
  ) => {
    await waitWithTimeout(
      syncLoop.sendOperationsNow(),
      SIGN_OUT_SYNC_TIMEOUT_MS,
    );
    // Sign-out also works offline: the server then expires the unused session.
    if (!selectIsOffline(getState())) {
      await authorizedClient
        .send(createLogoutRequest)
        .catch(rethrowUnlessApiFailure);
    }

    removeAccount(adapters.storage.device);
    removeUnreadableCopies(adapters.storage.cache);
    dispatch(
      removeOperations(selectOperations(getState()).filter(isAcknowledged)),
    );
    await dispatch(closeAccount());
  };
}
