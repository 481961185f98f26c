import { useNavigation } from '@react-navigation/native';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import { memo, startTransition, useState, type ReactElement } from 'react';
import { Button, Column, IconButton, SearchField } from '../../components/ui';
import { useResponsive } from '../../hooks/useResponsive';
import { t } from '../../i18n';

const MIN_WIDTH_FOR_FULL_LABEL = 360;

interface StashToolbarProps {
  /** Gives the search field the room of the Suggest button. */
  isSearching: boolean;
  onQueryChange: (query: string) => void;
  onOpenFilters: () => void;
}

/** Holds the text itself, so that a keystroke renders only the field before the results follow. */
function QueryField({
  onQueryChange,
}: Pick<StashToolbarProps, 'onQueryChange'>): ReactElement {
  const [text, setText] = useState('');
  return (
    <SearchField
      placeholder={t('Search')}
      aria-label={t('Search your stash')}
      value={text}
      onChangeText={query => {
        setText(query);
        startTransition(() => onQueryChange(query));
      }}
      className="grow-[99] basis-[100px]"
    />
  );
}

export const StashToolbar = memo(
  ({ isSearching, onQueryChange, onOpenFilters }: StashToolbarProps) => {
    const navigation = useNavigation();
    const isNarrow = useResponsive().windowWidth < MIN_WIDTH_FOR_FULL_LABEL;
    return (
      <Column className="flex-row flex-wrap items-center gap-2 px-4 pb-3">
        <QueryField onQueryChange={onQueryChange} />
        <IconButton
          icon={SlidersHorizontalIcon}
          label={t('Filter and sort')}
          variant="outlined"
          onPress={onOpenFilters}
        />
        {!isSearching && (
          <Button
            label={isNarrow ? t('Suggest') : t('Suggest projects')}
            aria-label={t('Suggest projects')}
            icon={SparkleIcon}
            size="small"
            className="max-w-full grow"
            onPress={() => navigation.navigate('Suggestions')}
          />
        )}
      </Column>
    );
  },
);
