import { buildStudent } from '../../test/builders';
import {
  advanceTime,
  captureWarnings,
  createGymServer,
  ERIN,
  installFakeClock,
  JOAO,
  listRequests,
  startKiosk,
  type Kiosk,
} from '../../test/kiosk-fixture';
import { buildErrorReply, TEST_CREDENTIALS } from '../../test/server';
import { requestSync, signInAgain } from './actions';
import {
  selectAuthStatus,
  selectHasSnapshot,
  selectIsSignInRequired,
  selectSetAsideOperations,
} from './selectors';

installFakeClock();

function isSignInRequired(kiosk: Kiosk) {
  return selectIsSignInRequired(kiosk.getState());
}

describe('an expired access token', () => {
  it('is refreshed, and the check-in is sent at once', async () => {
    const kiosk = await startKiosk();
    kiosk.server.expireAccessTokens();

    kiosk.checkIn(ERIN);
    await advanceTime();

    expect(kiosk.server.listActiveCheckIns()).toHaveLength(1);
  });

  it('is refreshed once for concurrent requests', async () => {
    const kiosk = await startKiosk();
    await advanceTime(29_900);
    kiosk.network.latencyMs = 500;
    kiosk.server.expireAccessTokens();

    kiosk.checkIn(ERIN);
    await advanceTime(5000);

    expect(listRequests(kiosk.server, '/auth/refresh')).toHaveLength(1);
  });

  it('is refreshed again after the reply to the refresh is lost', async () => {
    const kiosk = await startKiosk();
    kiosk.server.expireAccessTokens();
    kiosk.network.losesReply = request => request.path === '/auth/refresh';
    kiosk.checkIn(ERIN);
    await advanceTime();

    kiosk.network.losesReply = null;
    await advanceTime(2000);

    expect(kiosk.server.listActiveCheckIns()).toHaveLength(1);
  });

  it('leaves a session that survives a restart after several refreshes', async () => {
    const kiosk = await startKiosk();
    for (let count = 0; count < 3; count += 1) {
      kiosk.server.expireAccessTokens();
      await kiosk.dispatch(requestSync());
    }
    kiosk.server.expireAccessTokens();

    await kiosk.restart();

    expect(isSignInRequired(kiosk)).toBe(false);
  });

  it.each([
    ['500', buildErrorReply(500, 'internal_error')],
    ['429', buildErrorReply(429, 'rate_limited')],
    [
      "a proxy's 401",
      { status: 401, headers: { 'content-type': 'text/html' }, body: '<html>' },
    ],
  ])(
    'does not end the session when the refresh gets %s',
    async (_title, reply) => {
      const kiosk = await startKiosk();
      kiosk.server.expireAccessTokens();
      kiosk.network.interceptRequest = request =>
        request.path === '/auth/refresh' ? reply : undefined;

      await kiosk.dispatch(requestSync());

      expect(isSignInRequired(kiosk)).toBe(false);
    },
  );
});

describe.each<[string, (kiosk: Kiosk) => void]>([
  ['the refresh is refused', ({ server }) => server.expireSessions()],
  ['the device is revoked', ({ server }) => server.revokeDevices()],
  [
    'the account leaves the gym',
    ({ server }) => {
      server.account.rolesByGymId = {};
    },
  ],
  [
    'the refresh gets 400',
    ({ server, network }) => {
      server.expireAccessTokens();
      network.interceptRequest = request =>
        request.path === '/auth/refresh'
          ? buildErrorReply(400, 'invalid_input')
          : undefined;
    },
  ],
])('when %s', (_title, endSession) => {
  async function startKioskWithEndedSession() {
    const kiosk = await startKiosk();
    endSession(kiosk);
    kiosk.checkIn(ERIN);
    await advanceTime();
    return kiosk;
  }

  it('staff are asked to sign in, and the kiosk stays open', async () => {
    const kiosk = await startKioskWithEndedSession();

    expect(isSignInRequired(kiosk)).toBe(true);
    expect(selectAuthStatus(kiosk.getState())).toBe('signedIn');
    expect(selectHasSnapshot(kiosk.getState())).toBe(true);
  });

  it('check-ins keep queueing and none is set aside', async () => {
    const kiosk = await startKioskWithEndedSession();

    kiosk.checkIn(JOAO);
    await advanceTime(60_000);

    expect(kiosk.getSyncStatus().pendingOperationCount).toBe(2);
    expect(selectSetAsideOperations(kiosk.getState())).toEqual([]);
  });
});

