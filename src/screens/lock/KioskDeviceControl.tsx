import { useEffect, type ReactElement } from 'react';
import { BackHandler, Platform, StatusBar } from 'react-native';
import { useStore } from 'react-redux';
import { useAdapters } from '../../hooks/useAdapters';
import { useStoreSelector } from '../../redux/hooks';
import {
  selectAuthStatus,
  selectIsKioskShown,
  selectStaffPinHash,
} from '../../redux/selectors';
import type { StoreState } from '../../redux/types';
import { startProvisionedLockTask } from '../../services/lock/lock-task';
import { reportError } from '../../services/report-error';

/**
 * Keeps the screen on and, on the kiosk, the system out of reach. Render it
 * before the navigator: Android calls the first registered back handler last.
 */
export function KioskDeviceControl(): ReactElement {
  const { keepAwake, singleAppLock, appLifecycle } = useAdapters();
  const store = useStore<StoreState>();
  const isKioskShown = useStoreSelector(selectIsKioskShown);
  // Without a PIN, staff could not stop lock task mode while offline.
  const hasPin = useStoreSelector(state => selectStaffPinHash(state) !== null);

  // The system resets these settings while the app is in the background.
  useEffect(() => {
    function applyDeviceSettings(): void {
      keepAwake.activate();
      if (singleAppLock.platform !== 'android') {
        return;
      }
      singleAppLock.setNavigationBarHidden(isKioskShown);
      if (isKioskShown && hasPin) {
        startProvisionedLockTask(singleAppLock).catch(error =>
          reportError('Starting lock task mode failed', error),
        );
      }
    }
    applyDeviceSettings();
    return appLifecycle.subscribeToForeground(applyDeviceSettings);
  }, [keepAwake, singleAppLock, appLifecycle, isKioskShown, hasPin]);

  // A back press that no screen has handled would close the app.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => selectAuthStatus(store.getState()) === 'signedIn',
    );
    return () => subscription.remove();
  }, [store]);

  return <StatusBar hidden={isKioskShown} />;
}
