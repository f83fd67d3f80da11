import { and, between, eq } from 'drizzle-orm';
import { listBelts } from '../belts/belt-queries.js';
import { addDays, getLocalDate } from '../calendar.js';
import { listCancellations } from '../cancellations/cancellation-queries.js';
import {
  runTransaction,
  type Database,
  type Executor,
} from '../db/database.js';
import { checkIns } from '../db/schema.js';
import { listStoredSessions } from '../sessions/session-queries.js';
import { convertToSlot, listSlotRows } from '../slots/slot-queries.js';
import { listStudents } from '../students/student-queries.js';
import { getGym } from './gym-queries.js';
import type { Snapshot, SnapshotSession } from './gym-schemas.js';

/** Includes the gym's date, because the snapshot's sessions depend on it. */
export function createSnapshotEtag(
  revision: number,
  timeZone: string,
  now: Date,
): string {
  return `"${revision}-${getLocalDate(now, timeZone)}"`;
}

async function listRecentSessions(
  executor: Executor,
  gymId: string,
  today: string,
): Promise<SnapshotSession[]> {
  const range = { from: addDays(today, -1), to: addDays(today, 1) };
  const sessions = await listStoredSessions(executor, gymId, range);
  const activeCheckIns = await executor
    .select()
    .from(checkIns)
    .where(
      and(
        eq(checkIns.gymId, gymId),
        between(checkIns.sessionDate, range.from, range.to),
        eq(checkIns.status, 'active'),
      ),
    )
    .orderBy(checkIns.createdAt, checkIns.id);
  return sessions.map(session => ({
    ...session,
    checkIns: activeCheckIns.filter(
      checkIn =>
        checkIn.slotId === session.slotId &&
        checkIn.sessionDate === session.date,
    ),
  }));
}

/** Reads in one transaction, so that the counts and the check-ins are exactly those of `revision`. */
export function readSnapshot(
  database: Database,
  gymId: string,
  now: Date,
): Promise<Snapshot> {
  return runTransaction(
    database,
    async transaction => {
      const gym = await getGym(transaction, gymId);
      return {
        revision: gym.revision,
        gym,
        belts: await listBelts(transaction, gymId),
        students: await listStudents(transaction, gymId),
        slots: (await listSlotRows(transaction, gymId)).map(convertToSlot),
        cancellations: await listCancellations(transaction, gymId),
        sessions: await listRecentSessions(
          transaction,
          gymId,
          getLocalDate(now, gym.timeZone),
        ),
      };
    },
    'consistentRead',
  );
}
