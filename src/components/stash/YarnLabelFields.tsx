import {
  completeLabel,
  lacksFiber,
  listLineTemplates,
} from '@woolgather/domain/stash/lines';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { useMemo, useState, type ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useStash } from '../../hooks/useStash';
import { joinFacts, t } from '../../i18n';
import { Chip, ChipRow, FieldRow, FormTextField } from '../ui';
import { formatWeight, getProductName } from './stashText';
import { USER_CHANGE, type YarnFieldsProps } from './yarnForm';

function LabelCompletions<Output extends FieldValues>({
  form: { control, formState, setValue },
}: YarnFieldsProps<Output>): ReactElement | null {
  const { yarns } = useStash();
  const [brand, name] = useWatch({ control, name: ['brand', 'name'] });
  const [appliedYarn, setAppliedYarn] = useState<StashYarn>();
  const isTyping = [formState.defaultValues, appliedYarn].every(
    label => label?.brand !== brand || label.name !== name,
  );
  const templates = useMemo(
    () => (isTyping && yarns ? listLineTemplates(yarns) : []),
    [isTyping, yarns],
  );
  const completions = completeLabel(templates, { brand, name });

  function applyTemplate(yarn: StashYarn): void {
    setAppliedYarn(yarn);
    setValue('brand', yarn.brand, USER_CHANGE);
    setValue('weightGuessed', false, USER_CHANGE);
    for (const field of [
      'name',
      'weight',
      'yardsPerSkein',
      'gramsPerSkein',
    ] as const) {
      if (yarn[field]) {
        setValue(field, yarn[field], USER_CHANGE);
      }
    }
    if (!lacksFiber(yarn)) {
      setValue('fiber', { ...yarn.fiber }, USER_CHANGE);
    }
  }

  return completions.brands.length + completions.yarns.length === 0 ? null : (
    <ChipRow>
      {completions.brands.map(knownBrand => (
        <Chip
          key={knownBrand}
          label={knownBrand}
          onPress={() => setValue('brand', knownBrand, USER_CHANGE)}
        />
      ))}
      {completions.yarns.map(yarn => (
        <Chip
          key={yarn.id}
          label={joinFacts([getProductName(yarn), formatWeight(yarn)])}
          onPress={() => applyTemplate(yarn)}
        />
      ))}
    </ChipRow>
  );
}

/** The brand and the name, which complete from the member's stash and fill in what the line has in common. */
export function YarnLabelFields<Output extends FieldValues>({
  form,
}: YarnFieldsProps<Output>): ReactElement {
  return (
    <View className="gap-1">
      <FieldRow>
        <FormTextField
          control={form.control}
          name="brand"
          label={t('Brand')}
          autoCapitalize="words"
          optional
        />
        <FormTextField
          control={form.control}
          name="name"
          label={t('Yarn name')}
          autoCapitalize="words"
          optional
        />
      </FieldRow>
      <LabelCompletions form={form} />
    </View>
  );
}
