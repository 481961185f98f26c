import { convertToYards } from '@woolgather/domain/yarn/length';

export type Unit = 'yd' | 'm' | 'g' | 'oz' | 'skein';
export type Measure = 'length' | 'mass' | 'count';

export const UNIT_MEASURES: Record<Unit, Measure> = {
  yd: 'length',
  m: 'length',
  g: 'mass',
  oz: 'mass',
  skein: 'count',
};

const UNIT_PATTERNS: [Unit, RegExp][] = [
  ['yd', /^(y|yr?ds?|yards?|yardage)$/],
  ['m', /^(m|mtrs?|meters?|metres?|meterage|metre?age)$/],
  ['g', /^(g|gr|gms?|grams?|grammes?)$/],
  ['oz', /^(oz|ounces?)$/],
  ['skein', /^(sk|skeins?|balls?|hanks?|cakes?|cones?)$/],
];

const GRAMS_PER_OUNCE = 28.349523125;

export function parseUnit(word: string): Unit | undefined {
  const lowercaseWord = word.toLowerCase();
  return UNIT_PATTERNS.find(([, pattern]) => pattern.test(lowercaseWord))?.[0];
}

/** Converts to yards, grams or skeins. */
export function convertToBaseUnit(amount: number, unit: Unit): number {
  if (unit === 'm') {
    return convertToYards(amount, unit);
  }
  return unit === 'oz' ? amount * GRAMS_PER_OUNCE : amount;
}
