import type { SingleAppLock } from '../../adapters/types';

/** Does nothing on a device that is not provisioned, where Android would prompt for screen pinning. */
export async function startProvisionedLockTask(
  singleAppLock: SingleAppLock,
): Promise<void> {
  if (
    (await singleAppLock.isProvisioned()) &&
    (await singleAppLock.getState()) !== 'locked'
  ) {
    await singleAppLock.start();
  }
}

/** Does nothing on iOS, where an app cannot end Guided Access. */
export async function stopLockTask(
  singleAppLock: SingleAppLock,
): Promise<void> {
  if (
    singleAppLock.platform === 'android' &&
    (await singleAppLock.getState()) !== 'unlocked'
  ) {
    await singleAppLock.stop();
  }
}
