import { useNavigation } from '@react-navigation/native';
import { getFreeYards, getTotalYards } from '@woolgather/domain/stash/quantity';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { YARN_WEIGHT_LABELS } from '@woolgather/domain/yarn/weights';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FreeLengthLabel } from '../../components/notebook/YarnReservations';
import {
  formatWeight,
  getColorCaveat,
  getProductName,
  getYarnTitle,
} from '../../components/stash/stashText';
import { YarnRow } from '../../components/stash/YarnRow';
import {
  ListGroupItem,
  PagedList,
  Skeleton,
  SkeletonGroup,
  Text,
  type PagedListProps,
} from '../../components/ui';
import { useFormatLength } from '../../hooks/useFormatLength';
import { useResponsive } from '../../hooks/useResponsive';
import type { StashState } from '../../hooks/useStash';
import { joinFacts, t } from '../../i18n';
import { TILE_GAP, YarnTile } from './YarnTile';

const MIN_CELL_WIDTH = 100;
const PICTURE_ASPECT_RATIO = 1.1;

interface ItemProps {
  yarn: StashYarn;
  /** Undefined unless the member is selecting. */
  selected?: boolean;
  onPress: (yarnId: string) => void;
  onLongPress?: (yarnId: string) => void;
}

const GridItem = memo(
  ({
    yarn,
    width,
    selected,
    onPress,
    onLongPress,
  }: ItemProps & { width: number }) => {
    const formatLength = useFormatLength();
    const length = formatLength(getTotalYards(yarn));
    const colorCaveat = getColorCaveat(yarn);
    const pictureHeight = Math.round(width / PICTURE_ASPECT_RATIO);
    const isReserved = yarn.reservedYards > 0;
    return (
      <YarnTile
        yarn={yarn}
        caption={joinFacts([
          t(YARN_WEIGHT_LABELS[yarn.weight].name) +
            (yarn.weightGuessed ? '?' : ''),
          length,
        ])}
        label={joinFacts([
          getYarnTitle(yarn),
          getProductName(yarn),
          formatWeight(yarn),
          colorCaveat,
          length,
          isReserved &&
            t('{{length}} free', { length: formatLength(getFreeYards(yarn)) }),
        ])}
        width={width}
        pictureHeight={pictureHeight}
        photoUrl={yarn.thumbnailUrl}
        selected={selected}
        onPress={() => onPress(yarn.id)}
        onLongPress={() => onLongPress?.(yarn.id)}
      >
        {colorCaveat ? (
          <Text
            variant="micro"
            weight="bold"
            className="absolute left-1.5 top-1.5 overflow-hidden rounded-sm bg-card/90 px-1.5 py-0.5"
          >
            ?
          </Text>
        ) : null}
        {isReserved && (
          <View
            className="absolute inset-x-0 items-start justify-end p-1"
            style={{ height: pictureHeight }}
          >
            <View className="rounded-sm bg-card px-1.5 py-0.5">
              <FreeLengthLabel yarn={yarn} />
            </View>
          </View>
        )}
      </YarnTile>
    );
  },
);

const RowItem = memo(
  ({
    yarn,
    selected,
    onPress,
    onLongPress,
    ...position
  }: ItemProps & { isFirst: boolean; isLast: boolean }) => (
    <ListGroupItem {...position}>
      <YarnRow
        yarn={yarn}
        status={yarn.reservedYards > 0 && <FreeLengthLabel yarn={yarn} />}
        selected={selected}
        selectionRole="checkbox"
        onPress={() => onPress(yarn.id)}
        onLongPress={() => onLongPress?.(yarn.id)}
      />
    </ListGroupItem>
  ),
);

function GridSkeleton({ tileWidth }: { tileWidth: number }): ReactElement {
  return (
    <SkeletonGroup>
      <View className="flex-row flex-wrap">
        {Array.from({ length: 9 }, (_, index) => (
          <View
            key={index}
            className="mx-1.5 mb-4 gap-2"
            style={{ width: tileWidth }}
          >
            <Skeleton className="h-24" />
            <Skeleton className="h-3 w-2/3" />
          </View>
        ))}
      </View>
    </SkeletonGroup>
  );
}

interface YarnListProps extends Pick<
  PagedListProps<StashYarn>,
  'ref' | 'header' | 'empty' | 'ListFooterComponent'
> {
  stash: StashState;
  /** The part of `stash` to show. */
  yarns: StashYarn[];
  isGrid?: boolean;
  /** While given, a press toggles a yarn and does not open it. */
  selectedIds?: ReadonlySet<string>;
  /** Also called by a long press. It must be stable, or every item renders again. */
  onToggle?: (yarnId: string) => void;
}

function getYarnId(yarn: StashYarn): string {
  return yarn.id;
}

export function YarnList({
  stash,
  yarns,
  isGrid = false,
  selectedIds,
  onToggle,
  header,
  ...props
}: YarnListProps): ReactElement {
  const navigation = useNavigation();
  const { windowWidth, columnPadding, hasLargeText } = useResponsive();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const padding = columnPadding - (isGrid ? TILE_GAP / 2 : 0);
  const contentWidth = windowWidth - 2 * padding;
  const columnCount = isGrid
    ? Math.floor(contentWidth / (MIN_CELL_WIDTH * (hasLargeText ? 1.8 : 1)))
    : 1;
  const tileWidth = Math.floor(contentWidth / columnCount) - TILE_GAP;
  const lastRowIndex = isGrid ? undefined : yarns.length - 1;

  const openYarn = useCallback(
    (yarnId: string) => navigation.navigate('StashYarn', { yarnId }),
    [navigation],
  );
  const renderItem = useCallback(
    ({ item: yarn, index }: { item: StashYarn; index: number }) => {
      const itemProps = {
        yarn,
        selected: selectedIds?.has(yarn.id),
        onPress: (selectedIds && onToggle) ?? openYarn,
        onLongPress: onToggle,
      };
      return isGrid ? (
        <GridItem {...itemProps} width={tileWidth} />
      ) : (
        <RowItem
          {...itemProps}
          isFirst={index === 0}
          isLast={index === lastRowIndex}
        />
      );
    },
    [isGrid, tileWidth, lastRowIndex, selectedIds, onToggle, openYarn],
  );

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await stash.refetch();
    setIsRefreshing(false);
  }

  return (
    <PagedList
      key={columnCount}
      list={{
        items: stash.yarns && yarns,
        error: stash.error,
        isRefreshing,
        refresh,
      }}
      numColumns={columnCount}
      horizontalPadding={padding}
      header={
        header && <View className={isGrid ? 'px-1.5' : 'px-0'}>{header}</View>
      }
      skeleton={isGrid ? <GridSkeleton tileWidth={tileWidth} /> : undefined}
      keyExtractor={getYarnId}
      renderItem={renderItem}
      {...props}
    />
  );
}
