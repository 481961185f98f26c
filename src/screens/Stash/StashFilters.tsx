import {
  listFilterOptions,
  type StashFilter,
  type StashSort,
} from '@woolgather/domain/stash/listing';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { YARN_WEIGHT_LABELS } from '@woolgather/domain/yarn/weights';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  Chip,
  ChipGroup,
  createOptions,
  Field,
  RemovableChip,
  SegmentedControl,
  Sheet,
  toggleValue,
} from '../../components/ui';
import { formatFiberName } from '../../components/yarn/FiberField';
import { LengthField } from '../../components/yarn/LengthField';
import { WeightPicker } from '../../components/yarn/WeightField';
import { YarnSwatch } from '../../components/yarn/YarnSwatch';
import { useFormatLength } from '../../hooks/useFormatLength';
import { t, tPlural } from '../../i18n';

export const NO_FILTER: StashFilter = {
  weights: [],
  colorGroups: [],
  fibers: [],
  locations: [],
  minFreeYards: null,
};

const SORT_LABELS: Record<StashSort, string> = {
  color: 'Color',
  newest: 'Newest',
  length: 'Longest',
};

type ListName = Exclude<keyof StashFilter, 'minFreeYards'>;

const VALUE_FORMATTERS: Record<ListName, (value: string) => string> = {
  weights: weight => t(YARN_WEIGHT_LABELS[weight as StashYarn['weight']].name),
  colorGroups: group => t(group.replace(/^./, letter => letter.toUpperCase())),
  fibers: formatFiberName,
  locations: location => location,
};

const LIST_NAMES = Object.keys(VALUE_FORMATTERS) as ListName[];

export function isFilterActive(filter: StashFilter): boolean {
  return (
    Boolean(filter.minFreeYards) ||
    LIST_NAMES.some(name => filter[name].length > 0)
  );
}

function toggleFilterValue(
  filter: StashFilter,
  name: ListName,
  value: string,
): StashFilter {
  return { ...filter, [name]: toggleValue<string>(filter[name], value) };
}

interface FilterProps {
  filter: StashFilter;
  onChange: (filter: StashFilter) => void;
}

export function ActiveFilterChips({
  filter,
  onChange,
}: FilterProps): ReactElement {
  const formatLength = useFormatLength();
  return (
    <View className="pb-3">
      <ChipGroup>
        {LIST_NAMES.flatMap(name =>
          filter[name].map(value => (
            <RemovableChip
              key={`${name}:${value}`}
              label={VALUE_FORMATTERS[name](value)}
              onRemove={() => onChange(toggleFilterValue(filter, name, value))}
            />
          )),
        )}
        {filter.minFreeYards ? (
          <RemovableChip
            label={t('At least {{length}} free', {
              length: formatLength(filter.minFreeYards),
            })}
            onRemove={() => onChange({ ...filter, minFreeYards: null })}
          />
        ) : null}
      </ChipGroup>
    </View>
  );
}

interface StashFilterSheetProps extends FilterProps {
  yarns: StashYarn[];
  matchCount: number;
  sort: StashSort;
  onSortChange: (sort: StashSort) => void;
  onClose: () => void;
}

export function StashFilterSheet({
  yarns,
  filter,
  matchCount,
  sort,
  onChange,
  onSortChange,
  onClose,
}: StashFilterSheetProps): ReactElement {
  const { colors, fibers, locations } = useMemo(
    () => listFilterOptions(yarns),
    [yarns],
  );

  function renderChips(
    label: string,
    name: ListName,
    values: string[],
  ): ReactElement | null {
    return values.length === 0 ? null : (
      <Field label={label}>
        <ChipGroup>
          {values.map((value, index) => (
            <Chip
              key={value}
              label={VALUE_FORMATTERS[name](value)}
              leading={
                name === 'colorGroups' && (
                  <YarnSwatch color={colors[index].hex} size={18} />
                )
              }
              selected={filter[name].some(chosen => chosen === value)}
              onPress={() => onChange(toggleFilterValue(filter, name, value))}
            />
          ))}
        </ChipGroup>
      </Field>
    );
  }

  return (
    <Sheet
      visible
      title={t('Filter and sort')}
      onClose={onClose}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={t('Clear')}
            variant="secondary"
            disabled={!isFilterActive(filter)}
            className="grow"
            onPress={() => onChange(NO_FILTER)}
          />
          <Button
            label={tPlural(
              matchCount,
              'Show {{count}} yarn',
              'Show {{count}} yarns',
            )}
            className="grow-[3]"
            onPress={onClose}
          />
        </View>
      }
    >
      <Field label={t('Sort by')}>
        <SegmentedControl
          label={t('Sort by')}
          options={createOptions(SORT_LABELS)}
          value={sort}
          onChange={onSortChange}
        />
      </Field>
      <Field label={t('Weight')}>
        <WeightPicker
          role="checkbox"
          selectedWeights={filter.weights}
          onPress={weight =>
            onChange(toggleFilterValue(filter, 'weights', weight))
          }
        />
      </Field>
      {renderChips(
        t('Color'),
        'colorGroups',
        colors.map(color => color.group),
      )}
      {renderChips(t('Fiber'), 'fibers', fibers)}
      <LengthField
        label={t('Free length, at least')}
        hint={t('Leaves out what your notebook has set aside')}
        error={
          Number.isNaN(filter.minFreeYards) ? t('Enter a number') : undefined
        }
        value={filter.minFreeYards}
        onChange={minFreeYards => onChange({ ...filter, minFreeYards })}
      />
      {renderChips(t('Kept in'), 'locations', locations)}
    </Sheet>
  );
}
