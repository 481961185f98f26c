import { photoSchema } from '../media/records.ts';
import {
  audienceSchema,
  categorySchema,
  craftSchema,
  difficultySchema,
  techniqueSchema,
} from '../projects/schemas.ts';
import { projectSummarySchema } from '../projects/records.ts';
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
  type Infer,
} from '../validation/schema.ts';
import { fiberSchema, yarnWeightSchema } from '../yarn/schemas.ts';
import { ENTRY_STATUSES } from './statuses.ts';

export const entryStatusSchema = defineEnum(ENTRY_STATUSES);

export const COUNTER_UNITS = ['row', 'round'] as const;
export type CounterUnit = (typeof COUNTER_UNITS)[number];

/** Falls on `firstCount`, and then on every `interval` counts. */
const reminderSchema = defineObject({
  text: stringSchema,
  firstCount: countSchema,
  /** Null for a reminder that falls once. */
  interval: makeNullable(countSchema),
  /** Includes the first. Null for no end. */
  occurrenceCount: makeNullable(countSchema),
});
export type Reminder = Infer<typeof reminderSchema>;

export const counterSchema = defineObject({
  id: uuidSchema,
  name: stringSchema,
  /** The row being worked, or 0 before the first. */
  count: countSchema,
  unit: defineEnum(COUNTER_UNITS),
  goal: makeNullable(countSchema),
  drivesProgress: booleanSchema,
  repeatLength: makeNullable(countSchema),
  /** A tap on either counter moves both. */
  linkedCounterId: makeNullable(uuidSchema),
  reminders: defineArray(reminderSchema),
});
export type Counter = Infer<typeof counterSchema>;

const weighingSchema = defineObject({
  /** The weight of the yarn that was not yet worked. */
  grams: numberSchema,
  progress: countSchema,
});
export type Weighing = Infer<typeof weighingSchema>;

const entryYarnSchema = defineObject({
  id: uuidSchema,
  weight: yarnWeightSchema,
  /** Null when it comes from a stash yarn without a color. */
  colorHex: makeNullable(stringSchema),
  colorName: stringSchema,
  name: stringSchema,
  fiber: fiberSchema,
  heldTogether: booleanSchema,
  /** The length set aside while the entry is open, and the length used once it is finished. */
  yardsNeeded: numberSchema,
  stashYarnId: makeNullable(uuidSchema),
  /** Oldest first. */
  weighings: defineArray(weighingSchema),
});
export type EntryYarn = Infer<typeof entryYarnSchema>;

/** What a change can alter. Text that the member left out is empty, and a day is `YYYY-MM-DD`. */
const contentFields = {
  title: stringSchema,
  status: entryStatusSchema,
  craft: craftSchema,
  category: makeNullable(categorySchema),
  audience: makeNullable(audienceSchema),
  techniques: defineArray(techniqueSchema),
  difficulty: makeNullable(difficultySchema),
  needleMm: makeNullable(numberSchema),
  otherNeedlesMm: defineArray(numberSchema),
  heldWeight: makeNullable(yarnWeightSchema),
  patternName: stringSchema,
  patternDesigner: stringSchema,
  patternUrl: stringSchema,
  size: stringSchema,
  gauge: stringSchema,
  recipient: stringSchema,
  startedOn: makeNullable(stringSchema),
  finishBy: makeNullable(stringSchema),
  finishedOn: makeNullable(stringSchema),
  /** A percentage. Finishing leaves it as it was, so that an undo restores it. */
  progress: countSchema,
  /** The queue ascends by it. */
  queuePosition: numberSchema,
  sourceProjectId: makeNullable(uuidSchema),
  kalId: makeNullable(uuidSchema),
  patternFileId: makeNullable(uuidSchema),
  yarns: defineArray(entryYarnSchema),
  counters: defineArray(counterSchema),
  statusChangedAt: timestampSchema,
  /** The time of the latest count, progress or note. */
  workedAt: makeNullable(timestampSchema),
};

export const notebookEntrySchema = defineObject({
  id: uuidSchema,
  ...contentFields,
  /** The journal's latest photo. */
  photo: makeNullable(photoSchema),
  /** Null too when the project was deleted, or the member may not see it. */
  sourceProject: makeNullable(projectSummarySchema),
  publishedProjectId: makeNullable(uuidSchema),
  /** Rises with every change, so that a late reply never replaces a newer one. */
  revision: countSchema,
  /** Tells a phone which of its unanswered changes this record already includes. */
  recentChangeIds: defineArray(uuidSchema),
  createdAt: timestampSchema,
});
export type NotebookEntry = Infer<typeof notebookEntrySchema>;
export type EntryContent = Pick<NotebookEntry, keyof typeof contentFields>;

export const entryListSchema = defineObject({
  items: defineArray(notebookEntrySchema),
});
export type EntryList = Infer<typeof entryListSchema>;

export const entryCountsSchema = defineObject({
  active: countSchema,
  paused: countSchema,
  queued: countSchema,
  finished: countSchema,
  frogged: countSchema,
});
export type EntryCounts = Infer<typeof entryCountsSchema>;

export const journalNoteSchema = defineObject({
  id: uuidSchema,
  entryId: uuidSchema,
  body: stringSchema,
  photoUrl: makeNullable(stringSchema),
  photo: makeNullable(photoSchema),
  createdAt: timestampSchema,
});
export type JournalNote = Infer<typeof journalNoteSchema>;
