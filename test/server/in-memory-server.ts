import type { StaffRole, Student } from '../../src/types/api';
import {
  buildBelt,
  buildGym,
  createTestId,
  TEST_BELT_ID,
  TEST_GYM_ID,
} from '../builders';
import { authorizeGymRequest, createAuthRoutes } from './auth-routes';
import { createCheckIn, insertCheckIn, undoCheckIn } from './check-in-routes';
import { routeRequest } from './router';
import { buildSnapshot, getSnapshot, listActiveCheckIns } from './snapshot';
import { createNetworkSwitches, createTransport } from './transport';
import type {
  AccountRecord,
  GymRecord,
  GymRouteRequest,
  Route,
  ServerReply,
  ServerRequest,
  ServerState,
} from './types';

export const TEST_CREDENTIALS = {
  email: 'owner@example.com',
  password: 'correct horse battery',
};

export type GymSeed = Partial<
  Pick<GymRecord, 'gym' | 'belts' | 'students' | 'slots' | 'cancellations'>
>;

export type InMemoryServer = ReturnType<typeof createInMemoryServer>;

function createGymRecord(seed: GymSeed): GymRecord {
  return {
    revision: 1,
    gym: seed.gym ?? buildGym(),
    belts: [...(seed.belts ?? [buildBelt({ id: TEST_BELT_ID })])],
    students: [...(seed.students ?? [])],
    slots: [...(seed.slots ?? [])],
    cancellations: [...(seed.cancellations ?? [])],
    checkIns: [],
    deviceNamesById: {},
  };
}

/**
 * The auth and kiosk routes of the API, with one gym built from `seed` and one
 * account that signs in with `TEST_CREDENTIALS`. The helpers act on that gym.
 */
export function createInMemoryServer(
  seed: GymSeed & { role?: StaffRole } = {},
) {
  const record = createGymRecord(seed);
  const gymId = seed.gym?.id ?? TEST_GYM_ID;
  const account: AccountRecord = {
    ...TEST_CREDENTIALS,
    id: createTestId(),
    displayName: 'Dana Reyes',
    rolesByGymId: { [gymId]: seed.role ?? 'owner' },
  };
  /** `offsetMs` is how far the server's clock is ahead of `Date.now()`. */
  const clock = { offsetMs: 0 };
  const state: ServerState = {
    gyms: new Map([[gymId, record]]),
    accounts: [account],
    sessions: new Set(),
    getNowMs: () => Date.now() + clock.offsetMs,
  };
  const routes: Route[] = createAuthRoutes(state);
  const requests: ServerRequest[] = [];
  const switches = createNetworkSwitches();

  /** Adds or replaces a route that requires a token for the gym. A write must increment `record.revision`. */
  function registerRoute(
    method: string,
    pathTemplate: string,
    handler: (request: GymRouteRequest, nowMs: number) => ServerReply,
  ) {
    routes.unshift({
      method,
      pathTemplate,
      handle: request =>
        handler(authorizeGymRequest(state, request), state.getNowMs()),
    });
  }

  function handleRequest(request: ServerRequest): ServerReply {
    requests.push(request);
    const reply = routeRequest(routes, request);
    const date = new Date(state.getNowMs()).toUTCString();
    return { ...reply, headers: { ...reply.headers, date } };
  }

  /** Applies a change made elsewhere, and increments the revision. */
  function updateGym(update: (gymRecord: GymRecord) => void) {
    update(record);
    record.revision += 1;
  }

  function updateStudent(
    studentId: string,
    changes: Partial<Student>,
    gymRecord = record,
  ) {
    gymRecord.students = gymRecord.students.map(student =>
      student.id === studentId ? { ...student, ...changes } : student,
    );
    gymRecord.revision += 1;
  }

  registerRoute('GET', '/gyms/{gymId}/snapshot', getSnapshot);
  registerRoute('POST', '/checkins', createCheckIn);
  registerRoute('POST', '/checkins/{id}/undo', undoCheckIn);

  return {
    gymId,
    record,
    account,
    clock,
    /** Every request that reached the server. */
    requests,
    switches,
    handleRequest,
    registerRoute,
    updateGym,
    updateStudent,

    /** A device with a network of its own passes its own switches. */
    createHttpAdapter: (networkSwitches = switches) =>
      createTransport(handleRequest, networkSwitches),

    getSnapshot: () => buildSnapshot(record, state.getNowMs()),
    listActiveCheckIns: () => listActiveCheckIns(record),

    addGym(gymSeed: GymSeed) {
      const gymRecord = createGymRecord(gymSeed);
      state.gyms.set(gymRecord.gym.id, gymRecord);
      return gymRecord;
    },

    addAccount(fields: Omit<AccountRecord, 'id' | 'displayName'>) {
      const newAccount = {
        id: createTestId(),
        displayName: 'Sam Ortiz',
        ...fields,
      };
      state.accounts.push(newAccount);
      return newAccount;
    },

    /** Adds a check-in from another device, made now. */
    addCheckIn(target: { studentId: string; sessionId: string }) {
      const createdAt = new Date(state.getNowMs()).toISOString();
      return insertCheckIn(record, {
        ...target,
        id: createTestId(),
        gymId,
        deviceId: 'other-device',
        createdAt,
        deviceCreatedAt: createdAt,
      });
    },

    awardStripe(studentId: string, gymRecord = record) {
      const student = gymRecord.students.find(({ id }) => id === studentId);
      updateStudent(
        studentId,
        {
          stripes: (student?.stripes ?? 0) + 1,
          classesSinceLastAward: 0,
          lastAwardAt: new Date(state.getNowMs()).toISOString(),
        },
        gymRecord,
      );
    },

    /** The next request of each device gets 401, and its refresh succeeds. */
    expireAccessTokens() {
      state.sessions.forEach(session => session.accessTokens.clear());
    },

    /** The next request of each device gets 401, and its refresh is refused. */
    expireSessions() {
      state.sessions.clear();
    },

    revokeDevices() {
      state.sessions.forEach(session => {
        session.isDeviceRevoked = true;
      });
    },

    getSessionCount: () => state.sessions.size,
  };
}
