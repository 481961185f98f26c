import { countDaysBetween } from '@woolgather/domain/kals/calendar';
import type { KalSummary } from '@woolgather/domain/kals/records';
import { formatNumber, t, tPlural } from '../../i18n';
import { formatDate } from '../../i18n/dates';

export function formatPercent(percent: number): string {
  return t('{{percent}}%', { percent });
}

export function formatMemberCount(memberCount: number): string {
  return tPlural(memberCount, '{{count}} maker', '{{count}} makers');
}

export function formatDateRange({ startDate, endDate }: KalSummary): string {
  // A KAL that was closed before its start ends before it.
  return startDate >= endDate
    ? formatDate(endDate)
    : t('{{start}} – {{end}}', {
        start: formatDate(startDate),
        end: formatDate(endDate),
      });
}

/** "Jan 2 – Feb 28 · 64 makers". */
export function formatKalFacts(kal: KalSummary): string {
  return `${formatDateRange(kal)} · ${formatMemberCount(kal.memberCount)}`;
}

/** Undefined for a closed KAL. */
export function formatCountdown(kal: KalSummary): string | undefined {
  if (kal.status === 'upcoming') {
    return tPlural(
      countDaysBetween(kal.today, kal.startDate),
      'Starts tomorrow',
      'Starts in {{count}} days',
    );
  }
  if (kal.status === 'closed') {
    return undefined;
  }
  const dayCount = countDaysBetween(kal.today, kal.endDate);
  return dayCount === 0
    ? t('Last day')
    : tPlural(dayCount, '{{count}} day left', '{{count}} days left');
}

/** "America/New_York" becomes "New York". */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

export function formatFinisherCount(kal: KalSummary): string {
  return tPlural(
    kal.memberCount,
    '{{finisherCount}} of {{count}} maker finished',
    '{{finisherCount}} of {{count}} makers finished',
    {
      finisherCount: formatNumber(kal.finisherCount),
    },
  );
}
