import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { clockTime, TIMESTAMP_OPTIONS } from './columns.js';

// Primary and foreign keys include gym_id, so a row can neither collide with nor refer to another gym's.

export const gyms = pgTable('gyms', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  timeZone: text().notNull().default('UTC'),
  staffPinHash: text(),
  staffPinLength: smallint(),
  defaultClassesPerStripe: smallint().notNull().default(20),
  revision: bigint({ mode: 'number' }).notNull().default(0),
  createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
});

export const belts = pgTable(
  'belts',
  {
    gymId: uuid()
      .notNull()
      .references(() => gyms.id),
    id: uuid().notNull().defaultRandom(),
    name: text().notNull(),
    colorHex: text().notNull(),
    accentColorHex: text(),
    order: integer().notNull(),
    maxStripes: smallint().notNull(),
    classesPerStripe: smallint(),
    classesBeforePromotion: smallint(),
    deletedAt: timestamp(TIMESTAMP_OPTIONS),
  },
  table => [primaryKey({ columns: [table.gymId, table.id] })],
);

export const students = pgTable(
  'students',
  {
    gymId: uuid().notNull(),
    id: uuid().notNull().defaultRandom(),
    /** Empty once the student is deleted. */
    displayName: text().notNull(),
    beltId: uuid().notNull(),
    stripes: smallint().notNull(),
    /** Added to the check-ins since `lastAwardAt` to give the class count. May be negative. */
    classCountOffset: integer().notNull().default(0),
    lastAwardAt: timestamp(TIMESTAMP_OPTIONS),
    active: boolean().notNull(),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    updatedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    deletedAt: timestamp(TIMESTAMP_OPTIONS),
  },
  table => [
    primaryKey({ columns: [table.gymId, table.id] }),
    foreignKey({
      columns: [table.gymId, table.beltId],
      foreignColumns: [belts.gymId, belts.id],
    }),
    check(
      'students_name_erased',
      sql`(deleted_at is null) = (display_name <> '')`,
    ),
  ],
);

export const rankChangeKind = pgEnum('rank_change_kind', [
  'stripe',
  'belt',
  'correction',
]);

/** Awards (kind `stripe` or `belt`) and corrections of a mistyped rank. */
export const rankChanges = pgTable(
  'rank_changes',
  {
    gymId: uuid().notNull(),
    id: uuid().notNull().defaultRandom(),
    /** Orders changes that share one timestamp. */
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    studentId: uuid().notNull(),
    kind: rankChangeKind().notNull(),
    fromBeltId: uuid().notNull(),
    toBeltId: uuid().notNull(),
    stripesBefore: smallint().notNull(),
    stripesAfter: smallint().notNull(),
    /** With `previousAwardAt`, what reverting an award restores. */
    previousClassCountOffset: integer().notNull().default(0),
    previousAwardAt: timestamp(TIMESTAMP_OPTIONS),
    changedBy: uuid().notNull(),
    changedByName: text().notNull(),
    at: timestamp(TIMESTAMP_OPTIONS).notNull(),
    revertedAt: timestamp(TIMESTAMP_OPTIONS),
  },
  table => [
    primaryKey({ columns: [table.gymId, table.id] }),
    foreignKey({
      columns: [table.gymId, table.studentId],
      foreignColumns: [students.gymId, students.id],
    }),
    foreignKey({
      columns: [table.gymId, table.fromBeltId],
      foreignColumns: [belts.gymId, belts.id],
    }),
    foreignKey({
      columns: [table.gymId, table.toBeltId],
      foreignColumns: [belts.gymId, belts.id],
    }),
    index('rank_changes_by_student').on(table.gymId, table.studentId, table.at),
  ],
);

/** The exclusion constraint `class_slots_no_overlap` is in a hand-written migration. */
export const classSlots = pgTable(
  'class_slots',
  {
    gymId: uuid()
      .notNull()
      .references(() => gyms.id),
    id: uuid().notNull().defaultRandom(),
    title: text().notNull(),
    weekday: smallint().notNull(),
    startTime: clockTime().notNull(),
    endTime: clockTime().notNull(),
    openBeforeMin: smallint().notNull(),
    /** Null means until the class ends. */
    closeAfterStartMin: smallint(),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    weekdayChangedAt: timestamp(TIMESTAMP_OPTIONS),
    deletedAt: timestamp(TIMESTAMP_OPTIONS),
  },
  table => [
    primaryKey({ columns: [table.gymId, table.id] }),
    check(
      'class_slots_valid_time',
      sql`weekday between 1 and 7 and start_time <> end_time`,
    ),
  ],
);

export const cancellations = pgTable(
  'cancellations',
  {
    gymId: uuid()
      .notNull()
      .references(() => gyms.id),
    id: uuid().notNull().defaultRandom(),
    /** Null cancels every class. */
    slotId: uuid(),
    startDate: date().notNull(),
    endDate: date().notNull(),
  },
  table => [
    primaryKey({ columns: [table.gymId, table.id] }),
    foreignKey({
      columns: [table.gymId, table.slotId],
      foreignColumns: [classSlots.gymId, classSlots.id],
    }),
    check('cancellations_valid_range', sql`start_date <= end_date`),
  ],
);
