import { version } from '../../../package.json';
import type {
  AppLifecycle,
  Connectivity,
  DeviceInfo,
  Localization,
} from '../../../src/adapters/types';
import { systemStore } from './storage';

const DEVICE_ID_KEY = 'deviceId';

export const connectivity: Connectivity = {
  subscribe(listener) {
    const reportLinkState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportLinkState);
    window.addEventListener('offline', reportLinkState);
    // NetInfo also reports the current state to each new subscriber.
    reportLinkState();
    return () => {
      window.removeEventListener('online', reportLinkState);
      window.removeEventListener('offline', reportLinkState);
    };
  },
};

export const appLifecycle: AppLifecycle = {
  subscribeToForeground(listener) {
    const handleVisibilityChange = (): void => {
      if (document.visibilityState === 'visible') {
        listener();
      }
    };
    document.addEventListener('visibilitychange', handleVisibilityChange);
    return () =>
      document.removeEventListener('visibilitychange', handleVisibilityChange);
  },
};

export const deviceInfo: DeviceInfo = {
  async getDeviceId() {
    const deviceId =
      systemStore.getString(DEVICE_ID_KEY) ?? crypto.randomUUID();
    systemStore.set(DEVICE_ID_KEY, deviceId);
    return deviceId;
  },
  getDeviceName: async () => 'Browser preview',
  getAppVersion: () => version,
};

export const localization: Localization = {
  getLanguageTags: () => [...navigator.languages],
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  uses24HourClock: () =>
    !Intl.DateTimeFormat(navigator.language, {
      hour: 'numeric',
    }).resolvedOptions().hour12,
};
