import { useNavigation } from '@react-navigation/native';
import { MAX_SEARCH_LENGTH } from '@woolgather/domain/projects/filter-names';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import {
  memo,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import {
  Button,
  Chip,
  ChipGroup,
  SearchField,
  Section,
} from '../../components/ui';
import { t } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  searchesCleared,
  searchRecorded,
  selectRecentSearches,
} from '../../store/recentSearchesSlice';

const SEARCH_DELAY_MS = 250;
/** The recent searches outlast the focus, so that a tap which takes it still lands. */
const BLUR_DELAY_MS = 600;

interface FeedSearchFieldProps {
  /** A value that the field did not report replaces its text. */
  query: string;
  /** Called when typing pauses, so that a keystroke renders only the field. */
  onSearch: (query: string) => void;
}

function RecentSearches({
  onChange,
}: {
  onChange: (text: string) => void;
}): ReactElement | null {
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
export const FeedSearchField = memo(function FeedSearchFieldContent({
  query,
  onSearch,
}: FeedSearchFieldProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [showsRecent, setShowsRecent] = useState(false);
  const blurTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const [text, setText] = useState(query);
  const [reportedQuery, setReportedQuery] = useState(query);
  if (query !== reportedQuery) {
    setReportedQuery(query);
    setText(query);
  }

  useEffect(() => {
    const timer = setTimeout(() => {
      setReportedQuery(text.trim());
      onSearch(text.trim());
    }, SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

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
        onChangeText={setText}
        onFocus={() => {
          clearTimeout(blurTimer.current);
          setShowsRecent(true);
        }}
        onBlur={() => {
          blurTimer.current = setTimeout(
            () => setShowsRecent(false),
            BLUR_DELAY_MS,
          );
          recordSearch();
        }}
      />
      {showsRecent && text === '' && <RecentSearches onChange={setText} />}
    </>
  );
});
