import {
  isAmbiguousLength,
  parseLength,
} from '@woolgather/domain/validation/numbers';
import {
  convertFromYards,
  convertToYards,
} from '@woolgather/domain/yarn/length';
import { useState, type ReactElement } from 'react';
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

/** A length typed in the member's unit. `value` and `onChange` are in yards. */
export function LengthField({
  error,
  ...props
}: LengthFieldProps): ReactElement {
  const { lengthUnit } = usePreferences();
  const [typedText, setTypedText] = useState('');

  function parseYards(text: string): number | null {
    const length = parseLength(text);
    return length === null ? null : convertToYards(length, lengthUnit);
  }

  const ambiguityError =
    isAmbiguousLength(typedText) &&
    t('Type {{digits}} without the dot, or use at most two decimals', {
      digits: typedText.replace(/\D/g, ''),
    });

  return (
    <NumberField
      key={lengthUnit}
      suffix={t(lengthUnit)}
      parseText={parseYards}
      formatValue={yards =>
        formatEditableNumber(convertFromYards(yards, lengthUnit))
      }
      onChangeText={setTypedText}
      error={error && (ambiguityError || error)}
      {...props}
    />
  );
}
