import type { Allocation } from '@woolgather/domain/notebook/allocation';
import type {
  EntryYarn,
  NotebookEntry,
} from '@woolgather/domain/notebook/records';
import type { Craft } from '@woolgather/domain/projects/crafts';
import { YARN_WEIGHT_LABELS } from '@woolgather/domain/yarn/weights';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { joinFacts, t } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import { getYarnTitle } from '../stash/stashText';

export function getStartLabel(craft: Craft | undefined): string {
  return craft === 'crochet' ? t('Start crocheting') : t('Cast on');
}

export function getActiveTitle(entries: readonly { craft: Craft }[]): string {
  return entries.length > 0 && entries.every(({ craft }) => craft === 'crochet')
    ? t('On the hook')
    : t('On the needles');
}

function describeLastWork(workedAt: string): string {
  const dayCount = differenceInCalendarDays(new Date(), workedAt);
  if (dayCount > 1) {
    return t('Worked on {{date}}', { date: formatDate(workedAt) });
  }
  return dayCount === 1 ? t('Worked on yesterday') : t('Worked on today');
}

/** "Cast on Dec 28", "Paused since Oct 3". */
export function describeStatus(entry: NotebookEntry): string {
  const { status, craft, startedOn, finishedOn, statusChangedAt } = entry;
  switch (status) {
    case 'queued':
      return t('In your queue');
    case 'active':
      return startedOn
        ? t(craft === 'crochet' ? 'Started {{date}}' : 'Cast on {{date}}', {
            date: formatDate(startedOn),
          })
        : getActiveTitle([entry]);
    case 'paused':
      return t('Paused since {{date}}', { date: formatDate(statusChangedAt) });
    case 'finished':
      return finishedOn
        ? t('Finished {{date}}', { date: formatDate(finishedOn) })
        : t('Finished');
    case 'frogged':
      return t('Frogged {{date}}', { date: formatDate(statusChangedAt) });
  }
}

export function describeActivity(entry: NotebookEntry): string {
  return entry.status === 'active' && entry.workedAt
    ? describeLastWork(entry.workedAt)
    : describeStatus(entry);
}

/** "for Dad · by Mar 3". Empty if the entry says neither. */
export function describePlan({
  recipient,
  finishBy,
  status,
}: NotebookEntry): string {
  return joinFacts([
    recipient && t('for {{recipient}}', { recipient }),
    finishBy &&
      status !== 'finished' &&
      t('by {{date}}', { date: formatDate(finishBy) }),
  ]);
}

/** "Pine · Skerry Mill Quayside". */
export function getEntryYarnTitle(yarn: EntryYarn): string {
  return joinFacts([getYarnTitle(yarn), yarn.name]);
}

/** "Coral DK". */
export function describeNeededYarn({ yarn }: Allocation): string {
  const weightName = t(YARN_WEIGHT_LABELS[yarn.weight].name);
  return t('{{color}} {{weight}}', {
    color: getYarnTitle(yarn),
    weight: yarn.weight === 'dk' ? weightName : weightName.toLowerCase(),
  });
}