describe('signing in again', () => {
  it('sends the ten taps that were made after the session ended', async () => {
    const students = Array.from({ length: 10 }, () => buildStudent());
    const kiosk = await startKiosk(createGymServer({ students }));
    kiosk.server.expireSessions();
    students.forEach(student => kiosk.checkIn(student));
    await advanceTime(60_000);

    await kiosk.dispatch(signInAgain(TEST_CREDENTIALS));
    await advanceTime();

    expect(kiosk.server.listActiveCheckIns()).toHaveLength(10);
    expect(isSignInRequired(kiosk)).toBe(false);
  });

  it('refuses an account without the gym and keeps the queue', async () => {
    const kiosk = await startKiosk();
    const credentials = {
      email: 'visitor@example.com',
      password: 'another password',
    };
    kiosk.server.addAccount({ ...credentials, rolesByGymId: {} });
    kiosk.server.expireSessions();
    kiosk.checkIn(ERIN);
    await advanceTime();

    await expect(
      kiosk.dispatch(signInAgain(credentials)),
    ).rejects.toMatchObject({ code: 'not_a_member' });

    expect(kiosk.isCheckedIn(ERIN)).toBe(true);
    expect(isSignInRequired(kiosk)).toBe(true);
  });

  it('is not reversed by a late refusal of the previous session', async () => {
    const kiosk = await startKiosk();
    kiosk.server.revokeDevices();
    kiosk.network.latencyMs = 5000;
    kiosk.checkIn(ERIN);
    await advanceTime();
    kiosk.network.latencyMs = 0;

    await kiosk.dispatch(signInAgain(TEST_CREDENTIALS));
    await advanceTime(5000);

    expect(isSignInRequired(kiosk)).toBe(false);
    expect(kiosk.server.listActiveCheckIns()).toHaveLength(1);
  });
});

describe('the secure store', () => {
  it('is the only store that holds a token', async () => {
    const kiosk = await startKiosk();
    const { accessToken, refreshToken } = JSON.parse(
      kiosk.adapters.secureStore.secret!,
    );

    const otherData = JSON.stringify([
      kiosk.getState(),
      Object.values(kiosk.adapters.storage).map(store =>
        store.getAllKeys().map(store.getString),
      ),
    ]);

    expect(otherData).not.toContain(accessToken);
    expect(otherData).not.toContain(refreshToken);
  });

  it('is read again after a failed read, and nothing is lost', async () => {
    captureWarnings();
    const kiosk = await startKiosk();
    kiosk.adapters.secureStore.failsReads = true;
    await kiosk.restart();
    kiosk.checkIn(ERIN);
    await advanceTime();

    kiosk.adapters.secureStore.failsReads = false;
    await advanceTime(2000);

    expect(kiosk.server.listActiveCheckIns()).toHaveLength(1);
  });

  it('is written again after a failed write', async () => {
    captureWarnings();
    const kiosk = await startKiosk();
    const previousSecret = kiosk.adapters.secureStore.secret;
    kiosk.adapters.secureStore.failsWrites = true;
    kiosk.server.expireAccessTokens();
    await kiosk.dispatch(requestSync());

    kiosk.adapters.secureStore.failsWrites = false;
    await kiosk.dispatch(requestSync());

    expect(kiosk.adapters.secureStore.secret).not.toBe(previousSecret);
  });

  it('asks staff to sign in when it has lost the tokens', async () => {
    const kiosk = await startKiosk();
    kiosk.adapters.secureStore.secret = null;

    await kiosk.restart();

    expect(isSignInRequired(kiosk)).toBe(true);
  });
});
