import type { TimeZoneOption } from '@woolgather/domain/kals/records';
import { foldText } from '@woolgather/domain/validation/text';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getTimeZoneCity } from '../../components/kals/kalText';
import {
  EmptyState,
  ListGroupItem,
  ListRow,
  PagedList,
  SearchField,
  SelectField,
  Sheet,
} from '../../components/ui';
import { useQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import { queryTimeZones } from '../../services/kalEndpoints';

/** 345 becomes "GMT+5:45". */
function formatOffset(offsetMinutes: number): string {
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `GMT${offsetMinutes < 0 ? '−' : '+'}${hours}${minutes ? `:${minutes}` : ''}`;
}

function getSearchText({
  name,
  commonName,
  country,
  cities,
}: TimeZoneOption): string {
  return foldText(
    [getTimeZoneCity(name), commonName, country, ...cities].join('\n'),
  );
}

function TimeZoneSearch({
  onSelect,
}: {
  onSelect: (timeZone: string) => void;
}): ReactElement {
  const { data, error, refetch } = useQuery(queryTimeZones());
  const [searchText, setSearchText] = useState('');
  const items = useMemo(() => {
    const foldedText = foldText(searchText.trim());
    return data?.items.filter(option =>
      getSearchText(option).includes(foldedText),
    );
  }, [data, searchText]);

  return (
    <>
      <View className="px-4 pb-3 pt-1">
        <SearchField
          placeholder={t('Search by city or country')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <PagedList
        list={{ items, error, refresh: refetch }}
        keyExtractor={option => option.name}
        empty={
          <EmptyState
            icon={GlobeIcon}
            title={t('No time zones match')}
            message={t('Try the country or the nearest large city.')}
          />
        }
        renderItem={({ item: option, index }) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={option === items?.at(-1)}
          >
            <ListRow
              title={getTimeZoneCity(option.name)}
              subtitle={option.commonName}
              value={formatOffset(option.offsetMinutes)}
              trailing={null}
              onPress={() => onSelect(option.name)}
            />
          </ListGroupItem>
        )}
      />
    </>
  );
}

interface TimeZoneFieldProps {
  value: string;
  error?: string;
  onChange: (timeZone: string) => void;
}

export function TimeZoneField({
  value,
  error,
  onChange,
}: TimeZoneFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(timeZone: string): void {
    setIsOpen(false);
    onChange(timeZone);
  }

  return (
    <>
      <SelectField
        label={t('Time zone')}
        hint={t('Each day starts at midnight here, for everyone.')}
        value={getTimeZoneCity(value)}
        icon={GlobeIcon}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        fullHeight
        title={t('Time zone')}
        onClose={() => setIsOpen(false)}
      >
        <TimeZoneSearch onSelect={handleSelect} />
      </Sheet>
    </>
  );
}
