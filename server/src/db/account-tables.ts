import {
  bigint,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import { TIMESTAMP_OPTIONS } from './columns.js';
import { gyms } from './gym-tables.js';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Lower case. */
  email: text().notNull().unique(),
  displayName: text().notNull(),
  passwordHash: text().notNull(),
  /** The gym whose owner chose the password, and so knows it. Null when the user or the operator did. */
  passwordSetByGymId: uuid().references(() => gyms.id),
  createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
});

export const staffRole = pgEnum('staff_role', ['owner', 'instructor']);

export const staffMembers = pgTable(
  'staff_members',
  {
    gymId: uuid()
      .notNull()
      .references(() => gyms.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    role: staffRole().notNull(),
    displayName: text().notNull(),
  },
  table => [
    primaryKey({ columns: [table.gymId, table.userId] }),
    index('staff_members_by_user').on(table.userId),
  ],
);

export const devices = pgTable(
  'devices',
  {
    gymId: uuid()
      .notNull()
      .references(() => gyms.id),
    deviceId: text().notNull(),
    name: text().notNull(),
    lastSeen: timestamp(TIMESTAMP_OPTIONS).notNull(),
    revokedAt: timestamp(TIMESTAMP_OPTIONS),
  },
  table => [primaryKey({ columns: [table.gymId, table.deviceId] })],
);

/** One sign-in. `gymId` and `deviceId` are null until a gym is selected. */
export const authSessions = pgTable(
  'auth_sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    gymId: uuid(),
    deviceId: text(),
    refreshedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    revokedAt: timestamp(TIMESTAMP_OPTIONS),
  },
  table => [
    foreignKey({
      name: 'auth_sessions_device_fk',
      columns: [table.gymId, table.deviceId],
      foreignColumns: [devices.gymId, devices.deviceId],
    }),
    index('auth_sessions_by_user').on(table.userId),
  ],
);

/** An access token and the refresh token issued with it, as SHA-256 hashes. */
export const authTokens = pgTable(
  'auth_tokens',
  {
    refreshTokenHash: text().primaryKey(),
    accessTokenHash: text()
      .notNull()
      .unique('auth_tokens_access_token_hash_unique'),
    accessExpiresAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    /** The refresh token that was exchanged for this pair. */
    parentTokenHash: text(),
    authSessionId: uuid()
      .notNull()
      .references(() => authSessions.id, { onDelete: 'cascade' }),
  },
  table => [index('auth_tokens_by_session').on(table.authSessionId)],
);

/** The layout that rate-limiter-flexible's PostgreSQL store expects. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
