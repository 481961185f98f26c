import { pageQueryFields } from '../pagination.ts';
import {
  advancedFilterFields,
  projectFilterFields,
} from '../projects/filters.ts';
import { booleanSchema, uuidSchema } from '../validation/scalars.ts';
import {
  defineEnum,
  defineObject,
  makeOptional,
  setDefault,
  type Infer,
} from '../validation/schema.ts';

export const SUGGESTION_MODES = ['ready', 'one_short', 'any_color'] as const;
export type SuggestionMode = (typeof SUGGESTION_MODES)[number];

export const suggestionModeSchema = defineEnum(SUGGESTION_MODES);

const searchFields = {
  /** Keeps only the projects that can use this stash yarn. */
  yarnId: makeOptional(uuidSchema.empty('')),
  /** Also counts the lengths that notebook entries have set aside. */
  includeReserved: makeOptional(booleanSchema.empty('')),
  craft: projectFilterFields.craft,
  category: projectFilterFields.category,
  audience: projectFilterFields.audience,
  difficulty: projectFilterFields.difficulty,
  ...advancedFilterFields,
};

export const bestSuggestionsQuerySchema = defineObject(searchFields);
export type BestSuggestionsQuery = Infer<typeof bestSuggestionsQuerySchema>;

export const suggestionQuerySchema = defineObject({
  ...pageQueryFields,
  mode: setDefault(suggestionModeSchema.empty(''), 'ready'),
  ...searchFields,
});
export type SuggestionQuery = Infer<typeof suggestionQuerySchema>;

export type SuggestionFilters = Omit<
  BestSuggestionsQuery,
  'yarnId' | 'includeReserved'
>;
