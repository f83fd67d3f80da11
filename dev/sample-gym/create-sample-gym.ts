import type { ClassSlot, CreateSlotRequest } from '../../src/types/api';
import { GYM_TIME_ZONE, GymClient } from '../server/gym-client';
import type { Credentials, Owner } from '../server/messages';
import type { ServerProcess } from '../server/start-server';
import { SAMPLE_BELTS } from './belts';
import {
  DEFAULT_CLASSES_PER_STRIPE,
  listPastSessions,
  simulateStudent,
} from './history';
import { insertHistory } from './insert-history';
import { buildProfiles, createRandom } from './profiles';
import { CLASS_TIMETABLE } from './timetables';

const RANDOM_SEED = 20_270_111;

interface SampleGymOptions {
  timeZone?: string;
  /** Slots beside `CLASS_TIMETABLE`, which have no history. */
  extraSlots?: CreateSlotRequest[];
  instructor?: Credentials;
}

export type SampleGym = GymClient & {
  slots: ClassSlot[];
  instructor: Credentials;
};

/** Fills the unconfigured gym of `owner`. The history ends at the server's current time. */
export async function createSampleGym(
  server: ServerProcess,
  owner: Owner,
  options: SampleGymOptions = {},
): Promise<SampleGym> {
  const { timeZone = GYM_TIME_ZONE, extraSlots = [] } = options;
  const nowMs = server.getTimeMs();
  const gym = new GymClient(server, owner);
  await gym.saveSetup({
    timeZone,
    belts: SAMPLE_BELTS,
    defaultClassesPerStripe: DEFAULT_CLASSES_PER_STRIPE,
  });
  const classSlots = await Promise.all(
    CLASS_TIMETABLE.map(slot => gym.addSlot(slot)),
  );

  const simulation = {
    sessions: listPastSessions(classSlots, nowMs, timeZone),
    nowMs,
    random: createRandom(RANDOM_SEED),
    getBelt: (beltName?: string) => gym.getBelt(beltName),
  };
  const students = buildProfiles(simulation.random).map(profile =>
    simulateStudent(profile, simulation),
  );
  await insertHistory(server.databaseUrl, owner, students, nowMs);

  const otherSlots = await Promise.all(
    extraSlots.map(slot => gym.addSlot(slot)),
  );
  const instructor = await gym.addInstructor(options.instructor);
  return Object.assign(gym, {
    slots: [...classSlots, ...otherSlots],
    instructor,
  });
}
