import { useNavigation } from '@react-navigation/native';
import type { NotebookEntry } from '@woolgather/domain/notebook/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PercentBar } from '../../components/kals/PercentBar';
import { EntryPicture } from '../../components/notebook/EntryPicture';
import { describeActivity } from '../../components/notebook/entryText';
import { Card, Tag, Text, Touchable } from '../../components/ui';
import { useResponsive } from '../../hooks/useResponsive';
import { t } from '../../i18n';
import { SCREEN_PADDING } from '../../theme/tokens';

export const CARD_GAP = 12;
const PICTURE_ASPECT_RATIO = 1.14;
const BORDER_WIDTH = 1;

export function useCardGrid(): { columnCount: number; cardWidth: number } {
  const { columnWidth, hasLargeText, isWide } = useResponsive();
  const columnCount = (isWide ? 3 : 2) - (hasLargeText ? 1 : 0);
  const cellWidth = (columnWidth - 2 * SCREEN_PADDING + CARD_GAP) / columnCount;
  return { columnCount, cardWidth: Math.floor(cellWidth) - CARD_GAP };
}

export function EntryCard({ entry }: { entry: NotebookEntry }): ReactElement {
  const navigation = useNavigation();
  const { cardWidth } = useCardGrid();
  const tag =
    (entry.publishedProjectId && t('Published')) || (entry.kalId && t('KAL'));

  return (
    <Touchable
      style={{ width: cardWidth }}
      onPress={() =>
        navigation.navigate('NotebookEntry', { entryId: entry.id })
      }
    >
      <Card className="grow">
        <EntryPicture
          entry={entry}
          width={cardWidth - 2 * BORDER_WIDTH}
          height={Math.round(cardWidth / PICTURE_ASPECT_RATIO)}
          borderRadius={0}
        />
        <View className="p-2.5">
          <Text weight="semibold" numberOfLines={1}>
            {entry.title}
          </Text>
          <Text variant="caption" tone="soft" numberOfLines={1}>
            {describeActivity(entry)}
          </Text>
          {entry.status === 'active' && (
            <View className="flex-row pt-1.5">
              <PercentBar percent={entry.progress} label={t('Progress')} />
            </View>
          )}
        </View>
        {tag ? (
          <Tag
            variant="overlay"
            label={tag}
            className="absolute left-2 top-2"
          />
        ) : null}
      </Card>
    </Touchable>
  );
}
