import { timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** Has the millisecond precision of `Date`, so a value survives the round trip through a cursor. */
export function defineTimestamp(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}
