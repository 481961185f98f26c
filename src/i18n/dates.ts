import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { t, tPlural } from '.';

// Each function takes an ISO 8601 timestamp or a `YYYY-MM-DD` day, which parseISO reads in the local time zone.

/** "Jan 2", with the year when it is not the current one. */
export function formatDate(isoDate: string): string {
  const date = parseISO(isoDate);
  return format(date, isSameYear(date, new Date()) ? 'MMM d' : 'MMM d, yyyy');
}

/** "January 2, 2027". */
export function formatLongDate(isoDate: string): string {
  return format(parseISO(isoDate), 'MMMM d, yyyy');
}

/** "3:05 PM". */
export function formatTime(isoDate: string): string {
  return format(parseISO(isoDate), 'p');
}

/** "Today", "Yesterday" or the date. */
export function formatRelativeDay(isoDate: string): string {
  const dayCount = differenceInCalendarDays(new Date(), parseISO(isoDate));
  if (dayCount === 0) {
    return t('Today');
  }
  return dayCount === 1 ? t('Yesterday') : formatDate(isoDate);
}

/** "Just now", "5 min ago", "3 h ago", "2 days ago", and the date after a week. */
export function formatRelativeTime(isoDate: string): string {
  const minutes = differenceInMinutes(new Date(), parseISO(isoDate));
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) {
    return t('Just now');
  }
  if (hours < 1) {
    return t('{{minutes}} min ago', { minutes });
  }
  if (days < 1) {
    return t('{{hours}} h ago', { hours });
  }
  return days < 7
    ? tPlural(days, '{{count}} day ago', '{{count}} days ago')
    : formatDate(isoDate);
}
