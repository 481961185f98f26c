/** What a project is. Screens call it the kind. Pickers keep this order. */
export const CATEGORIES = [
  'hat',
  'sweater',
  'socks',
  'shawl',
  'blanket',
  'toy',
  'cardigan',
  'scarf',
  'cowl',
  'mittens',
  'top',
  'vest',
  'dress',
  'pants',
  'headband',
  'slippers',
  'bag',
  'cushion',
  'dishcloth',
  'decor',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

/** The categories that are offered as chips. */
export const COMMON_CATEGORIES: readonly Category[] = CATEGORIES.slice(0, 8);

export const CATEGORY_LABELS: Record<
  Category,
  { name: string; plural: string }
> = {
  hat: { name: 'Hat', plural: 'Hats' },
  sweater: { name: 'Sweater', plural: 'Sweaters' },
  socks: { name: 'Socks', plural: 'Socks' },
  shawl: { name: 'Shawl', plural: 'Shawls' },
  blanket: { name: 'Blanket', plural: 'Blankets' },
  toy: { name: 'Toy', plural: 'Toys' },
  cardigan: { name: 'Cardigan', plural: 'Cardigans' },
  scarf: { name: 'Scarf', plural: 'Scarves' },
  cowl: { name: 'Cowl', plural: 'Cowls' },
  mittens: { name: 'Mittens or gloves', plural: 'Mittens and gloves' },
  top: { name: 'Top', plural: 'Tops' },
  vest: { name: 'Vest', plural: 'Vests' },
  dress: { name: 'Dress or skirt', plural: 'Dresses and skirts' },
  pants: { name: 'Pants or romper', plural: 'Pants and rompers' },
  headband: { name: 'Headband', plural: 'Headbands' },
  slippers: { name: 'Slippers or booties', plural: 'Slippers and booties' },
  bag: { name: 'Bag', plural: 'Bags' },
  cushion: { name: 'Cushion', plural: 'Cushions' },
  dishcloth: { name: 'Dishcloth', plural: 'Dishcloths' },
  decor: { name: 'Home decor', plural: 'Home decor' },
  other: { name: 'Other', plural: 'Other' },
};
