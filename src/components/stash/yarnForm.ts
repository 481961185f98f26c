import type { PreviewYarn } from '@woolgather/domain/stash/records';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** What the fields hold while they are edited. An empty number or choice is null. */
export type YarnFormValues = Omit<PreviewYarn, 'usedUp' | 'createdAt'>;

export interface YarnFieldsProps<Output extends FieldValues> {
  form: UseFormReturn<YarnFormValues, unknown, Output>;
}

export const USER_CHANGE = { shouldDirty: true, shouldValidate: true };
