import {
  isAmbiguousLength,
  parseLength,
} from '@woolgather/domain/validation/numbers';
import {
  convertFromYards,
  convertToYards,
  type LengthUnit,
} from '@woolgather/domain/yarn/length';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { usePreferences } from '../../hooks/usePreferences';
import { t } from '../../i18n';
import {
  formatEditableNumber,
  NumberField,
  type NumberFieldProps,
} from '../ui';

export type LengthFieldProps = Omit<
  NumberFieldProps,
  'suffix' | 'parseText' | 'formatValue' | 'onChangeText'
>;

function parseYards(text: string, unit: LengthUnit): number | null {
  const length = parseLength(text);
  return length === null ? null : convertToYards(length, unit);
}

/**
 * A length typed in the member's unit. `value` and `onChange` are in yards. Switching the unit keeps a number that was
 * just typed, and converts any other.
 */
export function LengthField({
  error,
  ...props
}: LengthFieldProps): ReactElement {
  const { lengthUnit } = usePreferences();
  const [typed, setTyped] = useState({ text: '', unit: lengthUnit });

  const applyUnit = useEffectEvent((unit: LengthUnit) => {
    if (
      unit !== typed.unit &&
      typed.text &&
      props.value === parseYards(typed.text, typed.unit)
    ) {
      setTyped({ ...typed, unit });
      props.onChange(parseYards(typed.text, unit));
    }
  });
  useEffect(() => applyUnit(lengthUnit), [lengthUnit]);

  const ambiguityError =
    isAmbiguousLength(typed.text) &&
    t('Type {{digits}} without the dot, or use at most two decimals', {
      digits: typed.text.replace(/\D/g, ''),
    });

  return (
    <NumberField
      key={lengthUnit}
      suffix={t(lengthUnit)}
      parseText={text => parseYards(text, lengthUnit)}
      formatValue={yards =>
        formatEditableNumber(convertFromYards(yards, lengthUnit))
      }
      onChangeText={text => setTyped({ text, unit: lengthUnit })}
      error={error && (ambiguityError || error)}
      {...props}
    />
  );
}
