import {
  buildBelt,
  buildStudent,
  TEST_DATE,
  TEST_TIME_ZONE,
} from '../../test/builders';
import type { Student } from '../types/api';
import { addDays } from './gym-time';
import { createRosterEntry } from './names';
import {
  applyStudentFilters,
  countDaysSince,
  type StudentSummary,
} from './student-filters';

const day = { today: TEST_DATE, timeZone: TEST_TIME_ZONE };

function getPastDate(dayCount: number) {
  return addDays(TEST_DATE, -dayCount);
}

function buildSummary(
  studentOverrides: Partial<Student>,
  overrides: Partial<StudentSummary> = {},
): StudentSummary {
  return {
    ...createRosterEntry(buildStudent(studentOverrides)),
    belt: buildBelt(),
    progress: { kind: 'promotion', classCount: 0, isAwardDue: true },
    dueAward: null,
    ...overrides,
  };
}

function listAbsent(summaries: StudentSummary[], thresholdDays = 14) {
  return applyStudentFilters(summaries, thresholdDays, day).absent;
}

describe('the absent filter', () => {
  it.each([14, 30, 60])('starts at exactly %i days', thresholdDays => {
    const recent = buildSummary({
      lastClassDate: getPastDate(thresholdDays - 1),
    });
    const absent = buildSummary({ lastClassDate: getPastDate(thresholdDays) });

    expect(listAbsent([recent, absent], thresholdDays)).toEqual([absent]);
  });

  it('puts the longest absence first', () => {
    const shorter = buildSummary({ lastClassDate: getPastDate(20) });
    const longer = buildSummary({ lastClassDate: getPastDate(45) });

    expect(listAbsent([shorter, longer])).toEqual([longer, shorter]);
  });

  it('leaves out a student who joined yesterday', () => {
    const newcomer = buildSummary({ createdAt: `${getPastDate(1)}T17:00:00Z` });

    expect(listAbsent([newcomer])).toEqual([]);
  });

  it('includes a student who joined long ago and never attended', () => {
    const summary = buildSummary({ createdAt: `${getPastDate(14)}T17:00:00Z` });

    expect(listAbsent([summary])).toEqual([summary]);
  });

  it('leaves out a student whose check-in has not synced yet', () => {
    const summary = buildSummary(
      { lastClassDate: getPastDate(40), classesSinceLastAward: 3 },
      { progress: { kind: 'promotion', classCount: 4, isAwardDue: true } },
    );

    expect(listAbsent([summary])).toEqual([]);
  });
});

it('lists an inactive student under no other filter', () => {
  const summary = buildSummary(
    { active: false, lastClassDate: getPastDate(90) },
    { dueAward: 'stripe' },
  );

  expect(applyStudentFilters([summary], 14, day)).toEqual({
    active: [],
    ready: [],
    absent: [],
    inactive: [summary],
  });
});

it("counts days since a timestamp in the gym's time zone", () => {
  expect(countDaysSince(`${TEST_DATE}T02:00:00Z`, day)).toBe(1);
});
