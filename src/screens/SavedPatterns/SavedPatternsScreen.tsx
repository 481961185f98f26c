import { foldText } from '@woolgather/domain/validation/text';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Banner,
  EmptyState,
  Header,
  ListGroupItem,
  PagedList,
  Screen,
  SearchField,
} from '../../components/ui';
import { findStatus, usePatternStatuses } from '../../hooks/usePatternStatuses';
import { usePremiumAction } from '../../hooks/usePremiumAction';
import { useViewer } from '../../hooks/useViewer';
import { t, tPlural } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import {
  selectSavedPatterns,
  type SavedPattern,
} from '../../store/savedPatternsSlice';
import { formatFileSize } from './formatFileSize';
import { SavedPatternRow } from './SavedPatternRow';

function searchPatterns(
  patterns: SavedPattern[],
  text: string,
): SavedPattern[] {
  const words = foldText(text).split(/\s+/);
  return patterns.filter(({ searchText }) =>
    words.every(word => searchText.includes(word)),
  );
}

function describeLibrary(patterns: SavedPattern[]): string | undefined {
  const copies = patterns.flatMap(({ copy }) => copy ?? []);
  if (copies.length === 0) {
    return undefined;
  }
  return tPlural(
    copies.length,
    '{{count}} pattern · {{size}}',
    '{{count}} patterns · {{size}}',
    {
      size: formatFileSize(
        copies.reduce((sum, copy) => sum + copy.byteCount, 0),
      ),
    },
  );
}

export function SavedPatternsScreen({
  navigation,
}: ScreenProps<'SavedPatterns'>): ReactElement {
  const { premium } = useViewer();
  const runPremium = usePremiumAction();
  const patterns = useAppSelector(selectSavedPatterns);
  const { statuses, refetchStatuses } = usePatternStatuses();
  const [searchText, setSearchText] = useState('');
  const matches = searchPatterns(patterns, searchText);
  const header = (
    <Header title={t('Saved offline')} subtitle={describeLibrary(patterns)} />
  );

  function openPremium(): void {
    runPremium({ benefit: 'offline' });
  }

  if (patterns.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={DownloadSimpleIcon}
          title={t('No saved patterns yet')}
          message={t(
            'Tap “Save offline” on a project to work from it anywhere, with large text and row counters.',
          )}
          action={
            premium
              ? {
                  label: t('Browse projects'),
                  onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
                }
              : { label: t('Get Premium'), onPress: openPremium }
          }
        />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <PagedList
        list={{ items: matches, refresh: refetchStatuses }}
        keyExtractor={pattern => pattern.projectId}
        header={
          <View className="gap-3 pb-3">
            {!premium && (
              <Banner
                tone="accent"
                icon={LockSimpleIcon}
                title={t('Your Premium has ended')}
                message={
                  patterns.some(pattern => pattern.copy)
                    ? t(
                        'These patterns will be removed the next time you open Woolgather. Your row counts stay.',
                      )
                    : t(
                        'Renew to bring these patterns back, with your row counts.',
                      )
                }
                action={{ label: t('Renew'), onPress: openPremium }}
              />
            )}
            <SearchField
              placeholder={t('Search saved patterns')}
              value={searchText}
              onChangeText={setSearchText}
            />
          </View>
        }
        renderItem={({ item, index }) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={index === matches.length - 1}
          >
            <SavedPatternRow
              pattern={item}
              status={findStatus(statuses, item)}
            />
          </ListGroupItem>
        )}
        empty={
          <EmptyState
            icon={MagnifyingGlassIcon}
            title={t('No saved patterns match')}
            message={t('Search by title, maker, designer or yarn.')}
            action={{
              label: t('Clear search'),
              variant: 'secondary',
              onPress: () => setSearchText(''),
            }}
          />
        }
      />
    </Screen>
  );
}
