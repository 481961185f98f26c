export const CRAFTS = ['knit', 'crochet'] as const;
export type Craft = (typeof CRAFTS)[number];
export const CRAFT_LABELS: Record<Craft, string> = {
  knit: 'Knit',
  crochet: 'Crochet',
};
