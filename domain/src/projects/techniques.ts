import type { Craft } from './crafts.ts';

const SHARED_TECHNIQUES = [
  'cables',
  'lace',
  'colorwork',
  'stripes',
  'texture',
  'mosaic',
  'intarsia',
  'in_the_round',
  'top_down',
  'felting',
] as const;
const KNIT_TECHNIQUES = [
  'brioche',
  'short_rows',
  'steeks',
  'entrelac',
] as const;
const CROCHET_TECHNIQUES = [
  'granny_squares',
  'amigurumi',
  'tunisian',
  'filet',
] as const;

export const TECHNIQUES = [
  ...SHARED_TECHNIQUES,
  ...KNIT_TECHNIQUES,
  ...CROCHET_TECHNIQUES,
] as const;
export type Technique = (typeof TECHNIQUES)[number];

/** What a picker offers. A project may have any technique, since one piece can mix the crafts. */
export const TECHNIQUES_BY_CRAFT: Record<Craft, readonly Technique[]> = {
  knit: [...SHARED_TECHNIQUES, ...KNIT_TECHNIQUES],
  crochet: [...CROCHET_TECHNIQUES, ...SHARED_TECHNIQUES],
};

export const TECHNIQUE_LABELS: Record<Technique, string> = {
  cables: 'Cables',
  lace: 'Lace',
  colorwork: 'Colorwork',
  stripes: 'Stripes',
  texture: 'Texture',
  mosaic: 'Mosaic',
  intarsia: 'Intarsia',
  in_the_round: 'In the round',
  top_down: 'Top down',
  felting: 'Felting',
  brioche: 'Brioche',
  short_rows: 'Short rows',
  steeks: 'Steeks',
  entrelac: 'Entrelac',
  granny_squares: 'Granny squares',
  amigurumi: 'Amigurumi',
  tunisian: 'Tunisian',
  filet: 'Filet',
};
