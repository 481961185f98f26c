import { projectSchema } from '../projects/records.ts';
import {
  booleanSchema,
  stringSchema,
  uuidSchema,
} from '../validation/scalars.ts';
import {
  defineArray,
  defineObject,
  makeNullable,
  type Infer,
} from '../validation/schema.ts';

export const patternDownloadSchema = defineObject({
  project: projectSchema,
  /** Changes when the maker edits the project, and not with its likes or comments. */
  revision: stringSchema,
});
export type PatternDownload = Infer<typeof patternDownloadSchema>;

const patternStatusSchema = defineObject({
  projectId: uuidSchema,
  /** Null when the project can't be fetched. That alone never removes a saved copy. */
  revision: makeNullable(stringSchema),
  /** A moderator removed the project, so the phone must remove its copy. */
  revoked: booleanSchema,
  /** The phone keeps its copy out of sight, without a message, while this is true. */
  hidden: booleanSchema,
});
export type PatternStatus = Infer<typeof patternStatusSchema>;

export const patternStatusListSchema = defineObject({
  items: defineArray(patternStatusSchema),
});
export type PatternStatusList = Infer<typeof patternStatusListSchema>;
