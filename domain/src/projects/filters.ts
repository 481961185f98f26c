import Joi from 'joi';
import { colorHexSchema } from '../color/hex.ts';
import { pageQueryFields } from '../pagination.ts';
import { booleanSchema, uuidSchema } from '../validation/scalars.ts';
import {
  defineCommaList,
  defineEnum,
  defineObject,
  makeOptional,
  setDefault,
  type Infer,
  type Schema,
} from '../validation/schema.ts';
import { defineText } from '../validation/text.ts';
import { COMMON_FIBERS } from '../yarn/fiber.ts';
import { MAX_YARDS } from '../yarn/length.ts';
import { YARN_WEIGHTS } from '../yarn/weights.ts';
import { fiberNameSchema, yarnWeightSchema } from '../yarn/schemas.ts';
import { AUDIENCES } from './audiences.ts';
import {
  audienceSchema,
  categorySchema,
  craftSchema,
  difficultySchema,
  techniqueSchema,
} from './schemas.ts';
import { CATEGORIES } from './categories.ts';
import { CRAFTS } from './crafts.ts';
import { DIFFICULTIES } from './difficulties.ts';
import {
  MAX_FILTER_SWATCHES,
  MAX_SEARCH_LENGTH,
  type AdvancedFilterName,
  type FilterName,
} from './filter-names.ts';
import { MAX_NEEDLE_MM } from './needles.ts';
import { MAX_PROJECT_YARNS } from './requests.ts';
import { TECHNIQUES } from './techniques.ts';

export const FEED_SORTS = ['curated', 'newest'] as const;
export type FeedSort = (typeof FEED_SORTS)[number];

const MAX_TOTAL_YARDS = MAX_PROJECT_YARNS * MAX_YARDS;

/** An empty query parameter means no filter. */
function defineFilter<Source extends Joi.AnySchema>(
  schema: Source,
): Schema<Infer<Source> | undefined> {
  return makeOptional(schema.empty(''));
}

function defineLowerBound(limit: number): Joi.NumberSchema {
  return Joi.number().min(0).max(limit);
}

/** A bound past `limit` excludes nothing, so it is lowered to `limit`. */
function defineUpperBound(
  limit: number,
  lowerBoundField: string,
): Joi.NumberSchema {
  return Joi.number()
    .min(0)
    .custom((value: number, helpers) =>
      value < (helpers.state.ancestors[0][lowerBoundField] ?? 0)
        ? helpers.message({ custom: 'The maximum can’t be below the minimum' })
        : Math.min(value, limit),
    );
}

/** Ranges include their bounds, and yards are a project's total. */
export const advancedFilterFields = {
  fiber: defineFilter(defineCommaList(fiberNameSchema, COMMON_FIBERS.length)),
  needleMin: defineFilter(defineLowerBound(MAX_NEEDLE_MM)),
  needleMax: defineFilter(defineUpperBound(MAX_NEEDLE_MM, 'needleMin')),
  yardsMin: defineFilter(defineLowerBound(MAX_TOTAL_YARDS)),
  yardsMax: defineFilter(defineUpperBound(MAX_TOTAL_YARDS, 'yardsMin')),
} satisfies Record<AdvancedFilterName, unknown>;

/** A project must match every word of `q`, every `palette` swatch, and one value of each other list. */
export const projectFilterFields = {
  q: defineFilter(defineText(MAX_SEARCH_LENGTH)),
  craft: defineFilter(defineCommaList(craftSchema, CRAFTS.length)),
  category: defineFilter(defineCommaList(categorySchema, CATEGORIES.length)),
  audience: defineFilter(defineCommaList(audienceSchema, AUDIENCES.length)),
  technique: defineFilter(defineCommaList(techniqueSchema, TECHNIQUES.length)),
  difficulty: defineFilter(
    defineCommaList(difficultySchema, DIFFICULTIES.length),
  ),
  weight: defineFilter(defineCommaList(yarnWeightSchema, YARN_WEIGHTS.length)),
  palette: defineFilter(defineCommaList(colorHexSchema, MAX_FILTER_SWATCHES)),
  ...advancedFilterFields,
} satisfies Record<FilterName, unknown>;

export const projectFiltersSchema = defineObject(projectFilterFields);
export type ProjectFilters = Infer<typeof projectFiltersSchema>;

/** Whose projects are listed. */
const feedScopeFields = {
  ownerId: defineFilter(uuidSchema),
  following: defineFilter(booleanSchema),
  /** Lists the other projects with that project's pattern credit or link. */
  samePatternAs: defineFilter(uuidSchema),
};

export const scopedFiltersSchema = defineObject({
  ...projectFilterFields,
  ...feedScopeFields,
});
export type ScopedFilters = Infer<typeof scopedFiltersSchema>;

export const feedQuerySchema = defineObject({
  ...pageQueryFields,
  ...projectFilterFields,
  sort: setDefault(defineEnum(FEED_SORTS).empty(''), 'curated'),
  ...feedScopeFields,
});
export type FeedQuery = Infer<typeof feedQuerySchema>;

export const searchTextSchema = defineObject({ q: projectFilterFields.q });
