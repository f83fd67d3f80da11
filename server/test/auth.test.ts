import { describe, expect, it } from 'vitest';
import { deleteExpiredCredentials } from '../src/auth/auth-sessions.js';
import { createApiClient } from './support/http-client.js';
import { runQuery } from './support/test-database.js';
import {
  createEmail,
  createTestGym,
  createUnconfiguredGym,
  login,
  PASSWORD,
  refreshTokens,
  signIn,
} from './support/test-gym.js';
import { startTestServer } from './support/test-server.js';

const DAY_MS = 86_400_000;
const server = await startTestServer();

describe('signing in', () => {
  it("returns the user and the user's gyms", async () => {
    const { email, userId, gymId } = await createTestGym(server);
    const { body } = await login(server, email);
    expect(body).toEqual({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      user: { id: userId, email, displayName: 'Dana Reyes' },
      gyms: [{ id: gymId, name: 'Harbor BJJ', role: 'owner' }],
    });
  });

  it('ignores the letter case of the email and spaces around it', async () => {
    const { email } = await createUnconfiguredGym(server);
    expect((await login(server, ` ${email.toUpperCase()} `)).status).toBe(200);
  });

  it('answers a wrong password and an unknown email alike', async () => {
    const { email } = await createUnconfiguredGym(server);
    const wrongPassword = await login(server, email, 'wrong password').expect(
      401,
    );
    const unknownEmail = await login(server, createEmail()).expect(401);
    expect(wrongPassword.body).toEqual(unknownEmail.body);
  });

  it('requires a gym to be selected before reading it', async () => {
    const { email, path } = await createUnconfiguredGym(server);
    const api = createApiClient(
      server.url,
      (await login(server, email)).body.accessToken,
    );
    expect((await api.get(`${path}/snapshot`)).body.code).toBe(
      'gym_not_selected',
    );
  });

  it('stores no token or password as plain text', async () => {
    const { accessToken, refreshToken } = await createUnconfiguredGym(server);
    const { rows } = await runQuery(
      server.database.url,
      'select * from auth_tokens, users',
    );
    expect(JSON.stringify(rows)).not.toMatch(
      new RegExp([accessToken, refreshToken, PASSWORD].join('|')),
    );
  });
});

describe('tokens', () => {
  it('refuses an expired access token', async () => {
    const { api, path } = await createUnconfiguredGym(server);
    server.clock.advance(DAY_MS);
    expect((await api.get(`${path}/snapshot`).expect(401)).body.code).toBe(
      'invalid_token',
    );
  });

  it('keeps the selected gym across a refresh', async () => {
    const { refreshToken, path } = await createUnconfiguredGym(server);
    const { body } = await refreshTokens(server, refreshToken);
    expect(
      (
        await createApiClient(server.url, body.accessToken).get(
          `${path}/snapshot`,
        )
      ).status,
    ).toBe(200);
  });

  it('accepts a refresh token again when the reply was lost', async () => {
    const { refreshToken } = await createUnconfiguredGym(server);
    await refreshTokens(server, refreshToken).expect(200);
    expect((await refreshTokens(server, refreshToken)).status).toBe(200);
  });

  it("keeps the client's new token when a delayed copy of the request arrives", async () => {
    const { refreshToken } = await createUnconfiguredGym(server);
    const { body } = await refreshTokens(server, refreshToken);
    await refreshTokens(server, refreshToken);
    expect((await refreshTokens(server, body.refreshToken)).status).toBe(200);
  });

  it('refuses a refresh token once its successor was used', async () => {
    const { refreshToken } = await createUnconfiguredGym(server);
    await refreshTokens(
      server,
      (await refreshTokens(server, refreshToken)).body.refreshToken,
    );
    expect(
      (await refreshTokens(server, refreshToken).expect(401)).body.code,
    ).toBe('invalid_refresh_token');
  });

  it('keeps a sign-in that is used every 89 days', async () => {
    const { refreshToken } = await createUnconfiguredGym(server);
    server.clock.advance(89 * DAY_MS);
    const { body } = await refreshTokens(server, refreshToken);
    server.clock.advance(89 * DAY_MS);
    expect((await refreshTokens(server, body.refreshToken)).status).toBe(200);
  });

  it('ends a sign-in that was unused for 90 days', async () => {
    const { refreshToken } = await createUnconfiguredGym(server);
    server.clock.advance(90 * DAY_MS);
    expect((await refreshTokens(server, refreshToken)).status).toBe(401);
  });

  it('deletes only expired sign-ins in the cleanup', async () => {
    const { email, userId } = await createUnconfiguredGym(server);
    server.clock.advance(91 * DAY_MS);
    await login(server, email);
    await deleteExpiredCredentials(
      server.context.database,
      server.clock.getNow(),
    );
    const { rows } = await runQuery(
      server.database.url,
      'select refreshed_at from auth_sessions where user_id = $1',
      [userId],
    );
    expect(rows).toEqual([{ refreshed_at: server.clock.getNow() }]);
  });

  it('refuses both tokens after logout', async () => {
    const { api, path, refreshToken } = await createUnconfiguredGym(server);
    await api.post('/auth/logout').expect(204);
    expect([
      (await api.get(`${path}/snapshot`)).status,
      (await refreshTokens(server, refreshToken)).status,
    ]).toEqual([401, 401]);
  });
});

describe('changing the password', () => {
  const change = { currentPassword: PASSWORD, newPassword: 'a new password' };

  it('replaces the old password', async () => {
    const { api, email } = await createUnconfiguredGym(server);
    await api.post('/auth/change-password', change).expect(204);
    expect([
      (await login(server, email)).status,
      (await login(server, email, change.newPassword)).status,
    ]).toEqual([401, 200]);
  });

  it('ends only the other sign-ins', async () => {
    const { api, email, gymId, refreshToken } =
      await createUnconfiguredGym(server);
    const otherDevice = await signIn(server, email, gymId);
    await api.post('/auth/change-password', change);
    expect([
      (await refreshTokens(server, refreshToken)).status,
      (await refreshTokens(server, otherDevice.refreshToken)).status,
    ]).toEqual([200, 401]);
  });

  it('answers a wrong current password with 403', async () => {
    const { api } = await createUnconfiguredGym(server);
    const { body } = await api
      .post('/auth/change-password', { ...change, currentPassword: 'wrong' })
      .expect(403);
    expect(body.code).toBe('wrong_password');
  });
});
