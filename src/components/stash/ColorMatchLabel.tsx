import {
  CLOSE_MATCH_DELTA_E,
  SIMILAR_DELTA_E,
} from '@woolgather/domain/color/distance';
import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { Text } from '../ui';

/** Puts a color distance in words. Renders nothing for colors that are not alike. */
export function ColorMatchLabel({
  deltaE,
}: {
  deltaE: number;
}): ReactElement | null {
  const isClose = deltaE <= CLOSE_MATCH_DELTA_E;
  return deltaE > SIMILAR_DELTA_E ? null : (
    <Text variant="caption" tone={isClose ? 'good' : 'soft'}>
      {isClose ? t('Close match') : t('Similar')}
    </Text>
  );
}
