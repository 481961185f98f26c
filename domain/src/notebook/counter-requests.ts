import Joi from 'joi';
import {
  booleanSchema,
  countSchema,
  uuidSchema,
} from '../validation/scalars.ts';
import {
  defineArray,
  defineEnum,
  defineObject,
  limitEntries,
  makeNullable,
  makeOptional,
  setDefault,
  type Infer,
} from '../validation/schema.ts';
import { defineText } from '../validation/text.ts';
import { MAX_COUNT } from './counters.ts';
import { COUNTER_UNITS } from './records.ts';

export const MAX_COUNTERS = 12;
export const MAX_COUNTER_NAME_LENGTH = 40;
export const MAX_REMINDERS = 20;
export const MAX_REMINDER_LENGTH = 80;

const nameSchema = defineText(MAX_COUNTER_NAME_LENGTH).messages({
  'string.empty': 'Enter a name',
});
const positiveCountSchema = countSchema.min(1).max(MAX_COUNT);
const deltaSchema = Joi.number().integer().min(-MAX_COUNT).max(MAX_COUNT);

export const reminderInputSchema = defineObject({
  text: defineText(MAX_REMINDER_LENGTH),
  firstCount: positiveCountSchema,
  interval: setDefault(makeNullable(positiveCountSchema), null),
  occurrenceCount: setDefault(makeNullable(positiveCountSchema), null),
});

const settingFields = {
  unit: makeOptional(defineEnum(COUNTER_UNITS)),
  goal: makeOptional(makeNullable(positiveCountSchema)),
  drivesProgress: makeOptional(booleanSchema),
  repeatLength: makeOptional(makeNullable(positiveCountSchema.min(2))),
  linkedCounterId: makeOptional(makeNullable(uuidSchema)),
  reminders: makeOptional(
    limitEntries(
      defineArray(reminderInputSchema),
      MAX_REMINDERS,
      `Add at most ${MAX_REMINDERS} reminders`,
    ),
  ),
};

export const createCounterSchema = defineObject({
  id: makeOptional(uuidSchema),
  name: nameSchema,
  count: makeOptional(countSchema.max(MAX_COUNT)),
  ...settingFields,
});
export type CreateCounterRequest = Infer<typeof createCounterSchema>;

/** Has no `count`, which changes only by a difference. */
export const counterEditSchema = defineObject({
  id: uuidSchema,
  name: makeOptional(nameSchema),
  ...settingFields,
});

/** Moves one counter alone. */
export const countDeltaSchema = defineObject({
  counterId: uuidSchema,
  delta: deltaSchema,
});

/** Moves a counter and those linked to it. */
export const changeCountSchema = defineObject({
  id: uuidSchema,
  delta: deltaSchema,
});
export type ChangeCountRequest = Infer<typeof changeCountSchema>;
