import {
  MAX_GAUGE_LENGTH,
  type ProjectDetails,
} from '@woolgather/domain/projects/requests';
import type { ReactElement } from 'react';
import type { Control, Path } from 'react-hook-form';
import { t } from '../../i18n';
import { FormTextField } from '../ui';

export function GaugeField<
  Values extends Pick<ProjectDetails, 'gauge'>,
  Output,
>({ control }: { control: Control<Values, unknown, Output> }): ReactElement {
  return (
    <FormTextField
      control={control}
      name={'gauge' as Path<Values>}
      label={t('Gauge')}
      placeholder={t('22 sts and 30 rows to 10 cm')}
      optional
      maxCharacters={MAX_GAUGE_LENGTH}
    />
  );
}
