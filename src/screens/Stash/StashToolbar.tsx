import type { StashFilter, StashSort } from '@woolgather/domain/stash/listing';
import { YARN_WEIGHT_LABELS } from '@woolgather/domain/yarn/weights';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  createOptions,
  Icon,
  SearchField,
  Sheet,
  Text,
  toggleValue,
  Touchable,
  useActionMenu,
} from '../../components/ui';
import { WeightPicker } from '../../components/yarn/WeightField';
import { t, tPlural } from '../../i18n';

const SORT_LABELS: Record<StashSort, string> = {
  color: 'By color',
  newest: 'Newest',
  length: 'Longest',
};

interface DropdownButtonProps {
  text: string;
  /** Read by screen readers. */
  label: string;
  isActive?: boolean;
  onPress: () => void;
}

/** Unlike a chip, as tall as the search field beside it. */
function DropdownButton({
  text,
  label,
  isActive = false,
  onPress,
}: DropdownButtonProps): ReactElement {
  const tone = isActive ? 'page' : 'ink';
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className={`min-h-touch flex-row items-center justify-center gap-1.5 rounded-md border px-3 ${isActive ? 'border-ink bg-ink' : 'border-edge bg-transparent'}`}
    >
      <Text variant="label" weight="medium" tone={tone}>
        {text}
      </Text>
      <Icon icon={CaretDownIcon} size={14} tone={tone} />
    </Touchable>
  );
}

function getWeightText({ weights }: StashFilter): string {
  if (weights.length > 1) {
    return t('{{total}} weights', { total: weights.length });
  }
  return t(weights[0] ? YARN_WEIGHT_LABELS[weights[0]].name : 'Weight');
}

interface StashToolbarProps {
  filter: StashFilter;
  sort: StashSort;
  matchCount: number;
  onFilterChange: (filter: StashFilter) => void;
  onSortChange: (sort: StashSort) => void;
}

export function StashToolbar({
  filter,
  sort,
  matchCount,
  onFilterChange,
  onSortChange,
}: StashToolbarProps): ReactElement {
  const showMenu = useActionMenu();
  const [isChoosingWeights, setIsChoosingWeights] = useState(false);
  const hasWeights = filter.weights.length > 0;
  const weightText = getWeightText(filter);
  const sortText = t(SORT_LABELS[sort]);

  function showSortMenu(): void {
    showMenu({
      title: t('Sort'),
      actions: createOptions(SORT_LABELS).map(({ value, label }) => ({
        label,
        selected: value === sort,
        onPress: () => onSortChange(value),
      })),
    });
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <SearchField
        placeholder={t('Search')}
        aria-label={t('Search your stash')}
        value={filter.query}
        onChangeText={query => onFilterChange({ ...filter, query })}
        className={`grow-[99] ${filter.query === '' ? 'basis-[120px]' : 'basis-full'}`}
      />
      <View className="max-w-full flex-row flex-wrap gap-2">
        <DropdownButton
          text={weightText}
          label={t('Filter: {{weights}}', { weights: weightText })}
          isActive={hasWeights}
          onPress={() => setIsChoosingWeights(true)}
        />
        <DropdownButton
          text={sortText}
          label={t('Sort: {{order}}', { order: sortText })}
          onPress={showSortMenu}
        />
      </View>
      <Sheet
        visible={isChoosingWeights}
        title={t('Weight')}
        onClose={() => setIsChoosingWeights(false)}
        footer={
          <View className="flex-row flex-wrap gap-2">
            <Button
              label={t('Clear')}
              variant="secondary"
              disabled={!hasWeights}
              className="grow"
              onPress={() => onFilterChange({ ...filter, weights: [] })}
            />
            <Button
              label={tPlural(
                matchCount,
                'Show {{count}} yarn',
                'Show {{count}} yarns',
              )}
              className="grow-[3]"
              onPress={() => setIsChoosingWeights(false)}
            />
          </View>
        }
      >
        <WeightPicker
          role="checkbox"
          selectedWeights={filter.weights}
          onPress={weight =>
            onFilterChange({
              ...filter,
              weights: toggleValue(filter.weights, weight),
            })
          }
        />
      </Sheet>
    </View>
  );
}
