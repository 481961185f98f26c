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
import { COMMON_FIBERS, fiberNameSchema } from '../yarn/fiber.ts';
import { MAX_YARDS } from '../yarn/length.ts';
import { YARN_WEIGHTS, yarnWeightSchema } from '../yarn/weights.ts';
import { AUDIENCES, audienceSchema } from './audiences.ts';
import { CATEGORIES, categorySchema } from './categories.ts';
import { CRAFTS, craftSchema } from './crafts.ts';
import { DIFFICULTIES, difficultySchema } from './difficulties.ts';
import { MAX_NEEDLE_MM } from './needles.ts';
import { MAX_PROJECT_YARNS } from './requests.ts';
import { TECHNIQUES, techniqueSchema } from './techniques.ts';

export const FEED_SORTS = ['curated', 'newest'] as const;
export type FeedSort = (typeof FEED_SORTS)[number];

export const MAX_FILTER_SWATCHES = 3;
export const MAX_SEARCH_LENGTH = 100;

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

/** These need Premium. Ranges include their bounds, and yards are a project's total. */
export const advancedFilterFields = {
  fiber: defineFilter(defineCommaList(fiberNameSchema, COMMON_FIBERS.length)),
  needleMin: defineFilter(defineLowerBound(MAX_NEEDLE_MM)),
  needleMax: defineFilter(defineUpperBound(MAX_NEEDLE_MM, 'needleMin')),
  yardsMin: defineFilter(defineLowerBound(MAX_TOTAL_YARDS)),
  yardsMax: defineFilter(defineUpperBound(MAX_TOTAL_YARDS, 'yardsMin')),
};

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
};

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

export type AdvancedFilterName = keyof typeof advancedFilterFields;

export const ADVANCED_FILTER_NAMES = Object.keys(
  advancedFilterFields,
) as AdvancedFilterName[];

export function hasAdvancedFilters(filters: ProjectFilters): boolean {
  return ADVANCED_FILTER_NAMES.some(name => filters[name] !== undefined);
}

const FILTER_NAMES = Object.keys(
  projectFilterFields,
) as (keyof ProjectFilters)[];

export function hasFilters(filters: ProjectFilters): boolean {
  return FILTER_NAMES.some(name => filters[name] !== undefined);
}

export const searchTextSchema = defineObject({ q: projectFilterFields.q });

/** The parameters of each control of the filter sheet. */
export const FILTER_GROUPS = {
  palette: ['palette'],
  technique: ['technique'],
  fiber: ['fiber'],
  needle: ['needleMin', 'needleMax'],
  yards: ['yardsMin', 'yardsMax'],
  weight: ['weight'],
  difficulty: ['difficulty'],
  audience: ['audience'],
  craft: ['craft'],
  category: ['category'],
} satisfies Record<string, (keyof ProjectFilters)[]>;
export type FilterGroup = keyof typeof FILTER_GROUPS;
