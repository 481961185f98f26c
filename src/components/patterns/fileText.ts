import {
  isPasswordFailure,
  type PatternFile,
} from '@woolgather/domain/pattern-files/records';
import { t, tPlural } from '../../i18n';

export function describeFile({
  status,
  failure,
  pageCount,
  renderedPageCount,
}: PatternFile): string {
  if (status === 'failed') {
    return isPasswordFailure(failure)
      ? t('Needs its password')
      : t('Can’t be opened');
  }
  if (status === 'ready') {
    return tPlural(pageCount, '{{count}} page', '{{count}} pages');
  }
  return renderedPageCount === 0
    ? t('Preparing…')
    : t('{{renderedPageCount}} of {{pageCount}} pages ready', {
        renderedPageCount,
        pageCount,
      });
}
