import { useNavigation } from '@react-navigation/native';
import { MAX_FREE_FILES } from '@woolgather/domain/pattern-files/limits';
import { BooksIcon } from 'phosphor-react-native/src/icons/Books';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useQuery } from '../../hooks/useQuery';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import { queryLibraryUsage } from '../../services/patternFileEndpoints';
import { useAppSelector } from '../../store/hooks';
import { selectVisibleCopies } from '../../store/savedPatternsSlice';
import { CardGrid } from '../projects/ProjectGrid';
import { Button, Chip, EmptyState, SearchField, Text } from '../ui';
import { FileCard } from './FileCard';
import { formatFileSize } from './formatFileSize';
import { LapseBanner } from './LapseBanner';
import { SavedProjectCard } from './SavedProjectCard';
import { UploadBanner } from './UploadBanner';
import { useLibrary, type LibraryItem } from './useLibrary';
import { usePatternUpload } from './usePatternUpload';

function renderCard(item: LibraryItem): ReactElement {
  return 'file' in item ? (
    <FileCard file={item.file} />
  ) : (
    <SavedProjectCard pattern={item.pattern} />
  );
}

/** The one library: the member's own files, and the projects that they saved. */
export function PatternLibrary({
  startsOfflineOnly = false,
}: {
  startsOfflineOnly?: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const { premium } = useViewer();
  const [searchText, setSearchText] = useState('');
  const [isOfflineOnly, setIsOfflineOnly] = useState(startsOfflineOnly);
  const list = useLibrary(searchText, isOfflineOnly);
  const { data: usage } = useQuery(queryLibraryUsage());
  const offlineByteCount = useAppSelector(selectVisibleCopies).reduce(
    (sum, copy) => sum + copy.byteCount,
    0,
  );
  const { addPattern } = usePatternUpload();

  function handleAdd(): void {
    addPattern(
      file =>
        navigation.isFocused() &&
        navigation.navigate('PatternReader', { fileId: file.id }),
    );
  }

  function renderEmpty(): ReactElement {
    if (searchText.trim()) {
      return (
        <EmptyState
          icon={MagnifyingGlassIcon}
          title={t('No patterns match')}
          message={t('Search by title, or by any word in a PDF.')}
          action={{
            label: t('Clear search'),
            variant: 'secondary',
            onPress: () => setSearchText(''),
          }}
        />
      );
    }
    return isOfflineOnly ? (
      <EmptyState
        icon={DownloadSimpleIcon}
        title={t('No saved patterns yet')}
        message={t(
          'With Premium, the patterns you’re working from stay on this phone. Tap “Save offline” on any other.',
        )}
        action={
          premium
            ? {
                label: t('Show all patterns'),
                onPress: () => setIsOfflineOnly(false),
              }
            : {
                label: t('Get Premium'),
                onPress: () =>
                  navigation.navigate('Premium', { benefit: 'offline' }),
              }
        }
      />
    ) : (
      <EmptyState
        icon={BooksIcon}
        title={t('Work from your own patterns')}
        message={t(
          'Add a PDF or photos, then follow charts with a row bar and highlight your size. Only you can see them.',
        )}
        action={{ label: t('Add your first pattern'), onPress: handleAdd }}
      />
    );
  }

  const header = (
    <View className="gap-2 pb-1">
      <LapseBanner />
      <SearchField
        placeholder={t('Search titles and text')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Chip
          label={
            offlineByteCount > 0
              ? t('Offline · {{size}}', {
                  size: formatFileSize(offlineByteCount),
                })
              : t('Saved offline')
          }
          icon={DownloadSimpleIcon}
          selected={isOfflineOnly}
          onPress={() => setIsOfflineOnly(!isOfflineOnly)}
        />
        <Button
          label={t('Add a pattern')}
          icon={PlusIcon}
          variant="link"
          size="small"
          className="-mx-3"
          onPress={handleAdd}
        />
      </View>
      <UploadBanner />
      {!premium && usage && usage.fileCount > 0 && (
        <Text variant="caption" tone="soft">
          {t('{{fileCount}} of {{limit}} free files used', {
            fileCount: usage.fileCount,
            limit: MAX_FREE_FILES,
          })}
        </Text>
      )}
    </View>
  );

  return (
    <CardGrid
      list={list}
      header={header}
      renderCard={renderCard}
      empty={renderEmpty()}
    />
  );
}
