import {
  convertAmountToYards,
  type SkeinSize,
} from '@woolgather/domain/projects/yarn-products';
import type { LengthUnit } from '@woolgather/domain/yarn/length';
import { useState, type ReactElement } from 'react';
import { useFormatLength } from '../../hooks/useFormatLength';
import { usePreferences } from '../../hooks/usePreferences';
import { t } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { preferencesChanged } from '../../store/preferencesSlice';
import {
  createOptions,
  Field,
  FieldRow,
  NumberField,
  SegmentedControl,
} from '../ui';
import { LengthField, type LengthFieldProps } from './LengthField';
import { UNIT_LABELS } from './LengthUnitControl';

type SkeinUnit = 'skeins' | 'grams';

const AMOUNT_UNIT_LABELS: Record<LengthUnit | SkeinUnit, string> = {
  ...UNIT_LABELS,
  skeins: 'Skeins',
  grams: 'Grams',
};

interface AmountFieldsProps extends LengthFieldProps {
  /** What the stash knows of the yarn's label. */
  skeinSize: SkeinSize | undefined;
}

function SkeinFields({
  unit,
  skeinSize = {},
  value: yards,
  error,
  onChange,
}: AmountFieldsProps & { unit: SkeinUnit }): ReactElement {
  const formatLength = useFormatLength();
  const [typedSize, setTypedSize] = useState<SkeinSize>({});
  const [typed, setTyped] = useState<{
    unit: SkeinUnit;
    amount: number | null;
  }>();
  const size = { ...skeinSize, ...typedSize };
  const yardsPerUnit = convertAmountToYards(1, unit, size);
  const convertedAmount = yards && yardsPerUnit ? yards / yardsPerUnit : null;
  const amount = typed?.unit === unit ? typed.amount : convertedAmount;

  function updateAmount(
    nextAmount: number | null,
    changes: SkeinSize = {},
  ): void {
    const nextSize = { ...size, ...changes };
    setTyped({ unit, amount: nextAmount });
    setTypedSize(nextSize);
    onChange(convertAmountToYards(nextAmount, unit, nextSize));
  }

  const lengthField = (
    <LengthField
      label={t('Length per skein')}
      value={size.yardsPerSkein}
      onChange={yardsPerSkein => updateAmount(amount, { yardsPerSkein })}
    />
  );

  return (
    <>
      <NumberField
        key={unit}
        label={unit === 'grams' ? t('Weight in grams') : t('Number of skeins')}
        suffix={unit === 'grams' ? t('g') : undefined}
        value={amount}
        onChange={updateAmount}
        hint={
          yards
            ? t('That’s {{length}}', { length: formatLength(yards) })
            : undefined
        }
        error={
          error &&
          (yards ? error : t('Enter the amount, and what the label says below'))
        }
      />
      {unit === 'grams' ? (
        <FieldRow>
          {lengthField}
          <NumberField
            label={t('Grams per skein')}
            suffix={t('g')}
            value={size.gramsPerSkein}
            onChange={gramsPerSkein => updateAmount(amount, { gramsPerSkein })}
          />
        </FieldRow>
      ) : (
        lengthField
      )}
    </>
  );
}

/** A length in yards, typed as a length, as skeins or as grams. */
export function AmountFields({
  skeinSize,
  ...lengthProps
}: AmountFieldsProps): ReactElement {
  const dispatch = useAppDispatch();
  const { lengthUnit } = usePreferences();
  const [skeinUnit, setSkeinUnit] = useState<SkeinUnit>();

  function handleUnitChange(unit: LengthUnit | SkeinUnit): void {
    if (unit === 'skeins' || unit === 'grams') {
      setSkeinUnit(unit);
    } else {
      setSkeinUnit(undefined);
      dispatch(preferencesChanged({ lengthUnit: unit }));
    }
  }

  return (
    <>
      <Field label={t('Amount in')}>
        <SegmentedControl
          label={t('Unit')}
          options={createOptions(AMOUNT_UNIT_LABELS)}
          value={skeinUnit ?? lengthUnit}
          onChange={handleUnitChange}
        />
      </Field>
      {skeinUnit ? (
        <SkeinFields unit={skeinUnit} skeinSize={skeinSize} {...lengthProps} />
      ) : (
        <LengthField {...lengthProps} />
      )}
    </>
  );
}
