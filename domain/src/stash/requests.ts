import Joi from 'joi';
import { colorHexSchema } from '../color/hex.ts';
import { daySchema } from '../kals/requests.ts';
import {
  booleanSchema,
  opaqueStringSchema,
  timestampSchema,
  uuidSchema,
} from '../validation/scalars.ts';
import {
  defineArray,
  defineObject,
  definePartial,
  limitEntries,
  makeNullable,
  makeOptional,
  type Infer,
} from '../validation/schema.ts';
import { defineText } from '../validation/text.ts';
import { fiberSchema, yardsSchema, yarnWeightSchema } from '../yarn/schemas.ts';
import { colorPatternSchema, extraColorHexesSchema } from './schemas.ts';
import type { StashYarn } from './records.ts';

export const MAX_STASH_YARNS = 10_000;
export const MAX_STASH_FILE_ROWS = 10_000;
export const MAX_BULK_YARNS = 500;
export const MAX_SKEINS = 999;
export const MAX_STASH_NOTES_LENGTH = 2000;

const SKEINS_MESSAGE = `Enter more than 0 and at most ${MAX_SKEINS} skeins`;

const skeinsSchema = Joi.number()
  .greater(0)
  .message(SKEINS_MESSAGE)
  .max(MAX_SKEINS)
  .message(SKEINS_MESSAGE);

const gramsSchema = Joi.number().min(0.1).max(100_000);

const labelSchema = defineText(120);

const requiredFields = {
  weight: yarnWeightSchema,
  colorHex: colorHexSchema,
  colorName: labelSchema,
  yardsPerSkein: yardsSchema,
  skeins: skeinsSchema,
};

const optionalFields = {
  colorPattern: makeOptional(colorPatternSchema),
  extraColorHexes: makeOptional(extraColorHexesSchema),
  fiber: makeOptional(fiberSchema),
  brand: makeOptional(labelSchema.allow('')),
  name: makeOptional(labelSchema.allow('')),
  dyeLot: makeOptional(labelSchema.allow('')),
  gramsPerSkein: makeOptional(makeNullable(gramsSchema)),
  photoUrl: makeOptional(makeNullable(opaqueStringSchema)),
  location: makeOptional(labelSchema.allow('')),
  price: makeOptional(labelSchema.allow('')),
  shop: makeOptional(labelSchema.allow('')),
  purchasedOn: makeOptional(makeNullable(daySchema)),
  notes: makeOptional(defineText(MAX_STASH_NOTES_LENGTH).allow('')),
};

export const createStashYarnSchema = defineObject({
  id: makeOptional(uuidSchema),
  ...requiredFields,
  ...optionalFields,
});
export type CreateStashYarnRequest = Infer<typeof createStashYarnSchema>;

/** Sending `colorHex` or `weight`, changed or not, confirms its guess. */
export const updateStashYarnSchema = definePartial({
  ...requiredFields,
  ...optionalFields,
});
export type UpdateStashYarnRequest = Infer<typeof updateStashYarnSchema>;

/** What many yarns can have in common. */
const sharedFields = {
  weight: yarnWeightSchema,
  fiber: fiberSchema,
  yardsPerSkein: yardsSchema,
  gramsPerSkein: gramsSchema,
  brand: labelSchema,
  name: labelSchema,
  location: labelSchema,
  shop: labelSchema,
};

export const sharedValuesSchema = definePartial({
  ...sharedFields,
  skeins: skeinsSchema,
});
export type SharedValues = Infer<typeof sharedValuesSchema>;

const yarnIdsSchema = limitEntries(
  defineArray(uuidSchema),
  MAX_BULK_YARNS,
  `Change at most ${MAX_BULK_YARNS} yarns at a time`,
);

export const bulkUpdateSchema = defineObject({
  ids: yarnIdsSchema,
  changes: definePartial({
    ...sharedFields,
    colorGuessed: booleanSchema.valid(false),
  }),
});
export type BulkUpdateRequest = Infer<typeof bulkUpdateSchema>;

export const bulkDeleteSchema = defineObject({ ids: yarnIdsSchema });
export type BulkDeleteRequest = Infer<typeof bulkDeleteSchema>;

type GuessFlags = Partial<Pick<StashYarn, 'colorGuessed' | 'weightGuessed'>>;

/** Adds what follows from `changes`: a color or a weight that the member sets is not a guess. */
export function confirmGuesses<
  Changes extends Pick<UpdateStashYarnRequest, 'colorHex' | 'weight'>,
>(changes: Changes): Changes & GuessFlags {
  return {
    ...changes,
    ...(changes.colorHex && { colorGuessed: false }),
    ...(changes.weight && { weightGuessed: false }),
  };
}

/** A used-up yarn may have been imported without its length, which is then 0. */
function allowUnknownLength<Source extends Joi.AnySchema>(
  schema: Source,
): Source {
  return schema.when('skeins', { is: 0, then: Joi.allow(0) });
}

/** Lets an edit leave as it is what the form would not accept anew: no skeins, no length or no color. */
export function defineYarnEditSchema(
  yarn: Pick<StashYarn, 'skeins' | 'colorHex' | 'colorName'>,
): typeof createStashYarnSchema {
  return createStashYarnSchema
    .fork('skeins', schema => schema.allow(yarn.skeins))
    .fork('yardsPerSkein', allowUnknownLength)
    .fork('colorHex', schema => schema.allow(yarn.colorHex))
    .fork('colorName', schema => schema.allow(yarn.colorName));
}

export const leftoverSchema = defineObject({
  gramsPerSkein: gramsSchema,
  grams: gramsSchema,
});

const importDigestSchema = opaqueStringSchema.max(400);

/** Accepts every state that a stored yarn can be in, so an exported or deleted yarn can be stored again. */
export const importedYarnSchema = defineObject({
  id: makeOptional(uuidSchema),
  ...requiredFields,
  ...optionalFields,
  colorHex: makeOptional(makeNullable(colorHexSchema)),
  colorName: makeOptional(labelSchema.allow('')),
  colorGuessed: makeOptional(booleanSchema),
  weightGuessed: makeOptional(booleanSchema),
  yardsPerSkein: allowUnknownLength(yardsSchema),
  importDigest: makeOptional(importDigestSchema),
  /** Must be true for `skeins` to be 0. */
  usedUp: makeOptional(booleanSchema),
  skeins: skeinsSchema.when('usedUp', { is: true, then: Joi.allow(0) }),
  createdAt: makeOptional(timestampSchema.pattern(/^(19[7-9]|2\d\d)\d-/)),
});
export type ImportedYarn = Infer<typeof importedYarnSchema>;

/** Brings a stash yarn up to date with its row of a file. */
export const importedUpdateSchema = defineObject({
  id: uuidSchema,
  changes: definePartial({
    ...requiredFields,
    ...optionalFields,
    skeins: skeinsSchema.allow(0),
  }),
  importDigest: makeOptional(importDigestSchema),
});
export type ImportedUpdate = Infer<typeof importedUpdateSchema>;

const importListSchema = Joi.array<unknown[]>()
  .max(MAX_STASH_YARNS)
  .messages({ 'array.max': 'Import at most 10,000 yarns at a time' });

/** Bounds the lists only. The server then checks their items against `importedYarnSchema` and `importedUpdateSchema`. */
export const importStashSchema = defineObject({
  yarns: importListSchema.description(
    'The `yarn` of each preview row to store',
  ),
  updates: makeOptional(
    importListSchema.description(
      '`{id, changes, importDigest}` of each changed row to apply',
    ),
  ),
});
export type ImportStashRequest = Infer<typeof importStashSchema>;
