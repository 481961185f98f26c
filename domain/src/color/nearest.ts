import { convertHexToLab, getDeltaE } from './distance.ts';

export interface ColorMatch<Item> {
  item: Item;
  deltaE: number;
}

/** Orders `items` from the nearest to `targetHex`, leaving out those without a color. */
export function rankByColor<Item>(
  items: readonly Item[],
  targetHex: string,
  getHex: (item: Item) => string | null,
): ColorMatch<Item>[] {
  const target = convertHexToLab(targetHex);
  return items
    .flatMap(item => {
      const hex = getHex(item);
      return hex === null
        ? []
        : { item, deltaE: getDeltaE(target, convertHexToLab(hex)) };
    })
    .sort((first, second) => first.deltaE - second.deltaE);
}
