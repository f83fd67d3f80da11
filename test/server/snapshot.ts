import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import type { Snapshot } from '../../src/types/api';
import { parseSessionId } from '../../src/utils/class-windows';
import { getDayDifference, getGymDate } from '../../src/utils/gym-time';
import type {
  CheckInRow,
  GymRecord,
  GymRouteRequest,
  ServerReply,
} from './types';

export function listActiveCheckIns(record: GymRecord) {
  return record.checkIns.filter(checkIn => checkIn.status === 'active');
}

function buildStudents(record: GymRecord) {
  const checkInsByStudentId = groupBy(listActiveCheckIns(record), 'studentId');
  return record.students.map(student => {
    const checkIns: CheckInRow[] = checkInsByStudentId[student.id] ?? [];
    const countedCheckIns = checkIns.filter(
      checkIn => checkIn.createdAt > (student.lastAwardAt ?? ''),
    );
    const classDates = checkIns.map(
      checkIn => parseSessionId(checkIn.sessionId).date,
    );
    return {
      ...student,
      classesSinceLastAward: Math.max(
        0,
        student.classesSinceLastAward + countedCheckIns.length,
      ),
      lastClassDate: max(classDates) ?? student.lastClassDate,
    };
  });
}

function buildSessions(record: GymRecord, today: string) {
  const rowsBySessionId = groupBy(record.checkIns, 'sessionId');
  return Object.entries(rowsBySessionId).flatMap(([id, rows]) => {
    const { slotId, date } = parseSessionId(id);
    const slot = record.slots.find(candidate => candidate.id === slotId);
    if (!slot || Math.abs(getDayDifference(today, date)) > 1) {
      return [];
    }
    const { title, startTime, endTime } = slot;
    const checkIns = rows
      .filter(row => row.status === 'active')
      .map(row => ({
        id: row.id,
        studentId: row.studentId,
        createdAt: row.createdAt,
        deviceId: row.deviceId,
      }));
    return [{ id, slotId, date, title, startTime, endTime, checkIns }];
  });
}

export function buildSnapshot(record: GymRecord, nowMs: number): Snapshot {
  const { revision, gym, belts, slots, cancellations } = record;
  return {
    revision,
    gym,
    belts,
    students: buildStudents(record),
    slots,
    cancellations,
    sessions: buildSessions(record, getGymDate(nowMs, gym.timeZone)),
  };
}

export function getSnapshot(
  { record, headers }: GymRouteRequest,
  nowMs: number,
): ServerReply {
  const etag = `"${record.revision}-${getGymDate(nowMs, record.gym.timeZone)}"`;
  return headers['if-none-match'] === etag
    ? { status: 304, headers: { etag } }
    : { status: 200, headers: { etag }, body: buildSnapshot(record, nowMs) };
}
