import { customType } from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a stored value equals the JavaScript Date that it came from. */
export const TIMESTAMP_OPTIONS = { withTimezone: true, precision: 3 } as const;

/** A PostgreSQL `time`, read and written as HH:mm. */
export const clockTime = customType<{ data: string; driverData: string }>({
  dataType: () => 'time(0)',
  fromDriver: value => value.slice(0, 5),
});
