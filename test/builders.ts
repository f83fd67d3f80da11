import type {
  Belt,
  Cancellation,
  ClassSlot,
  Gym,
  Student,
} from '../src/types/api';
import { getDurationMin } from '../src/utils/slot-times';

export const TEST_GYM_ID = '00000000-0000-4000-8000-a00000000001';
/** The belt that `buildStudent` assigns, and the id of `buildBelt({ id: TEST_BELT_ID })`. */
export const TEST_BELT_ID = '00000000-0000-4000-8000-b00000000001';
export const TEST_TIME_ZONE = 'America/New_York';
/** Monday 2027-01-11, 17:50 in `TEST_TIME_ZONE`: the window of `buildSlot()` is open. */
export const TEST_NOW_MS = Date.parse('2027-01-11T17:50:00-05:00');
export const TEST_DATE = '2027-01-11';

const CREATED_AT = '2026-09-01T12:00:00.000Z';

let idCount = 0;

/** A valid UUID that is the same on every run. */
export function createTestId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function buildGym(overrides: Partial<Gym> = {}): Gym {
  return {
    id: TEST_GYM_ID,
    name: 'Riverside Jiu-Jitsu',
    timeZone: TEST_TIME_ZONE,
    staffPinHash: null,
    staffPinLength: null,
    defaultClassesPerStripe: 10,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildBelt(overrides: Partial<Belt> = {}): Belt {
  return {
    id: createTestId(),
    gymId: TEST_GYM_ID,
    name: 'White',
    colorHex: '#FFFFFF',
    accentColorHex: null,
    order: 0,
    maxStripes: 4,
    classesPerStripe: null,
    classesBeforePromotion: null,
    ...overrides,
  };
}

export function buildStudent(overrides: Partial<Student> = {}): Student {
  return {
    id: createTestId(),
    gymId: TEST_GYM_ID,
    displayName: 'Erin Walsh',
    beltId: TEST_BELT_ID,
    stripes: 0,
    classesSinceLastAward: 0,
    active: true,
    lastAwardAt: null,
    lastClassDate: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

/** Monday 18:00–19:00. The window closes at `endTime` unless `closeAfterStartMin` is given. */
export function buildSlot(overrides: Partial<ClassSlot> = {}): ClassSlot {
  const { startTime = '18:00', endTime = '19:00' } = overrides;
  return {
    id: createTestId(),
    gymId: TEST_GYM_ID,
    title: 'Adults BJJ',
    weekday: 1,
    startTime,
    endTime,
    openBeforeMin: 15,
    closeAfterStartMin: getDurationMin({ startTime, endTime }),
    ...overrides,
  };
}

export function buildCancellation(
  overrides: Partial<Cancellation> = {},
): Cancellation {
  return {
    id: createTestId(),
    slotId: null,
    startDate: TEST_DATE,
    endDate: TEST_DATE,
    ...overrides,
  };
}
