import { useNavigation } from '@react-navigation/native';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, EmptyState, PagedList } from '../../components/ui';
import { usePagedList } from '../../hooks/usePagedList';
import { useResponsive } from '../../hooks/useResponsive';
import { formatNumber, joinFacts, t } from '../../i18n';
import { queryClosedEntries } from '../../services/notebookEndpoints';
import { CARD_GAP, EntryCard, useCardGrid } from './EntryCard';

export function FinishedTab({
  froggedCount,
}: {
  froggedCount: number;
}): ReactElement {
  const navigation = useNavigation();
  const { columnPadding } = useResponsive();
  const { columnCount } = useCardGrid();
  const [prefersFrogged, setPrefersFrogged] = useState(false);
  const showsFrogged = prefersFrogged && froggedCount > 0;
  const list = usePagedList(
    queryClosedEntries(showsFrogged ? 'frogged' : 'finished'),
  );
  const pastWorkButton = {
    label: t('Add past work'),
    icon: ImagesIcon,
    onPress: () => navigation.navigate('PastWork'),
  };

  const header = (
    <View className="flex-row flex-wrap gap-x-2 px-1.5">
      {Boolean(list.items?.length) && <Chip {...pastWorkButton} />}
      {froggedCount > 0 && (
        <Chip
          label={joinFacts([t('Frogged'), formatNumber(froggedCount)])}
          selected={showsFrogged}
          onPress={() => setPrefersFrogged(!showsFrogged)}
        />
      )}
    </View>
  );

  return (
    <PagedList
      list={list}
      numColumns={columnCount}
      horizontalPadding={columnPadding - CARD_GAP / 2}
      keyExtractor={entry => entry.id}
      header={header}
      empty={
        <EmptyState
          icon={ImagesIcon}
          title={t('Nothing finished yet')}
          message={t(
            'Made things before Woolgather? Pick their photos, and give each a title.',
          )}
          action={pastWorkButton}
        />
      }
      renderItem={({ item }) => (
        <View style={{ padding: CARD_GAP / 2 }}>
          <EntryCard entry={item} />
        </View>
      )}
    />
  );
}
