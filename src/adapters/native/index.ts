import type { Adapters } from '../types';
import { getApiBaseUrl } from './api-base-url';
import { appLifecycle } from './app-lifecycle';
import { createConnectivity } from './connectivity';
import { DateTimePicker } from './DateTimePicker';
import { deviceInfo } from './device-info';
import { filePicker } from './file-picker';
import { fileSharer } from './file-sharer';
import { Gradient } from './Gradient';
import { keepAwake } from './keep-awake';
import { openKeyValueStore } from './key-value-store';
import { localization } from './localization';
import { createSecureStore } from './secure-store';
import { singleAppLock } from './single-app-lock';
import { splashScreen } from './splash-screen';

export const nativeAdapters: Adapters = {
  apiBaseUrl: getApiBaseUrl(),
  storage: {
    cache: openKeyValueStore('cache'),
    queue: openKeyValueStore('queue'),
    device: openKeyValueStore('device'),
  },
  secureStore: createSecureStore(openKeyValueStore('installation')),
  connectivity: createConnectivity(),
  appLifecycle,
  deviceInfo,
  localization,
  keepAwake,
  splashScreen,
  singleAppLock,
  filePicker,
  fileSharer,
  hasNativeAnimationDriver: true,
  Gradient,
  DateTimePicker,
};
