import { formatDay } from '@woolgather/domain/kals/calendar';
import { MAX_STASH_NOTES_LENGTH } from '@woolgather/domain/stash/requests';
import { parseLength } from '@woolgather/domain/validation/numbers';
import { useState, type ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { t } from '../../i18n';
import { FormDayField } from '../FormDayField';
import { Button, FieldRow, FormNumberField, FormTextField } from '../ui';
import {
  FormFiberField,
  FormLengthField,
  FormWeightField,
} from '../yarn/FormYarnFields';
import { LengthUnitControl } from '../yarn/LengthUnitControl';
import { WeighLeftoverSheet, type WeighedQuantity } from './WeighLeftoverSheet';
import { YarnColorFields, type YarnColorFieldsProps } from './YarnColorFields';
import { USER_CHANGE, type YarnFieldsProps } from './yarnForm';
import { YarnLabelFields } from './YarnLabelFields';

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
          yarnId={getValues('id')}
          yardsPerSkein={getValues('yardsPerSkein')}
          gramsPerSkein={getValues('gramsPerSkein')}
          onSave={handleWeighed}
          onClose={() => setIsWeighing(false)}
        />
      )}
    </View>
  );
}

/** Every field of a stash yarn but its photo. The label comes first, since it can fill in others. */
export function YarnFields<Output extends FieldValues>({
  form,
  onPhotoSampled,
}: YarnColorFieldsProps<Output>): ReactElement {
  const { control, setValue } = form;
  const weightGuessed = useWatch({ control, name: 'weightGuessed' });
  return (
    <>
      <YarnLabelFields form={form} />
      <YarnColorFields form={form} onPhotoSampled={onPhotoSampled} />
      <FormWeightField
        control={control}
        name="weight"
        hint={
          weightGuessed
            ? t('This is our guess. Tap a weight to confirm it')
            : undefined
        }
        onChanged={() => setValue('weightGuessed', false, USER_CHANGE)}
      />
      <QuantityFields form={form} />
      <FormFiberField control={control} name="fiber" />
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
        name="shop"
        label={t('Shop')}
        autoCapitalize="words"
        optional
      />
      <FieldRow>
        <FormTextField
          control={control}
          name="price"
          label={t('Price')}
          optional
        />
        <FormDayField
          control={control}
          name="purchasedOn"
          label={t('Bought on')}
          maxDay={formatDay(new Date())}
          optional
        />
      </FieldRow>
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
