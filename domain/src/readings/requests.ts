import type Joi from 'joi';
import { uuidSchema } from '../validation/scalars.ts';
import {
  defineArray,
  defineObject,
  definePartial,
  limitEntries,
  makeNullable,
  makeOptional,
  type Infer,
} from '../validation/schema.ts';
import {
  barSettingFields,
  bookmarkSchema,
  markSchema,
  noteTextSchema,
  positionSchema,
  rowBarSchema,
  rowCountSchema,
  sizeChoiceSchema,
} from './records.ts';

export const MAX_MARKS = 300;
export const TOO_MANY_MARKS_MESSAGE = `A pattern holds ${MAX_MARKS} highlights, notes and bars. Remove some first`;

function defineMarkList<Item extends Joi.AnySchema>(
  item: Item,
): Joi.ArraySchema<Infer<Item>[]> {
  return limitEntries(defineArray(item), MAX_MARKS, TOO_MANY_MARKS_MESSAGE);
}

export const readingQuerySchema = defineObject({
  entryId: makeOptional(uuidSchema),
});
export type ReadingQuery = Infer<typeof readingQuerySchema>;

/** A saved mark or bar replaces the one with its id, so that two phones never undo each other. */
export const readingChangeSchema = definePartial({
  position: positionSchema,
  bookmark: makeNullable(bookmarkSchema),
  sizeChoice: makeNullable(sizeChoiceSchema),
  savedMarks: defineMarkList(markSchema),
  savedBars: defineMarkList(rowBarSchema),
  removedIds: defineMarkList(uuidSchema),
});
export type ReadingChange = Infer<typeof readingChangeSchema>;

// The reader's forms.
export const pageNoteSchema = defineObject({ text: noteTextSchema });
export const barSettingsSchema = defineObject(barSettingFields);
export const chartRowsSchema = defineObject({ rowCount: rowCountSchema });
