import { describe, expect, it } from 'vitest';
import {
  createTestGym,
  PASSWORD,
  signIn,
  type TestGym,
} from './support/test-gym.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();

async function listDevices(gym: TestGym) {
  return (await gym.api.get(`${gym.path}/devices`).expect(200)).body.devices;
}

async function createGymWithRevokedDevice() {
  const gym = await createTestGym(server);
  const device = await signIn(server, gym.email, gym.gymId, 'side/door 2');
  await gym.api
    .post(`${gym.path}/devices/${encodeURIComponent(device.deviceId)}/revoke`, {
      password: PASSWORD,
    })
    .expect(204);
  return { gym, device };
}

describe('devices', () => {
  it('records when a device was last seen', async () => {
    const gym = await createTestGym(server);
    server.clock.advance(120_000);
    expect(await listDevices(gym)).toMatchObject([
      { lastSeen: server.clock.getNow().toISOString() },
    ]);
  });

  it("lets an instructor's device rename itself", async () => {
    const gym = await createTestGym(server);
    const { api, deviceId } = await gym.addInstructor();
    await api
      .patch(`${gym.path}/devices/${deviceId}`, { name: 'Mat 2' })
      .expect(200);
    expect(await listDevices(gym)).toContainEqual(
      expect.objectContaining({ deviceId, name: 'Mat 2' }),
    );
  });

  it('keeps a chosen name across sign-ins', async () => {
    const gym = await createTestGym(server);
    await gym.api.patch(`${gym.path}/devices/${gym.deviceId}`, {
      name: 'Lobby',
    });
    await signIn(server, gym.email, gym.gymId, gym.deviceId);
    expect(await listDevices(gym)).toMatchObject([{ name: 'Lobby' }]);
  });
});

describe('a revoked device', () => {
  it('leaves the list', async () => {
    const { gym } = await createGymWithRevokedDevice();
    expect(await listDevices(gym)).toMatchObject([{ deviceId: gym.deviceId }]);
  });

  it('cannot refresh its tokens', async () => {
    const { device } = await createGymWithRevokedDevice();
    expect(
      (
        await device.api.post('/auth/refresh', {
          refreshToken: device.refreshToken,
        })
      ).status,
    ).toBe(401);
  });

  it('works again after a new sign-in, but not with its old token', async () => {
    const { gym, device } = await createGymWithRevokedDevice();
    const { api } = await signIn(server, gym.email, gym.gymId, device.deviceId);
    const snapshotPath = `${gym.path}/snapshot`;
    expect([
      (await api.get(snapshotPath)).status,
      (await device.api.get(snapshotPath)).status,
    ]).toEqual([200, 403]);
  });
});
