import { FILTER_GROUPS, type FilterGroup } from '../projects/filter-names.ts';
import {
  projectSummaryFields,
  projectSummarySchema,
  projectYarnSchema,
} from '../projects/records.ts';
import { userSummarySchema } from '../users/records.ts';
import {
  booleanSchema,
  countSchema,
  numberSchema,
  opaqueStringSchema,
  stringSchema,
} from '../validation/scalars.ts';
import {
  defineArray,
  defineEnum,
  defineObject,
  makeNullable,
  makeOptional,
  type Infer,
} from '../validation/schema.ts';

export const feedPageSchema = defineObject({
  items: defineArray(
    defineObject({
      ...projectSummaryFields,
      // Only a list of projects from the same pattern has these.
      size: makeOptional(stringSchema),
      yarns: makeOptional(defineArray(projectYarnSchema)),
    }),
  ),
  nextCursor: makeNullable(opaqueStringSchema),
  /** What was searched for, when `q` had a typo. */
  correctedQuery: makeOptional(stringSchema),
});
export type FeedPage = Infer<typeof feedPageSchema>;

export const relatedProjectsSchema = defineObject({
  /** The other projects from the same pattern. The lengths are null if there is none. */
  samePattern: defineObject({
    projectCount: countSchema,
    minYards: makeNullable(numberSchema),
    maxYards: makeNullable(numberSchema),
  }),
  byMaker: defineArray(projectSummarySchema),
  similar: defineArray(projectSummarySchema),
});
export type RelatedProjects = Infer<typeof relatedProjectsSchema>;

export const matchCountSchema = defineObject({
  /** Null while the index is being rebuilt. */
  count: makeNullable(countSchema),
  isExact: booleanSchema,
});
export type MatchCount = Infer<typeof matchCountSchema>;

/** Something to drop from a search that found nothing. For `q`, it is `word`, which leaves the text `q`. */
const relaxationSchema = defineObject({
  filter: defineEnum(['q', ...(Object.keys(FILTER_GROUPS) as FilterGroup[])]),
  word: makeOptional(stringSchema),
  q: makeOptional(stringSchema),
});
export type Relaxation = Infer<typeof relaxationSchema>;

export const relaxationListSchema = defineObject({
  items: defineArray(relaxationSchema),
});

const patternOfferSchema = defineObject({
  patternName: stringSchema,
  patternDesigner: stringSchema,
});
export type PatternOffer = Infer<typeof patternOfferSchema>;

export const searchOffersSchema = defineObject({
  makers: defineArray(userSummarySchema),
  patterns: defineArray(patternOfferSchema),
});
export type SearchOffers = Infer<typeof searchOffersSchema>;
