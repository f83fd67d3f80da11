import { and, between, count, eq } from 'drizzle-orm';
import { addDays, getWeekStart } from '../calendar.js';
import type { Executor } from '../db/database.js';
import { checkIns } from '../db/schema.js';
import {
  listStoredSessions,
  type CountedSession,
} from '../sessions/session-queries.js';
import type {
  AttendanceTotals,
  AttendanceTrend,
  StudentAttendance,
} from './report-schemas.js';

const HEATMAP_PAST_WEEK_COUNT = 26;
const TREND_WEEK_COUNT = 12;

function getPastWeekStart(today: string, weekCount: number): string {
  return addDays(getWeekStart(today), -7 * weekCount);
}

export async function getStudentAttendance(
  executor: Executor,
  gymId: string,
  studentId: string,
  today: string,
): Promise<StudentAttendance> {
  const from = getPastWeekStart(today, HEATMAP_PAST_WEEK_COUNT);
  const days = await executor
    .select({ date: checkIns.sessionDate, checkInCount: count() })
    .from(checkIns)
    .where(
      and(
        eq(checkIns.gymId, gymId),
        eq(checkIns.studentId, studentId),
        eq(checkIns.status, 'active'),
        between(checkIns.sessionDate, from, today),
      ),
    )
    .groupBy(checkIns.sessionDate)
    .orderBy(checkIns.sessionDate);
  return { from, to: today, days };
}

function computeTotals(sessions: CountedSession[]): AttendanceTotals {
  const sessionCount = sessions.length;
  const checkInCount = sessions.reduce(
    (sum, session) => sum + session.checkInCount,
    0,
  );
  return {
    sessionCount,
    checkInCount,
    averagePerSession: sessionCount === 0 ? 0 : checkInCount / sessionCount,
  };
}

export async function getAttendanceTrend(
  executor: Executor,
  gymId: string,
  today: string,
): Promise<AttendanceTrend> {
  const from = getPastWeekStart(today, TREND_WEEK_COUNT - 1);
  const storedSessions = await listStoredSessions(executor, gymId, {
    from,
    to: today,
  });
  const sessions = storedSessions.filter(session => session.checkInCount > 0);

  const weeks = Array.from({ length: TREND_WEEK_COUNT }, (_, index) => {
    const weekStart = addDays(from, 7 * index);
    const weekEnd = addDays(weekStart, 6);
    return {
      weekStart,
      ...computeTotals(
        sessions.filter(({ date }) => weekStart <= date && date <= weekEnd),
      ),
    };
  });
  const classes = [...new Set(sessions.map(session => session.title))]
    .map(title => ({
      title,
      ...computeTotals(sessions.filter(session => session.title === title)),
    }))
    .sort(
      (first, second) => second.averagePerSession - first.averagePerSession,
    );
  return { ...computeTotals(sessions), weeks, classes };
}
