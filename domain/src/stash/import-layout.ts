import {
  booleanSchema,
  countSchema,
  stringSchema,
} from '../validation/scalars.ts';
import {
  defineArray,
  defineEnum,
  defineObject,
  definePartial,
  limitEntries,
  makeNullable,
  makeOptional,
  type Infer,
} from '../validation/schema.ts';
import { sharedValuesSchema } from './requests.ts';

export const MAX_SHEET_COLUMNS = 256;
const MAX_SHEET_CHOICES = 100;
const MAX_LAYOUT_LENGTH = 8000;

export const TEXT_FIELD_LABELS = {
  brand: 'Brand',
  name: 'Yarn name',
  colorName: 'Color name',
  colorNumber: 'Shade number',
  colorFamily: 'Color family',
  colorHex: 'Color code',
  colorPattern: 'Color pattern',
  extraColorHexes: 'Other color codes',
  weight: 'Yarn weight',
  ply: 'Ply',
  fiber: 'Fiber',
  dyeLot: 'Dye lot',
  location: 'Kept in',
  price: 'Price',
  shop: 'Shop',
  purchasedOn: 'Purchase date',
  notes: 'Notes',
  status: 'Status',
  lengthUnit: 'Unit',
};

/** Each is a scope (one skein, all that was bought, or what is left) and a measure. */
export const AMOUNT_FIELD_LABELS = {
  'skein length': 'Length per skein',
  'skein mass': 'Skein size',
  'total count': 'Skeins',
  'total length': 'Total length',
  'total mass': 'Total amount',
  'remaining count': 'Skeins left',
  'remaining length': 'Length left',
  'remaining mass': 'Amount left',
};

/** Only our own export has these. */
const EXPORT_FIELD_LABELS = {
  colorGuessed: 'Color guessed',
  weightGuessed: 'Weight guessed',
  photoUrl: 'Photo',
  createdAt: 'Date added',
  exportedId: 'Link to your stash',
};

export const COLUMN_FIELD_LABELS = {
  ...TEXT_FIELD_LABELS,
  ...AMOUNT_FIELD_LABELS,
  ...EXPORT_FIELD_LABELS,
};
export type ColumnField = keyof typeof COLUMN_FIELD_LABELS;
export type AmountField = keyof typeof AMOUNT_FIELD_LABELS;

export const COLUMN_UNITS = [
  'yd',
  'm',
  'g',
  'kg',
  'oz',
  'lb',
  'skein',
] as const;
export type ColumnUnit = (typeof COLUMN_UNITS)[number];

const columnMatchFields = {
  index: countSchema,
  /** Null for a column that is ignored. */
  field: makeNullable(
    defineEnum(Object.keys(COLUMN_FIELD_LABELS) as ColumnField[]),
  ),
  /** The unit of a cell that names none. */
  unit: makeOptional(defineEnum(COLUMN_UNITS)),
};

const columnMatchSchema = defineObject(columnMatchFields);
export type ColumnMatch = Infer<typeof columnMatchSchema>;

const sheetChoiceSchema = defineObject({
  index: countSchema,
  isIncluded: makeOptional(booleanSchema),
  hasHeader: makeOptional(booleanSchema),
  columns: makeOptional(
    limitEntries(
      defineArray(columnMatchSchema),
      MAX_SHEET_COLUMNS,
      `Match at most ${MAX_SHEET_COLUMNS} columns`,
    ),
  ),
});
export type SheetChoice = Infer<typeof sheetChoiceSchema>;

/** What the member has decided about a file. Whatever it leaves out is detected. */
export const importLayoutSchema = definePartial({
  sheets: limitEntries(
    defineArray(sheetChoiceSchema),
    MAX_SHEET_CHOICES,
    `Choose among at most ${MAX_SHEET_CHOICES} sheets`,
  ),
  /** For the rows that lack these values. */
  defaults: sharedValuesSchema,
});
export type ImportLayout = Infer<typeof importLayoutSchema>;

export const previewQuerySchema = definePartial({
  layout: stringSchema
    .max(MAX_LAYOUT_LENGTH)
    .description(
      'JSON: `{sheets: [{index, isIncluded, hasHeader, columns: [{index, field, unit}]}], defaults}`',
    ),
});
export type PreviewQuery = Infer<typeof previewQuerySchema>;

const previewColumnSchema = defineObject({
  ...columnMatchFields,
  header: stringSchema,
  samples: defineArray(stringSchema),
});
export type PreviewColumn = Infer<typeof previewColumnSchema>;

export const previewSheetSchema = defineObject({
  index: countSchema,
  /** Empty for a CSV file. */
  name: stringSchema,
  isIncluded: booleanSchema,
  hasHeader: booleanSchema,
  /** The sheet has usual headers, so its columns need no matching. */
  isRecognized: booleanSchema,
  rowCount: countSchema,
  /** Only those that have content. */
  columns: defineArray(previewColumnSchema),
});
export type PreviewSheet = Infer<typeof previewSheetSchema>;
