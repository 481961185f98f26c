import { createDictionary, splitPhrases } from '../search/phrases.ts';
import { CATEGORY_NAMES } from '../search/vocabulary.ts';
import { splitWords } from '../search/words.ts';
import type { Category } from './categories.ts';

/** These imply a category without naming all of it: a beret is a hat, but a search for berets wants no other hats. */
const NARROWER_NAMES: Partial<Record<Category, string>> = {
  hat: 'beret, tam, bonnet, balaclava, slouch, cloche',
  sweater: 'yoke, raglan, gansey, guernsey, hoodie, turtleneck',
  socks: 'stocking',
  shawl: 'shawlette, poncho, hap',
  blanket: 'bedspread, lapghan',
  toy: 'amigurumi, doll, teddy, teddy bear, rattle, sock monkey',
  cardigan: 'jacket, shrug, bolero',
  mittens: 'wrist warmers, hand warmers',
  top: 'tank, camisole, blouse, tunic',
  pants: 'leggings, dungarees, overalls, onesie',
  bag: 'pouch, backpack, handbag',
  dishcloth: 'potholder, pot holder, towel',
  decor: 'doily, coaster, garland, ornament, basket, rug, wall hanging',
};

const UNRELATED_PHRASES =
  'top down, sock yarn, sock weight, cap sleeve, cowl neck, shawl collar, basket weave, stocking stitch';

const DICTIONARY = createDictionary([
  ...Object.entries(CATEGORY_NAMES),
  ...Object.entries(NARROWER_NAMES),
  [null, UNRELATED_PHRASES],
] as [Category | null, string][]);

const CLAUSE_BOUNDARY_PATTERN = /[,(]| (?:for|with|from|in|to|and) /i;

/** Guesses from the last such noun of the first clause that has one: "Sweater vest for my doll" is a vest. */
export function proposeCategory(title: string): Category | null {
  const categories = title.split(CLAUSE_BOUNDARY_PATTERN).map(clause =>
    splitPhrases(splitWords(clause), DICTIONARY)
      .flatMap(phrase => phrase.meanings[0] ?? [])
      .pop(),
  );
  return categories.find(Boolean) ?? null;
}
