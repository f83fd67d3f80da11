import { randomUUID } from 'node:crypto';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { MINUTE_MS } from '../../src/constants/time';
import type { Belt, ClassSlot } from '../../src/types/api';
import {
  addDays,
  getGymDate,
  getGymInstantMs,
  getWeekday,
} from '../../src/utils/gym-time';
import { computeProgress } from '../../src/utils/progress';
import {
  HISTORY_DAY_COUNT,
  pickInteger,
  type Random,
  type StudentProfile,
} from './profiles';

export const DEFAULT_CLASSES_PER_STRIPE = 20;

/** The chance, after each class, that an instructor gives an award that is due. */
const AWARD_PROBABILITIES = { stripe: 0.35, belt: 0.08 };

export interface PastSession {
  slot: ClassSlot;
  date: string;
  daysAgo: number;
  startMs: number;
}

interface Rank {
  belt: Belt;
  stripes: number;
}

/** The part of a student that an award replaces. */
interface AwardState extends Rank {
  classCountOffset: number;
  lastAwardAt: Date | null;
}

export interface StudentHistory extends AwardState {
  id: string;
  profile: StudentProfile;
  checkIns: { session: PastSession; createdAt: Date }[];
  awards: { before: AwardState; after: AwardState }[];
}

/** The sessions of the last six months and of today, oldest first. */
export function listPastSessions(
  slots: ClassSlot[],
  nowMs: number,
  timeZone: string,
): PastSession[] {
  const today = getGymDate(nowMs, timeZone);
  const sessions = range(HISTORY_DAY_COUNT).flatMap(daysAgo => {
    const date = addDays(today, -daysAgo);
    return slots
      .filter(slot => slot.weekday === getWeekday(date))
      .map(slot => {
        const startMs = getGymInstantMs(date, slot.startTime, timeZone);
        return { slot, date, daysAgo, startMs };
      });
  });
  return sortBy(sessions, session => session.startMs);
}

function canAttend(profile: StudentProfile, session: PastSession): boolean {
  return (
    profile.isChild === session.slot.title.startsWith('Kids') &&
    session.daysAgo < profile.joinedDaysAgo &&
    session.daysAgo > profile.stoppedDaysAgo
  );
}

function findDueRank(
  rank: Rank,
  classCount: number,
  ladder: Belt[],
): Rank | null {
  const { belt, stripes } = rank;
  const gym = { defaultClassesPerStripe: DEFAULT_CLASSES_PER_STRIPE };
  if (!computeProgress({ student: rank, belt, gym, classCount }).isAwardDue) {
    return null;
  }
  if (stripes < belt.maxStripes) {
    return { belt, stripes: stripes + 1 };
  }
  const nextBelt = ladder[ladder.indexOf(belt) + 1];
  return nextBelt ? { belt: nextBelt, stripes: 0 } : null;
}

export interface Simulation {
  sessions: PastSession[];
  nowMs: number;
  random: Random;
  getBelt(beltName?: string): Belt;
}

/** Takes one student through every session, with the awards that they earn on the way. */
export function simulateStudent(
  profile: StudentProfile,
  { sessions, nowMs, random, getBelt }: Simulation,
): StudentHistory {
  const ladder = profile.beltNames.map(getBelt);
  const isNewcomer = profile.joinedDaysAgo < HISTORY_DAY_COUNT;
  let classCount = isNewcomer ? 0 : pickInteger(random, 0, 15);
  let state: AwardState = {
    belt: getBelt(profile.beltNames[0]),
    stripes: profile.stripes,
    classCountOffset: classCount,
    lastAwardAt: null,
  };
  const checkIns: StudentHistory['checkIns'] = [];
  const awards: StudentHistory['awards'] = [];

  for (const session of sessions) {
    const arrivalMs = session.startMs - random() * 15 * MINUTE_MS;
    const attends =
      canAttend(profile, session) && random() < profile.attendanceRate;
    if (!attends || arrivalMs > nowMs) {
      continue;
    }
    checkIns.push({ session, createdAt: new Date(arrivalMs) });
    classCount += 1;

    const awardMs = session.startMs + 40 * MINUTE_MS;
    const dueRank = findDueRank(state, classCount, ladder);
    const kind = dueRank?.stripes === 0 ? 'belt' : 'stripe';
    if (dueRank && awardMs < nowMs && random() < AWARD_PROBABILITIES[kind]) {
      const lastAwardAt = new Date(awardMs);
      const after = { ...dueRank, classCountOffset: 0, lastAwardAt };
      awards.push({ before: state, after });
      state = after;
      classCount = 0;
    }
  }
  return { id: randomUUID(), profile, checkIns, awards, ...state };
}
