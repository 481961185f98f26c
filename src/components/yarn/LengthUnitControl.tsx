import type { LengthUnit } from '@woolgather/domain/yarn/length';
import type { ReactElement } from 'react';
import { usePreferences } from '../../hooks/usePreferences';
import { t } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { preferencesChanged } from '../../store/preferencesSlice';
import { createOptions, SegmentedControl } from '../ui';

export const UNIT_LABELS: Record<LengthUnit, string> = {
  yd: 'Yards',
  m: 'Meters',
};

/** Sets the unit in which the whole app shows and takes lengths. */
export function LengthUnitControl({
  label = t('Unit'),
}: {
  label?: string;
}): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <SegmentedControl
      label={label}
      options={createOptions(UNIT_LABELS)}
      value={usePreferences().lengthUnit}
      onChange={lengthUnit => dispatch(preferencesChanged({ lengthUnit }))}
    />
  );
}
