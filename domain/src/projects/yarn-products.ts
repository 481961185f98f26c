import { getHexDeltaE, SIMILAR_DELTA_E } from '../color/distance.ts';
import { createListSearch } from '../search/list-search.ts';
import { splitWords } from '../search/words.ts';
import { toProjectYarn } from '../stash/project-yarn.ts';
import type { StashYarn } from '../stash/records.ts';
import { stringSchema } from '../validation/scalars.ts';
import { defineArray, defineObject, type Infer } from '../validation/schema.ts';
import { fiberSchema, yarnWeightSchema } from '../yarn/schemas.ts';
import type { ProjectYarnInput } from './requests.ts';

const MAX_COMPLETIONS = 4;

const usedYarnSchema = defineObject({
  name: stringSchema,
  weight: yarnWeightSchema,
  fiber: fiberSchema,
});

export const usedYarnListSchema = defineObject({
  items: defineArray(usedYarnSchema),
});

export interface SkeinSize {
  yardsPerSkein?: number | null;
  gramsPerSkein?: number | null;
}

/** A yarn in any of its colors. */
export type YarnProduct = Infer<typeof usedYarnSchema> & SkeinSize;

/** One for each name. The stash wins, since it knows the size of a skein. */
export function listYarnProducts(
  stashYarns: readonly StashYarn[],
  usedYarns: readonly YarnProduct[],
): YarnProduct[] {
  const products = [
    ...usedYarns,
    ...stashYarns.map(yarn => ({
      ...yarn,
      name: toProjectYarn(yarn).name ?? '',
    })),
  ];
  return [
    ...new Map(products.map(item => [item.name.toLowerCase(), item])).values(),
  ];
}

const searchProducts = createListSearch<YarnProduct>(product => [product.name]);

/** Offers nothing once `typedName` is one of the names. */
export function completeYarnName(
  products: readonly YarnProduct[],
  typedName: string,
): YarnProduct[] {
  return typedName.trim() === '' ||
    products.some(product => product.name === typedName)
    ? []
    : searchProducts(products, typedName).slice(0, MAX_COMPLETIONS);
}

/** Null unless `amount` and the parts of `size` that `unit` needs are positive. */
export function convertAmountToYards(
  amount: number | null,
  unit: 'skeins' | 'grams',
  size: SkeinSize,
): number | null {
  const factors = [
    amount,
    size.yardsPerSkein,
    unit === 'grams' ? size.gramsPerSkein : 1,
  ].map(Number);
  const [count, yardsPerSkein, countPerSkein] = factors;
  return factors.every(factor => factor > 0)
    ? (count * yardsPerSkein) / countPerSkein
    : null;
}

function isSameText(first = '', second = ''): boolean {
  return splitWords(first).join('') === splitWords(second).join('');
}

/** Whether an edit left a yarn the same one. Filling in a missing color or adjusting its shade does. */
export function isSameYarn(
  original: Partial<ProjectYarnInput>,
  edited: Partial<ProjectYarnInput>,
): boolean {
  const isOtherColor =
    original.colorHex &&
    edited.colorHex &&
    getHexDeltaE(original.colorHex, edited.colorHex) > SIMILAR_DELTA_E;
  return (
    original.weight === edited.weight &&
    isSameText(original.name, edited.name) &&
    (!original.colorName || isSameText(original.colorName, edited.colorName)) &&
    !isOtherColor
  );
}
