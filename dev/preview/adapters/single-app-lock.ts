import type { SingleAppLock } from '../../../src/adapters/types';
import { systemStore } from './storage';

const LOCK_STATE_KEY = 'lockState';
const PROVISIONED_KEY = 'isProvisioned';

function isProvisioned(): boolean {
  return systemStore.getString(PROVISIONED_KEY) === 'true';
}

/**
 * Acts as Android under an Android user agent, and as iOS otherwise. The localStorage keys
 * `system/lockState` and `system/isProvisioned` stand in for the system's settings.
 */
export const singleAppLock: SingleAppLock = {
  platform: navigator.userAgent.includes('Android') ? 'android' : 'ios',
  async getState() {
    const state = systemStore.getString(LOCK_STATE_KEY);
    return state === 'pinned' || state === 'locked' ? state : 'unlocked';
  },
  isProvisioned: async () => isProvisioned(),
  start: async () =>
    systemStore.set(LOCK_STATE_KEY, isProvisioned() ? 'locked' : 'pinned'),
  stop: async () => systemStore.remove(LOCK_STATE_KEY),
  setNavigationBarHidden: () => {},
};
