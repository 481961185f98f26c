import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { PlusSquareIcon } from 'phosphor-react-native/src/icons/PlusSquare';
import { useState, type ReactElement } from 'react';
import { NewEntrySheet } from '../../components/notebook/NewEntrySheet';
import { PatternLibrary } from '../../components/patterns/PatternLibrary';
import { useLibraryCount } from '../../components/patterns/useLibrary';
import {
  Column,
  Header,
  IconButton,
  Screen,
  SegmentedControl,
  useActionMenu,
  type Option,
} from '../../components/ui';
import { useQuery } from '../../hooks/useQuery';
import { formatNumber, joinFacts, t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { queryEntryCounts } from '../../services/notebookEndpoints';
import { EntrySearch } from './EntrySearch';
import { FinishedTab } from './FinishedTab';
import { MakingTab } from './MakingTab';

export type NotebookTab = 'making' | 'finished' | 'patterns';

function formatTabLabel(name: string, count: number = 0): string {
  return joinFacts([name, count > 0 && formatNumber(count)]);
}

export function NotebookScreen({
  navigation,
  route,
}: ScreenProps<'Notebook'>): ReactElement {
  const showMenu = useActionMenu();
  const { data: counts } = useQuery(queryEntryCounts());
  const patternCount = useLibraryCount();
  const [isSearching, setIsSearching] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  const tab = route.params?.tab ?? 'making';
  const tabs: Option<NotebookTab>[] = [
    { value: 'making', label: t('Making') },
    {
      value: 'finished',
      label: formatTabLabel(t('Finished'), counts?.finished),
    },
    { value: 'patterns', label: formatTabLabel(t('Patterns'), patternCount) },
  ];

  function showAddMenu(): void {
    showMenu({
      title: t('Add to your notebook'),
      actions: [
        {
          label: t('New entry'),
          description: t('Something to start now or queue for later'),
          icon: NotePencilIcon,
          onPress: () => setIsAdding(true),
        },
        {
          label: t('Past work'),
          description: t('Pick photos of things that you’ve finished'),
          icon: ImagesIcon,
          onPress: () => navigation.navigate('PastWork'),
        },
      ],
    });
  }

  if (isSearching) {
    return <EntrySearch onClose={() => setIsSearching(false)} />;
  }

  const header = (
    <>
      <Header
        title={t('Notebook')}
        actions={
          tab !== 'patterns' && (
            <>
              <IconButton
                icon={MagnifyingGlassIcon}
                label={t('Search your notebook')}
                onPress={() => setIsSearching(true)}
              />
              <IconButton
                icon={PlusSquareIcon}
                label={t('Add to your notebook')}
                onPress={showAddMenu}
              />
            </>
          )
        }
      />
      <Column className="px-4 pb-2">
        <SegmentedControl
          label={t('Notebook section')}
          options={tabs}
          value={tab}
          onChange={value => navigation.setParams({ tab: value })}
        />
      </Column>
    </>
  );

  return (
    <Screen header={header}>
      {tab === 'making' && <MakingTab onAdd={() => setIsAdding(true)} />}
      {tab === 'finished' && (
        <FinishedTab froggedCount={counts?.frogged ?? 0} />
      )}
      {tab === 'patterns' && <PatternLibrary />}
      {isAdding && <NewEntrySheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
