import {
  projectSummarySchema,
  projectYarnSchema,
} from '../projects/records.ts';
import type { ProjectSummary, ProjectYarn } from '../projects/records.ts';
import { numberSchema } from '../validation/scalars.ts';
import {
  defineArray,
  defineObject,
  makeNullable,
  type Infer,
  type Schema,
} from '../validation/schema.ts';

export interface SuggestedProject extends ProjectSummary {
  yarns: ProjectYarn[];
}

const suggestedProjectSchema: Schema<SuggestedProject> =
  projectSummarySchema.append<SuggestedProject>({
    yarns: defineArray(projectYarnSchema).required(),
  });

export const suggestionSchema = defineObject({
  project: suggestedProjectSchema,
  /** Over the yarns that the stash covers. Null for `any_color`, which ignores color. */
  averageDeltaE: makeNullable(numberSchema),
});
export type Suggestion = Infer<typeof suggestionSchema>;
