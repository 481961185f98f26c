import { listYarnColors } from '@woolgather/domain/stash/listing';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getYarnTitle } from '../../components/stash/stashText';
import { Icon, Photo, Text, Touchable } from '../../components/ui';
import { YarnSwatch } from '../../components/yarn/YarnSwatch';

export const TILE_GAP = 12;

interface YarnTileProps {
  yarn: StashYarn;
  caption: string;
  /** Read by screen readers. */
  label: string;
  width: number;
  pictureHeight: number;
  /** Shown in place of the swatch. */
  photoUrl?: string | null;
  /** When given, the tile is a checkbox. */
  selected?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
  /** Drawn over the picture. */
  children?: ReactNode;
}

/** A cell of a grid of yarns. Half of `TILE_GAP` pads each side. */
export function YarnTile({
  yarn,
  caption,
  label,
  width,
  pictureHeight,
  photoUrl,
  selected,
  onPress,
  onLongPress,
  children,
}: YarnTileProps): ReactElement {
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={label}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.tile, { width }]}
    >
      {photoUrl ? (
        <Photo
          uri={photoUrl}
          className="rounded-md"
          style={{ height: pictureHeight }}
        />
      ) : (
        <YarnSwatch
          color={listYarnColors(yarn)}
          pattern={yarn.colorPattern}
          width={width}
          height={pictureHeight}
        />
      )}
      <Text
        variant="label"
        weight="semibold"
        numberOfLines={1}
        style={styles.title}
      >
        {getYarnTitle(yarn)}
      </Text>
      <Text variant="micro" tone="soft" numberOfLines={1}>
        {caption}
      </Text>
      {children}
      {selected !== undefined && (
        <View
          className={`absolute right-1.5 top-1.5 h-6 w-6 items-center justify-center rounded-full border-2 border-white ${selected ? 'bg-black' : 'bg-black/30'}`}
        >
          {selected && (
            <Icon icon={CheckIcon} size={14} tone="white" weight="bold" />
          )}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { marginHorizontal: TILE_GAP / 2, marginBottom: TILE_GAP },
  title: { marginTop: 4 },
});
