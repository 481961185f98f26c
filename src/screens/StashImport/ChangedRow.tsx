import { getColorName } from '@woolgather/domain/color/names';
import { COLOR_PATTERN_LABELS } from '@woolgather/domain/stash/color-patterns';
import {
  AMOUNT_FIELD_LABELS,
  TEXT_FIELD_LABELS,
} from '@woolgather/domain/stash/import-layout';
import type { RowUpdate, YarnValues } from '@woolgather/domain/stash/records';
import { formatFiber } from '@woolgather/domain/yarn/fiber';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  formatWeight,
  getProductName,
  getYarnTitle,
} from '../../components/stash/stashText';
import { CheckboxRow, IconButton } from '../../components/ui';
import { useFormatLength } from '../../hooks/useFormatLength';
import { formatNumber, joinFacts, t } from '../../i18n';
import { formatLongDate } from '../../i18n/dates';
import type { ReviewedRow } from './reviewRows';

type Field = keyof YarnValues;

const FIELD_LABELS: Record<Field, string> = {
  ...TEXT_FIELD_LABELS,
  colorHex: 'Color',
  extraColorHexes: 'Other colors',
  yardsPerSkein: AMOUNT_FIELD_LABELS['skein length'],
  gramsPerSkein: AMOUNT_FIELD_LABELS['skein mass'],
  skeins: AMOUNT_FIELD_LABELS['total count'],
};

function formatValue(
  field: Field,
  values: YarnValues,
  formatLength: (yards: number) => string,
): string {
  const texts = {
    ...values,
    colorHex: values.colorHex && t(getColorName(values.colorHex)),
    extraColorHexes: values.extraColorHexes
      ?.map(hex => t(getColorName(hex)))
      .join(', '),
    colorPattern:
      values.colorPattern && t(COLOR_PATTERN_LABELS[values.colorPattern]),
    weight: formatWeight({ weight: values.weight ?? null }),
    fiber: formatFiber(values.fiber ?? {}),
    yardsPerSkein: values.yardsPerSkein && formatLength(values.yardsPerSkein),
    gramsPerSkein:
      values.gramsPerSkein &&
      t('{{grams}} g', { grams: formatNumber(values.gramsPerSkein) }),
    skeins: values.skeins ? formatNumber(values.skeins) : t('used up'),
    purchasedOn: values.purchasedOn && formatLongDate(values.purchasedOn),
  };
  return texts[field] || '';
}

interface ChangedRowProps {
  row: ReviewedRow;
  update: RowUpdate;
  onChange: (appliesUpdate: boolean) => void;
  onOpen: () => void;
}

export function ChangedRow({
  row,
  update,
  onChange,
  onOpen,
}: ChangedRowProps): ReactElement {
  const formatLength = useFormatLength();
  const title = joinFacts([getYarnTitle(row.yarn), getProductName(row.yarn)]);
  const lines = (Object.keys(update.changes) as Field[]).map(field => {
    const texts = [update.previous, update.changes].map(values =>
      formatValue(field, values, formatLength),
    );
    return `${t(FIELD_LABELS[field])}: ${texts.filter(Boolean).join(' → ')}`;
  });
  if (update.hasConflict) {
    lines.push(t('Your stash may be newer than the file'));
  }

  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <CheckboxRow
          title={title}
          subtitle={lines.join('\n')}
          checked={row.appliesUpdate}
          onChange={onChange}
        />
      </View>
      <IconButton
        icon={DotsThreeIcon}
        label={t('Open the row of {{title}}', { title })}
        tone="soft"
        onPress={onOpen}
      />
    </View>
  );
}
