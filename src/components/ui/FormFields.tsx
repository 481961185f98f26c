import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { Field, type FieldProps } from './Field';
import { NumberField, type NumberFieldProps } from './NumberField';
import type { Option } from './options';
import { SegmentedControl } from './SegmentedControl';
import { TextField, type TextFieldProps } from './TextField';

export interface FormBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormBinding<Values, Output> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'ref'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function useNumberBinding<Values extends FieldValues, Output>(
  binding: FormBinding<Values, Output>,
): Omit<NumberFieldProps, 'label'> {
  const { field, fieldState } = useController(binding);
  const { ref, value, onChange, onBlur } = field;
  return { ref, value, onChange, onBlur, error: fieldState.error?.message };
}

/** An empty field holds null, so the schema of an optional number needs `.allow(null)` or `.empty(null)`. */
export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormBinding<Values, Output> &
  Omit<NumberFieldProps, 'value' | 'onChange' | 'ref'>): ReactElement {
  const fieldProps = useNumberBinding({ control, name });
  return <NumberField {...fieldProps} {...props} />;
}

export function FormSegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...fieldProps
}: FormBinding<Values, Output> &
  FieldProps & { options: readonly Option<string>[] }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field error={fieldState.error?.message} {...fieldProps}>
      <SegmentedControl
        label={fieldProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
