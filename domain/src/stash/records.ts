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
  definePartial,
  makeNullable,
  makeOptional,
  type Infer,
} from '../validation/schema.ts';
import { fiberSchema, yarnWeightSchema } from '../yarn/schemas.ts';
import { colorPatternSchema } from './schemas.ts';
import { previewSheetSchema } from './import-layout.ts';

/** Text that the member left out is empty, never null. */
const detailFields = {
  /** Null for an imported yarn with no clue to its color. It matches no color. */
  colorHex: makeNullable(stringSchema),
  colorName: stringSchema,
  colorPattern: colorPatternSchema,
  /** The further colors of a yarn that is not solid. Only `colorHex` decides a match. */
  extraColorHexes: defineArray(stringSchema),
  fiber: fiberSchema,
  brand: stringSchema,
  name: stringSchema,
  dyeLot: stringSchema,
  gramsPerSkein: makeNullable(numberSchema),
  location: stringSchema,
  /** As the member wrote it, currency included. */
  price: stringSchema,
  shop: stringSchema,
  /** YYYY-MM-DD. */
  purchasedOn: makeNullable(stringSchema),
  notes: stringSchema,
};

const descriptionFields = {
  id: uuidSchema,
  ...detailFields,
  /** An import guessed `colorHex`, and the member has not confirmed it. */
  colorGuessed: booleanSchema,
  /** The same for `weight`. */
  weightGuessed: booleanSchema,
};

export const stashYarnSchema = defineObject({
  ...descriptionFields,
  ownerId: uuidSchema,
  weight: yarnWeightSchema,
  /** 0 if unknown, which only a used-up yarn's can be. */
  yardsPerSkein: numberSchema,
  /** 0 once the yarn is used up. */
  skeins: numberSchema,
  /** Set aside by the owner's open notebook entries. It can exceed the yarn's length. */
  reservedYards: numberSchema,
  photoUrl: makeNullable(stringSchema),
  thumbnailUrl: makeNullable(stringSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type StashYarn = Infer<typeof stashYarnSchema>;

export const stashSchema = defineObject({
  items: defineArray(stashYarnSchema),
});
export type Stash = Infer<typeof stashSchema>;

export const bulkUpdateResultSchema = defineObject({
  updatedAt: timestampSchema,
});
export type BulkUpdateResult = Infer<typeof bulkUpdateResultSchema>;

/** A yarn as read from a file. A value that is missing or unreadable is null. */
const previewYarnSchema = defineObject({
  ...descriptionFields,
  weight: makeNullable(yarnWeightSchema),
  yardsPerSkein: makeNullable(numberSchema),
  skeins: makeNullable(numberSchema),
  usedUp: booleanSchema,
  photoUrl: makeOptional(makeNullable(stringSchema)),
  createdAt: makeOptional(timestampSchema),
  /** Stored with the yarn, so that a later import can tell what the file has changed. */
  importDigest: makeOptional(stringSchema),
});
export type PreviewYarn = Infer<typeof previewYarnSchema>;

export const IMPORT_ROW_STATUSES = [
  'ready',
  'incomplete',
  'used_up',
  'duplicate',
] as const;
export type ImportRowStatus = (typeof IMPORT_ROW_STATUSES)[number];

const yarnValuesSchema = definePartial({
  ...detailFields,
  weight: yarnWeightSchema,
  yardsPerSkein: numberSchema,
  skeins: numberSchema,
});
export type YarnValues = Infer<typeof yarnValuesSchema>;

const rowUpdateSchema = defineObject({
  changes: yarnValuesSchema,
  /** What the stash has for the same fields. */
  previous: yarnValuesSchema,
  /** The changes would replace a value that did not come from an import. */
  hasConflict: booleanSchema,
});
export type RowUpdate = Infer<typeof rowUpdateSchema>;

const importRowSchema = defineObject({
  /** Empty for a CSV file. */
  sheet: stringSchema,
  /** The row number that a spreadsheet shows. */
  line: countSchema,
  status: defineEnum(IMPORT_ROW_STATUSES),
  yarn: previewYarnSchema,
  /** Why the row is incomplete, and what could not be read from it. Fit to show. */
  problems: defineArray(stringSchema),
  /** The row duplicates one on another sheet, and not a stash yarn. */
  isRepeat: makeOptional(booleanSchema),
  /** How a duplicate differs from its stash yarn, whose id `yarn` has. */
  update: makeOptional(rowUpdateSchema),
});
export type ImportRow = Infer<typeof importRowSchema>;

export const importPreviewSchema = defineObject({
  rows: defineArray(importRowSchema),
  /** How each sheet that has content was read. */
  sheets: defineArray(previewSheetSchema),
  /** Names of the sheets that were not read. */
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
