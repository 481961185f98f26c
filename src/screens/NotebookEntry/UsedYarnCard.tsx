import type { EntryYarn } from '@woolgather/domain/notebook/records';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { coversLength } from '@woolgather/domain/yarn/length';
import { ScalesIcon } from 'phosphor-react-native/src/icons/Scales';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { getEntryYarnTitle } from '../../components/notebook/entryText';
import { getYarnTitle } from '../../components/stash/stashText';
import { WeighLeftoverSheet } from '../../components/stash/WeighLeftoverSheet';
import {
  Card,
  Chip,
  ChipGroup,
  showToast,
  Text,
  useNumberBinding,
  type FormBinding,
} from '../../components/ui';
import { LengthField } from '../../components/yarn/LengthField';
import { YarnSwatch } from '../../components/yarn/YarnSwatch';
import { useFormatLength } from '../../hooks/useFormatLength';
import { t } from '../../i18n';

interface UsedYarnCardProps {
  yarn: EntryYarn;
  stashYarn: StashYarn | undefined;
  /** The length that the stash holds if none of `yarn` was used. */
  availableYards: number;
}

/** Asks for the length used, which can also come from weighing what is left. */
export function UsedYarnCard<Values extends FieldValues, Output>({
  yarn,
  stashYarn,
  availableYards,
  ...binding
}: FormBinding<Values, Output> & UsedYarnCardProps): ReactElement {
  const formatLength = useFormatLength();
  const field = useNumberBinding(binding);
  const [isWeighing, setIsWeighing] = useState(false);
  const usedYards = field.value || 0;
  const outcome = coversLength(usedYards, availableYards)
    ? t('Uses up this yarn')
    : t('Leaves {{length}} in your stash', {
        length: formatLength(availableYards - usedYards),
      });

  function applyLeftover(leftoverYards: number): void {
    if (coversLength(availableYards, leftoverYards)) {
      field.onChange(
        coversLength(leftoverYards, availableYards)
          ? 0
          : availableYards - leftoverYards,
      );
    } else {
      showToast(
        t('That’s more than the {{length}} in your stash', {
          length: formatLength(availableYards),
        }),
        { tone: 'error' },
      );
    }
  }

  return (
    <Card className="gap-3 p-3">
      <View className="flex-row items-center gap-3">
        <YarnSwatch color={yarn.colorHex} />
        <Text weight="semibold" className="flex-1">
          {getEntryYarnTitle(yarn)}
        </Text>
      </View>
      <LengthField
        label={t('Length used of {{yarn}}', { yarn: getYarnTitle(yarn) })}
        hideLabel
        hint={
          stashYarn ? outcome : t('Not from your stash, so nothing is deducted')
        }
        selectTextOnFocus
        {...field}
      />
      {stashYarn && (
        <ChipGroup>
          <Chip
            label={t('Weigh what’s left')}
            icon={ScalesIcon}
            onPress={() => setIsWeighing(true)}
          />
          <Chip label={t('Used it all')} onPress={() => applyLeftover(0)} />
        </ChipGroup>
      )}
      {stashYarn && isWeighing && (
        <WeighLeftoverSheet
          yarnId={yarn.id}
          yardsPerSkein={stashYarn.yardsPerSkein}
          gramsPerSkein={stashYarn.gramsPerSkein}
          onSave={({ skeins }) =>
            applyLeftover(skeins * stashYarn.yardsPerSkein)
          }
          onClose={() => setIsWeighing(false)}
        />
      )}
    </Card>
  );
}
