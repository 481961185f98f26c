import { getTermCondition, listDescriptionKeys } from './keys.ts';
import { parseQuery, type QueryTerm } from './terms.ts';

/** Returns the items that match `query`, in their order. A blank query matches all. */
export type ListSearch<Item> = <Listed extends Item>(
  items: readonly Listed[],
  query: string,
) => Listed[];

function createTermMatcher(term: QueryTerm): (keyText: string) => boolean {
  const alternatives = getTermCondition(term).map(patterns =>
    patterns.map(({ key, isPrefix }) => (isPrefix ? `\n${key}` : `\n${key}\n`)),
  );
  return keyText =>
    alternatives.some(parts => parts.every(part => keyText.includes(part)));
}

/**
 * Searches a list in memory by the rules of the server's search. An item's keys are computed once, so items must be
 * immutable. `listAttributeKeys` gives keys from `getAttributeKey`.
 */
export function createListSearch<Item extends object>(
  listTexts: (item: Item) => string[],
  listAttributeKeys: (item: Item) => string[] = () => [],
): ListSearch<Item> {
  const keyTexts = new WeakMap<Item, string>();

  function indexItems(items: readonly Item[]): void {
    // Many items share a text, such as a brand.
    const keysByText = new Map<string, string>();
    for (const item of items.filter(listed => !keyTexts.has(listed))) {
      const keys = listTexts(item).map(text => {
        if (!keysByText.has(text)) {
          keysByText.set(text, listDescriptionKeys(text).join('\n'));
        }
        return keysByText.get(text);
      });
      keyTexts.set(
        item,
        ['', ...keys, ...listAttributeKeys(item), ''].join('\n'),
      );
    }
  }

  function createItemMatcher(term: QueryTerm): (item: Item) => boolean {
    const matchesKeys = createTermMatcher(term);
    return item => matchesKeys(keyTexts.get(item) ?? '');
  }

  return (items, query) => {
    if (!query.trim()) {
      return [...items];
    }
    const terms = parseQuery(query);
    if (terms.length === 0) {
      return [];
    }
    indexItems(items);
    const matchers = terms.map(term =>
      createItemMatcher({
        ...term,
        isIncomplete: !items.some(createItemMatcher(term)),
      }),
    );
    return items.filter(item => matchers.every(matches => matches(item)));
  };
}
