import Joi from 'joi';
import { defineEnum, limitEntries, type Schema } from '../validation/schema.ts';
import { defineText } from '../validation/text.ts';
import { getFiberTotal, MAX_FIBER_COUNT, type FiberContent } from './fiber.ts';
import { MAX_YARDS } from './length.ts';
import { YARN_WEIGHTS } from './weights.ts';

export const yarnWeightSchema = defineEnum(YARN_WEIGHTS);

export const yardsSchema = Joi.number()
  .min(0.01)
  .message('Enter a length above 0')
  .max(MAX_YARDS)
  .message('Enter at most 100,000 yd (91,440 m)');

export const fiberNameSchema = defineText(30).lowercase();

function normalizeFiberNames(fiber: FiberContent): FiberContent {
  const percents = new Map<string, number>();
  for (const [typedName, percent] of Object.entries(fiber)) {
    const name = typedName.trim().toLowerCase();
    percents.set(name, (percents.get(name) ?? 0) + percent);
  }
  return Object.fromEntries(percents);
}

export const fiberSchema: Schema<FiberContent> = limitEntries(
  Joi.object(),
  MAX_FIBER_COUNT,
  `List at most ${MAX_FIBER_COUNT} fibers`,
)
  .pattern(fiberNameSchema, Joi.number().greater(0).max(100))
  .unknown(false)
  .empty(null)
  .custom((fiber: FiberContent, helpers) => {
    const isUnknown = Object.keys(fiber).length === 0;
    return isUnknown || getFiberTotal(fiber) === 100
      ? normalizeFiberNames(fiber)
      : helpers.message({ custom: 'Fiber percentages must total 100' });
  })
  .messages({ 'object.unknown': 'Name each fiber in 1–30 characters' });
