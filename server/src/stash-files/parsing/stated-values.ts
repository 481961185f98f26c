import type { YarnValues } from '@woolgather/domain/stash/records';
import type { ParsedRow, ParsedYarn } from './read-yarn.ts';

export type StatedValues = Partial<Pick<ParsedYarn, keyof YarnValues>>;

/** What the file itself says, without the guesses and the member's defaults. */
export function getStatedValues({
  yarn,
  assumedFields,
}: ParsedRow): StatedValues {
  const values: StatedValues = {
    ...yarn,
    colorHex: yarn.colorGuessed ? null : yarn.colorHex,
    weight: yarn.weightGuessed ? null : yarn.weight,
    yardsPerSkein: yarn.yardsPerSkein || null,
  };
  for (const field of assumedFields) {
    values[field] = undefined;
  }
  return values;
}

/** Equal for values that differ only by rounding or order. Empty for a missing one. Digests depend on it, so it must not change. */
export function formatValue(value: StatedValues[keyof StatedValues]): string {
  if (typeof value === 'number') {
    return value.toFixed(2);
  }
  return typeof value === 'string'
    ? value.normalize()
    : Object.entries(value ?? {})
        .sort()
        .join();
}
