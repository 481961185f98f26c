import {
  rowCounterSchema,
  type RowCounter,
} from '@woolgather/domain/saved-patterns/requests';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  FormNumberField,
  FormTextField,
  Sheet,
  useConfirm,
  useSchemaForm,
} from '../../components/ui';
import { t } from '../../i18n';

interface CounterSheetProps {
  /** Undefined for a new counter. */
  counter?: RowCounter;
  onSave: (counter: RowCounter) => void;
  /** Omitted for a new counter and for the only one. */
  onDelete?: () => void;
  onClose: () => void;
}

export function CounterSheet({
  counter,
  onSave,
  onDelete,
  onClose,
}: CounterSheetProps): ReactElement {
  const confirm = useConfirm();
  const { control, formState, handleSubmit, setValue } = useSchemaForm(
    rowCounterSchema,
    counter ?? { name: '', count: 0 },
  );

  const handleSave = handleSubmit(values => {
    onSave(values);
    onClose();
  });

  async function handleDelete(): Promise<void> {
    if (
      await confirm({
        title: t('Delete this counter?'),
        confirmLabel: t('Delete'),
        destructive: true,
      })
    ) {
      onDelete?.();
      onClose();
    }
  }

  return (
    <Sheet
      visible
      title={counter ? t('Edit counter') : t('New counter')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('Save counter')} onPress={handleSave} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('Name')}
        placeholder={t('Sleeve decreases')}
      />
      <FormNumberField
        control={control}
        name="count"
        label={t('Count')}
        inputMode="numeric"
        selectTextOnFocus
      />
      {counter && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={t('Reset to 0')}
            variant="secondary"
            size="small"
            className="grow"
            onPress={() =>
              setValue('count', 0, { shouldDirty: true, shouldValidate: true })
            }
          />
          {onDelete && (
            <Button
              label={t('Delete counter')}
              variant="secondary"
              size="small"
              className="grow"
              onPress={handleDelete}
            />
          )}
        </View>
      )}
    </Sheet>
  );
}
