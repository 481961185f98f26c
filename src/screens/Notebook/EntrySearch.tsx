import { searchEntries } from '@woolgather/domain/notebook/search';
import { MAX_TITLE_LENGTH } from '@woolgather/domain/projects/requests';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useState, type ReactElement } from 'react';
import { EntryRow } from '../../components/notebook/EntryRow';
import {
  EmptyState,
  Header,
  ListGroupItem,
  OfflineBanner,
  PagedList,
  Screen,
  SearchField,
} from '../../components/ui';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOpenEntries } from '../../hooks/useNotebook';
import { usePagedList } from '../../hooks/usePagedList';
import { t } from '../../i18n';
import { queryEntrySearch } from '../../services/notebookEndpoints';

export function EntrySearch({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const [typedText, setTypedText] = useState('');
  const text = useDebouncedValue(typedText.trim());
  const asksServer = useIsOnline() && text !== '';
  const results = usePagedList(asksServer ? queryEntrySearch(text) : undefined);
  const openEntries = useOpenEntries();
  const items = asksServer ? results.items : searchEntries(openEntries, text);

  const header = (
    <Header onBack={onClose}>
      <SearchField
        autoFocus
        placeholder={t('Title, pattern, yarn or person')}
        maxLength={MAX_TITLE_LENGTH}
        value={typedText}
        onChangeText={setTypedText}
        className="mr-1.5"
      />
    </Header>
  );

  return (
    <Screen header={header}>
      <PagedList
        list={{ ...results, items }}
        keyExtractor={entry => entry.id}
        header={
          <OfflineBanner
            message={t('Finished entries aren’t searched.')}
            className="mb-3"
          />
        }
        empty={
          <EmptyState
            icon={MagnifyingGlassIcon}
            title={text ? t('No entries match') : t('Search your notebook')}
            message={t('Try a title, a pattern, a yarn or who it’s for.')}
          />
        }
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={item === items?.at(-1)}>
            <EntryRow entry={item} />
          </ListGroupItem>
        )}
      />
    </Screen>
  );
}
