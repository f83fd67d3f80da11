import minBy from 'lodash/minBy';
import omit from 'lodash/omit';
import { z } from 'zod';
import { UNDO_TIMEOUT_MS } from '../../src/constants/sync';
import { parseSessionId } from '../../src/utils/class-windows';
import { parseBody, ReplyError } from './replies';
import type { CheckInRow, GymRecord, GymRouteRequest } from './types';

const timestampSchema = z.iso.datetime({ offset: true });
const createSchema = z.object({
  id: z.uuid(),
  gymId: z.uuid(),
  sessionId: z.string().regex(/^[0-9a-f-]{36}_\d{4}-\d{2}-\d{2}$/),
  studentId: z.uuid(),
  deviceId: z.string().min(1).max(100),
  createdAt: timestampSchema,
  sentAt: timestampSchema.optional(),
});
const undoSchema = z.object({
  undoneAt: timestampSchema,
  sentAt: timestampSchema.optional(),
});

function convertToServerTime(
  deviceTime: string,
  sentAt: string | undefined,
  nowMs: number,
) {
  const offsetMs = sentAt ? nowMs - Date.parse(sentAt) : 0;
  return new Date(
    Math.min(Date.parse(deviceTime) + offsetMs, nowMs),
  ).toISOString();
}

function buildReply(status: number, record: GymRecord, row: CheckInRow) {
  const checkIn = {
    ...omit(row, 'deviceCreatedAt'),
    source: 'kiosk',
    removedBy: null,
    reason: null,
  };
  return { status, body: { checkIn, revision: record.revision } };
}

function listRows(
  record: GymRecord,
  { sessionId, studentId }: Pick<CheckInRow, 'sessionId' | 'studentId'>,
  status: CheckInRow['status'],
) {
  return record.checkIns.filter(
    row =>
      row.sessionId === sessionId &&
      row.studentId === studentId &&
      row.status === status,
  );
}

/** Adds the row as active, or as a duplicate when the student already has an active one. */
export function insertCheckIn(
  record: GymRecord,
  fields: Omit<CheckInRow, 'status' | 'undoneAt'>,
) {
  const isDuplicate = listRows(record, fields, 'active').length > 0;
  const row: CheckInRow = {
    ...fields,
    status: isDuplicate ? 'duplicate' : 'active',
    undoneAt: null,
  };
  record.checkIns.push(row);
  record.revision += 1;
  return row;
}

export function createCheckIn(
  { record, body }: GymRouteRequest,
  nowMs: number,
) {
  const { sentAt, createdAt, ...fields } = parseBody(createSchema, body);
  const { slotId } = parseSessionId(fields.sessionId);
  const existingRow = record.checkIns.find(row => row.id === fields.id);
  if (existingRow) {
    if (
      existingRow.studentId !== fields.studentId ||
      existingRow.sessionId !== fields.sessionId
    ) {
      throw new ReplyError(409, 'id_conflict');
    }
    return buildReply(200, record, existingRow);
  }
  if (
    !record.students.some(student => student.id === fields.studentId) ||
    !record.slots.some(slot => slot.id === slotId)
  ) {
    throw new ReplyError(404, 'not_found');
  }

  const row = insertCheckIn(record, {
    ...fields,
    createdAt: convertToServerTime(createdAt, sentAt, nowMs),
    deviceCreatedAt: createdAt,
  });
  if (row.status === 'duplicate') {
    throw new ReplyError(409, 'duplicate', { revision: record.revision });
  }
  return buildReply(201, record, row);
}

export function undoCheckIn(
  { record, params, body }: GymRouteRequest,
  nowMs: number,
) {
  const { undoneAt, sentAt } = parseBody(undoSchema, body);
  const row = record.checkIns.find(({ id }) => id === params.id);
  if (!row) {
    throw new ReplyError(404, 'not_found');
  }
  if (row.status === 'undone' || row.status === 'removed') {
    return buildReply(200, record, row);
  }
  if (
    Date.parse(undoneAt) - Date.parse(row.deviceCreatedAt) >
    UNDO_TIMEOUT_MS
  ) {
    throw new ReplyError(409, 'undo_expired');
  }

  const earliestDuplicate = minBy(
    listRows(record, row, 'duplicate'),
    'createdAt',
  );
  if (row.status === 'active' && earliestDuplicate) {
    earliestDuplicate.status = 'active';
  }
  row.status = 'undone';
  row.undoneAt = convertToServerTime(undoneAt, sentAt, nowMs);
  record.revision += 1;
  return buildReply(200, record, row);
}
