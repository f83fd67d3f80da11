import { describeEachBackend } from './backends';
import {
  buildRefusal,
  createHttp,
  expectFields,
  logIn,
  openGym,
} from './client';

describeEachBackend(getBackend => {
  describe('login', () => {
    it("gives tokens, the user and the account's gyms", async () => {
      const { login, gymId } = await logIn(getBackend());

      expectFields(login, 'LoginReply');
      expectFields(login.user, 'User');
      expect(login.gyms).toEqual([
        { id: gymId, name: expect.any(String), role: 'owner' },
      ]);
    });

    it('ignores the case of the email and spaces around it', async () => {
      const { credentials } = await getBackend().createGym();
      const email = ` ${credentials.email.toUpperCase()} `;

      const reply = await createHttp(getBackend()).post('/auth/login', {
        ...credentials,
        email,
      });

      expect(reply.status).toBe(200);
    });

    it.each([{ password: 'wrong password' }, { email: 'nobody@example.com' }])(
      'refuses %j',
      async overrides => {
        const { credentials } = await getBackend().createGym();

        const reply = await createHttp(getBackend()).post('/auth/login', {
          ...credentials,
          ...overrides,
        });

        expect(reply).toMatchObject(buildRefusal(401, 'invalid_credentials'));
      },
    );
  });

  describe('select-gym', () => {
    it('gives the gym and the device', async () => {
      const client = await logIn(getBackend());

      const { data } = await client.selectGym();

      expectFields(data.gym, 'GymMembership');
      expectFields(data.device, 'Device');
    });

    it('keeps the name of a known device', async () => {
      const client = await openGym(getBackend());

      const { data } = await client.selectGym({ deviceName: 'iPad' });

      expect(data.device.name).toBe('Door');
    });

    it("refuses another account's gym", async () => {
      const client = await logIn(getBackend());
      const { gymId } = await getBackend().createGym();

      expect(await client.selectGym({ gymId })).toMatchObject(
        buildRefusal(403, 'not_a_member'),
      );
    });

    it('is required before a gym route', async () => {
      const client = await logIn(getBackend());

      expect(await client.getSnapshot()).toMatchObject(
        buildRefusal(403, 'gym_not_selected'),
      );
    });
  });

  describe('refresh', () => {
    it('gives an access token for the selected gym', async () => {
      const client = await openGym(getBackend());

      const { data } = await client.refresh(client.login.refreshToken);

      const reply = await client.getSnapshot({
        Authorization: `Bearer ${data.accessToken}`,
      });
      expect(reply.status).toBe(200);
    });

    it('accepts the previous token while its successor is unused', async () => {
      const client = await openGym(getBackend());
      await client.refresh(client.login.refreshToken);

      expect((await client.refresh(client.login.refreshToken)).status).toBe(
        200,
      );
    });

    it('refuses the previous token once its successor is used', async () => {
      const client = await openGym(getBackend());
      const { data } = await client.refresh(client.login.refreshToken);
      await client.refresh(data.refreshToken);

      expect(await client.refresh(client.login.refreshToken)).toMatchObject(
        buildRefusal(401, 'invalid_refresh_token'),
      );
    });
  });

  it('logout ends both tokens', async () => {
    const client = await openGym(getBackend());

    const reply = await client.http.post('/auth/logout');

    expect(reply.status).toBe(204);
    expect(await client.getSnapshot()).toMatchObject(
      buildRefusal(401, 'invalid_token'),
    );
    expect(await client.refresh(client.login.refreshToken)).toMatchObject(
      buildRefusal(401, 'invalid_refresh_token'),
    );
  });
});
