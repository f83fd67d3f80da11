import type { StaffCaller } from '../auth/access.js';
import { getInstant } from '../calendar.js';
import {
  createCheckIn,
  type CheckInResult,
} from '../check-ins/create-check-in.js';
import type { Executor } from '../db/database.js';
import { getStudentRow } from '../students/student-queries.js';
import type { SessionKey } from './session-id.js';
import { getSession } from './session-queries.js';
import type { ManualCheckIn } from './session-schemas.js';

/** Dates each check-in at the start of the session, or at `now` if that is earlier. */
export async function createManualCheckIns(
  transaction: Executor,
  caller: StaffCaller,
  sessionKey: SessionKey,
  manualCheckIns: ManualCheckIn[],
  now: Date,
): Promise<CheckInResult[]> {
  const { gymId, deviceId } = caller;
  const session = await getSession(transaction, gymId, sessionKey);
  const startsAt = getInstant(session.date, session.startTime, caller.timeZone);
  const createdAt = startsAt < now ? startsAt : now;
  const results = [];
  for (const { id, studentId } of manualCheckIns) {
    await getStudentRow(transaction, gymId, studentId);
    results.push(
      await createCheckIn(transaction, {
        gymId,
        id,
        session,
        studentId,
        source: 'manual',
        deviceId,
        createdAt,
        deviceCreatedAt: null,
      }),
    );
  }
  return results;
}
