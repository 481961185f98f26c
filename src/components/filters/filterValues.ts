import { AUDIENCE_LABELS } from '@woolgather/domain/projects/audiences';
import { CATEGORY_LABELS } from '@woolgather/domain/projects/categories';
import { CRAFT_LABELS } from '@woolgather/domain/projects/crafts';
import { DIFFICULTY_LABELS } from '@woolgather/domain/projects/difficulties';
import type { ProjectFilters } from '@woolgather/domain/projects/filters';
import { TECHNIQUE_LABELS } from '@woolgather/domain/projects/techniques';
import { YARN_WEIGHT_LABELS } from '@woolgather/domain/yarn/weights';
import { createOptions, toggleValue, type Option } from '../ui';

function pickLabels<Form extends string>(
  labels: Record<string, Record<Form, string>>,
  form: NoInfer<Form>,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(labels).map(([value, forms]) => [value, forms[form]]),
  );
}

const FILTER_LABELS = {
  category: pickLabels(CATEGORY_LABELS, 'plural'),
  audience: AUDIENCE_LABELS,
  technique: TECHNIQUE_LABELS,
  craft: CRAFT_LABELS,
  difficulty: DIFFICULTY_LABELS,
  weight: pickLabels(YARN_WEIGHT_LABELS, 'name'),
};

export type LabeledFilterName = keyof typeof FILTER_LABELS;
type ListFilterName = LabeledFilterName | 'palette' | 'fiber';
type FilterValue<Name extends ListFilterName> = NonNullable<
  ProjectFilters[Name]
>[number];

export interface FilterOption extends Option<FilterValue<LabeledFilterName>> {
  name: LabeledFilterName;
}

export const LABELED_FILTER_NAMES = Object.keys(
  FILTER_LABELS,
) as LabeledFilterName[];

export function listFilterOptions(name: LabeledFilterName): FilterOption[] {
  return createOptions<string>(FILTER_LABELS[name]).map(
    option => ({ ...option, name }) as FilterOption,
  );
}

export function isOptionSelected(
  filters: ProjectFilters,
  { name, value }: FilterOption,
): boolean {
  return filters[name]?.some(selected => selected === value) ?? false;
}

/** Adds or removes one value. A list left empty becomes undefined, so that equal filters share a cache entry. */
export function toggleFilter<Name extends ListFilterName>(
  filters: ProjectFilters,
  name: Name,
  value: FilterValue<Name>,
): ProjectFilters {
  const values = toggleValue<string>(filters[name] ?? [], value);
  return { ...filters, [name]: values.length > 0 ? values : undefined };
}
