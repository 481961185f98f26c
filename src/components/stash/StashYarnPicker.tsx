import { getHexDeltaE } from '@woolgather/domain/color/distance';
import { rankByColor } from '@woolgather/domain/color/nearest';
import { sortYarns } from '@woolgather/domain/stash/listing';
import {
  getFreeYards,
  getTotalYards,
  isUsedUp,
} from '@woolgather/domain/stash/quantity';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { coversLength } from '@woolgather/domain/yarn/length';
import {
  YARN_WEIGHT_LABELS,
  type YarnWeight,
} from '@woolgather/domain/yarn/weights';
import { useMemo, type ReactElement } from 'react';
import { useFormatLength } from '../../hooks/useFormatLength';
import { useStash } from '../../hooks/useStash';
import { t } from '../../i18n';
import { Sheet, Text } from '../ui';
import { ColorMatchLabel } from './ColorMatchLabel';
import { YarnRow } from './YarnRow';
import { YarnSearchList } from './YarnSearchList';

/** The list is ordered by `weight`, then by `neededYards`, then by nearness to `targetHex`. */
interface PickerListProps {
  weight?: YarnWeight;
  neededYards?: number;
  targetHex?: string;
  /** These count whole, since the caller may be what has set them aside. */
  selectedIds?: readonly string[];
  onSelect: (yarn: StashYarn) => void;
}

function orderByColor(yarns: StashYarn[], targetHex?: string): StashYarn[] {
  if (!targetHex) {
    return sortYarns(yarns, 'color');
  }
  return [
    ...rankByColor(yarns, targetHex, yarn => yarn.colorHex).map(
      match => match.item,
    ),
    ...yarns.filter(yarn => yarn.colorHex === null),
  ];
}

function getShortfallYards(
  yarn: StashYarn,
  neededYards: number,
  selectedIds?: readonly string[],
): number {
  const yards = selectedIds?.includes(yarn.id)
    ? getTotalYards(yarn)
    : getFreeYards(yarn);
  return coversLength(yards, neededYards) ? 0 : neededYards - yards;
}

function PickerList({
  weight,
  neededYards = 0,
  targetHex,
  selectedIds,
  onSelect,
}: PickerListProps): ReactElement {
  const formatLength = useFormatLength();
  const { yarns } = useStash();
  const orderedYarns = useMemo(() => {
    const getRank = (yarn: StashYarn): number =>
      weight && yarn.weight !== weight
        ? 2
        : Number(getShortfallYards(yarn, neededYards, selectedIds) > 0);
    const availableYarns = yarns?.filter(yarn => !isUsedUp(yarn));
    return (
      availableYarns &&
      orderByColor(availableYarns, targetHex).sort(
        (first, second) => getRank(first) - getRank(second),
      )
    );
  }, [yarns, weight, neededYards, targetHex, selectedIds]);

  function renderStatus(yarn: StashYarn): ReactElement | null {
    const shortfallYards = getShortfallYards(yarn, neededYards, selectedIds);
    if (shortfallYards > 0) {
      return (
        <Text variant="caption" tone="danger">
          {t('{{length}} short', { length: formatLength(shortfallYards) })}
        </Text>
      );
    }
    return targetHex && yarn.colorHex ? (
      <ColorMatchLabel deltaE={getHexDeltaE(targetHex, yarn.colorHex)} />
    ) : null;
  }

  return (
    <YarnSearchList
      yarns={orderedYarns}
      getSectionTitle={
        weight &&
        (yarn =>
          yarn.weight === weight
            ? t(YARN_WEIGHT_LABELS[weight].name)
            : t('Other weights'))
      }
      renderYarn={yarn => (
        <YarnRow
          yarn={yarn}
          selected={selectedIds?.includes(yarn.id)}
          status={renderStatus(yarn)}
          onPress={() => onSelect(yarn)}
        />
      )}
    />
  );
}

interface StashYarnPickerProps extends PickerListProps {
  visible: boolean;
  title: string;
  footer?: ReactElement;
  onClose: () => void;
}

/** Chooses one of the viewer's yarns that is not used up. The caller closes it in `onSelect`. */
export function StashYarnPicker({
  visible,
  title,
  footer,
  onClose,
  ...listProps
}: StashYarnPickerProps): ReactElement {
  return (
    <Sheet
      visible={visible}
      title={title}
      footer={footer}
      onClose={onClose}
      fullHeight
    >
      <PickerList {...listProps} />
    </Sheet>
  );
}
