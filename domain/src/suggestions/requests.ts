import { pageQueryFields } from '../pagination.ts';
import {
  advancedFilterFields,
  projectFilterFields,
} from '../projects/filters.ts';
import { uuidSchema } from '../validation/scalars.ts';
import {
  defineEnum,
  defineObject,
  makeOptional,
  setDefault,
  type Infer,
} from '../validation/schema.ts';

export const SUGGESTION_MODES = ['ready', 'one_short', 'any_color'] as const;
export type SuggestionMode = (typeof SUGGESTION_MODES)[number];

export const suggestionQuerySchema = defineObject({
  ...pageQueryFields,
  mode: setDefault(defineEnum(SUGGESTION_MODES).empty(''), 'ready'),
  /** Keeps only the projects that can use this stash yarn. */
  yarnId: makeOptional(uuidSchema.empty('')),
  craft: projectFilterFields.craft,
  difficulty: projectFilterFields.difficulty,
  ...advancedFilterFields,
});
export type SuggestionQuery = Infer<typeof suggestionQuerySchema>;

export type SuggestionFilters = Omit<
  SuggestionQuery,
  'cursor' | 'limit' | 'mode' | 'yarnId'
>;
