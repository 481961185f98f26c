import { countSchema } from '../validation/scalars.ts';
import {
  defineArray,
  defineEnum,
  defineObject,
  limitEntries,
  setDefault,
  type Infer,
} from '../validation/schema.ts';
import { defineText } from '../validation/text.ts';
import { yardsSchema, yarnWeightSchema } from '../yarn/schemas.ts';

export const MAX_KAL_COLORS = 12;
export const MAX_KAL_CONTRASTS = 24;
export const MAX_SUPPLY_NOTE_LENGTH = 300;

export const CONTRAST_LEVELS = ['high', 'medium', 'low'] as const;
export type ContrastLevel = (typeof CONTRAST_LEVELS)[number];
export const CONTRAST_LABELS: Record<ContrastLevel, string> = {
  high: 'Strong contrast',
  medium: 'Easy to tell apart',
  low: 'Close in tone',
};

const noteSchema = setDefault(defineText(MAX_SUPPLY_NOTE_LENGTH).allow(''), '');

/** Has no color, so that it reveals nothing of the design. */
export const kalYarnSchema = defineObject({
  weight: yarnWeightSchema,
  yardsNeeded: yardsSchema,
  note: noteSchema,
});
export type KalYarn = Infer<typeof kalYarnSchema>;

const contrastSchema = defineObject({
  /** Both are indexes into `yarns`. */
  firstIndex: countSchema,
  secondIndex: countSchema,
  level: defineEnum(CONTRAST_LEVELS),
});
export type KalContrast = Infer<typeof contrastSchema>;

export function getColorPairKey({
  firstIndex,
  secondIndex,
}: Omit<KalContrast, 'level'>): string {
  return [firstIndex, secondIndex].sort().join();
}

function hasValidPairs(contrasts: KalContrast[], colorCount: number): boolean {
  return (
    new Set(contrasts.map(getColorPairKey)).size === contrasts.length &&
    contrasts.every(
      ({ firstIndex, secondIndex }) =>
        firstIndex !== secondIndex &&
        Math.max(firstIndex, secondIndex) < colorCount,
    )
  );
}

export const kalSuppliesSchema = defineObject({
  yarns: limitEntries(
    defineArray(kalYarnSchema),
    MAX_KAL_COLORS,
    `Add at most ${MAX_KAL_COLORS} colors`,
  ),
  contrasts: setDefault(
    limitEntries(
      defineArray(contrastSchema),
      MAX_KAL_CONTRASTS,
      `Add at most ${MAX_KAL_CONTRASTS} pairs`,
    ).custom((contrasts: KalContrast[], helpers) =>
      hasValidPairs(contrasts, helpers.state.ancestors[0].yarns?.length ?? 0)
        ? contrasts
        : helpers.message({
            custom: 'Pair two different colors from the list, once each',
          }),
    ),
    [],
  ),
  needles: noteSchema,
  notions: noteSchema,
});
export type KalSupplies = Infer<typeof kalSuppliesSchema>;

export const EMPTY_SUPPLIES: KalSupplies = {
  yarns: [],
  contrasts: [],
  needles: '',
  notions: '',
};

export function hasSupplies({ yarns, needles, notions }: KalSupplies): boolean {
  return yarns.length > 0 || needles !== '' || notions !== '';
}

/** Patterns call their colors A, B, C and so on. */
export function getColorLetter(index: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + index);
}
