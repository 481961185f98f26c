import type { ProjectFilters } from '@woolgather/domain/projects/filters';
import { hasFilters } from '@woolgather/domain/projects/filter-names';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import { Button, Deferred, Sheet } from '../ui';
import { AdvancedFilterFields } from './AdvancedFilterFields';
import { getRangeErrors } from './advancedFilters';
import { ListFilterSection } from './ListFilterSection';
import { MatchCountText } from './MatchCountText';
import {
  PaletteFilterSection,
  WeightFilterSection,
} from './YarnFilterSections';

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
  const binding = { filters, onChange: setFilters };
  const { premium } = useViewer();
  const [wasPremium] = useState(premium);
  // Someone who has just bought the advanced filters returns to find them at the top.
  const isJustUnlocked = premium && !wasPremium;
  const advancedFields = <AdvancedFilterFields {...binding} />;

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
            <WeightFilterSection
              weight={filters.weight}
              onChange={setFilters}
            />
            <PaletteFilterSection
              palette={filters.palette}
              onChange={setFilters}
            />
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
