import { getColorName } from '@woolgather/domain/color/names';
import type { ProjectFilters } from '@woolgather/domain/projects/filters';
import {
  hasFilters,
  MAX_FILTER_SWATCHES,
} from '@woolgather/domain/projects/filter-names';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import { Button, Deferred, Section, Sheet, Text, toggleValue } from '../ui';
import { SwatchPicker } from '../yarn/SwatchPicker';
import { WeightPicker } from '../yarn/WeightField';
import { AdvancedFilterFields } from './AdvancedFilterFields';
import { getRangeErrors } from './advancedFilters';
import { toggleFilter } from './filterValues';
import { ListFilterSection } from './ListFilterSection';
import { MatchCountText } from './MatchCountText';

export interface FilterSheetProps {
  initialFilters: ProjectFilters;
  /** When given, the sheet counts the projects that match this text and the filters. */
  searchText?: string;
  /** Leaves out weight, palette and technique, for a list where the stash decides. */
  omitsYarnFilters?: boolean;
  onApply: (filters: ProjectFilters) => void;
  onClose: () => void;
}

export function FilterSheet({
  initialFilters,
  searchText,
  omitsYarnFilters = false,
  onApply,
  onClose,
}: FilterSheetProps): ReactElement {
  const [filters, setFilters] = useState(initialFilters);
  const { weight = [], palette = [] } = filters;
  const binding = { filters, onChange: setFilters };
  const { premium } = useViewer();
  const [wasPremium] = useState(premium);
  // Someone who has just bought the advanced filters returns to find them at the top.
  const isJustUnlocked = premium && !wasPremium;
  const advancedFields = <AdvancedFilterFields {...binding} />;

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
          {searchText !== undefined && (
            <MatchCountText filters={filters} searchText={searchText} />
          )}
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
      <ListFilterSection title={t('Kind')} name="category" {...binding} />
      <ListFilterSection
        title={t('Who it fits')}
        name="audience"
        {...binding}
      />
      <ListFilterSection
        title={t('Difficulty')}
        name="difficulty"
        {...binding}
      />
      <Deferred placeholder={<View className="h-96" />}>
        <ListFilterSection title={t('Craft')} name="craft" {...binding} />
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
            <ListFilterSection
              title={t('Technique')}
              name="technique"
              {...binding}
            />
          </>
        )}
        {!isJustUnlocked && advancedFields}
      </Deferred>
    </Sheet>
  );
}
