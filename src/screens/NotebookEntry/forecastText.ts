import type { Forecast } from '@woolgather/domain/notebook/forecast';
import type { Tone } from '../../components/ui';
import { formatNumber, t } from '../../i18n';

export interface YarnStatus {
  detail: string;
  verdict?: string;
  tone?: Tone;
}

const VERDICTS = {
  enough: { label: 'Enough', tone: 'good' },
  close: { label: 'A close call', tone: 'accent' },
  short: { label: 'Running out', tone: 'danger' },
} as const;

export function describeForecast({
  verdict,
  surplusGrams,
}: Forecast): YarnStatus {
  const grams = formatNumber(Math.abs(Math.round(surplusGrams)));
  return {
    detail:
      verdict === 'short'
        ? t('At this rate, about {{grams}} g short', { grams })
        : t('At this rate, about {{grams}} g left', { grams }),
    verdict: t(VERDICTS[verdict].label),
    tone: VERDICTS[verdict].tone,
  };
}
