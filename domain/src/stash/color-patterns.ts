export const COLOR_PATTERNS = [
  'solid',
  'variegated',
  'self_striping',
  'speckled',
] as const;
export type ColorPattern = (typeof COLOR_PATTERNS)[number];

export const COLOR_PATTERN_LABELS: Record<ColorPattern, string> = {
  solid: 'Solid',
  variegated: 'Variegated',
  self_striping: 'Self-striping',
  speckled: 'Speckled',
};

export const MAX_EXTRA_COLORS = 5;
