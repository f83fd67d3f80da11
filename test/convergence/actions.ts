import fc from 'fast-check';

export const DEVICE_COUNT = 3;
export const STUDENT_COUNT = 3;
export const SESSION_COUNT = 2;

const NETWORK_MODES = [
  'healthy',
  'offline',
  'captivePortal',
  'serverError',
  'slow',
  'timeout',
  'lostReplies',
  'lostWriteReplies',
] as const;

export type NetworkMode = (typeof NETWORK_MODES)[number];

export type Action =
  | {
      type: 'tap';
      deviceIndex: number;
      studentIndex: number;
      sessionIndex: number;
    }
  | { type: 'setNetwork'; deviceIndex: number; mode: NetworkMode }
  | {
      type: 'undo' | 'sync' | 'restart' | 'signInAgain';
      deviceIndex: number;
    }
  | { type: 'serveStaleSnapshot'; deviceIndex: number; actionAge: number }
  | { type: 'wait'; durationMs: number }
  | { type: 'expireAccessTokens' | 'expireSessions' };

const deviceIndex = fc.nat(DEVICE_COUNT - 1);

function createAction(weight: number, type: Action['type'], fields = {}) {
  const arbitrary = fc.record({ type: fc.constant(type), ...fields });
  return { weight, arbitrary: arbitrary as fc.Arbitrary<Action> };
}

// Few students and sessions, so that the devices often collide on one check-in.
export const actionsArbitrary = fc.array(
  fc.oneof(
    createAction(20, 'tap', {
      deviceIndex,
      studentIndex: fc.nat(STUDENT_COUNT - 1),
      sessionIndex: fc.nat(SESSION_COUNT - 1),
    }),
    createAction(18, 'undo', { deviceIndex }),
    createAction(14, 'setNetwork', {
      deviceIndex,
      mode: fc.constantFrom(...NETWORK_MODES),
    }),
    createAction(10, 'wait', {
      durationMs: fc.constantFrom(100, 1000, 2500, 9000, 35_000),
    }),
    createAction(6, 'sync', { deviceIndex }),
    createAction(4, 'restart', { deviceIndex }),
    createAction(3, 'serveStaleSnapshot', {
      deviceIndex,
      actionAge: fc.integer({ min: 1, max: 40 }),
    }),
    createAction(3, 'expireAccessTokens'),
    createAction(2, 'signInAgain', { deviceIndex }),
    createAction(1, 'expireSessions'),
  ),
  { maxLength: 80, size: 'max' },
);
