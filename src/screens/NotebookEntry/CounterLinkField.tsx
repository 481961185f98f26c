import type { Counter } from '@woolgather/domain/notebook/records';
import type { ReactElement } from 'react';
import { SelectField, useActionMenu } from '../../components/ui';
import { t } from '../../i18n';

interface CounterLinkFieldProps {
  counters: Counter[];
  /** Undefined for a new counter. */
  counterId: string | undefined;
  value: string | null;
  onChange: (linkedCounterId: string | null) => void;
}

/** Renders nothing if there is no other counter. */
export function CounterLinkField({
  counters,
  counterId,
  value,
  onChange,
}: CounterLinkFieldProps): ReactElement | null {
  const showMenu = useActionMenu();
  const others = counters.filter(({ id }) => id !== counterId);
  const choices = [{ id: null, name: t('No other counter') }, ...others];
  const names = others
    .filter(other => other.linkedCounterId === counterId)
    .map(({ name }) => name)
    .join(', ');
  const label = t('Moves with');

  function showChoices(): void {
    showMenu({
      title: label,
      actions: choices.map(({ id, name }) => ({
        label: name,
        selected: id === value,
        onPress: () => onChange(id),
      })),
    });
  }

  return others.length === 0 ? null : (
    <SelectField
      label={label}
      optional
      value={others.find(({ id }) => id === value)?.name}
      hint={
        names
          ? t('Already linked from {{names}}. A tap on one moves them all.', {
              names,
            })
          : t('A tap on either counter moves both.')
      }
      onPress={showChoices}
    />
  );
}
