import { uuidSchema } from '../validation/scalars.ts';
import {
  defineArray,
  defineObject,
  limitEntries,
  type Infer,
} from '../validation/schema.ts';

export const MAX_SAVED_PATTERNS = 500;

/** `ownerId` lets a block apply to the copy of a project that has been deleted. */
const patternReferenceSchema = defineObject({
  projectId: uuidSchema,
  ownerId: uuidSchema,
});
export type PatternReference = Infer<typeof patternReferenceSchema>;

export const checkPatternsSchema = defineObject({
  patterns: limitEntries(
    defineArray(patternReferenceSchema),
    MAX_SAVED_PATTERNS,
    `Check at most ${MAX_SAVED_PATTERNS} patterns at a time`,
  ),
});
export type CheckPatternsRequest = Infer<typeof checkPatternsSchema>;
