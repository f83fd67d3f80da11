import { rethrowUnlessApiFailure } from '../../services/api/api-failure';
import { saveAccount } from '../../services/auth/account-store';
import { createSelectGymRequest } from '../../services/auth/auth-requests';
import { accountUpdated, staffAreaLocked } from '../slices/auth-slice';
import {
  type Preferences,
  preferencesUpdated,
} from '../slices/preferences-slice';
import type { StoreThunk } from '../types';

/** Locks the staff area and syncs, so that the kiosk shows the latest changes. */
export function lockStaffArea(): StoreThunk {
  return (dispatch, getState, { syncLoop }) => {
    if (getState().auth.isStaffUnlocked) {
      dispatch(staffAreaLocked());
      void syncLoop.sync();
    }
  };
}

/** A changed `deviceName` reaches the server with the next successful snapshot refresh. */
export function updatePreferences(changes: Partial<Preferences>): StoreThunk {
  return (dispatch, _getState, { syncLoop }) => {
    dispatch(preferencesUpdated(changes));
    if (changes.deviceName !== undefined) {
      void syncLoop.refreshSnapshot();
    }
  };
}

export function resolveDeviceName(): StoreThunk<Promise<string>> {
  return async (_dispatch, getState, { adapters }) =>
    getState().preferences.deviceName ?? adapters.deviceInfo.getDeviceName();
}

/** Sends the device name when it differs from the one that the server has. */
export function registerDeviceName(): StoreThunk<Promise<void>> {
  return async (dispatch, getState, { adapters, apiClient }) => {
    const deviceName = await dispatch(resolveDeviceName());
    const { account } = getState().auth;
    if (!account || account.registeredDeviceName === deviceName) {
      return;
    }

    const { gymId, deviceId } = account;
    try {
      await apiClient.send(() =>
        createSelectGymRequest({ gymId, deviceId, deviceName }),
      );
    } catch (error) {
      rethrowUnlessApiFailure(error);
      // The names still differ, so the next refresh repeats the request.
      return;
    }
    if (getState().auth.account === account) {
      const updatedAccount = { ...account, registeredDeviceName: deviceName };
      saveAccount(adapters.storage.device, updatedAccount);
      dispatch(accountUpdated(updatedAccount));
    }
  };
}
