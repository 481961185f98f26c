import Joi from 'joi';
import { limitEntries, type Schema } from '../validation/schema.ts';
import { defineText } from '../validation/text.ts';

/** Percent by lowercase fiber name. Empty when the content is unknown. */
export type FiberContent = Record<string, number>;

/** The fibers that pickers and filters offer. Other names are accepted too. */
export const COMMON_FIBERS = [
  'wool',
  'merino',
  'alpaca',
  'mohair',
  'cashmere',
  'silk',
  'cotton',
  'linen',
  'bamboo',
  'viscose',
  'acrylic',
  'nylon',
  'polyester',
] as const;

export const MAX_FIBER_COUNT = 8;

export const fiberNameSchema = defineText(30).lowercase();

/** The sum of the percents, to two decimals. */
export function getFiberTotal(fiber: FiberContent): number {
  const total = Object.values(fiber).reduce((sum, percent) => sum + percent, 0);
  return Math.round(total * 100) / 100;
}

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

/** Formats as "80% wool, 20% nylon", largest part first. Empty when unknown. */
export function formatFiber(fiber: FiberContent): string {
  return Object.entries(fiber)
    .sort(([, first], [, second]) => second - first)
    .map(([name, percent]) => `${percent}% ${name}`)
    .join(', ');
}
