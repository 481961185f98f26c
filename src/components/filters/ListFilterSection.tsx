import type { ProjectFilters } from '@woolgather/domain/projects/filters';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { useState, type ReactElement } from 'react';
import { t } from '../../i18n';
import { Chip, ChipGroup, Section } from '../ui';
import { FilterChip, type SetFilters } from './FilterChip';
import {
  isOptionSelected,
  listFilterOptions,
  type LabeledFilterName,
} from './filterValues';

interface ListFilterSectionProps {
  title: string;
  name: LabeledFilterName;
  filters: ProjectFilters;
  onChange: SetFilters;
}

/** A longer list shows this many values, and the selected ones, until it is expanded. */
const COLLAPSED_COUNT = 7;

export function ListFilterSection({
  title,
  name,
  filters,
  onChange,
}: ListFilterSectionProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const options = listFilterOptions(name);
  const shownOptions = options.filter(
    (option, index) =>
      isExpanded ||
      index < COLLAPSED_COUNT ||
      isOptionSelected(filters, option),
  );

  return (
    <Section title={title}>
      <ChipGroup>
        {shownOptions.map(option => (
          <FilterChip
            key={option.value}
            {...option}
            selected={isOptionSelected(filters, option)}
            onChange={onChange}
          />
        ))}
        {shownOptions.length < options.length && (
          <Chip
            label={t('{{count}} more', {
              count: options.length - shownOptions.length,
            })}
            trailingIcon={CaretDownIcon}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipGroup>
    </Section>
  );
}
