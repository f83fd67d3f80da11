import { expect, type Page } from '@playwright/test';
import type { GymClient } from '../../dev/server/gym-client';
import type { DeviceList } from '../../src/types/api';
import { enterPin } from './actions';

export async function enterWrongPins(page: Page, count: number): Promise<void> {
  for (let index = 0; index < count; index += 1) {
    await enterPin(page, '9999');
    await expect(page.getByText(/Wrong PIN|Too many tries/)).toBeVisible();
  }
}

export async function fillNewPin(
  page: Page,
  ownerPassword: string,
  pin: string,
): Promise<void> {
  await page.getByLabel("Owner's password").fill(ownerPassword);
  await page.getByRole('dialog').getByLabel('Staff PIN').fill(pin);
  await page.getByLabel('Repeat the PIN').fill(pin);
}

/** Ends the session of every browser that is signed in to `gym`. */
export async function revokeAllDevices(gym: GymClient): Promise<void> {
  const { devices } = await gym.sendGymRequest<DeviceList>('GET', '/devices');
  const browsers = devices.filter(({ name }) => name === 'Browser preview');
  for (const { deviceId } of browsers) {
    await gym.sendGymRequest('POST', `/devices/${deviceId}/revoke`, {
      password: gym.owner.password,
    });
  }
}
