import type { Adapters } from '../../../src/adapters/types';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserGradient } from './BrowserGradient';
import { appLifecycle, connectivity, deviceInfo, localization } from './device';
import { createFakePushGateway } from './fake-push-gateway';
import { filePicker, fileSharer } from './files';
import { singleAppLock } from './single-app-lock';
import { secureStore, storage } from './storage';

export const browserAdapters: Adapters = {
  apiBaseUrl: `${window.location.origin}/api`,
  storage,
  secureStore,
  connectivity,
  appLifecycle,
  deviceInfo,
  localization,
  // The preview has no display timeout to suspend and no splash screen to hide.
  keepAwake: { activate: () => {} },
  splashScreen: { hide: async () => {} },
  singleAppLock,
  filePicker,
  fileSharer,
  pushGateway: createFakePushGateway(window),
  hasNativeAnimationDriver: false,
  Gradient: BrowserGradient,
  DateTimePicker: BrowserDateTimePicker,
};
