import { getColorName } from '@woolgather/domain/color/names';
import { useState, type ReactElement } from 'react';
import type { LocalFile } from '../../device/files';
import { t } from '../../i18n';
import { SelectField, type FieldProps } from '../ui';
import { ColorSheet, type ColorSource } from './ColorSheet';
import { YarnSwatch } from './YarnSwatch';

export interface ColorFieldProps extends Partial<FieldProps> {
  value: string | null | undefined;
  onChange: (hex: string, photo?: LocalFile) => void;
  extraSource?: ColorSource;
}

/** Returns the name to show once a color changes to `nextHex`: one that the member typed stays, a proposed one follows. */
export function proposeColorName(
  currentName: string | null | undefined,
  currentHex: string | null | undefined,
  nextHex: string,
): string {
  const isProposed = Boolean(
    currentHex && currentName === t(getColorName(currentHex)),
  );
  return currentName?.trim() && !isProposed
    ? currentName
    : t(getColorName(nextHex));
}

export function ColorField({
  label = t('Color'),
  value,
  onChange,
  extraSource,
  ...fieldProps
}: ColorFieldProps): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <SelectField
        label={label}
        value={value ? t(getColorName(value)) : undefined}
        leading={value ? <YarnSwatch color={value} size={28} /> : null}
        onPress={() => setIsChoosing(true)}
        {...fieldProps}
      />
      {isChoosing && (
        <ColorSheet
          title={label}
          initialHex={value ?? null}
          extraSource={extraSource}
          onChoose={(hex, photo) => {
            setIsChoosing(false);
            onChange(hex, photo);
          }}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
