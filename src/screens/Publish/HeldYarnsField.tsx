import type { ProjectYarnInput } from '@woolgather/domain/projects/requests';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { getYarnTitle } from '../../components/stash/stashText';
import { Card, Chip, ChipGroup, ToggleRow } from '../../components/ui';
import { WeightField } from '../../components/yarn/WeightField';
import { YarnSwatch } from '../../components/yarn/YarnSwatch';
import { t } from '../../i18n';
import { draftChanged, type Draft } from '../../store/draftsSlice';
import { useAppDispatch } from '../../store/hooks';
import type { DetailsForm } from './usePublishForm';

interface HeldYarnsFieldProps extends Pick<DetailsForm, 'control'> {
  draft: Draft;
}

export function HeldYarnsField({
  draft: { id, yarns },
  control,
}: HeldYarnsFieldProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const { field } = useController({ control, name: 'heldWeight' });
  const isHeld = yarns.some(yarn => yarn.heldTogether);
  if (yarns.length < 2 && !isHeld) {
    return null;
  }

  function markYarns(
    isMarked: (yarn: ProjectYarnInput, index: number) => boolean,
  ): void {
    dispatch(
      draftChanged(id, {
        yarns: yarns.map((yarn, index) => ({
          ...yarn,
          heldTogether: isMarked(yarn, index),
        })),
      }),
    );
  }

  function toggleYarn(toggledIndex: number): void {
    markYarns(({ heldTogether = false }, index) =>
      index === toggledIndex ? !heldTogether : heldTogether,
    );
  }

  return (
    <Card>
      <ToggleRow
        title={t('Yarns held together')}
        subtitle={t('Two strands worked as one')}
        checked={isHeld}
        onChange={isChecked =>
          markYarns((_yarn, index) => isChecked && index < 2)
        }
      />
      {isHeld && (
        <View className="gap-4 px-3 pb-3">
          <ChipGroup>
            {yarns.map((yarn, index) => (
              <Chip
                key={index}
                label={getYarnTitle(yarn)}
                leading={<YarnSwatch color={yarn.colorHex} size={18} />}
                selected={yarn.heldTogether ?? false}
                onPress={() => toggleYarn(index)}
              />
            ))}
          </ChipGroup>
          <WeightField
            label={t('Together they make')}
            value={field.value}
            onChange={field.onChange}
          />
        </View>
      )}
    </Card>
  );
}
