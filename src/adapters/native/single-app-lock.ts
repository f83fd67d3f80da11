import { Platform } from 'react-native';
import NativeSingleAppLock from '../../../modules/single-app-lock/src/NativeSingleAppLock';
import type { SingleAppLock } from '../types';

export const singleAppLock: SingleAppLock = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  getState: () => NativeSingleAppLock.getState(),
  isProvisioned: () => NativeSingleAppLock.isProvisioned(),
  start: () => NativeSingleAppLock.start(),
  stop: () => NativeSingleAppLock.stop(),
  setNavigationBarHidden: isHidden =>
    NativeSingleAppLock.setNavigationBarHidden(isHidden),
};
