import Joi from 'joi';
import { colorHexSchema } from '../color/hex.ts';
import { pageQueryFields } from '../pagination.ts';
import { craftSchema } from '../projects/schemas.ts';
import { MAX_NEEDLE_MM, MIN_NEEDLE_MM } from '../projects/needles.ts';
import {
  defineOtherNeedles,
  MAX_PROJECT_YARNS,
  MAX_TITLE_LENGTH,
  projectDetailFields,
  projectYarnFields,
} from '../projects/requests.ts';
import {
  countSchema,
  numberSchema,
  opaqueStringSchema,
  timestampSchema,
  uuidSchema,
} from '../validation/scalars.ts';
import {
  defineArray,
  defineCommaList,
  defineEnum,
  defineObject,
  definePartial,
  limitEntries,
  makeNullable,
  makeOptional,
  setDefault,
  type Infer,
  type Schema,
} from '../validation/schema.ts';
import { defineText } from '../validation/text.ts';
import { fiberSchema, yardsSchema } from '../yarn/schemas.ts';
import {
  countDeltaSchema,
  counterEditSchema,
  createCounterSchema,
  MAX_COUNTERS,
} from './counter-requests.ts';
import { entryStatusSchema, type EntryYarn } from './records.ts';
import { ENTRY_STATUSES, OPEN_STATUSES } from './statuses.ts';

export const MAX_NOTEBOOK_ENTRIES = 5000;
export const MAX_RECIPIENT_LENGTH = 60;
export const MAX_NOTE_LENGTH = 5000;
export const MAX_WEIGHINGS = 20;

/** A change may name a counter twice, or one that was deleted. */
const MAX_ITEM_CHANGES = 100;

const { title, difficulty, finishedOn: daySchema } = projectDetailFields;

export const progressSchema = countSchema.max(100);
export const gramsSchema = Joi.number().min(0).max(100_000);

/** Takes the range of both crafts, so that changing the craft on one phone never invalidates an edit on another. */
const needleMmSchema = Joi.number()
  .min(MIN_NEEDLE_MM.crochet)
  .max(MAX_NEEDLE_MM);

function defineList<Item extends Joi.AnySchema>(
  item: Item,
  maxCount: number,
): Schema<Infer<Item>[] | undefined> {
  return makeOptional(
    limitEntries(defineArray(item), maxCount, `Add at most ${maxCount}`),
  );
}

const yarnFields = {
  ...projectYarnFields,
  colorHex: makeNullable(colorHexSchema),
  fiber: makeOptional(fiberSchema),
  /** 0 for a yarn that went unused. */
  yardsNeeded: yardsSchema.allow(0),
  weighings: defineList(
    defineObject({ grams: gramsSchema, progress: progressSchema }),
    MAX_WEIGHINGS,
  ),
};

export const entryYarnInputSchema = defineObject({
  id: makeOptional(uuidSchema),
  ...yarnFields,
});
export type EntryYarnInput = Infer<typeof entryYarnInputSchema>;

const yarnEditSchema = definePartial(yarnFields).append<
  Partial<EntryYarn> & { id: string }
>({ id: uuidSchema.required() });

const detailFields = {
  title,
  craft: makeOptional(craftSchema),
  category: projectDetailFields.category,
  audience: projectDetailFields.audience,
  techniques: projectDetailFields.techniques,
  difficulty: makeOptional(makeNullable(difficulty)),
  needleMm: makeOptional(makeNullable(needleMmSchema)),
  otherNeedlesMm: makeOptional(defineOtherNeedles(needleMmSchema)),
  heldWeight: projectDetailFields.heldWeight,
  patternName: projectDetailFields.patternName,
  patternDesigner: projectDetailFields.patternDesigner,
  patternUrl: projectDetailFields.patternUrl,
  size: projectDetailFields.size,
  gauge: projectDetailFields.gauge,
  recipient: makeOptional(defineText(MAX_RECIPIENT_LENGTH).allow('')),
  startedOn: daySchema,
  finishBy: daySchema,
  finishedOn: daySchema,
};

/** The entry form, without yarns and counters. */
export const entryDetailsSchema = defineObject(detailFields);
export type EntryDetails = Infer<typeof entryDetailsSchema>;

const entryFields = {
  ...detailFields,
  status: makeOptional(entryStatusSchema),
  progress: makeOptional(progressSchema),
  queuePosition: makeOptional(numberSchema),
  sourceProjectId: makeOptional(makeNullable(uuidSchema)),
  kalId: makeOptional(makeNullable(uuidSchema)),
  patternFileId: makeOptional(makeNullable(uuidSchema)),
  yarns: defineList(entryYarnInputSchema, MAX_PROJECT_YARNS),
};

/** A field that is left out comes from the source project, if there is one. */
export const createEntrySchema = defineObject({
  id: makeOptional(uuidSchema),
  ...entryFields,
  counters: defineList(createCounterSchema, MAX_COUNTERS),
});
export type CreateEntryRequest = Infer<typeof createEntrySchema>;

/** `yarns` replaces the list. The fields after it change single items, so that two phones never undo each other. */
export const entryChangeSchema = definePartial({
  /** A change is applied once, however often it is sent. */
  changeId: uuidSchema,
  ...entryFields,
  addedYarns: defineList(entryYarnInputSchema, MAX_PROJECT_YARNS),
  editedYarns: defineList(yarnEditSchema, MAX_PROJECT_YARNS),
  removedYarnIds: defineList(uuidSchema, MAX_PROJECT_YARNS),
  addedCounters: defineList(createCounterSchema, MAX_COUNTERS),
  editedCounters: defineList(counterEditSchema, MAX_ITEM_CHANGES),
  removedCounterIds: defineList(uuidSchema, MAX_COUNTERS),
  countDeltas: defineList(countDeltaSchema, MAX_ITEM_CHANGES),
});
export type EntryChange = Infer<typeof entryChangeSchema>;

export const entryQuerySchema = defineObject({
  ...pageQueryFields,
  status: makeOptional(
    defineCommaList(entryStatusSchema, ENTRY_STATUSES.length),
  ),
  q: makeOptional(defineText(MAX_TITLE_LENGTH).allow('')),
});
export type EntryQuery = Infer<typeof entryQuerySchema>;

export const wholeListQuerySchema = defineObject({
  status: setDefault(defineEnum(OPEN_STATUSES), 'active'),
});
export type WholeListQuery = Infer<typeof wholeListQuerySchema>;

export const noteBodySchema = defineText(MAX_NOTE_LENGTH).allow('');

const noteFields = {
  body: noteBodySchema,
  photoUrl: makeOptional(makeNullable(opaqueStringSchema)),
  /** A note written offline keeps its time. */
  createdAt: makeOptional(timestampSchema.pattern(/^(19[7-9]|2\d\d)\d-/)),
};

/** A note needs a body, a photo or both. */
export const createNoteSchema = defineObject({
  id: makeOptional(uuidSchema),
  ...noteFields,
  body: setDefault(noteBodySchema, ''),
});
export type CreateNoteRequest = Infer<typeof createNoteSchema>;

export const updateNoteSchema = definePartial(noteFields);
export type UpdateNoteRequest = Infer<typeof updateNoteSchema>;
