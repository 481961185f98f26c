import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import Joi from 'joi';
import { colorHexSchema } from '../color/hex.ts';
import {
  booleanSchema,
  opaqueStringSchema,
  uuidSchema,
} from '../validation/scalars.ts';
import {
  defineArray,
  defineObject,
  definePartial,
  limitEntries,
  makeNullable,
  makeOptional,
  setDefault,
  type Infer,
} from '../validation/schema.ts';
import { defineText } from '../validation/text.ts';
import { fiberSchema, yardsSchema, yarnWeightSchema } from '../yarn/schemas.ts';
import {
  audienceSchema,
  categorySchema,
  craftSchema,
  difficultySchema,
  techniqueSchema,
} from './schemas.ts';
import { getNeedleError } from './needles.ts';
import { TECHNIQUES } from './techniques.ts';

export const MAX_TITLE_LENGTH = 80;
export const MAX_PATTERN_NOTES_LENGTH = 5000;
export const MAX_PATTERN_CREDIT_LENGTH = 120;
export const MAX_YARN_NAME_LENGTH = 200;
export const MAX_PROJECT_PHOTOS = 10;
export const MAX_PROJECT_YARNS = 20;
export const MAX_SIZE_LENGTH = 40;
export const MAX_GAUGE_LENGTH = 80;
export const MAX_OTHER_NEEDLES = 4;

const SCHEME_PATTERN = /^[a-z][a-z\d+-]*:/i;
const WEB_URL_PATTERN =
  /^https?:\/\/[^\s/\\?#@:.]+(\.[^\s/\\?#@:.]+)+(:\d+)?([/?#]\S*)?$/i;

/** An http(s) link. One typed without a scheme gets https. */
const patternUrlSchema = defineText(2000).custom((text: string, helpers) => {
  // Android matches a link's scheme case-sensitively, and keyboards capitalize the first letter.
  const url = SCHEME_PATTERN.test(text)
    ? text.replace(SCHEME_PATTERN, scheme => scheme.toLowerCase())
    : `https://${text}`;
  return WEB_URL_PATTERN.test(url)
    ? url
    : helpers.message({
        custom: 'Enter a web link, such as https://example.com/pattern',
      });
});

/** Takes its range from the request's `craft`. */
const needleMmSchema = Joi.number().custom((needleMm: number, helpers) => {
  const craft = helpers.state.ancestors.some(
    (parent: { craft?: string }) => parent.craft === 'crochet',
  )
    ? 'crochet'
    : 'knit';
  const error = getNeedleError(craft, needleMm);
  return error ? helpers.message({ custom: error }) : needleMm;
});

const finishedOnSchema = Joi.string().custom((day: string, helpers) =>
  /^(19|2\d)\d\d-\d\d-\d\d$/.test(day) && isValid(parseISO(day))
    ? day
    : helpers.message({ custom: 'Enter a date such as 2024-03-31' }),
);

export const projectYarnFields = {
  weight: yarnWeightSchema,
  colorHex: colorHexSchema,
  fiber: setDefault(fiberSchema, {}),
  yardsNeeded: yardsSchema,
  name: makeOptional(defineText(MAX_YARN_NAME_LENGTH).allow('').empty(null)),
  colorName: makeOptional(
    defineText(MAX_YARN_NAME_LENGTH).allow('').empty(null),
  ),
  stashYarnId: makeOptional(makeNullable(uuidSchema)),
  /** Worked as one strand with the project's other yarns that have this mark. */
  heldTogether: makeOptional(booleanSchema),
};

export const projectYarnInputSchema = defineObject(projectYarnFields);
export type ProjectYarnInput = Infer<typeof projectYarnInputSchema>;

export function defineOtherNeedles(
  sizeSchema: Joi.NumberSchema,
): Joi.ArraySchema<number[]> {
  return limitEntries(
    defineArray(sizeSchema),
    MAX_OTHER_NEEDLES,
    `Add at most ${MAX_OTHER_NEEDLES} more sizes`,
  );
}

export const projectDetailFields = {
  title: defineText(MAX_TITLE_LENGTH).messages({
    'string.empty': 'Enter a title',
  }),
  craft: setDefault(craftSchema, 'knit'),
  difficulty: difficultySchema,
  needleMm: needleMmSchema,
  otherNeedlesMm: makeOptional(defineOtherNeedles(needleMmSchema)),
  category: makeOptional(makeNullable(categorySchema)),
  audience: makeOptional(makeNullable(audienceSchema)),
  techniques: makeOptional(
    limitEntries(
      defineArray(techniqueSchema).unique(),
      TECHNIQUES.length,
      'Choose each technique once',
    ),
  ),
  size: makeOptional(defineText(MAX_SIZE_LENGTH).allow('')),
  gauge: makeOptional(defineText(MAX_GAUGE_LENGTH).allow('')),
  /** The weight that the yarns marked `heldTogether` make. */
  heldWeight: makeOptional(makeNullable(yarnWeightSchema)),
  finishedOn: makeOptional(makeNullable(finishedOnSchema)),
  patternNotes: makeOptional(defineText(MAX_PATTERN_NOTES_LENGTH).allow('')),
  patternName: makeOptional(defineText(MAX_PATTERN_CREDIT_LENGTH).allow('')),
  patternDesigner: makeOptional(
    defineText(MAX_PATTERN_CREDIT_LENGTH).allow(''),
  ),
  patternUrl: makeOptional(patternUrlSchema.allow('')),
};

const listFields = {
  /** The first is the cover. */
  photoUrls: limitEntries(
    defineArray(opaqueStringSchema)
      .min(1)
      .messages({ 'array.min': 'Add at least one photo' }),
    MAX_PROJECT_PHOTOS,
    `Add at most ${MAX_PROJECT_PHOTOS} photos`,
  ),
  yarns: limitEntries(
    defineArray(projectYarnInputSchema)
      .min(1)
      .messages({ 'array.min': 'Add at least one yarn' }),
    MAX_PROJECT_YARNS,
    `Add at most ${MAX_PROJECT_YARNS} yarns`,
  ),
};

/** The Publish form without its photos and yarns. */
export const projectDetailsSchema = defineObject(projectDetailFields);
export type ProjectDetails = Infer<typeof projectDetailsSchema>;

export const createProjectSchema = defineObject({
  id: makeOptional(uuidSchema),
  ...projectDetailFields,
  ...listFields,
  deductFromStash: makeOptional(booleanSchema),
  /** Finishes that entry, if it is not finished. What it has deducted is not deducted again. */
  notebookEntryId: makeOptional(makeNullable(uuidSchema)),
});
export type CreateProjectRequest = Infer<typeof createProjectSchema>;

/** The server checks the needle sizes against the craft that results from the change. */
export const updateProjectSchema = definePartial({
  ...projectDetailFields,
  ...listFields,
  craft: craftSchema,
  needleMm: Joi.number(),
  otherNeedlesMm: defineOtherNeedles(Joi.number()),
  /** True settles the publish's deduction to the project's yarns, and false returns it. Absent, the stash stays as it is. */
  stashDeducted: booleanSchema,
  allowsRecolor: booleanSchema,
});
export type UpdateProjectRequest = Infer<typeof updateProjectSchema>;
