import Joi from 'joi';
import { colorHexSchema } from '../color/hex.ts';
import {
  booleanSchema,
  opaqueStringSchema,
  timestampSchema,
  uuidSchema,
} from '../validation/scalars.ts';
import {
  defineObject,
  definePartial,
  makeNullable,
  makeOptional,
  type Infer,
} from '../validation/schema.ts';
import { defineText } from '../validation/text.ts';
import { fiberSchema } from '../yarn/fiber.ts';
import { yardsSchema } from '../yarn/length.ts';
import { yarnWeightSchema } from '../yarn/weights.ts';
import { colorPatternSchema, extraColorHexesSchema } from './color-patterns.ts';
import type { StashYarn } from './records.ts';

export const MAX_STASH_YARNS = 10_000;
export const MAX_STASH_FILE_ROWS = 10_000;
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
  notes: makeOptional(defineText(MAX_STASH_NOTES_LENGTH).allow('')),
};

export const createStashYarnSchema = defineObject({
  id: makeOptional(uuidSchema),
  ...requiredFields,
  ...optionalFields,
});
export type CreateStashYarnRequest = Infer<typeof createStashYarnSchema>;

/** Sending `colorHex`, changed or not, confirms a guessed color. */
export const updateStashYarnSchema = definePartial({
  ...requiredFields,
  ...optionalFields,
});
export type UpdateStashYarnRequest = Infer<typeof updateStashYarnSchema>;

/** Lets an edit leave as it is what the form would not accept anew: no skeins, or no color. */
export function defineYarnEditSchema(
  yarn: Pick<StashYarn, 'skeins' | 'colorHex' | 'colorName'>,
): typeof createStashYarnSchema {
  return createStashYarnSchema
    .fork('skeins', schema => schema.allow(yarn.skeins))
    .fork('colorHex', schema => schema.allow(yarn.colorHex))
    .fork('colorName', schema => schema.allow(yarn.colorName));
}

export const leftoverSchema = defineObject({
  gramsPerSkein: gramsSchema,
  grams: gramsSchema,
});

/** Accepts every state that a stored yarn can be in, so an exported or deleted yarn can be stored again. */
export const importedYarnSchema = defineObject({
  id: makeOptional(uuidSchema),
  ...requiredFields,
  ...optionalFields,
  colorHex: makeOptional(makeNullable(colorHexSchema)),
  colorName: makeOptional(labelSchema.allow('')),
  colorGuessed: makeOptional(booleanSchema),
  /** Must be true for `skeins` to be 0. */
  usedUp: makeOptional(booleanSchema),
  skeins: skeinsSchema.when('usedUp', { is: true, then: Joi.allow(0) }),
  createdAt: makeOptional(timestampSchema.pattern(/^(19[7-9]|2\d\d)\d-/)),
});
export type ImportedYarn = Infer<typeof importedYarnSchema>;

/** Bounds the list only. The server then checks its items against `importedYarnSchema`, a batch at a time. */
export const importStashSchema = defineObject({
  yarns: Joi.array<unknown[]>()
    .max(MAX_STASH_YARNS)
    .description('The `yarn` of each preview row to store')
    .messages({ 'array.max': 'Import at most 10,000 yarns at a time' }),
});
export type ImportStashRequest = Infer<typeof importStashSchema>;
