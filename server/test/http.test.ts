import { describe, expect, it } from 'vitest';
import { createApiClient } from './support/http-client.js';
import { runQuery } from './support/test-database.js';
import { createTestGym, PASSWORD, STAFF_PIN } from './support/test-gym.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();
const configuredServer = await startTestServer({
  CORS_ORIGINS: 'https://preview.example.com',
  STATEMENT_TIMEOUT_MS: '4000',
});
const api = createApiClient(server.url);

describe('HTTP defaults', () => {
  it('sends security headers and forbids caching', async () => {
    expect((await api.get('/health').expect(200)).headers).toMatchObject({
      'strict-transport-security': expect.any(String),
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  });

  it('allows no origin by default', async () => {
    const { headers } = await api
      .get('/health')
      .set('Origin', 'https://preview.example.com');
    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });

  it.each([
    ['https://preview.example.com', 'https://preview.example.com'],
    ['https://other.example.com', undefined],
  ])(
    'with CORS_ORIGINS set, answers %s with %s',
    async (origin, expectedHeader) => {
      const { headers } = await createApiClient(configuredServer.url)
        .get('/health')
        .set('Origin', origin);
      expect(headers['access-control-allow-origin']).toBe(expectedHeader);
    },
  );

  it('answers an unknown route with an API error', async () => {
    expect((await api.get('/unknown').expect(404)).body.code).toBe('not_found');
  });

  it('answers invalid percent-encoding with 400', async () => {
    expect(
      (await api.get('/gyms/%E0%A4%A/snapshot').expect(400)).body.code,
    ).toBe('invalid_input');
  });

  it.each([
    ['Content-Encoding', 'gzip'],
    ['Content-Encoding', 'unknown'],
    ['Content-Type', 'application/json; charset=unknown'],
    ['Content-Type', 'text/plain'],
  ])(
    'answers a body that does not match %s: %s with 400',
    async (header, value) => {
      const { body } = await api
        .post('/auth/login')
        .type('json')
        .set(header, value)
        .send('{}')
        .expect(400);
      expect(Object.keys(body.fieldErrors)).toEqual(['body']);
    },
  );

  it('sets the statement timeout on its connections', async () => {
    const { rows } = await configuredServer.context.database.$client.query(
      'show statement_timeout',
    );
    expect(rows).toEqual([{ statement_timeout: '4s' }]);
  });
});

describe('logs', () => {
  it('hold no password, PIN, token, email or student name', async () => {
    const gym = await createTestGym(server);
    await gym.checkIn(
      (await gym.addStudent({ displayName: 'Priya Raman' })).id,
    );
    await api
      .post('/auth/login')
      .type('json')
      .send(`{"password":"${PASSWORD}"`)
      .expect(400);
    await api.get(`/health?token=${gym.accessToken}`);
    const secrets = [
      PASSWORD,
      `"${STAFF_PIN}"`,
      gym.accessToken,
      gym.refreshToken,
      gym.email,
      'Priya',
    ];
    expect(server.logLines.join('')).toContain('/checkins');
    expect(
      secrets.filter(secret => server.logLines.join('').includes(secret)),
    ).toEqual([]);
  });

  it('name the constraint of a failed query, and none of its values', async () => {
    const gym = await createTestGym(server);
    await runQuery(
      server.database.url,
      "alter table students add constraint injected_fault check (display_name <> 'Noor Haddad')",
    );
    const { text } = await gym.api
      .post(
        `${gym.path}/students`,
        gym.buildStudent({ displayName: 'Noor Haddad' }),
      )
      .expect(500);
    expect(server.logLines.join('')).toContain('injected_fault');
    expect(server.logLines.join('') + text).not.toContain('Noor');
  });
});
