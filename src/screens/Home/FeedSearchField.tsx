import { useNavigation } from '@react-navigation/native';
import { MAX_SEARCH_LENGTH } from '@woolgather/domain/projects/filters';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  Chip,
  ChipGroup,
  SearchField,
  Section,
} from '../../components/ui';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { t } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  searchesCleared,
  searchRecorded,
  selectRecentSearches,
} from '../../store/recentSearchesSlice';

interface FeedSearchFieldProps {
  text: string;
  onChange: (text: string) => void;
}

function RecentSearches({
  onChange,
}: Pick<FeedSearchFieldProps, 'onChange'>): ReactElement | null {
  const dispatch = useAppDispatch();
  const queries = useAppSelector(selectRecentSearches);
  if (queries.length === 0) {
    return null;
  }
  return (
    <View className="py-2">
      <Section
        title={t('Recent searches')}
        trailing={
          <Button
            label={t('Clear')}
            aria-label={t('Clear recent searches')}
            variant="link"
            size="small"
            className="-m-3"
            onPress={() => dispatch(searchesCleared())}
          />
        }
      >
        <ChipGroup>
          {queries.map(query => (
            <Chip
              key={query}
              label={query}
              icon={ClockCounterClockwiseIcon}
              onPress={() => onChange(query)}
            />
          ))}
        </ChipGroup>
      </Section>
    </View>
  );
}

/** Remembers a search once the member leaves the field or the screen, so half-typed text is not kept. */
export function FeedSearchField({
  text,
  onChange,
}: FeedSearchFieldProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [isFocused, setIsFocused] = useState(false);
  // The recent searches outlast the focus, so that a tap which takes it still lands.
  const wasFocused = useDebouncedValue(isFocused);

  function recordSearch(): void {
    if (text.trim()) {
      dispatch(searchRecorded(text.trim()));
    }
  }

  const handleScreenBlur = useEffectEvent(recordSearch);
  useEffect(
    () => navigation.addListener('blur', () => handleScreenBlur()),
    [navigation],
  );

  return (
    <>
      <SearchField
        placeholder={t('Projects, patterns, yarns, makers')}
        aria-label={t('Search projects, patterns, yarns, makers')}
        maxLength={MAX_SEARCH_LENGTH}
        value={text}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          recordSearch();
        }}
      />
      {(isFocused || wasFocused) && text === '' && (
        <RecentSearches onChange={onChange} />
      )}
    </>
  );
}
