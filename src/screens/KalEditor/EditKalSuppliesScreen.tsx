import type { KalDetail } from '@woolgather/domain/kals/records';
import {
  kalSuppliesSchema,
  MAX_KAL_COLORS,
  MAX_SUPPLY_NOTE_LENGTH,
  type KalSupplies,
  type KalYarn,
} from '@woolgather/domain/kals/supplies';
import {
  YARN_WEIGHT_LABELS,
  YARN_WEIGHTS,
} from '@woolgather/domain/yarn/weights';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';
import { useController, useFieldArray, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { useSubmit } from '../../components/hooks/useSubmit';
import { KalLoader } from '../../components/kals/KalLoader';
import {
  formatColorLabel,
  getNeedlesLabel,
} from '../../components/kals/supplyText';
import {
  Button,
  Card,
  FieldRow,
  FormTextField,
  Header,
  IconButton,
  OfflineBanner,
  ScrollScreen,
  SelectField,
  Text,
  useActionMenu,
  useFormGuard,
  useSchemaForm,
} from '../../components/ui';
import { FormLengthField } from '../../components/yarn/FormYarnFields';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useUpdateKalMutation } from '../../services/kalEndpoints';
import { ContrastsField, removeColor } from './ContrastsField';

type SuppliesValues = Omit<KalSupplies, 'yarns'> & {
  yarns: (Omit<KalYarn, 'yardsNeeded'> & { yardsNeeded: number | null })[];
};

interface ColorCardProps {
  control: Control<SuppliesValues, unknown, KalSupplies>;
  index: number;
  onRemove: () => void;
}

function ColorCard({ control, index, onRemove }: ColorCardProps): ReactElement {
  const openMenu = useActionMenu();
  const { field: weight } = useController({
    control,
    name: `yarns.${index}.weight`,
  });
  const label = formatColorLabel(index);

  function chooseWeight(): void {
    openMenu({
      title: t('Weight'),
      actions: YARN_WEIGHTS.map(value => ({
        label: t(YARN_WEIGHT_LABELS[value].name),
        selected: value === weight.value,
        onPress: () => weight.onChange(value),
      })),
    });
  }

  return (
    <Card role="group" aria-label={label} className="gap-3 px-3 pb-3">
      <View className="-mb-2 -mr-2 flex-row items-center justify-between">
        <Text variant="lead">{label}</Text>
        <IconButton
          icon={TrashIcon}
          size={18}
          tone="soft"
          label={t('Remove {{label}}', { label })}
          onPress={onRemove}
        />
      </View>
      <FieldRow>
        <SelectField
          label={t('Weight')}
          value={t(YARN_WEIGHT_LABELS[weight.value].name)}
          onPress={chooseWeight}
        />
        <FormLengthField
          control={control}
          name={`yarns.${index}.yardsNeeded`}
          label={t('Length')}
        />
      </FieldRow>
      <FormTextField
        control={control}
        name={`yarns.${index}.note`}
        label={t('A word from you')}
        placeholder={t('A solid works best')}
        maxLength={MAX_SUPPLY_NOTE_LENGTH}
        optional
      />
    </Card>
  );
}

function SuppliesForm({ kal }: { kal: KalDetail }): ReactElement {
  const { closeScreen } = useCloseScreen();
  const form = useSchemaForm<KalSupplies, SuppliesValues>(
    kalSuppliesSchema,
    kal.supplies,
  );
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'yarns' });
  const { field: contrasts } = useController({ control, name: 'contrasts' });
  const allowLeaving = useFormGuard(`supplies:${kal.id}`, form);
  const [updateKal] = useUpdateKalMutation();
  const { submitForm, isSubmitting } = useSubmit(form, async supplies => {
    await updateKal({ kalId: kal.id, supplies }).unwrap();
    allowLeaving();
    closeScreen();
  });

  function addColor(): void {
    append({
      weight: form.getValues('yarns').at(-1)?.weight ?? 'fingering',
      yardsNeeded: null,
      note: '',
    });
  }

  function handleRemove(index: number): void {
    contrasts.onChange(removeColor(contrasts.value, index));
    remove(index);
  }

  return (
    <ScrollScreen
      header={
        <Header
          variant="close"
          title={t('Yarn list')}
          subtitle={t('Everyone sees this, also before joining')}
        />
      }
      footer={
        <Button label={t('Save')} loading={isSubmitting} onPress={submitForm} />
      }
    >
      <OfflineBanner />
      <View className="gap-3">
        {fields.map(({ id }, index) => (
          <ColorCard
            key={id}
            control={control}
            index={index}
            onRemove={() => handleRemove(index)}
          />
        ))}
        {fields.length < MAX_KAL_COLORS && (
          <Button
            label={t('Add a color')}
            icon={PlusIcon}
            variant="secondary"
            onPress={addColor}
          />
        )}
      </View>
      {fields.length > 1 && (
        <ContrastsField
          colorCount={fields.length}
          value={contrasts.value}
          onChange={contrasts.onChange}
        />
      )}
      <FormTextField
        control={control}
        name="needles"
        label={getNeedlesLabel(kal.craft)}
        placeholder={t('3.5 mm, or the size that gets gauge')}
        maxCharacters={MAX_SUPPLY_NOTE_LENGTH}
        optional
      />
      <FormTextField
        control={control}
        name="notions"
        label={t('Notions')}
        placeholder={t('Markers, waste yarn, beads')}
        maxCharacters={MAX_SUPPLY_NOTE_LENGTH}
        optional
      />
    </ScrollScreen>
  );
}

export function EditKalSuppliesScreen({
  route,
}: ScreenProps<'EditKalSupplies'>): ReactElement {
  return (
    <KalLoader kalId={route.params.kalId}>
      {kal => <SuppliesForm kal={kal} />}
    </KalLoader>
  );
}
