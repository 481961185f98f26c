import Joi from 'joi';
import { APP_VERSION_PATTERN } from './app-version.ts';
import { booleanSchema } from './validation/scalars.ts';
import { defineObject, type Infer } from './validation/schema.ts';

export const MAX_STACK_FRAMES = 30;

const identifierSchema = Joi.string().pattern(/^\w{1,60}$/);

/** Has no field for free text, since an error's message can quote what a member wrote. */
export const errorReportSchema = defineObject({
  errorName: identifierSchema,
  routeName: identifierSchema,
  platform: identifierSchema,
  appVersion: Joi.string().max(20).pattern(APP_VERSION_PATTERN),
  isFatal: booleanSchema,
  /** The `line:column` of each frame in the bundle, innermost first. */
  positions: Joi.array<string[]>()
    .items(Joi.string().pattern(/^\d{1,9}:\d{1,9}$/))
    .max(MAX_STACK_FRAMES),
});
export type ErrorReport = Infer<typeof errorReportSchema>;
