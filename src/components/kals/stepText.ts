import type {
  KalDetail,
  KalStep,
  KalSummary,
} from '@woolgather/domain/kals/records';
import { isStepReleased } from '@woolgather/domain/kals/spoilers';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/dates';

export function formatStepNumber(
  { mystery }: Pick<KalSummary, 'mystery'>,
  index: number,
): string {
  const values = { number: index + 1 };
  return mystery ? t('Clue {{number}}', values) : t('Step {{number}}', values);
}

/** A locked step's number is taken from its position, which an event may have changed. */
export function getStepTitle(kal: KalDetail, step: KalStep): string {
  return step.locked
    ? formatStepNumber(kal, kal.steps.indexOf(step))
    : step.title;
}

export function formatStepDate(kal: KalDetail, step: KalStep): string {
  const date = formatDate(step.date);
  if (!kal.mystery) {
    return t('Due {{date}}', { date });
  }
  return isStepReleased(kal, step)
    ? t('Unlocked {{date}}', { date })
    : t('Unlocks {{date}}', { date });
}
