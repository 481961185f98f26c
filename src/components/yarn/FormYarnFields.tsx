import { validateInput } from '@woolgather/domain/validation/validate';
import { fiberSchema } from '@woolgather/domain/yarn/fiber';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { t } from '../../i18n';
import { useNumberBinding, type FormBinding } from '../ui';
import { ColorField, type ColorFieldProps } from './ColorField';
import { FiberField } from './FiberField';
import { LengthField, type LengthFieldProps } from './LengthField';
import { WeightField } from './WeightField';

export function FormWeightField<Values extends FieldValues, Output>(
  binding: FormBinding<Values, Output>,
): ReactElement {
  const { field, fieldState } = useController(binding);
  return (
    <WeightField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error && t('Choose a weight')}
    />
  );
}

interface FormColorFieldProps extends Omit<
  ColorFieldProps,
  'value' | 'onChange'
> {
  /** Runs while the form still holds the previous color, as `proposeColorName` needs. */
  onBeforeChange?: (hex: string) => void;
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
      onChange={hex => {
        onBeforeChange?.(hex);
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
