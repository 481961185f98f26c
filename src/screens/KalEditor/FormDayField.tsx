import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { DaySheet, type DayRange } from '../../components/kals/DaySheet';
import {
  SelectField,
  type FieldProps,
  type FormBinding,
} from '../../components/ui';
import { formatDate } from '../../i18n/dates';

interface DayFieldProps extends FieldProps, DayRange {
  onChanged?: (day: string, previousDay: string) => void;
}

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

  return (
    <>
      <SelectField
        value={formatDate(field.value)}
        icon={CalendarBlankIcon}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <DaySheet
          title={fieldProps.label}
          day={field.value}
          minDay={minDay}
          maxDay={maxDay}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
