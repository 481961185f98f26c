import { audienceSchema } from '../projects/schemas.ts';
import {
  projectSummarySchema,
  projectYarnSchema,
} from '../projects/records.ts';
import type { Project, ProjectSummary } from '../projects/records.ts';
import { numberSchema, stringSchema } from '../validation/scalars.ts';
import {
  defineArray,
  defineObject,
  makeNullable,
  type Infer,
  type Schema,
} from '../validation/schema.ts';
import { suggestionModeSchema } from './requests.ts';

export type SuggestedProject = ProjectSummary &
  Pick<Project, 'yarns' | 'size' | 'audience'>;

const suggestedProjectSchema: Schema<SuggestedProject> =
  projectSummarySchema.append<SuggestedProject>({
    yarns: defineArray(projectYarnSchema).required(),
    size: stringSchema.required(),
    audience: makeNullable(audienceSchema).required(),
  });

export const suggestionSchema = defineObject({
  project: suggestedProjectSchema,
  /** Over the yarns that the stash covers. Null for `any_color`, which ignores color. */
  averageDeltaE: makeNullable(numberSchema),
});
export type Suggestion = Infer<typeof suggestionSchema>;

const bestSuggestionSchema = defineObject({
  project: suggestedProjectSchema,
  /** The mode in which the project needs no warning. */
  mode: suggestionModeSchema,
});
export type BestSuggestion = Infer<typeof bestSuggestionSchema>;

export const bestSuggestionsSchema = defineObject({
  items: defineArray(bestSuggestionSchema),
});
export type BestSuggestions = Infer<typeof bestSuggestionsSchema>;
