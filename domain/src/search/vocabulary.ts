import { SWATCH_COLORS } from '../color/names.ts';
import type { Audience } from '../projects/audiences.ts';
import type { Category } from '../projects/categories.ts';
import type { Craft } from '../projects/crafts.ts';
import type { Technique } from '../projects/techniques.ts';
import { COMMON_FIBERS } from '../yarn/fiber.ts';
import type { YarnWeight } from '../yarn/weights.ts';

// What knitters call each value, joined by commas. The server's index stores what these find in a title, so a change
// needs a new `SEARCH_KEYS_VERSION`.

export const CATEGORY_NAMES: Record<Exclude<Category, 'other'>, string> = {
  hat: 'hat, beanie, toque, tuque, cap',
  sweater: 'sweater, jumper, pullover, jersey',
  socks: 'socks, sox',
  shawl: 'shawl, wrap, stole',
  blanket: 'blanket, afghan, throw, blankie',
  toy: 'toy, softie, plushie, stuffie, stuffed animal',
  cardigan: 'cardigan, cardi',
  scarf: 'scarf, muffler',
  cowl: 'cowl, snood, neck warmer, neckwarmer',
  mittens: 'mittens, mitts, gloves',
  top: 'top, tee, t shirt, tshirt',
  vest: 'vest, slipover, waistcoat',
  dress: 'dress, skirt',
  pants: 'pants, trousers, romper',
  headband: 'headband, ear warmer, earwarmer',
  slippers: 'slippers, booties',
  bag: 'bag, tote, purse',
  cushion: 'cushion, pillow, throw pillow',
  dishcloth: 'dishcloth, dish cloth, washcloth, wash cloth, facecloth',
  decor: 'decor, home decor',
};

const AUDIENCE_NAMES: Record<Audience, string> = {
  baby: 'baby, newborn, infant',
  child: 'child, children, kid, toddler',
  adult: 'adult',
};

const TECHNIQUE_NAMES: Record<Technique, string> = {
  cables: 'cables',
  lace: 'lace, lacy, lacework, openwork',
  colorwork: 'colorwork, color work, fair isle, fairisle, stranded',
  stripes: 'stripes, stripy, stripey',
  texture: 'texture',
  mosaic: 'mosaic',
  intarsia: 'intarsia',
  in_the_round: 'in the round, seamless',
  top_down: 'top down, topdown',
  felting: 'felting',
  brioche: 'brioche',
  short_rows: 'short rows',
  steeks: 'steeks',
  entrelac: 'entrelac',
  granny_squares: 'granny squares, granny',
  amigurumi: 'amigurumi',
  tunisian: 'tunisian',
  filet: 'filet',
};

const CRAFT_NAMES: Record<Craft, string> = {
  knit: 'knit, handknit',
  crochet: 'crochet',
};

const WEIGHT_NAMES: Record<YarnWeight, string> = {
  thread: 'thread',
  lace: 'lace, lace weight, laceweight, 2 ply',
  fingering: 'fingering, 4 ply, sock yarn, sock weight',
  sport: 'sport, sportweight, 5 ply',
  dk: 'dk, double knit, light worsted, 8 ply',
  worsted: 'worsted, 10 ply',
  aran: 'aran, 10 ply',
  bulky: 'bulky, chunky, 12 ply',
  super_bulky: 'super bulky, super chunky, 14 ply',
};

/** The broader names of each swatch, which also goes by its own. */
const COLOR_FAMILIES: Record<string, string> = {
  Natural: 'cream, ivory, ecru, off white',
  Oatmeal: 'beige',
  Camel: 'brown, tan',
  Chestnut: 'brown',
  Silver: 'gray, light gray',
  'Slate gray': 'gray, dark gray',
  Blush: 'pink, light pink',
  Rose: 'pink',
  Burgundy: 'red, dark red, maroon',
  Rust: 'orange',
  Mustard: 'yellow, gold',
  Olive: 'green',
  Sage: 'green, light green',
  'Leaf green': 'green',
  Forest: 'green, dark green',
  Aqua: 'turquoise',
  'Sky blue': 'blue, light blue',
  Denim: 'blue',
  Navy: 'blue, dark blue',
  Lavender: 'purple, lilac',
  Purple: 'violet',
};

export const VOCABULARY = {
  category: CATEGORY_NAMES,
  audience: AUDIENCE_NAMES,
  technique: TECHNIQUE_NAMES,
  craft: CRAFT_NAMES,
  weight: WEIGHT_NAMES,
  difficulty: {
    beginner: 'beginner',
    easy: 'easy',
    intermediate: 'intermediate',
    advanced: 'advanced',
  },
  fiber: {
    ...Object.fromEntries(COMMON_FIBERS.map(fiber => [fiber, fiber])),
    // These phrases keep their first word from being read as an audience.
    alpaca: 'alpaca, baby alpaca',
    mohair: 'mohair, kid mohair, kid silk',
  },
  swatch: Object.fromEntries(
    SWATCH_COLORS.map(({ name }) => [
      name,
      name in COLOR_FAMILIES ? `${name}, ${COLOR_FAMILIES[name]}` : name,
    ]),
  ),
} satisfies Record<string, Record<string, string>>;

export type AttributeName = keyof typeof VOCABULARY;
