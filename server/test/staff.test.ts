import { describe, expect, it } from 'vitest';
import {
  createTestGym,
  createUnconfiguredGym,
  login,
  PASSWORD,
  type TestGym,
} from './support/test-gym.js';
import { startTestServer } from './support/test-server.js';

const NEW_PASSWORD = 'a new password';
const server = await startTestServer();

function addStaffMember(gym: TestGym, overrides: object) {
  return gym.api.post(`${gym.path}/staff`, gym.buildStaffMember(overrides));
}

function resetPassword(gym: TestGym, userId: string) {
  return gym.api.post(`${gym.path}/staff/${userId}/reset-password`, {
    newPassword: NEW_PASSWORD,
    password: PASSWORD,
  });
}

function removeStaffMember(gym: TestGym, userId: string) {
  return gym.api.post(`${gym.path}/staff/${userId}/remove`, {
    password: PASSWORD,
  });
}

describe('staff', () => {
  it('lists owners before instructors', async () => {
    const gym = await createTestGym(server);
    await addStaffMember(gym, { displayName: 'Alex Chen' });
    expect((await gym.api.get(`${gym.path}/staff`)).body.staff).toMatchObject([
      { displayName: 'Dana Reyes', role: 'owner' },
      { displayName: 'Alex Chen', role: 'instructor', canResetPassword: true },
    ]);
  });

  it('refuses to add a member twice', async () => {
    const gym = await createTestGym(server);
    expect((await addStaffMember(gym, { email: gym.email })).body.code).toBe(
      'already_a_member',
    );
  });

  it("resets an instructor's password", async () => {
    const gym = await createTestGym(server);
    const { userId, email } = await gym.addInstructor();
    await resetPassword(gym, userId).expect(204);
    expect((await login(server, email, NEW_PASSWORD)).status).toBe(200);
  });

  it('signs an instructor out when the password is reset', async () => {
    const gym = await createTestGym(server);
    const { userId, api } = await gym.addInstructor();
    await resetPassword(gym, userId);
    expect((await api.get(`${gym.path}/snapshot`)).status).toBe(401);
  });

  it('lists no gym for a removed instructor', async () => {
    const gym = await createTestGym(server);
    const { userId, email } = await gym.addInstructor();
    await removeStaffMember(gym, userId).expect(204);
    expect((await login(server, email)).body.gyms).toEqual([]);
  });

  it('adds a removed instructor again with a new password', async () => {
    const gym = await createTestGym(server);
    const { userId, email } = await gym.addInstructor();
    await removeStaffMember(gym, userId);
    await addStaffMember(gym, { email, accountPassword: NEW_PASSWORD }).expect(
      201,
    );
    expect((await login(server, email, NEW_PASSWORD)).body.gyms).toHaveLength(
      1,
    );
  });

  it('keeps the last owner', async () => {
    const gym = await createTestGym(server);
    expect((await removeStaffMember(gym, gym.userId)).body.code).toBe(
      'last_owner',
    );
  });
});

describe('an account that belongs to another gym', () => {
  it('joins with its current password', async () => {
    const [gym, otherGym] = [
      await createTestGym(server),
      await createUnconfiguredGym(server),
    ];
    await addStaffMember(gym, { email: otherGym.email }).expect(201);
    expect((await login(server, otherGym.email)).body.gyms).toMatchObject([
      { role: 'instructor' },
      { role: 'owner' },
    ]);
  });

  it('cannot be given a password by adding it', async () => {
    const [gym, otherGym] = [
      await createTestGym(server),
      await createUnconfiguredGym(server),
    ];
    const { body } = await addStaffMember(gym, {
      email: otherGym.email,
      accountPassword: NEW_PASSWORD,
    });
    expect([
      body.code,
      (await login(server, otherGym.email, NEW_PASSWORD)).status,
    ]).toEqual(['account_exists', 401]);
  });

  it('cannot have its password reset', async () => {
    const [gym, otherGym] = [
      await createTestGym(server),
      await createUnconfiguredGym(server),
    ];
    await addStaffMember(gym, { email: otherGym.email });
    expect((await resetPassword(gym, otherGym.userId)).body.code).toBe(
      'account_shared',
    );
  });

  it("cannot join while the other gym's owner knows its password", async () => {
    const [gym, otherGym] = [
      await createTestGym(server),
      await createTestGym(server),
    ];
    const { email } = await otherGym.addInstructor();
    expect((await addStaffMember(gym, { email })).body.code).toBe(
      'password_set_by_another_gym',
    );
  });

  it('joins after the instructor changes the password', async () => {
    const [gym, otherGym] = [
      await createTestGym(server),
      await createTestGym(server),
    ];
    const { email, api } = await otherGym.addInstructor();
    await api.post('/auth/change-password', {
      currentPassword: PASSWORD,
      newPassword: NEW_PASSWORD,
    });
    expect(
      (await addStaffMember(gym, { email, accountPassword: NEW_PASSWORD }))
        .status,
    ).toBe(201);
  });
});
