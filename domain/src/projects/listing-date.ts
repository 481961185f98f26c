import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

/** A project finished at most this many days before it was published counts as new. */
export const RECENT_FINISH_DAYS = 30;

/** The earliest time zone is this far ahead of UTC. */
const MAX_ZONE_OFFSET_MS = 14 * millisecondsInHour;

/** The time at which lists place a project: when it was published, or noon UTC of the day an older one was finished. */
export function getListingDate(
  publishedAt: Date,
  finishedOn: string | null | undefined,
): Date {
  const finishedMs = finishedOn
    ? Date.parse(`${finishedOn}T12:00:00Z`)
    : Infinity;
  if (
    publishedAt.getTime() - finishedMs <=
    RECENT_FINISH_DAYS * millisecondsInDay
  ) {
    return publishedAt;
  }
  // Feed scores are positive, so work from before 1970 shares the earliest date.
  return new Date(Math.max(finishedMs, millisecondsInDay));
}

/** Whether `day` has not yet begun in any time zone. */
export function isFutureDay(day: string, now: Date): boolean {
  return Date.parse(day) - MAX_ZONE_OFFSET_MS > now.getTime();
}
