import {
  getColorLetter,
  type KalContrast,
} from '@woolgather/domain/kals/supplies';
import type { Craft } from '@woolgather/domain/projects/crafts';
import { t } from '../../i18n';

export function formatColorLabel(index: number): string {
  return t('Color {{letter}}', { letter: getColorLetter(index) });
}

export function formatColorPair({
  firstIndex,
  secondIndex,
}: Omit<KalContrast, 'level'>): string {
  return t('{{first}} and {{second}}', {
    first: getColorLetter(firstIndex),
    second: getColorLetter(secondIndex),
  });
}

export function getNeedlesLabel(craft: Craft): string {
  return craft === 'crochet' ? t('Hooks') : t('Needles');
}
