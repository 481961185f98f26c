import type { Craft } from '@woolgather/domain/projects/crafts';
import {
  formatMillimeters,
  getUsSize,
} from '@woolgather/domain/projects/needles';
import { t } from '../../i18n';

/** "4.5 mm · US 7", or the metric size alone where no US size matches. */
export function formatNeedleSize(craft: Craft, needleMm: number): string {
  const metricSize = formatMillimeters(needleMm);
  const usSize = getUsSize(craft, needleMm);
  return usSize
    ? t('{{metricSize}} · US {{usSize}}', { metricSize, usSize })
    : metricSize;
}
