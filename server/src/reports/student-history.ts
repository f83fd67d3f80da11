import {
  and,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNull,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import {
  convertToAward,
  findRevertibleAwardId,
} from '../awards/award-queries.js';
import {
  CHECK_IN_SESSION_JOIN,
  convertToCheckIn,
} from '../check-ins/check-in-queries.js';
import type { Executor } from '../db/database.js';
import { belts, checkIns, classSessions, rankChanges } from '../db/schema.js';
import { LIMITS } from '../limits.js';
import type {
  HistoryEntry,
  HistoryPage,
  HistoryQuery,
} from './report-schemas.js';

interface HistoryFilter {
  gymId: string;
  studentId: string;
  cursor: HistoryQuery['cursor'];
  rowCount: number;
}

const fromBelts = alias(belts, 'from_belts');
const toBelts = alias(belts, 'to_belts');

function matchBeforeCursor(
  timeColumn: Column,
  idColumn: Column,
  cursor: HistoryQuery['cursor'],
): SQL | undefined {
  return (
    cursor &&
    sql`(${timeColumn}, ${idColumn}) < (${cursor.at.toISOString()}, ${cursor.id})`
  );
}

async function listCheckInEntries(
  executor: Executor,
  { gymId, studentId, cursor, rowCount }: HistoryFilter,
): Promise<HistoryEntry[]> {
  const rows = await executor
    .select({
      ...getTableColumns(checkIns),
      date: classSessions.date,
      title: classSessions.title,
      startTime: classSessions.startTime,
    })
    .from(checkIns)
    .innerJoin(classSessions, CHECK_IN_SESSION_JOIN)
    .where(
      and(
        eq(checkIns.gymId, gymId),
        eq(checkIns.studentId, studentId),
        inArray(checkIns.status, ['active', 'removed']),
        matchBeforeCursor(checkIns.createdAt, checkIns.id, cursor),
      ),
    )
    .orderBy(desc(checkIns.createdAt), desc(checkIns.id))
    .limit(rowCount);
  return rows.map(row => ({
    ...row,
    ...convertToCheckIn(row),
    type: 'checkIn',
    at: row.createdAt,
  }));
}

async function listRankEntries(
  executor: Executor,
  { gymId, studentId, cursor, rowCount }: HistoryFilter,
): Promise<HistoryEntry[]> {
  const revertibleAwardId = await findRevertibleAwardId(
    executor,
    gymId,
    studentId,
  );
  const rows = await executor
    .select({
      ...getTableColumns(rankChanges),
      fromBeltName: fromBelts.name,
      toBeltName: toBelts.name,
    })
    .from(rankChanges)
    .innerJoin(
      fromBelts,
      and(eq(fromBelts.gymId, gymId), eq(fromBelts.id, rankChanges.fromBeltId)),
    )
    .innerJoin(
      toBelts,
      and(eq(toBelts.gymId, gymId), eq(toBelts.id, rankChanges.toBeltId)),
    )
    .where(
      and(
        eq(rankChanges.gymId, gymId),
        eq(rankChanges.studentId, studentId),
        isNull(rankChanges.revertedAt),
        matchBeforeCursor(rankChanges.at, rankChanges.id, cursor),
      ),
    )
    .orderBy(desc(rankChanges.at), desc(rankChanges.id))
    .limit(rowCount);
  return rows.map(row =>
    row.kind === 'correction'
      ? { ...row, type: 'correction' }
      : {
          ...row,
          ...convertToAward(row, row.kind),
          type: 'award',
          revertible: row.id === revertibleAwardId,
        },
  );
}

export async function getHistoryPage(
  executor: Executor,
  gymId: string,
  studentId: string,
  query: HistoryQuery,
): Promise<HistoryPage> {
  const { cursor, limit = LIMITS.historyPageSizeDefault } = query;
  // One row more than the page holds shows whether another page follows.
  const filter = { gymId, studentId, cursor, rowCount: limit + 1 };
  const candidates = [
    ...(await listCheckInEntries(executor, filter)),
    ...(await listRankEntries(executor, filter)),
  ];
  candidates.sort(
    (first, second) =>
      second.at.getTime() - first.at.getTime() ||
      (first.id < second.id ? 1 : -1),
  );
  const entries = candidates.slice(0, limit);
  const lastEntry = entries.at(-1);
  return {
    entries,
    nextCursor:
      lastEntry && candidates.length > limit
        ? `${lastEntry.at.getTime()}_${lastEntry.id}`
        : null,
  };
}
