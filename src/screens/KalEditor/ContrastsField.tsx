import {
  CONTRAST_LABELS,
  CONTRAST_LEVELS,
  getColorPairKey,
  MAX_KAL_CONTRASTS,
  type ContrastLevel,
  type KalContrast,
} from '@woolgather/domain/kals/supplies';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';
import { formatColorPair } from '../../components/kals/supplyText';
import {
  Chip,
  ChipGroup,
  Field,
  ListGroup,
  ListRow,
  useActionMenu,
} from '../../components/ui';
import { t } from '../../i18n';

type ColorPair = Omit<KalContrast, 'level'>;

const LEVEL_DESCRIPTIONS: Record<ContrastLevel, string> = {
  high: 'A light and a dark, as colorwork needs',
  medium: 'Clearly different colors, of any depth',
  low: 'About as light as each other, as in a fade',
};

function listColorPairs(colorCount: number): ColorPair[] {
  const indexes = Array.from({ length: colorCount }, (_item, index) => index);
  return indexes.flatMap(firstIndex =>
    indexes
      .slice(firstIndex + 1)
      .map(secondIndex => ({ firstIndex, secondIndex })),
  );
}

/** Drops the pairs of the color at `removedIndex`, and renumbers the later colors. */
export function removeColor(
  contrasts: KalContrast[],
  removedIndex: number,
): KalContrast[] {
  const renumber = (index: number) =>
    index > removedIndex ? index - 1 : index;
  return contrasts
    .filter(
      ({ firstIndex, secondIndex }) =>
        ![firstIndex, secondIndex].includes(removedIndex),
    )
    .map(({ firstIndex, secondIndex, level }) => ({
      firstIndex: renumber(firstIndex),
      secondIndex: renumber(secondIndex),
      level,
    }));
}

interface ContrastsFieldProps {
  colorCount: number;
  value: KalContrast[];
  onChange: (contrasts: KalContrast[]) => void;
}

export function ContrastsField({
  colorCount,
  value,
  onChange,
}: ContrastsFieldProps): ReactElement {
  const openMenu = useActionMenu();
  const usedKeys = value.map(getColorPairKey);
  const unusedPairs = listColorPairs(colorCount).filter(
    pair => !usedKeys.includes(getColorPairKey(pair)),
  );

  function chooseLevel(pair: ColorPair & Partial<KalContrast>): void {
    const others = value.filter(contrast => contrast !== pair);
    openMenu({
      title: formatColorPair(pair),
      actions: [
        ...CONTRAST_LEVELS.map(level => ({
          label: t(CONTRAST_LABELS[level]),
          description: t(LEVEL_DESCRIPTIONS[level]),
          onPress: () => onChange([...others, { ...pair, level }]),
        })),
        pair.level && {
          label: t('Doesn’t matter'),
          destructive: true,
          onPress: () => onChange(others),
        },
      ],
    });
  }

  return (
    <Field
      optional
      label={t('Contrast')}
      hint={t(
        'Choose the pairs that matter. “Pick my kit” proposes only yarns that meet them.',
      )}
    >
      {value.length > 0 && (
        <ListGroup>
          {value.map(contrast => (
            <ListRow
              key={getColorPairKey(contrast)}
              title={formatColorPair(contrast)}
              value={t(CONTRAST_LABELS[contrast.level])}
              onPress={() => chooseLevel(contrast)}
            />
          ))}
        </ListGroup>
      )}
      {value.length < MAX_KAL_CONTRASTS && (
        <ChipGroup>
          {unusedPairs.map(pair => (
            <Chip
              key={getColorPairKey(pair)}
              icon={PlusIcon}
              label={formatColorPair(pair)}
              onPress={() => chooseLevel(pair)}
            />
          ))}
        </ChipGroup>
      )}
    </Field>
  );
}
