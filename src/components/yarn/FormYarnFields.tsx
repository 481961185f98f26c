import { validateInput } from '@woolgather/domain/validation/validate';
import { fiberSchema } from '@woolgather/domain/yarn/schemas';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { t } from '../../i18n';
import { useNumberBinding, type FormBinding } from '../ui';
import { ColorField, type ColorFieldProps } from './ColorField';
import { FiberField } from './FiberField';
import { LengthField, type LengthFieldProps } from './LengthField';
import { WeightField } from './WeightField';

interface FormWeightFieldProps {
  hint?: string;
  onChanged?: () => void;
}

export function FormWeightField<Values extends FieldValues, Output>({
  hint,
  onChanged,
  ...binding
}: FormBinding<Values, Output> & FormWeightFieldProps): ReactElement {
  const { field, fieldState } = useController(binding);
  return (
    <WeightField
      value={field.value}
      hint={hint}
      onChange={weight => {
        field.onChange(weight);
        onChanged?.();
      }}
      error={fieldState.error && t('Choose a weight')}
    />
  );
}

interface FormColorFieldProps extends Omit<
  ColorFieldProps,
  'value' | 'onChange'
> {
  /** Runs while the form still holds the previous color, as `proposeColorName` needs. */
  onBeforeChange?: ColorFieldProps['onChange'];
}

export function FormColorField<Values extends FieldValues, Output>({
  control,
  name,
  onBeforeChange,
  ...props
}: FormBinding<Values, Output> & FormColorFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <ColorField
      value={field.value}
      onChange={(hex, photo) => {
        onBeforeChange?.(hex, photo);
        field.onChange(hex);
      }}
      error={fieldState.error && t('Choose a color')}
      {...props}
    />
  );
}

export function FormFiberField<Values extends FieldValues, Output>(
  binding: FormBinding<Values, Output>,
): ReactElement {
  const { field, fieldState } = useController(binding);
  // The form nests the error of one percent under its fiber's name, so the message is read from the schema.
  const [error] = fieldState.invalid
    ? Object.values(validateInput(fiberSchema, field.value).fields ?? {})
    : [];
  return (
    <FiberField
      value={field.value ?? {}}
      onChange={field.onChange}
      error={error}
    />
  );
}

export function FormLengthField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormBinding<Values, Output> &
  Omit<LengthFieldProps, 'value' | 'onChange' | 'ref'>): ReactElement {
  const fieldProps = useNumberBinding({ control, name });
  return <LengthField {...fieldProps} {...props} />;
}
