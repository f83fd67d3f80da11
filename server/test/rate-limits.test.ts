import { describe, expect, it } from 'vitest';
import { runConcurrently } from './support/concurrency.js';
import {
  createEmail,
  createTestGym,
  createUnconfiguredGym,
  login,
  PASSWORD,
} from './support/test-gym.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer({ TRUSTED_PROXIES: 'loopback' });
const serverWithoutProxy = await startTestServer();

function loginFrom(
  address: string,
  email: string,
  password = 'wrong password',
  target = server,
) {
  return login(target, email, password).set('X-Forwarded-For', address);
}

describe('sign-in attempts', () => {
  it('refuses even the right password after 10 failures, and says when to retry', async () => {
    const { email } = await createUnconfiguredGym(server);
    await runConcurrently(10, () => loginFrom('192.0.2.1', email));
    const { body, headers } = await loginFrom(
      '192.0.2.1',
      email,
      PASSWORD,
    ).expect(429);
    expect(body).toMatchObject({
      code: 'rate_limited',
      details: { retryAfterSeconds: Number(headers['retry-after']) },
    });
  });

  it('does not count successful attempts', async () => {
    const { email } = await createUnconfiguredGym(server);
    await runConcurrently(10, () => loginFrom('192.0.2.2', email, PASSWORD));
    expect((await loginFrom('192.0.2.2', email, PASSWORD)).status).toBe(200);
  });

  it('lets the user in from another address while one address keeps guessing', async () => {
    const { email } = await createUnconfiguredGym(server);
    await runConcurrently(110, () => loginFrom('192.0.2.3', email));
    expect((await loginFrom('192.0.2.4', email, PASSWORD)).status).toBe(200);
  });

  it('limits one address that tries many emails', async () => {
    await runConcurrently(100, () => loginFrom('192.0.2.5', createEmail()));
    expect((await loginFrom('192.0.2.5', createEmail())).status).toBe(429);
  });

  it('leaves a signed-in kiosk working while many addresses guess its password', async () => {
    const gym = await createTestGym(server);
    await runConcurrently(100, index =>
      loginFrom(`198.51.100.${index}`, gym.email),
    );
    await loginFrom('192.0.2.6', gym.email).expect(429);
    const responses = [
      await gym.api.post(
        '/checkins',
        gym.buildCheckIn((await gym.addStudent()).id),
      ),
      await gym.api.post('/auth/refresh', { refreshToken: gym.refreshToken }),
      await gym.api.put(`${gym.path}/pin`, {
        staffPin: '1357',
        password: PASSWORD,
      }),
    ];
    expect(responses.map(response => response.status)).toEqual([201, 200, 200]);
  });

  it('ignores X-Forwarded-For unless a proxy is configured', async () => {
    const email = createEmail();
    await runConcurrently(10, index =>
      loginFrom(
        `192.0.2.${index}`,
        email,
        'wrong password',
        serverWithoutProxy,
      ),
    );
    expect(
      (
        await loginFrom(
          '192.0.2.99',
          email,
          'wrong password',
          serverWithoutProxy,
        )
      ).status,
    ).toBe(429);
  });
});

describe('password re-entry', () => {
  it('is refused after 10 failures', async () => {
    const { api, path } = await createTestGym(server);
    await runConcurrently(10, () =>
      api.put(`${path}/pin`, { staffPin: '1357', password: 'wrong password' }),
    );
    expect(
      (await api.put(`${path}/pin`, { staffPin: '1357', password: PASSWORD }))
        .status,
    ).toBe(429);
  });
});
