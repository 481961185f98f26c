import type { PatternFile } from '@woolgather/domain/pattern-files/records';
import { BooksIcon } from 'phosphor-react-native/src/icons/Books';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedList } from '../../hooks/usePagedList';
import { useQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import {
  queryLibraryUsage,
  queryPatternFiles,
} from '../../services/patternFileEndpoints';
import { SCREEN_PADDING } from '../../theme/tokens';
import {
  Button,
  EmptyState,
  ListRow,
  PagedList,
  SearchField,
  Sheet,
} from '../ui';
import { describeFile } from './fileText';
import { PageThumbnail } from './PageThumbnail';
import { UploadBanner } from './UploadBanner';
import { usePatternUpload } from './usePatternUpload';

interface PatternPickerSheetProps {
  /** The sheet closes afterwards. */
  onSelect: (file: PatternFile) => void;
  onClose: () => void;
}

/** Chooses a file from the library, or adds one. It is open while it is mounted. */
export function PatternPickerSheet({
  onSelect,
  onClose,
}: PatternPickerSheetProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const list = usePagedList(queryPatternFiles(query));
  const { addPattern } = usePatternUpload();
  // Lets `addPattern` refuse before a file is picked.
  useQuery(queryLibraryUsage());

  function handleSelect(file: PatternFile): void {
    onSelect(file);
    onClose();
  }

  return (
    <Sheet
      visible
      fullHeight
      title={t('Choose a pattern')}
      onClose={onClose}
      footer={
        <>
          <UploadBanner />
          <Button
            label={t('Add a PDF or photos')}
            icon={PlusIcon}
            onPress={() => addPattern(handleSelect)}
          />
        </>
      }
    >
      <View className="px-4 pb-2">
        <SearchField
          placeholder={t('Search titles and text')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <PagedList
        list={list}
        horizontalPadding={SCREEN_PADDING}
        keyExtractor={file => file.id}
        renderItem={({ item: file }) => (
          <ListRow
            flush
            leading={
              <PageThumbnail
                file={file}
                className="h-14 w-14 rounded-md border border-line"
              />
            }
            title={file.title}
            subtitle={describeFile(file)}
            onPress={() => handleSelect(file)}
          />
        )}
        empty={
          <EmptyState
            icon={BooksIcon}
            title={query ? t('No patterns match') : t('No patterns yet')}
            message={t('Add a PDF, or photos of a paper pattern.')}
          />
        }
      />
    </Sheet>
  );
}
