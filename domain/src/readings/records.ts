import { MAX_PATTERN_PAGES } from '../pattern-files/limits.ts';
import { areaSchema, fractionSchema } from '../pattern-files/records.ts';
import {
  CONTEXT_LINE_COUNT,
  EXCERPT_LENGTH,
} from '../saved-patterns/bookmark.ts';
import {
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
  limitEntries,
  makeNullable,
  type Infer,
} from '../validation/schema.ts';
import { defineText } from '../validation/text.ts';

export const MAX_ZOOM = 8;
export const MAX_PAGE_NOTE_LENGTH = 280;
const MAX_CHART_ROWS = 400;

const pageSchema = countSchema.min(1).max(MAX_PATTERN_PAGES);
const markFields = { id: uuidSchema, page: pageSchema };

export const positionSchema = defineObject({
  page: pageSchema,
  /** The page's width as a multiple of the view's. */
  zoom: numberSchema.min(0).max(MAX_ZOOM),
  /** The point of the page that is in the middle of the view. */
  x: fractionSchema,
  y: fractionSchema,
  /** Of two phones' positions the later one stays, whichever arrives last. */
  savedAt: timestampSchema,
});
export type Position = Infer<typeof positionSchema>;

const excerptSchema = stringSchema.max(EXCERPT_LENGTH);
const contextSchema = limitEntries(
  defineArray(excerptSchema),
  CONTEXT_LINE_COUNT,
  `Send at most ${CONTEXT_LINE_COUNT} lines`,
);

export const bookmarkSchema = defineObject({
  page: pageSchema,
  lineIndex: countSchema,
  excerpt: excerptSchema,
  before: contextSchema,
  after: contextSchema,
});

/** Selects number `index` in every run of `count` numbers, such as "18 (20, 22)". */
export const sizeChoiceSchema = defineObject({
  index: countSchema,
  count: countSchema,
});
export type SizeChoice = Infer<typeof sizeChoiceSchema>;

export const noteTextSchema = defineText(MAX_PAGE_NOTE_LENGTH);

export const markSchema = defineObject({
  ...markFields,
  kind: defineEnum(['highlight', 'note', 'pin']),
  area: areaSchema,
  /** Empty unless the mark is a note. */
  text: noteTextSchema.allow(''),
});
export type Mark = Infer<typeof markSchema>;

export const rowCountSchema = countSchema.min(2).max(MAX_CHART_ROWS);

export const barSettingFields = {
  direction: defineEnum(['up', 'down']),
  /** The rows after which the bar starts again. Null for no repeat. */
  rowCount: makeNullable(rowCountSchema),
  counterId: makeNullable(uuidSchema),
};

/** Its row follows from its counter's count, so that a tap, an undo or another phone's tap needs no write here. */
export const rowBarSchema = defineObject({
  ...markFields,
  ...barSettingFields,
  /** The top edge of the repeat, or of the first row if there is none, as a fraction of the page. It may lie above it. */
  top: numberSchema,
  rowHeight: fractionSchema.greater(0),
  /** Added to the count to give the row's index. */
  rowOffset: numberSchema.integer(),
});
export type RowBar = Infer<typeof rowBarSchema>;

/** A member's position and marks in one document, for one notebook entry or for none. */
export const readingSchema = defineObject({
  /** The id of a pattern file, a saved project or a KAL's step. */
  documentId: uuidSchema,
  entryId: makeNullable(uuidSchema),
  position: makeNullable(positionSchema),
  bookmark: makeNullable(bookmarkSchema),
  sizeChoice: makeNullable(sizeChoiceSchema),
  marks: defineArray(markSchema),
  bars: defineArray(rowBarSchema),
  /** Rises with every change, so that a late reply never replaces a newer one. */
  revision: countSchema,
});
export type Reading = Infer<typeof readingSchema>;
export type ReadingKey = Pick<Reading, 'documentId' | 'entryId'>;
export type ReadingContent = Omit<Reading, keyof ReadingKey | 'revision'>;
