import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import Joi from 'joi';
import { pageQueryFields } from '../pagination.ts';
import { craftSchema } from '../projects/schemas.ts';
import {
  booleanSchema,
  opaqueStringSchema,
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
} from '../validation/schema.ts';
import { defineText } from '../validation/text.ts';
import { COMPLETE_PERCENT } from './progress.ts';
import { KAL_STATUSES } from './status.ts';
import { kalSuppliesSchema } from './supplies.ts';

export const MAX_KAL_NAME_LENGTH = 60;
export const MAX_KAL_DESCRIPTION_LENGTH = 2000;
export const MAX_ANNOUNCEMENT_LENGTH = 1000;
export const MAX_STEP_TITLE_LENGTH = 80;
export const MAX_STEP_NOTES_LENGTH = 5000;
export const MAX_MILESTONE_NOTE_LENGTH = 500;
export const MAX_KAL_MEMBERS = 5000;
export const MAX_KAL_STEPS = 60;
export const MAX_STEP_PHOTOS = 6;
export const MAX_PRIZE_LENGTH = 80;
export const MAX_KAL_DRAWS = 50;
export const MAX_KAL_SEARCH_LENGTH = 100;

export const END_BEFORE_START_MESSAGE = 'End on or after the start date';

export function getLowerPercentMessage(progress: number): string {
  return `You’re already at ${progress}%. To go back, delete a milestone`;
}

const DAY_PATTERN = /^2\d{3}-\d{2}-\d{2}$/;

export const daySchema = Joi.string()
  .custom((day: string, helpers) =>
    DAY_PATTERN.test(day) && isValid(parseISO(day))
      ? day
      : helpers.error('any.invalid'),
  )
  .messages({
    'string.empty': 'Choose a date',
    'any.invalid': 'Enter a real date from the year 2000 on, as YYYY-MM-DD',
  });

