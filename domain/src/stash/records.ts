import {
  booleanSchema,
  countSchema,
  numberSchema,
  stringSchema,
  timestampSchema,
  uuidSchema,
} from '../validation/scalars.ts';
import {
  defineArray,
  defineEnum,
  defineObject,
  makeNullable,
  makeOptional,
  type Infer,
} from '../validation/schema.ts';
import { fiberSchema } from '../yarn/fiber.ts';
import { yarnWeightSchema } from '../yarn/weights.ts';
import { colorPatternSchema } from './color-patterns.ts';

/** Text that the member left out is empty, never null. */
const descriptionFields = {
  id: uuidSchema,
  /** Null for an imported yarn with no clue to its color. It matches no color. */
  colorHex: makeNullable(stringSchema),
  colorName: stringSchema,
  /** An import guessed `colorHex`, and the member has not confirmed it. */
  colorGuessed: booleanSchema,
  fiber: fiberSchema,
  brand: stringSchema,
  name: stringSchema,
  dyeLot: stringSchema,
  gramsPerSkein: makeNullable(numberSchema),
  location: stringSchema,
  notes: stringSchema,
};

export const stashYarnSchema = defineObject({
  ...descriptionFields,
  ownerId: uuidSchema,
  weight: yarnWeightSchema,
  colorPattern: colorPatternSchema,
  /** The further colors of a yarn that is not solid. Only `colorHex` decides a match. */
  extraColorHexes: defineArray(stringSchema),
  yardsPerSkein: numberSchema,
  /** 0 once the yarn is used up. */
  skeins: numberSchema,
  /** Set aside by the owner's open notebook entries. It can exceed the yarn's length. */
  reservedYards: numberSchema,
  photoUrl: makeNullable(stringSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type StashYarn = Infer<typeof stashYarnSchema>;

export const stashSchema = defineObject({
  items: defineArray(stashYarnSchema),
});
export type Stash = Infer<typeof stashSchema>;

/** A yarn as read from a file. A value that is missing or unreadable is null. */
const previewYarnSchema = defineObject({
  ...descriptionFields,
  weight: makeNullable(yarnWeightSchema),
  yardsPerSkein: makeNullable(numberSchema),
  skeins: makeNullable(numberSchema),
  usedUp: booleanSchema,
  photoUrl: makeOptional(makeNullable(stringSchema)),
  createdAt: makeOptional(timestampSchema),
});
export type PreviewYarn = Infer<typeof previewYarnSchema>;

export const IMPORT_ROW_STATUSES = [
  'ready',
  'incomplete',
  'used_up',
  'duplicate',
] as const;
export type ImportRowStatus = (typeof IMPORT_ROW_STATUSES)[number];

const importRowSchema = defineObject({
  /** Empty for a CSV file. */
  sheet: stringSchema,
  /** The row number that a spreadsheet shows. */
  line: countSchema,
  status: defineEnum(IMPORT_ROW_STATUSES),
  yarn: previewYarnSchema,
  /** Why the row is incomplete, and what could not be read from it. Fit to show. */
  problems: defineArray(stringSchema),
});
export type ImportRow = Infer<typeof importRowSchema>;

export const importPreviewSchema = defineObject({
  rows: defineArray(importRowSchema),
  /** Sheets with content but no recognized header. */
  skippedSheets: defineArray(stringSchema),
  /** Headers of the columns that were not read. */
  skippedColumns: defineArray(stringSchema),
  /** Rows of units, totals or repeated headers. */
  skippedLines: defineArray(countSchema),
});
export type ImportPreview = Infer<typeof importPreviewSchema>;

export const importResultSchema = defineObject({
  /** Excludes yarns whose `id` was already in the stash. */
  importedCount: countSchema,
});
export type ImportResult = Infer<typeof importResultSchema>;
