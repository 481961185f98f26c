import { colorHexSchema } from '../color/hex.ts';
import { defineArray, defineEnum, limitEntries } from '../validation/schema.ts';
import { COLOR_PATTERNS, MAX_EXTRA_COLORS } from './color-patterns.ts';

export const colorPatternSchema = defineEnum(COLOR_PATTERNS);

export const extraColorHexesSchema = limitEntries(
  defineArray(colorHexSchema),
  MAX_EXTRA_COLORS,
  `Add at most ${MAX_EXTRA_COLORS} more colors`,
);
