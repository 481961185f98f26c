import { getColorName } from '@woolgather/domain/color/names';
import { CRAFT_LABELS } from '@woolgather/domain/projects/crafts';
import { DIFFICULTY_LABELS } from '@woolgather/domain/projects/difficulties';
import {
  MAX_FILTER_SWATCHES,
  type ProjectFilters,
} from '@woolgather/domain/projects/filters';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import {
  Button,
  Chip,
  ChipGroup,
  createOptions,
  Section,
  Sheet,
  Text,
  toggleValue,
} from '../ui';
import { SwatchPicker } from '../yarn/SwatchPicker';
import { WeightPicker } from '../yarn/WeightField';
import { AdvancedFilterFields } from './AdvancedFilterFields';
import { getRangeErrors } from './advancedFilters';
import { hasFilters, toggleFilter } from './filterValues';

interface FilterSheetProps {
  initialFilters: ProjectFilters;
  /** Leaves out weight and palette, for a list where the stash decides them. */
  omitsYarnFilters?: boolean;
  onApply: (filters: ProjectFilters) => void;
  onClose: () => void;
}

export function FilterSheet({
  initialFilters,
  omitsYarnFilters = false,
  onApply,
  onClose,
}: FilterSheetProps): ReactElement {
  const [filters, setFilters] = useState(initialFilters);
  const { craft = [], difficulty = [], weight = [], palette = [] } = filters;
  const { premium } = useViewer();
  const [wasPremium] = useState(premium);
  // Someone who has just bought the advanced filters returns to find them at the top.
  const isJustUnlocked = premium && !wasPremium;
  const advancedFields = (
    <AdvancedFilterFields filters={filters} onChange={setFilters} />
  );

  // A swatch past the limit replaces the oldest one.
  function toggleSwatch(hex: string): void {
    const nextPalette = toggleValue(palette, hex).slice(-MAX_FILTER_SWATCHES);
    setFilters({
      ...filters,
      palette: nextPalette.length > 0 ? nextPalette : undefined,
    });
  }

  function handleApply(): void {
    onApply(filters);
    onClose();
  }

  return (
    <Sheet
      visible
      title={t('Filters')}
      onClose={onClose}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={t('Clear all')}
            variant="secondary"
            disabled={!hasFilters(filters)}
            onPress={() => setFilters({})}
            className="grow"
          />
          <Button
            label={t('Show projects')}
            disabled={getRangeErrors(filters) !== undefined}
            onPress={handleApply}
            className="grow-[3]"
          />
        </View>
      }
    >
      {isJustUnlocked && advancedFields}
      <Section title={t('Difficulty')}>
        <ChipGroup>
          {createOptions(DIFFICULTY_LABELS).map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              selected={difficulty.includes(value)}
              onPress={() =>
                setFilters(toggleFilter(filters, 'difficulty', value))
              }
            />
          ))}
        </ChipGroup>
      </Section>
      <Section title={t('Craft')}>
        <ChipGroup>
          {createOptions(CRAFT_LABELS).map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              selected={craft.includes(value)}
              onPress={() => setFilters(toggleFilter(filters, 'craft', value))}
            />
          ))}
        </ChipGroup>
      </Section>
      {!omitsYarnFilters && (
        <>
          <Section title={t('Yarn weight')}>
            <WeightPicker
              role="checkbox"
              selectedWeights={weight}
              onPress={value =>
                setFilters(toggleFilter(filters, 'weight', value))
              }
            />
          </Section>
          <Section
            title={t('Palette')}
            trailing={
              <Text
                variant="micro"
                tone="soft"
                aria-live="polite"
                className="flex-1 text-right"
              >
                {palette.map(hex => t(getColorName(hex))).join(', ') ||
                  t('Up to {{limit}} colors', { limit: MAX_FILTER_SWATCHES })}
              </Text>
            }
          >
            <SwatchPicker
              role="checkbox"
              selectedHexes={palette}
              onPress={toggleSwatch}
            />
          </Section>
        </>
      )}
      {!isJustUnlocked && advancedFields}
    </Sheet>
  );
}
