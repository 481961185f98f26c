import { useNavigation } from '@react-navigation/native';
import type { NotebookEntry } from '@woolgather/domain/notebook/records';
import { NotebookIcon } from 'phosphor-react-native/src/icons/Notebook';
import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { EntryRow } from '../../components/notebook/EntryRow';
import { getActiveTitle } from '../../components/notebook/entryText';
import {
  Button,
  Column,
  EmptyState,
  ErrorState,
  ListGroup,
  OfflineBanner,
  PullToRefresh,
  Section,
  SkeletonRows,
} from '../../components/ui';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useActiveEntries, useOpenEntries } from '../../hooks/useNotebook';
import { useQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import { queryOpenEntries } from '../../services/notebookEndpoints';
import { SCREEN_PADDING } from '../../theme/tokens';
import { CARD_GAP, EntryCard } from './EntryCard';
import { QueueSection, type QueueSectionProps } from './QueueSection';
import { useShownItems } from './useShownItems';

function ActiveSection(): ReactElement | null {
  const entries = useActiveEntries();
  const { shownItems, moreButton } = useShownItems(entries);
  return entries.length === 0 ? null : (
    <Section title={getActiveTitle(entries)}>
      <View className="flex-row flex-wrap" style={{ gap: CARD_GAP }}>
        {shownItems.map(entry => (
          <EntryCard key={entry.id} entry={entry} />
        ))}
      </View>
      {moreButton}
    </Section>
  );
}

function PausedSection({
  entries,
}: {
  entries: NotebookEntry[];
}): ReactElement | null {
  const { shownItems, moreButton } = useShownItems(entries);
  return entries.length === 0 ? null : (
    <Section title={t('Paused')}>
      <ListGroup>
        {shownItems.map(entry => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
      </ListGroup>
      {moreButton}
    </Section>
  );
}

/** Memoized, because the tab's queries render it at every tap on a counter, even while it is covered. */
const EntrySections = memo(function EntrySectionsContent({
  scrollRef,
}: Pick<QueueSectionProps, 'scrollRef'>): ReactElement {
  const entries = useOpenEntries();
  const listByStatus = (status: NotebookEntry['status']): NotebookEntry[] =>
    entries.filter(entry => entry.status === status);
  return (
    <>
      <OfflineBanner
        message={t('Changes are kept on this phone until you’re back.')}
      />
      <ActiveSection />
      <QueueSection entries={listByStatus('queued')} scrollRef={scrollRef} />
      <PausedSection entries={listByStatus('paused')} />
    </>
  );
});

export function MakingTab({ onAdd }: { onAdd: () => void }): ReactElement {
  const navigation = useNavigation();
  // Sortable takes this exact type. Comparing any other with it exceeds the compiler's limits.
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  const scrollRef = useAnimatedRef<any>();
  const paddingBottom = useBottomInset() + SCREEN_PADDING;
  const entries = useOpenEntries();
  const lists = [
    useQuery(queryOpenEntries('active')),
    useQuery(queryOpenEntries('paused')),
    useQuery(queryOpenEntries('queued')),
  ];
  const missingList = lists.find(list => !list.data);
  const refreshLists = (): void => lists.forEach(list => list.refetch());

  function renderPlaceholder(): ReactElement {
    if (missingList) {
      return missingList.error ? (
        <ErrorState error={missingList.error} onRetry={refreshLists} />
      ) : (
        <SkeletonRows />
      );
    }
    return (
      <EmptyState
        icon={NotebookIcon}
        title={t('Nothing in progress')}
        message={t(
          'Queue what you’d like to make, set yarn aside and count your rows. Only you see it.',
        )}
        action={{ label: t('Start an entry'), onPress: onAdd }}
      >
        <Button
          label={t('Find a project for my stash')}
          variant="link"
          size="small"
          onPress={() => navigation.navigate('Suggestions')}
        />
      </EmptyState>
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      scrollEventThrottle={16}
      contentContainerStyle={styles.content}
      refreshControl={
        <PullToRefresh
          refreshing={lists.some(
            list => list.isFetching && list.mode === 'refresh',
          )}
          onRefresh={refreshLists}
        />
      }
    >
      <Column className="grow gap-5 px-4 pt-2" style={{ paddingBottom }}>
        {entries.length === 0 ? (
          renderPlaceholder()
        ) : (
          <EntrySections scrollRef={scrollRef} />
        )}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
