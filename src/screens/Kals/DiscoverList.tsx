import { MAX_KAL_SEARCH_LENGTH } from '@woolgather/domain/kals/requests';
import {
  KAL_STATUS_LABELS,
  type KalStatus,
} from '@woolgather/domain/kals/status';
import { CRAFT_LABELS, type Craft } from '@woolgather/domain/projects/crafts';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { KalCard, KalCardSkeletons } from '../../components/kals/KalCard';
import {
  Chip,
  ChipRow,
  Column,
  createOptions,
  EmptyState,
  PagedList,
  SearchField,
  toggleValue,
} from '../../components/ui';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedList } from '../../hooks/usePagedList';
import { t } from '../../i18n';
import { queryKals } from '../../services/kalEndpoints';

export function DiscoverList({
  onStartKal,
}: {
  onStartKal: () => void;
}): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [statuses, setStatuses] = useState<KalStatus[]>([]);
  const [craft, setCraft] = useState<Craft>();
  const filters = {
    q: useDebouncedValue(searchText).trim() || undefined,
    status: statuses.length > 0 ? statuses : undefined,
    craft,
  };
  const list = usePagedList(queryKals({ scope: 'discover', ...filters }));

  function clearFilters(): void {
    setSearchText('');
    setStatuses([]);
    setCraft(undefined);
  }

  const empty = Object.values(filters).some(Boolean) ? (
    <EmptyState
      icon={MagnifyingGlassIcon}
      title={t('No KALs match')}
      action={{
        label: t('Clear filters'),
        variant: 'secondary',
        onPress: clearFilters,
      }}
    />
  ) : (
    <EmptyState
      icon={UsersThreeIcon}
      title={t('No KALs are open right now')}
      message={t('Pick a project and some dates, and others can join you.')}
      action={{ label: t('Host the first one'), onPress: onStartKal }}
    />
  );

  return (
    <>
      <Column className="gap-1 px-4 pb-2">
        <SearchField
          placeholder={t('Search KALs')}
          maxLength={MAX_KAL_SEARCH_LENGTH}
          value={searchText}
          onChangeText={setSearchText}
        />
        <ChipRow>
          {createOptions(KAL_STATUS_LABELS).map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              selected={statuses.includes(value)}
              onPress={() => setStatuses(toggleValue(statuses, value))}
            />
          ))}
          <View className="h-5 w-px bg-edge" />
          {createOptions(CRAFT_LABELS).map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              selected={craft === value}
              onPress={() => setCraft(craft === value ? undefined : value)}
            />
          ))}
        </ChipRow>
      </Column>
      <PagedList
        list={list}
        keyExtractor={kal => kal.id}
        keyboardDismissMode="on-drag"
        skeleton={<KalCardSkeletons count={4} />}
        empty={empty}
        renderItem={({ item: kal }) => (
          <View className="pb-3">
            <KalCard kal={kal} />
          </View>
        )}
      />
    </>
  );
}
