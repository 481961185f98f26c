import type { Counter } from '@woolgather/domain/notebook/records';
import type { ReactElement } from 'react';
import { Chip, ChipGroup, Field, toggleValue } from '../../components/ui';
import { t } from '../../i18n';

interface CounterLinkFieldProps {
  otherCounters: Counter[];
  value: string[];
  onChange: (linkedIds: string[]) => void;
}

/** Renders nothing if there is no other counter. */
export function CounterLinkField({
  otherCounters,
  value,
  onChange,
}: CounterLinkFieldProps): ReactElement | null {
  return otherCounters.length === 0 ? null : (
    <Field
      label={t('Moves with')}
      optional
      hint={t('A tap on one moves them all.')}
    >
      <ChipGroup>
        {otherCounters.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            selected={value.includes(id)}
            onPress={() => onChange(toggleValue(value, id))}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
