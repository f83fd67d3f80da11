import { buildStudentNames } from './names';

const STUDENT_COUNT = 180;
export const HISTORY_DAY_COUNT = 182;

/** Each ladder starts at white. Repeats make the lower belts more common. */
const CHILD_BELT_NAMES =
  'White White White Grey-White Grey-White Grey Grey Yellow Yellow Orange Green';
const ADULT_BELT_NAMES =
  'White White White White White White White Blue Blue Blue Blue Blue Purple Purple Purple Brown Brown Black';

/** Returns a number in [0, 1). */
export type Random = () => number;

export interface StudentProfile {
  displayName: string;
  isChild: boolean;
  /** The belts that this student can hold, from the current one upwards. */
  beltNames: string[];
  stripes: number;
  /** The probability of attending any one class of the student's age group. */
  attendanceRate: number;
  joinedDaysAgo: number;
  /** Negative for a student who still attends. */
  stoppedDaysAgo: number;
  active: boolean;
}

/** The Park–Miller generator, so that the sample gym is the same on every run. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

export function pickInteger(random: Random, min: number, max: number): number {
  return min + Math.floor(random() * (max - min + 1));
}

function buildProfile(displayName: string, random: Random): StudentProfile {
  const isChild = random() < 0.3;
  const isNewcomer = random() < 0.15;
  const hasStopped = !isNewcomer && random() < 0.18;
  const ladder = (isChild ? CHILD_BELT_NAMES : ADULT_BELT_NAMES).split(' ');
  const beltIndex = isNewcomer ? 0 : pickInteger(random, 0, ladder.length - 1);
  const stoppedDaysAgo = hasStopped ? pickInteger(random, 15, 120) : -1;
  return {
    displayName,
    isChild,
    beltNames: [...new Set(ladder.slice(beltIndex))],
    stripes: isNewcomer ? 0 : pickInteger(random, 0, 3),
    attendanceRate: (isChild ? 0.15 : 0.06) + random() * 0.2,
    joinedDaysAgo: isNewcomer
      ? pickInteger(random, 3, HISTORY_DAY_COUNT)
      : pickInteger(random, HISTORY_DAY_COUNT, 1500),
    stoppedDaysAgo,
    active: stoppedDaysAgo < 80,
  };
}

export function buildProfiles(random: Random): StudentProfile[] {
  return buildStudentNames(STUDENT_COUNT).map(name =>
    buildProfile(name, random),
  );
}
