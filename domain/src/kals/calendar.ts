import { TZDate, tzOffset } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// A day is a `YYYY-MM-DD` string, so days compare correctly as strings.

export function formatDay(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function addDaysToDay(day: string, dayCount: number): string {
  return formatDay(addDays(parseISO(day), dayCount));
}

/** Negative when `toDay` is before `fromDay`. */
export function countDaysBetween(fromDay: string, toDay: string): number {
  return differenceInCalendarDays(parseISO(toDay), parseISO(fromDay));
}

export function getDayInTimeZone(instant: Date, timeZone: string): string {
  return formatDay(new TZDate(instant, timeZone));
}

/** The first instant of `day`, which is 01:00 where daylight saving skips midnight. */
export function getDayStart(day: string, timeZone: string): Date {
  // Tries the offsets on both sides of a clock change, because TZDate resolves a repeated midnight by the system's zone.
  const utcMidnight = Date.parse(day);
  const candidates = [-millisecondsInDay, millisecondsInDay].map(
    shiftMs =>
      utcMidnight -
      tzOffset(timeZone, new Date(utcMidnight + shiftMs)) *
        millisecondsInMinute,
  );
  const earliest = new Date(Math.min(...candidates));
  return getDayInTimeZone(earliest, timeZone) === day
    ? earliest
    : new Date(Math.max(...candidates));
}

/** The first instant after `day`. */
export function getDayEnd(day: string, timeZone: string): Date {
  return getDayStart(addDaysToDay(day, 1), timeZone);
}
