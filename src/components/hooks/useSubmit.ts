import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { showSubmitError } from '../ui';

interface Submission {
  /** Validates the form, then sends it. Does nothing while a submission is pending. */
  submitForm: () => void;
  isSubmitting: boolean;
}

/** Submits `form` through `sendValues`, and shows a failure beside its field or as a toast. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  sendValues: (values: Output) => Promise<unknown>,
): Submission {
  const { isSubmitting } = form.formState;

  function submitForm(): void {
    // The keyboard's return key stays active while the button shows its spinner.
    if (!isSubmitting) {
      form.handleSubmit(values =>
        sendValues(values).catch(error => showSubmitError(form, error)),
      )();
    }
  }

  return { submitForm, isSubmitting };
}
