import { sql } from 'drizzle-orm';
import {
  date,
  foreignKey,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { clockTime, TIMESTAMP_OPTIONS } from './columns.js';
import { classSlots, students } from './gym-tables.js';

/** One date of a slot. The first check-in creates the row, which keeps the title and times of that moment. */
export const classSessions = pgTable(
  'class_sessions',
  {
    gymId: uuid().notNull(),
    date: date().notNull(),
    slotId: uuid().notNull(),
    title: text().notNull(),
    startTime: clockTime().notNull(),
    endTime: clockTime().notNull(),
  },
  table => [
    primaryKey({ columns: [table.gymId, table.date, table.slotId] }),
    foreignKey({
      columns: [table.gymId, table.slotId],
      foreignColumns: [classSlots.gymId, classSlots.id],
    }),
  ],
);

export const checkInStatus = pgEnum('check_in_status', [
  'active',
  'undone',
  'removed',
  'duplicate',
]);
export const checkInSource = pgEnum('check_in_source', ['kiosk', 'manual']);

export const checkIns = pgTable(
  'check_ins',
  {
    gymId: uuid().notNull(),
    id: uuid().notNull(),
    slotId: uuid().notNull(),
    sessionDate: date().notNull(),
    studentId: uuid().notNull(),
    status: checkInStatus().notNull(),
    source: checkInSource().notNull(),
    deviceId: text().notNull(),
    /** On the server's clock. */
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    /** On the device's clock, for the undo timeout. Null for a manual check-in. */
    deviceCreatedAt: timestamp(TIMESTAMP_OPTIONS),
    undoneAt: timestamp(TIMESTAMP_OPTIONS),
    removedAt: timestamp(TIMESTAMP_OPTIONS),
    removedBy: uuid(),
    removedByName: text(),
    reason: text(),
  },
  table => [
    primaryKey({ columns: [table.gymId, table.id] }),
    foreignKey({
      columns: [table.gymId, table.studentId],
      foreignColumns: [students.gymId, students.id],
    }),
    foreignKey({
      name: 'check_ins_session_fk',
      columns: [table.gymId, table.sessionDate, table.slotId],
      foreignColumns: [
        classSessions.gymId,
        classSessions.date,
        classSessions.slotId,
      ],
    }),
    uniqueIndex('check_ins_one_active')
      .on(table.gymId, table.studentId, table.sessionDate, table.slotId)
      .where(sql`status = 'active'`),
    index('check_ins_by_student').on(
      table.gymId,
      table.studentId,
      table.createdAt,
      table.status,
      table.sessionDate,
    ),
    index('check_ins_by_session').on(
      table.gymId,
      table.sessionDate,
      table.slotId,
      table.status,
    ),
  ],
);
