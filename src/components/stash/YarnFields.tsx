import type { PreviewYarn } from '@woolgather/domain/stash/records';
import { MAX_STASH_NOTES_LENGTH } from '@woolgather/domain/stash/requests';
import { parseLength } from '@woolgather/domain/validation/numbers';
import { useState, type ReactElement } from 'react';
import {
  useWatch,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { View } from 'react-native';
import { t } from '../../i18n';
import { createPhotoColorSource } from '../color/photoColorSource';
import { Button, FieldRow, FormNumberField, FormTextField } from '../ui';
import { proposeColorName } from '../yarn/ColorField';
import {
  FormColorField,
  FormFiberField,
  FormLengthField,
  FormWeightField,
} from '../yarn/FormYarnFields';
import { LengthUnitControl } from '../yarn/LengthUnitControl';
import { WeighLeftoverSheet, type WeighedQuantity } from './WeighLeftoverSheet';

/** What the fields hold while they are edited. An empty number or choice is null. */
export type YarnFormValues = Omit<PreviewYarn, 'usedUp' | 'createdAt'>;

interface YarnFieldsProps<Output extends FieldValues> {
  form: UseFormReturn<YarnFormValues, unknown, Output>;
}

const USER_CHANGE = { shouldDirty: true, shouldValidate: true };

function ColorFields<Output extends FieldValues>({
  form: { control, getValues, setValue },
}: YarnFieldsProps<Output>): ReactElement {
  const [photoUrl, colorGuessed] = useWatch({
    control,
    name: ['photoUrl', 'colorGuessed'],
  });

  function handleColorChange(hex: string): void {
    const { colorName, colorHex } = getValues();
    setValue(
      'colorName',
      proposeColorName(colorName, colorHex, hex),
      USER_CHANGE,
    );
    setValue('colorGuessed', false, USER_CHANGE);
  }

  return (
    <FieldRow>
      <FormColorField
        control={control}
        name="colorHex"
        hint={colorGuessed ? t('Color guessed') : undefined}
        extraSource={createPhotoColorSource(photoUrl)}
        onBeforeChange={handleColorChange}
      />
      <FormTextField
        control={control}
        name="colorName"
        label={t('Color name')}
      />
    </FieldRow>
  );
}

function QuantityFields<Output extends FieldValues>({
  form: { control, getValues, setValue },
}: YarnFieldsProps<Output>): ReactElement {
  const [isWeighing, setIsWeighing] = useState(false);

  function handleWeighed({ gramsPerSkein, skeins }: WeighedQuantity): void {
    setValue('gramsPerSkein', gramsPerSkein, USER_CHANGE);
    setValue('skeins', skeins, USER_CHANGE);
  }

  return (
    <View className="gap-3">
      <FieldRow>
        <FormLengthField
          control={control}
          name="yardsPerSkein"
          label={t('Length per skein')}
        />
        <FormNumberField control={control} name="skeins" label={t('Skeins')} />
      </FieldRow>
      <FieldRow>
        <LengthUnitControl />
        <Button
          label={t('Weigh a leftover')}
          variant="secondary"
          size="small"
          onPress={() => setIsWeighing(true)}
        />
      </FieldRow>
      {isWeighing && (
        <WeighLeftoverSheet
          yardsPerSkein={getValues('yardsPerSkein')}
          gramsPerSkein={getValues('gramsPerSkein')}
          onSave={handleWeighed}
          onClose={() => setIsWeighing(false)}
        />
      )}
    </View>
  );
}

/** Every field of a stash yarn but its photo, the required ones first. */
export function YarnFields<Output extends FieldValues>({
  form,
}: YarnFieldsProps<Output>): ReactElement {
  const { control } = form;
  return (
    <>
      <ColorFields form={form} />
      <FormWeightField control={control} name="weight" />
      <QuantityFields form={form} />
      <FormFiberField control={control} name="fiber" />
      <FieldRow>
        <FormTextField
          control={control}
          name="brand"
          label={t('Brand')}
          autoCapitalize="words"
          optional
        />
        <FormTextField
          control={control}
          name="name"
          label={t('Yarn name')}
          autoCapitalize="words"
          optional
        />
      </FieldRow>
      <FieldRow>
        <FormTextField
          control={control}
          name="dyeLot"
          label={t('Dye lot')}
          autoCapitalize="characters"
          autoCorrect={false}
          optional
        />
        <FormNumberField
          control={control}
          name="gramsPerSkein"
          label={t('Skein size')}
          suffix={t('g')}
          parseText={parseLength}
          optional
        />
      </FieldRow>
      <FormTextField
        control={control}
        name="location"
        label={t('Kept in')}
        placeholder={t('Cedar chest, top shelf…')}
        optional
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('Notes')}
        maxCharacters={MAX_STASH_NOTES_LENGTH}
        multiline
        optional
      />
    </>
  );
}
