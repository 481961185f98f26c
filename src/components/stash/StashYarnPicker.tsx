import { getHexDeltaE } from '@woolgather/domain/color/distance';
import { rankByColor } from '@woolgather/domain/color/nearest';
import { filterYarns, sortYarns } from '@woolgather/domain/stash/listing';
import { getTotalYards, isUsedUp } from '@woolgather/domain/stash/quantity';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { coversLength } from '@woolgather/domain/yarn/length';
import {
  YARN_WEIGHT_LABELS,
  type YarnWeight,
} from '@woolgather/domain/yarn/weights';
import { YarnIcon } from 'phosphor-react-native/src/icons/Yarn';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatLength } from '../../hooks/useFormatLength';
import { useStash } from '../../hooks/useStash';
import { t } from '../../i18n';
import {
  Chip,
  EmptyState,
  ListGroupItem,
  PagedList,
  SearchField,
  Sheet,
  Text,
} from '../ui';
import { ColorMatchLabel } from './ColorMatchLabel';
import { YarnRow } from './YarnRow';

interface PickerListProps {
  /** Shows only this weight at first. */
  weight?: YarnWeight;
  /** Puts the nearest colors first. */
  targetHex?: string;
  /** Marks the yarns that are too short. */
  neededYards?: number;
  selectedIds?: readonly string[];
  onSelect: (yarn: StashYarn) => void;
}

function orderYarns(yarns: StashYarn[], targetHex?: string): StashYarn[] {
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

function YarnSuitability({
  yarn,
  targetHex,
  neededYards = 0,
}: Pick<PickerListProps, 'targetHex' | 'neededYards'> & {
  yarn: StashYarn;
}): ReactElement | null {
  const formatLength = useFormatLength();
  const totalYards = getTotalYards(yarn);
  if (!coversLength(totalYards, neededYards)) {
    return (
      <Text variant="caption" tone="danger">
        {t('{{length}} short', {
          length: formatLength(neededYards - totalYards),
        })}
      </Text>
    );
  }
  return targetHex && yarn.colorHex ? (
    <ColorMatchLabel deltaE={getHexDeltaE(targetHex, yarn.colorHex)} />
  ) : null;
}

function PickerList({
  weight,
  targetHex,
  neededYards,
  selectedIds,
  onSelect,
}: PickerListProps): ReactElement {
  const { yarns, error, refetch } = useStash();
  const [typedQuery, setTypedQuery] = useState('');
  const [isAnyWeight, setIsAnyWeight] = useState(false);
  const query = useDeferredValue(typedQuery);

  const orderedYarns = useMemo(() => {
    const availableYarns = yarns?.filter(yarn => !isUsedUp(yarn));
    return availableYarns && orderYarns(availableYarns, targetHex);
  }, [yarns, targetHex]);
  const items = useMemo(() => {
    const weights = weight && !isAnyWeight ? [weight] : [];
    return orderedYarns && filterYarns(orderedYarns, { query, weights });
  }, [orderedYarns, query, weight, isAnyWeight]);

  return (
    <>
      <View className="flex-row flex-wrap items-center gap-2 px-4 pb-3 pt-1">
        <SearchField
          placeholder={t('Search your stash')}
          value={typedQuery}
          onChangeText={setTypedQuery}
          className="min-w-40 flex-1"
        />
        {weight && (
          <Chip
            label={t('{{weight}} only', {
              weight: t(YARN_WEIGHT_LABELS[weight].name),
            })}
            selected={!isAnyWeight}
            onPress={() => setIsAnyWeight(!isAnyWeight)}
          />
        )}
      </View>
      <PagedList
        list={{ items, error: items ? undefined : error, refresh: refetch }}
        keyExtractor={yarn => yarn.id}
        empty={
          <EmptyState
            icon={YarnIcon}
            title={
              orderedYarns?.length
                ? t('No yarns match')
                : t('Your stash is empty')
            }
            message={t('Yarns that you log in the Stash tab show here.')}
          />
        }
        renderItem={({ item: yarn, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={yarn === items?.at(-1)}>
            <YarnRow
              yarn={yarn}
              selected={selectedIds?.includes(yarn.id)}
              status={
                <YarnSuitability
                  yarn={yarn}
                  targetHex={targetHex}
                  neededYards={neededYards}
                />
              }
              onPress={() => onSelect(yarn)}
            />
          </ListGroupItem>
        )}
      />
    </>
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
