import { splitWords } from '@woolgather/domain/search/words';
import { foldText } from '@woolgather/domain/validation/text';

/** A filter for the value also matches a fiber named by the key. */
const BROADER_FIBERS = new Map([
  ['merino', 'wool'],
  ['lambswool', 'wool'],
  ['polyamide', 'nylon'],
  ['flax', 'linen'],
  ['rayon', 'viscose'],
]);

/** The filter values that match `fiberNames`: "superwash merino" matches itself, "merino" and "wool". */
export function getFiberTerms(fiberNames: string[]): string[] {
  const terms = fiberNames.flatMap(name => [
    foldText(name),
    ...splitWords(name),
  ]);
  return [
    ...new Set([
      ...terms,
      ...terms.flatMap(term => BROADER_FIBERS.get(term) ?? []),
    ]),
  ];
}
