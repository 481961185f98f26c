import {
  projectYarnInputSchema,
  type ProjectYarnInput,
} from '@woolgather/domain/projects/requests';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  Field,
  FieldRow,
  FormTextField,
  Sheet,
  useSavedForm,
  useSchemaForm,
} from '../../components/ui';
import { proposeColorName } from '../../components/yarn/ColorField';
import {
  FormColorField,
  FormFiberField,
  FormLengthField,
  FormWeightField,
} from '../../components/yarn/FormYarnFields';
import { LengthUnitControl } from '../../components/yarn/LengthUnitControl';
import { t } from '../../i18n';

interface YarnSheetProps {
  formKey: string;
  initialYarn: Partial<ProjectYarnInput>;
  onSave: (yarn: ProjectYarnInput) => void;
  /** Absent for a yarn that is not in the draft yet. */
  onRemove?: () => void;
  onClose: () => void;
  lengthLabel?: string;
}

export function YarnSheet({
  formKey,
  initialYarn,
  lengthLabel = t('Length used'),
  onSave,
  onRemove,
  onClose,
}: YarnSheetProps): ReactElement {
  const form = useSchemaForm(projectYarnInputSchema, {
    name: '',
    colorName: '',
    fiber: {},
    ...initialYarn,
  });
  const { control, formState, getValues, setValue, handleSubmit } = form;
  useSavedForm(formKey, form);

  return (
    <Sheet
      visible
      title={onRemove ? t('Edit yarn') : t('Add a yarn')}
      hasUnsavedChanges={Object.keys(formState.dirtyFields).length > 0}
      onClose={onClose}
      footer={
        <View className="flex-row flex-wrap gap-2">
          {onRemove && (
            <Button
              label={t('Remove')}
              variant="secondary"
              onPress={onRemove}
              className="grow"
            />
          )}
          <Button
            label={onRemove ? t('Save yarn') : t('Add yarn')}
            onPress={handleSubmit(yarn => onSave(yarn))}
            className="grow-[3]"
          />
        </View>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('Yarn name')}
        placeholder={t('Brand and yarn')}
        optional
        autoCapitalize="words"
      />
      <FieldRow>
        <FormColorField
          control={control}
          name="colorHex"
          onBeforeChange={hex =>
            setValue(
              'colorName',
              proposeColorName(
                getValues('colorName'),
                getValues('colorHex'),
                hex,
              ),
            )
          }
        />
        <FormTextField
          control={control}
          name="colorName"
          label={t('Color name')}
          optional
        />
      </FieldRow>
      <FormWeightField control={control} name="weight" />
      <FieldRow>
        <Field label={t('Unit')}>
          <LengthUnitControl />
        </Field>
        <FormLengthField
          control={control}
          name="yardsNeeded"
          label={lengthLabel}
        />
      </FieldRow>
      <FormFiberField control={control} name="fiber" />
    </Sheet>
  );
}
