import { parseDecimal } from '@woolgather/domain/validation/numbers';
import { useState, type ReactElement } from 'react';
import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChange'
> {
  value: number | null | undefined;
  /** Receives null for an empty field and NaN for text that is not a number, which a number schema rejects. */
  onChange: (value: number | null) => void;
  parseText?: (text: string) => number | null;
  formatValue?: (value: number) => string;
}

/** At most two decimals and no grouping, so that the text parses back. */
export function formatEditableNumber(value: number): string {
  return String(Number(value.toFixed(2)));
}

export function NumberField({
  value = null,
  onChange,
  onChangeText,
  parseText = parseDecimal,
  formatValue = formatEditableNumber,
  ...props
}: NumberFieldProps): ReactElement {
  const formattedValue =
    value === null || Number.isNaN(value) ? '' : formatValue(value);
  const [text, setText] = useState(formattedValue);
  const [syncedValue, setSyncedValue] = useState(value);

  function convertToValue(typedText: string): number | null {
    return typedText.trim() === '' ? null : (parseText(typedText) ?? NaN);
  }

  // Typed text such as "4," is kept while it still means `value`.
  if (!Object.is(value, syncedValue)) {
    setSyncedValue(value);
    if (!Object.is(value, convertToValue(text))) {
      setText(formattedValue);
    }
  }

  function handleChangeText(typedText: string): void {
    setText(typedText);
    onChangeText?.(typedText);
    onChange(convertToValue(typedText));
  }

  return (
    <TextField
      inputMode="decimal"
      value={text}
      onChangeText={handleChangeText}
      {...props}
    />
  );
}
