import { useEffect, useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { t } from '../../i18n';
import { listChangedFields, pickFields } from '../../services/changedFields';
import { useAppStore } from '../../store/hooks';
import {
  formDiscarded,
  formSaved,
  selectSavedForm,
} from '../../store/savedFormsSlice';
import { showToast } from './toast';
import { useDiscardGuard } from './useDiscardGuard';

type Form<Values extends FieldValues, Output> = UseFormReturn<
  Values,
  unknown,
  Output
>;

function listEditedFields<Values extends FieldValues, Output>(
  form: Form<Values, Output>,
): string[] {
  return listChangedFields<FieldValues>(
    form.formState.defaultValues ?? {},
    form.getValues(),
  );
}

/**
 * Keeps what the member has changed in `form` on the phone under `key`, and restores it when the form next mounts. An
 * `id` field is kept too, so that a create stays safe to repeat. Call the returned function on a submit or a discard.
 */
export function useSavedForm<Values extends FieldValues, Output>(
  key: string,
  form: Form<Values, Output>,
): () => void {
  const store = useAppStore();

  useEffect(() => {
    const savedValues: FieldValues =
      selectSavedForm(store.getState(), key) ?? {};
    for (const [name, value] of Object.entries(savedValues)) {
      form.setValue(name as Path<Values>, value, { shouldDirty: true });
    }
    const subscription = form.watch(values => {
      const fields = listEditedFields(form).filter(name => name !== 'id');
      // A copy, because the store freezes what it holds and the form mutates its values.
      const copy = JSON.parse(
        JSON.stringify(pickFields(values, [...fields, 'id'])),
      );
      store.dispatch(
        fields.length > 0
          ? formSaved({ key, values: copy })
          : formDiscarded(key),
      );
    });
    return () => subscription.unsubscribe();
  }, [store, key, form]);

  return () => store.dispatch(formDiscarded(key));
}

/** `useSavedForm` for a form that is a sheet. Returns the function that closes it, on a submit or a discard. */
export function useSheetForm<Values extends FieldValues, Output>(
  key: string,
  form: Form<Values, Output>,
  onClose: () => void,
): () => void {
  const discardSavedForm = useSavedForm(key, form);
  return () => {
    discardSavedForm();
    onClose();
  };
}

/** `useSavedForm` and `useDiscardGuard` for a form that is a screen. Call the returned function after a successful save. */
export function useFormGuard<Values extends FieldValues, Output>(
  key: string,
  form: Form<Values, Output>,
  hasOtherChanges: boolean = false,
): () => void {
  const store = useAppStore();
  const discardSavedForm = useSavedForm(key, form);
  const allowLeaving = useDiscardGuard(
    form.formState.isDirty || hasOtherChanges,
    discardSavedForm,
  );

  useEffect(() => {
    if (selectSavedForm(store.getState(), key)) {
      showToast(t('We kept what you hadn’t saved'));
    }
  }, [store, key]);

  return () => {
    discardSavedForm();
    allowLeaving();
  };
}

/**
 * Returns a function that reduces submitted values to the fields that the member changed. A field that it has returned
 * once stays included, because a failed request may have stored it.
 */
export function useChangedValues<
  Values extends FieldValues,
  Output extends object,
>(form: Form<Values, Output>): (values: Output) => Partial<Output> {
  const sentFields = useRef<string[]>([]);
  return values => {
    sentFields.current.push(...listEditedFields(form));
    return pickFields(values, sentFields.current);
  };
}
