import { useNavigation, useScrollToTop } from '@react-navigation/native';
import {
  filterYarns,
  sortYarns,
  type StashFilter,
  type StashSort,
} from '@woolgather/domain/stash/listing';
import { isUsedUp } from '@woolgather/domain/stash/quantity';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { FileArrowUpIcon } from 'phosphor-react-native/src/icons/FileArrowUp';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { PlusSquareIcon } from 'phosphor-react-native/src/icons/PlusSquare';
import { YarnIcon } from 'phosphor-react-native/src/icons/Yarn';
import {
  useDeferredValue,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import {
  Button,
  EmptyState,
  Header,
  IconButton,
  OfflineBanner,
  Screen,
} from '../../components/ui';
import { useStash } from '../../hooks/useStash';
import { formatNumber, t } from '../../i18n';
import { isConnectionError } from '../../services/errors';
import { StashSummary } from './StashSummary';
import { StashToolbar } from './StashToolbar';
import { useStashMenu } from './useStashMenu';
import { YarnList } from './YarnList';

const NO_FILTER: StashFilter = { query: '', weights: [] };

function FirstYarnPrompt(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={YarnIcon}
      title={t('Log your first yarn')}
      message={t(
        'Tell us what’s on your shelves and we’ll find projects you can start tonight. Only you see your stash.',
      )}
      action={{
        label: t('Log a yarn'),
        onPress: () => navigation.navigate('AddStashYarn'),
      }}
    >
      <Button
        label={t('Import from Ravelry or a spreadsheet')}
        variant="link"
        size="small"
        onPress={() => navigation.navigate('StashImport')}
      />
    </EmptyState>
  );
}

export function StashScreen(): ReactElement {
  const navigation = useNavigation();
  const stash = useStash();
  const showMenu = useStashMenu();
  const [filter, setFilter] = useState(NO_FILTER);
  const [sort, setSort] = useState<StashSort>('color');
  const appliedFilter = useDeferredValue(filter);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const yarns = useMemo(
    () => stash.yarns?.filter(yarn => !isUsedUp(yarn)) ?? [],
    [stash.yarns],
  );
  const sortedYarns = useMemo(() => sortYarns(yarns, sort), [yarns, sort]);
  const matchingYarns = useMemo(
    () => filterYarns(sortedYarns, appliedFilter),
    [sortedYarns, appliedFilter],
  );
  const usedUpCount = (stash.yarns?.length ?? 0) - yarns.length;

  const actions = (
    <>
      <IconButton
        icon={FileArrowUpIcon}
        label={t('Import a stash')}
        onPress={() => navigation.navigate('StashImport')}
      />
      <IconButton
        icon={PlusSquareIcon}
        label={t('Add a yarn')}
        onPress={() => navigation.navigate('AddStashYarn')}
      />
      <IconButton
        icon={DotsThreeIcon}
        label={t('Stash options')}
        weight="bold"
        onPress={showMenu}
      />
    </>
  );

  return (
    <Screen
      header={<Header variant="root" title={t('Stash')} actions={actions} />}
    >
      <OfflineBanner
        isUnreachable={isConnectionError(stash.error)}
        message={stash.yarns && t('Showing your stash as you last loaded it.')}
        className="mx-4 mb-3"
      />
      <YarnList
        ref={listRef}
        stash={stash}
        yarns={matchingYarns}
        header={
          yarns.length > 0 ? (
            <View className="gap-3 pb-3">
              <StashSummary
                yarns={yarns}
                matchingYarns={matchingYarns}
                isCompact={filter.query !== ''}
              />
              <StashToolbar
                filter={filter}
                sort={sort}
                matchCount={matchingYarns.length}
                onFilterChange={setFilter}
                onSortChange={setSort}
              />
            </View>
          ) : null
        }
        empty={
          yarns.length > 0 ? (
            <EmptyState
              icon={MagnifyingGlassIcon}
              title={t('No yarns match')}
              action={{
                label: t('Show all yarns'),
                variant: 'secondary',
                onPress: () => setFilter(NO_FILTER),
              }}
            />
          ) : (
            <FirstYarnPrompt />
          )
        }
        ListFooterComponent={
          usedUpCount > 0 ? (
            <Button
              label={t('Used up ({{total}})', {
                total: formatNumber(usedUpCount),
              })}
              variant="link"
              size="small"
              className="mt-2"
              onPress={() => navigation.navigate('UsedUpYarns')}
            />
          ) : null
        }
      />
    </Screen>
  );
}