function isTimeZone(name: string): boolean {
  try {
    Intl.DateTimeFormat('en-US', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

const timeZoneSchema = Joi.string()
  .custom((name: string, helpers) =>
    isTimeZone(name) ? name : helpers.error('any.invalid'),
  )
  .messages({ 'any.invalid': 'Choose a time zone, such as Europe/Oslo' });

function definePercent(min: number): Joi.NumberSchema {
  const message = `Enter a whole number from ${min} to ${COMPLETE_PERCENT}`;
  return Joi.number().integer().min(min).max(COMPLETE_PERCENT).messages({
    'number.base': message,
    'number.integer': message,
    'number.min': message,
    'number.max': message,
  });
}

const kalFields = {
  name: defineText(MAX_KAL_NAME_LENGTH).messages({
    'string.empty': 'Name your KAL',
  }),
  description: defineText(MAX_KAL_DESCRIPTION_LENGTH).allow(''),
  craft: craftSchema,
  startDate: daySchema,
  endDate: daySchema.custom((endDate: string, helpers) =>
    endDate < helpers.state.ancestors[0].startDate
      ? helpers.message({ custom: END_BEFORE_START_MESSAGE })
      : endDate,
  ),
  finishByDate: makeNullable(daySchema),
  timeZone: timeZoneSchema,
  projectId: makeNullable(uuidSchema),
  coverUrl: makeNullable(opaqueStringSchema),
  premiumOnly: booleanSchema,
  mystery: booleanSchema,
  supplies: kalSuppliesSchema,
};

export const createKalSchema = defineObject({
  ...kalFields,
  id: makeOptional(uuidSchema),
  description: setDefault(kalFields.description, ''),
  craft: setDefault(kalFields.craft, 'knit'),
  projectId: setDefault(kalFields.projectId, null),
  coverUrl: setDefault(kalFields.coverUrl, null),
  premiumOnly: setDefault(kalFields.premiumOnly, false),
  mystery: setDefault(kalFields.mystery, false),
  finishByDate: makeOptional(kalFields.finishByDate),
  supplies: makeOptional(kalFields.supplies),
});
export type CreateKalRequest = Infer<typeof createKalSchema>;

export const updateKalSchema = definePartial(kalFields);
export type UpdateKalRequest = Infer<typeof updateKalSchema>;

const searchSchema = makeOptional(defineText(MAX_KAL_SEARCH_LENGTH).empty(''));

export const listKalsQuerySchema = defineObject({
  ...pageQueryFields,
  /** `mine` leaves out the KALs that the member has archived. */
  scope: setDefault(defineEnum(['mine', 'archived', 'discover']), 'discover'),
  q: searchSchema,
  /** Without it, `discover` leaves out closed KALs. */
  status: makeOptional(
    defineCommaList(defineEnum(KAL_STATUSES), KAL_STATUSES.length),
  ),
  craft: makeOptional(craftSchema),
  projectId: makeOptional(uuidSchema),
});
export type ListKalsQuery = Infer<typeof listKalsQuerySchema>;

export const listMembersQuerySchema = defineObject({
  ...pageQueryFields,
  q: searchSchema,
});
export type ListMembersQuery = Infer<typeof listMembersQuerySchema>;

export const listMilestonesQuerySchema = defineObject({
  ...pageQueryFields,
  userId: makeOptional(uuidSchema),
  hasPhoto: makeOptional(booleanSchema),
  maxPercent: makeOptional(definePercent(0)),
});
export type ListMilestonesQuery = Infer<typeof listMilestonesQuerySchema>;

export const announcementSchema = defineObject({
  body: defineText(MAX_ANNOUNCEMENT_LENGTH).messages({
    'string.empty': 'Write your announcement',
  }),
});
export type AnnouncementRequest = Infer<typeof announcementSchema>;

export const transferKalSchema = defineObject({ userId: uuidSchema });
export type TransferKalRequest = Infer<typeof transferKalSchema>;

export const updateMembershipSchema = definePartial({
  showsSpoilers: booleanSchema,
  archived: booleanSchema,
}).min(1);
export type UpdateMembershipRequest = Infer<typeof updateMembershipSchema>;

export const finishedProjectSchema = defineObject({
  projectId: makeNullable(uuidSchema),
});
export type FinishedProjectRequest = Infer<typeof finishedProjectSchema>;

const stepFields = {
  title: defineText(MAX_STEP_TITLE_LENGTH).messages({
    'string.empty': 'Give it a title',
  }),
  notes: defineText(MAX_STEP_NOTES_LENGTH).allow(''),
  date: daySchema,
  targetPercent: definePercent(1),
  patternFileId: makeOptional(makeNullable(uuidSchema)),
  photoUrls: makeOptional(
    limitEntries(
      defineArray(opaqueStringSchema),
      MAX_STEP_PHOTOS,
      `Add at most ${MAX_STEP_PHOTOS} photos`,
    ),
  ),
};

export const createStepSchema = defineObject({
  ...stepFields,
  id: makeOptional(uuidSchema),
  notes: setDefault(stepFields.notes, ''),
});
export type CreateStepRequest = Infer<typeof createStepSchema>;

export const createStepRunSchema = defineObject({
  steps: limitEntries(
    defineArray(createStepSchema).min(1),
    MAX_KAL_STEPS,
    `A KAL can have up to ${MAX_KAL_STEPS} steps`,
  ),
});
export type CreateStepRunRequest = Infer<typeof createStepRunSchema>;

export const updateStepSchema = definePartial(stepFields);
export type UpdateStepRequest = Infer<typeof updateStepSchema>;

export const createMilestoneSchema = defineObject({
  id: makeOptional(uuidSchema),
  percent: definePercent(0),
  note: setDefault(defineText(MAX_MILESTONE_NOTE_LENGTH).allow(''), ''),
  photoUrl: setDefault(makeNullable(opaqueStringSchema), null),
});
export type CreateMilestoneRequest = Infer<typeof createMilestoneSchema>;

export const createDrawSchema = defineObject({
  id: makeOptional(uuidSchema),
  prize: defineText(MAX_PRIZE_LENGTH).messages({
    'string.empty': 'Name the prize',
  }),
});
export type CreateDrawRequest = Infer<typeof createDrawSchema>;
