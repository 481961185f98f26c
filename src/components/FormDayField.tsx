import { formatDay } from '@woolgather/domain/kals/calendar';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { formatDate } from '../i18n/dates';
import { DaySheet, type DayRange } from './kals/DaySheet';
import { SelectField, type FieldProps, type FormBinding } from './ui';

interface DayFieldProps extends FieldProps, DayRange {
  onChanged?: (day: string, previousDay: string) => void;
}

/** An `optional` day can be cleared, and is then null. */
export function FormDayField<Values extends FieldValues, Output>({
  control,
  name,
  minDay,
  maxDay,
  onChanged,
  ...fieldProps
}: FormBinding<Values, Output> & DayFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(day: string): void {
    setIsOpen(false);
    field.onChange(day);
    onChanged?.(day, field.value);
  }

  function handleClear(): void {
    setIsOpen(false);
    field.onChange(null);
  }

  return (
    <>
      <SelectField
        value={field.value && formatDate(field.value)}
        icon={CalendarBlankIcon}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <DaySheet
          title={fieldProps.label}
          day={field.value ?? formatDay(new Date())}
          minDay={minDay}
          maxDay={maxDay}
          onSelect={handleSelect}
          onClear={fieldProps.optional && field.value ? handleClear : undefined}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
