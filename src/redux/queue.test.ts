import {
  advanceTime,
  ERIN,
  installFakeClock,
  JOAO,
  listRequests,
  MAYA,
  startKiosk,
  type Kiosk,
} from '../../test/kiosk-fixture';
import { buildErrorReply, type ServerReply } from '../../test/server';

installFakeClock();

/** Answers every check-in with `reply`, and returns the time of each attempt. */
function answerCheckIns(kiosk: Kiosk, reply: ServerReply) {
  const attemptTimesMs: number[] = [];
  kiosk.network.interceptRequest = request => {
    if (request.path !== '/checkins') {
      return undefined;
    }
    attemptTimesMs.push(Date.now());
    return reply;
  };
  return attemptTimesMs;
}

const HTML_HEADERS = { 'content-type': 'text/html' };

describe('an operation stays queued and is sent again', () => {
  it.each<[string, ServerReply]>([
    ['408', buildErrorReply(408, 'request_timeout')],
    ['429', buildErrorReply(429, 'rate_limited')],
    ['500', buildErrorReply(500, 'internal_error')],
    ['503', buildErrorReply(503, 'database_unavailable')],
    [
      'a 401 that persists after a refresh',
      buildErrorReply(401, 'invalid_token'),
    ],
    [
      "a captive portal's 200",
      { status: 200, headers: HTML_HEADERS, body: '<html>' },
    ],
    ["a captive portal's 204", { status: 204 }],
    ['a redirect', { status: 302 }],
    [
      "a proxy's 403 page",
      { status: 403, headers: HTML_HEADERS, body: '<html>' },
    ],
    ["a proxy's 404 in JSON", { status: 404, body: { error: 'no route' } }],
    ['a 200 with unrelated JSON', { status: 200, body: { ok: true } }],
    [
      'a 200 for another id',
      { status: 200, body: { checkIn: { id: 'other' }, revision: 9 } },
    ],
  ])('after %s', async (_title, reply) => {
    const kiosk = await startKiosk();
    answerCheckIns(kiosk, reply);
    kiosk.checkIn(ERIN);
    await advanceTime();
    expect(kiosk.getSyncStatus().pendingOperationCount).toBe(1);

    kiosk.network.interceptRequest = null;
    await advanceTime(2000);

    expect(kiosk.server.listActiveCheckIns()).toHaveLength(1);
  });

  it('after 10 s with no reply', async () => {
    const kiosk = await startKiosk();
    kiosk.network.latencyMs = 60_000;
    kiosk.checkIn(ERIN);

    await advanceTime(12_000);

    expect(listRequests(kiosk.server, '/checkins')).toHaveLength(2);
  });

  it('after a lost reply, and makes one row', async () => {
    const kiosk = await startKiosk();
    kiosk.network.losesReply = () => true;
    kiosk.checkIn(ERIN);
    await advanceTime();

    kiosk.network.losesReply = null;
    await advanceTime(2000);

    expect(kiosk.server.record.checkIns).toHaveLength(1);
    expect(kiosk.getSyncStatus().pendingOperationCount).toBe(0);
  });
});

describe('the backoff', () => {
  const SERVER_ERROR = buildErrorReply(500, 'internal_error');

  async function startKioskAtLongestBackoff() {
    const kiosk = await startKiosk();
    answerCheckIns(kiosk, SERVER_ERROR);
    kiosk.checkIn(ERIN);
    await advanceTime(520_000);
    kiosk.network.interceptRequest = null;
    return kiosk;
  }

  it('doubles from 2 s to 5 min', async () => {
    const kiosk = await startKiosk();
    const attemptTimesMs = answerCheckIns(kiosk, SERVER_ERROR);

    kiosk.checkIn(ERIN);
    await advanceTime(1_110_000);

    const delaysS = attemptTimesMs
      .slice(1)
      .map((timeMs, index) => (timeMs - attemptTimesMs[index]!) / 1000);
    expect(delaysS).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  });

  it('is not shortened by more taps', async () => {
    const kiosk = await startKioskAtLongestBackoff();

    kiosk.checkIn(JOAO);
    await advanceTime();

    expect(kiosk.getSyncStatus().pendingOperationCount).toBe(2);
  });

  it.each<[string, (kiosk: Kiosk) => void]>([
    [
      'a connectivity change',
      ({ adapters }) => adapters.connectivity.setConnected(true),
    ],
    [
      'a return to the foreground',
      ({ adapters }) => adapters.appLifecycle.enterForeground(),
    ],
    ['a push message', ({ adapters }) => adapters.pushGateway.sendMessage()],
  ])('ends on %s', async (_title, trigger) => {
    const kiosk = await startKioskAtLongestBackoff();

    trigger(kiosk);
    await advanceTime();

    expect(kiosk.getSyncStatus().pendingOperationCount).toBe(0);
  });

  it('ends within 30 s of the router coming back, with no connectivity event', async () => {
    const kiosk = await startKiosk();
    kiosk.network.isOffline = true;
    [ERIN, JOAO, MAYA].forEach(student => kiosk.checkIn(student));
    await advanceTime(520_000);

    kiosk.network.isOffline = false;
    await advanceTime(30_000);

    expect(kiosk.server.listActiveCheckIns()).toHaveLength(3);
  });

  it('does not stop the student list from refreshing', async () => {
    const kiosk = await startKiosk();
    answerCheckIns(kiosk, SERVER_ERROR);
    kiosk.checkIn(ERIN);

    kiosk.server.updateStudent(MAYA.id, { classesSinceLastAward: 5 });
    await advanceTime(30_000);

    expect(kiosk.getClassCount(MAYA)).toBe(5);
  });
});

describe('the queue', () => {
  it('sends one operation at a time, in order', async () => {
    const kiosk = await startKiosk();
    kiosk.network.latencyMs = 1000;
    const listSentStudentIds = () =>
      listRequests(kiosk.server, '/checkins').map(({ body }) => body.studentId);

    [MAYA, ERIN, JOAO].forEach(student => kiosk.checkIn(student));
    await advanceTime(1500);

    expect(listSentStudentIds()).toEqual([MAYA.id, ERIN.id]);
  });

  it('is sent although the platform reports that the link is down', async () => {
    const kiosk = await startKiosk();
    kiosk.adapters.connectivity.setConnected(false);

    kiosk.checkIn(ERIN);
    await advanceTime();

    expect(kiosk.server.listActiveCheckIns()).toHaveLength(1);
  });

  it('reports its size and the time of its oldest tap', async () => {
    const kiosk = await startKiosk();
    kiosk.network.hasCaptivePortal = true;
    const { createdAt } = kiosk.checkIn(ERIN);
    await advanceTime(5000);

    kiosk.checkIn(JOAO);

    expect(kiosk.getSyncStatus()).toMatchObject({
      isOffline: true,
      pendingOperationCount: 2,
      oldestPendingAt: Date.parse(createdAt),
    });
  });
});
