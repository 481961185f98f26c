import {
  projectYarnInputSchema,
  type ProjectYarnInput,
} from '@woolgather/domain/projects/requests';
import {
  isSameYarn,
  listYarnProducts,
  type YarnProduct,
} from '@woolgather/domain/projects/yarn-products';
import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import {
  Button,
  FieldRow,
  FormTextField,
  Sheet,
  useNumberBinding,
  useSavedForm,
  useSchemaForm,
} from '../../components/ui';
import { AmountFields } from '../../components/yarn/AmountFields';
import { proposeColorName } from '../../components/yarn/ColorField';
import {
  FormColorField,
  FormFiberField,
  FormWeightField,
} from '../../components/yarn/FormYarnFields';
import { YarnNameChips } from '../../components/yarn/YarnNameChips';
import { useQuery } from '../../hooks/useQuery';
import { useStash } from '../../hooks/useStash';
import { t } from '../../i18n';
import { queryUsedYarns } from '../../services/searchEndpoints';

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
  const lengthBinding = useNumberBinding({ control, name: 'yardsNeeded' });
  const [name = '', weight, colorName, colorHex] = useWatch({
    control,
    name: ['name', 'weight', 'colorName', 'colorHex'],
  });
  useSavedForm(formKey, form);

  const stashYarns = useStash().yarns;
  const usedYarns = useQuery(queryUsedYarns()).data?.items;
  const products = useMemo(
    () => listYarnProducts(stashYarns ?? [], usedYarns ?? []),
    [stashYarns, usedYarns],
  );
  const dropsStashLink =
    Boolean(initialYarn.stashYarnId) &&
    !isSameYarn(initialYarn, { name, weight, colorName, colorHex });
  const linkedYarn = dropsStashLink
    ? undefined
    : stashYarns?.find(yarn => yarn.id === initialYarn.stashYarnId);
  const skeinSize =
    linkedYarn ?? products.find(product => product.name === name);

  function selectProduct(product: YarnProduct): void {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('name', product.name, options);
    setValue('weight', product.weight, options);
    setValue('fiber', product.fiber, options);
  }

  function saveYarn(yarn: ProjectYarnInput): void {
    onSave(dropsStashLink ? { ...yarn, stashYarnId: null } : yarn);
  }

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
            onPress={handleSubmit(saveYarn)}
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
        hint={
          dropsStashLink
            ? t(
                'This is no longer the yarn from your stash, so that one is left as it is.',
              )
            : undefined
        }
      />
      {formState.dirtyFields.name && (
        <YarnNameChips
          products={products}
          typedName={name}
          onSelect={selectProduct}
        />
      )}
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
      <AmountFields
        label={lengthLabel}
        skeinSize={skeinSize}
        {...lengthBinding}
      />
      <FormFiberField control={control} name="fiber" />
    </Sheet>
  );
}
