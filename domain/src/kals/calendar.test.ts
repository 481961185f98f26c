import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import {
  addDaysToDay,
  countDaysBetween,
  getDayEnd,
  getDayInTimeZone,
  getDayStart,
} from './calendar.ts';

const HOUR_MS = 3_600_000;
const days = fc
  .integer({ min: 0, max: 3000 })
  .map(offset => addDaysToDay('2024-01-01', offset));
const timeZones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));

test('a day starts at its first instant in every time zone', () => {
  fc.assert(
    fc.property(days, timeZones, (day, timeZone) => {
      const start = getDayStart(day, timeZone);
      expect(getDayInTimeZone(start, timeZone)).toBe(day);
      expect(getDayInTimeZone(new Date(start.getTime() - 1), timeZone)).toBe(
        addDaysToDay(day, -1),
      );
    }),
  );
});

test.each([
  ['2027-03-14', 'America/New_York', 23],
  ['2027-11-07', 'America/New_York', 25],
  ['2027-10-03', 'Australia/Lord_Howe', 23.5],
  ['2024-11-03', 'America/Havana', 25],
])('%s in %s lasts %d hours', (day, timeZone, expectedHours) => {
  const durationMs =
    getDayEnd(day, timeZone).getTime() - getDayStart(day, timeZone).getTime();
  expect(durationMs / HOUR_MS).toBe(expectedHours);
});

test('a day whose midnight is skipped starts at 01:00', () => {
  expect(getDayStart('2024-09-08', 'America/Santiago')).toEqual(
    new Date('2024-09-08T01:00:00-03:00'),
  );
});

test.each(['UTC', 'America/Los_Angeles', 'Asia/Tokyo'])(
  'a day whose midnight repeats starts at the first one, on a server in %s',
  systemTimeZone => {
    vi.stubEnv('TZ', systemTimeZone);
    expect(getDayStart('2024-11-03', 'America/Havana')).toEqual(
      new Date('2024-11-03T00:00:00-04:00'),
    );
  },
);

test('counting days inverts adding them', () => {
  fc.assert(
    fc.property(days, fc.integer({ min: -400, max: 400 }), (day, dayCount) => {
      expect(countDaysBetween(day, addDaysToDay(day, dayCount))).toBe(dayCount);
    }),
  );
});
