import type { ColumnUnit } from '@woolgather/domain/stash/import-layout';
import { convertToYards } from '@woolgather/domain/yarn/length';

export type Unit = ColumnUnit;
export type Measure = 'length' | 'mass' | 'count';

export const UNIT_MEASURES: Record<Unit, Measure> = {
  yd: 'length',
  m: 'length',
  g: 'mass',
  kg: 'mass',
  oz: 'mass',
  lb: 'mass',
  skein: 'count',
};

const UNIT_PATTERNS: [Unit, RegExp][] = [
  ['yd', /^(y|yr?ds?|yards?|yardage)$/],
  ['m', /^(m|mtrs?|meters?|metres?|meterage|metre?age)$/],
  ['g', /^(g|gr|gms?|grams?|grammes?)$/],
  ['kg', /^(kgs?|kilos?|kilogramm?e?s?)$/],
  ['oz', /^(oz|ounces?)$/],
  ['lb', /^(lbs?|pounds?)$/],
  ['skein', /^(sk|skeins?|balls?|hanks?|cakes?|cones?)$/],
];

const GRAMS_PER_UNIT: Partial<Record<Unit, number>> = {
  kg: 1000,
  oz: 28.349523125,
  lb: 453.59237,
};

export function parseUnit(word: string): Unit | undefined {
  const lowercaseWord = word.toLowerCase();
  return UNIT_PATTERNS.find(([, pattern]) => pattern.test(lowercaseWord))?.[0];
}

/** Converts to yards, grams or skeins. */
export function convertToBaseUnit(amount: number, unit: Unit): number {
  if (unit === 'm') {
    return convertToYards(amount, unit);
  }
  return amount * (GRAMS_PER_UNIT[unit] ?? 1);
}
