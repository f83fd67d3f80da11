import { randomUUID } from 'node:crypto';
import { GymClient } from '../../dev/server/gym-client';
import { startThrowawayServer } from '../../dev/server/start-server';
import { getSessionId } from '../../src/utils/class-windows';
import {
  buildGym,
  buildSlot,
  buildStudent,
  TEST_DATE,
  TEST_NOW_MS,
  TEST_TIME_ZONE,
} from '../builders';
import { createInMemoryServer } from '../server';
import { listenOverHttp } from '../server/http-listener';

export const STARTING_CLASS_COUNT = 7;

/** A gym with one student and one class, whose window is open at `TEST_NOW_MS`. */
export interface ContractGym {
  gymId: string;
  credentials: { email: string; password: string };
  studentId: string;
  sessionId: string;
  awardStripe(): Promise<unknown>;
}

export interface Backend {
  url: string;
  createGym(): Promise<ContractGym>;
  /** The clock keeps running from `instantMs`. */
  setTime(instantMs: number): Promise<void>;
  stop(): Promise<void>;
}

async function startInMemoryBackend(): Promise<Backend> {
  const server = createInMemoryServer();
  return {
    ...(await listenOverHttp(server)),
    async setTime(instantMs) {
      server.clock.offsetMs = instantMs - Date.now();
    },
    async createGym() {
      const gymId = randomUUID();
      const student = buildStudent({
        gymId,
        classesSinceLastAward: STARTING_CLASS_COUNT,
      });
      const slot = buildSlot({ gymId });
      const credentials = {
        email: `${gymId}@example.com`,
        password: randomUUID(),
      };
      const record = server.addGym({
        gym: buildGym({ id: gymId }),
        students: [student],
        slots: [slot],
      });
      server.addAccount({ ...credentials, rolesByGymId: { [gymId]: 'owner' } });
      return {
        gymId,
        credentials,
        studentId: student.id,
        sessionId: getSessionId(slot.id, TEST_DATE),
        awardStripe: async () => server.awardStripe(student.id, record),
      };
    },
  };
}

async function startRealBackend(): Promise<Backend> {
  const server = await startThrowawayServer();
  return {
    ...server,
    async createGym() {
      const owner = await server.createOwner();
      const gym = new GymClient(server, owner);
      await gym.saveSetup({ timeZone: TEST_TIME_ZONE });
      const student = await gym.addStudent({
        classesSinceLastAward: STARTING_CLASS_COUNT,
      });
      const slot = await gym.addSlot();
      return {
        gymId: gym.id,
        credentials: { email: owner.email, password: owner.password },
        studentId: student.id,
        sessionId: getSessionId(slot.id, TEST_DATE),
        awardStripe: () =>
          gym.sendGymRequest('POST', `/students/${student.id}/awards`, {
            id: randomUUID(),
            kind: 'stripe',
          }),
      };
    },
  };
}

/** Declares the same tests for the in-memory server and for the real one. */
export function describeEachBackend(
  declareTests: (getBackend: () => Backend) => void,
) {
  describe.each([
    ['the in-memory server', startInMemoryBackend],
    ['the real server', startRealBackend],
  ])('%s', (_name, startBackend) => {
    let backend: Backend;
    beforeAll(async () => {
      backend = await startBackend();
    });
    beforeEach(() => backend.setTime(TEST_NOW_MS));
    afterAll(() => backend?.stop());

    declareTests(() => backend);
  });
}
