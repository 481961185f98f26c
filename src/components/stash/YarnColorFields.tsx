import { getColorName } from '@woolgather/domain/color/names';
import {
  COLOR_PATTERN_LABELS,
  MAX_EXTRA_COLORS,
} from '@woolgather/domain/stash/color-patterns';
import { listYarnColors } from '@woolgather/domain/stash/listing';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import type { LocalFile } from '../../device/files';
import { t } from '../../i18n';
import { createPhotoColorSource } from '../color/photoColorSource';
import {
  Chip,
  ChipGroup,
  ChipRow,
  createOptions,
  FieldRow,
  FormTextField,
  RemovableChip,
  toggleValue,
} from '../ui';
import { proposeColorName } from '../yarn/ColorField';
import { ColorSheet } from '../yarn/ColorSheet';
import { FormColorField } from '../yarn/FormYarnFields';
import { YarnSwatch } from '../yarn/YarnSwatch';
import { USER_CHANGE, type YarnFieldsProps } from './yarnForm';

export interface YarnColorFieldsProps<
  Output extends FieldValues,
> extends YarnFieldsProps<Output> {
  /** Receives a new photo on which the member picked a color. */
  onPhotoSampled?: (photo: LocalFile) => void;
}

export function YarnColorFields<Output extends FieldValues>({
  form: { control, getValues, setValue },
  onPhotoSampled,
}: YarnColorFieldsProps<Output>): ReactElement {
  const [photoUrl, colorGuessed, colorHex, colorPattern, extraColorHexes] =
    useWatch({
      control,
      name: [
        'photoUrl',
        'colorGuessed',
        'colorHex',
        'colorPattern',
        'extraColorHexes',
      ],
    });
  const [isAdding, setIsAdding] = useState(false);

  function reportPhoto(photo?: LocalFile): void {
    if (photo) {
      onPhotoSampled?.(photo);
    }
  }

  function handleColorChange(hex: string, photo?: LocalFile): void {
    setValue(
      'colorName',
      proposeColorName(getValues('colorName'), colorHex, hex),
      USER_CHANGE,
    );
    setValue('colorGuessed', false, USER_CHANGE);
    reportPhoto(photo);
  }

  function handleAdd(hex: string, photo?: LocalFile): void {
    setIsAdding(false);
    setValue(
      'extraColorHexes',
      [...new Set([...extraColorHexes, hex])],
      USER_CHANGE,
    );
    reportPhoto(photo);
  }

  return (
    <View className="gap-2">
      <FieldRow>
        <FormColorField
          control={control}
          name="colorHex"
          label={colorPattern === 'solid' ? t('Color') : t('Main color')}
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
      <ChipRow>
        {createOptions(COLOR_PATTERN_LABELS).map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            selected={value === colorPattern}
            onPress={() => setValue('colorPattern', value, USER_CHANGE)}
          />
        ))}
      </ChipRow>
      {colorPattern !== 'solid' && (
        <View className="flex-row items-center gap-3">
          <YarnSwatch
            color={listYarnColors({ colorHex, colorPattern, extraColorHexes })}
            pattern={colorPattern}
            size={80}
          />
          <View className="flex-1">
            <ChipGroup>
              {extraColorHexes.map(hex => (
                <RemovableChip
                  key={hex}
                  label={t(getColorName(hex))}
                  leading={<YarnSwatch color={hex} size={18} />}
                  onRemove={() =>
                    setValue(
                      'extraColorHexes',
                      toggleValue(extraColorHexes, hex),
                      USER_CHANGE,
                    )
                  }
                />
              ))}
              {extraColorHexes.length < MAX_EXTRA_COLORS && (
                <Chip
                  label={t('Add a color')}
                  icon={PlusIcon}
                  onPress={() => setIsAdding(true)}
                />
              )}
            </ChipGroup>
          </View>
        </View>
      )}
      {isAdding && (
        <ColorSheet
          title={t('Another color')}
          initialHex={null}
          extraSource={createPhotoColorSource(photoUrl)}
          onChoose={handleAdd}
          onClose={() => setIsAdding(false)}
        />
      )}
    </View>
  );
}
