import {
  YARN_WEIGHT_LABELS,
  YARN_WEIGHTS,
  type YarnWeight,
} from '@woolgather/domain/yarn/weights';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useResponsive } from '../../hooks/useResponsive';
import { t } from '../../i18n';
import { Field, Text, Touchable, type FieldProps } from '../ui';

interface WeightPickerProps {
  selectedWeights: readonly YarnWeight[];
  onPress: (weight: YarnWeight) => void;
  role?: 'radio' | 'checkbox';
}

/** The weights, each with its US name and its ply name. */
export function WeightPicker({
  selectedWeights,
  onPress,
  role = 'radio',
}: WeightPickerProps): ReactElement {
  const widthClass = useResponsive().hasLargeText
    ? 'basis-[40%]'
    : 'basis-[30%]';

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {YARN_WEIGHTS.map(weight => {
        const { name, ply } = YARN_WEIGHT_LABELS[weight];
        const isSelected = selectedWeights.includes(weight);
        return (
          <Touchable
            key={weight}
            role={role}
            aria-checked={isSelected}
            onPress={() => onPress(weight)}
            className={`min-h-12 grow items-center justify-center rounded-md border py-1.5 ${widthClass} ${isSelected ? 'border-ink bg-ink' : 'border-edge bg-card'}`}
          >
            <Text
              variant="caption"
              weight="semibold"
              tone={isSelected ? 'page' : 'ink'}
              className="text-center"
            >
              {t(name)}
            </Text>
            <Text variant="micro" tone={isSelected ? 'page' : 'soft'}>
              {t(ply)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

interface WeightFieldProps extends Partial<FieldProps> {
  value: YarnWeight | null | undefined;
  onChange: (weight: YarnWeight) => void;
}

export function WeightField({
  label = t('Weight'),
  value,
  onChange,
  ...fieldProps
}: WeightFieldProps): ReactElement {
  return (
    <Field label={label} {...fieldProps}>
      <WeightPicker selectedWeights={value ? [value] : []} onPress={onChange} />
    </Field>
  );
}
