import type { GiftItem } from '@woolgather/domain/gifts/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTokenCount } from '../../components/premium/productNames';
import {
  ErrorState,
  Skeleton,
  SkeletonGroup,
  Text,
  Touchable,
} from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { useQuery } from '../../hooks/useQuery';
import { useResponsive } from '../../hooks/useResponsive';
import { t } from '../../i18n';
import { queryGiftItems } from '../../services/videoEndpoints';

const SKELETON_TILE_COUNT = 6;

interface GiftCatalogProps {
  selectedId: string | undefined;
  onSelect: (item: GiftItem) => void;
}

export function GiftCatalog({
  selectedId,
  onSelect,
}: GiftCatalogProps): ReactElement {
  const { RemoteImage } = useDevice();
  const { data: catalog, error, refetch } = useQuery(queryGiftItems());
  const tileClass = useResponsive().hasLargeText
    ? 'grow basis-[45%]'
    : 'grow basis-[30%]';

  if (!catalog) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <SkeletonGroup className="flex-row flex-wrap gap-2">
        {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
          <Skeleton key={index} className={`h-[120px] ${tileClass}`} />
        ))}
      </SkeletonGroup>
    );
  }
  return (
    <View
      role="radiogroup"
      aria-label={t('Gifts')}
      className="flex-row flex-wrap gap-2"
    >
      {catalog.items.map(item => (
        <Touchable
          key={item.id}
          role="radio"
          aria-checked={item.id === selectedId}
          className={`items-center rounded-lg border px-1 py-3 ${tileClass} ${item.id === selectedId ? 'border-accent bg-tint' : 'border-line bg-card'}`}
          onPress={() => onSelect(item)}
        >
          <RemoteImage
            uri={item.iconUrl}
            resizeMode="contain"
            style={styles.icon}
          />
          <Text
            variant="caption"
            weight="semibold"
            className="mt-1 text-center"
          >
            {item.name}
          </Text>
          <Text variant="micro" tone="soft" className="text-center">
            {formatTokenCount(item.tokenCost)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ icon: { width: 56, height: 56 } });
