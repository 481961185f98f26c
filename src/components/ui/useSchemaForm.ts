import { joiResolver } from '@hookform/resolvers/joi';
import { bindOptions } from '@woolgather/domain/validation/validate';
import type Joi from 'joi';
import { useEffect } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormProps,
  type UseFormReturn,
} from 'react-hook-form';
import { getFieldErrors } from '../../services/errors';
import { revealErrors } from './errorReveal';
import { showErrorToast } from './toast';

/**
 * A form validated by a domain schema. `Values` is what the fields hold while they are edited, where it differs from the
 * schema's `Output`, such as null in an empty number field. A submission that ends in errors scrolls to the first.
 */
export function useSchemaForm<
  Output extends FieldValues,
  Values extends FieldValues = Output,
>(
  schema: Joi.AnySchema<Output>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  mode: UseFormProps['mode'] = 'onTouched',
): UseFormReturn<Values, unknown, Output> {
  const resolver = joiResolver(bindOptions(schema) as Joi.Schema, undefined, {
    mode: 'sync',
  }) as Resolver<Values, unknown, Output>;
  const form = useForm({ resolver, defaultValues, mode });
  const { submitCount } = form.formState;

  useEffect(() => {
    if (submitCount > 0) {
      revealErrors();
    }
  }, [submitCount]);

  return form;
}

type ErrorTarget<Values extends FieldValues> = Pick<
  UseFormReturn<Values>,
  'getValues' | 'setError'
>;

/** Shows a failed request's messages beside the fields that they name. Returns false if they name none. */
export function setFieldErrors<Values extends FieldValues>(
  form: ErrorTarget<Values>,
  error: unknown,
): boolean {
  const fieldErrors = Object.entries(getFieldErrors(error)).filter(
    ([name]) => name in form.getValues(),
  );
  for (const [name, message] of fieldErrors) {
    form.setError(name as Path<Values>, { message });
  }
  return fieldErrors.length > 0;
}

/** Shows a failed request's messages beside their fields, or else as a toast. */
export function showSubmitError<Values extends FieldValues>(
  form: ErrorTarget<Values>,
  error: unknown,
): void {
  if (!setFieldErrors(form, error)) {
    showErrorToast(error);
  }
}
