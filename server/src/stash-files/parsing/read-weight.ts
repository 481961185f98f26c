import type { PreviewYarn } from '@woolgather/domain/stash/records';
import {
  YARN_WEIGHT_LABELS,
  type YarnWeight,
} from '@woolgather/domain/yarn/weights';
import type { RowQuantity } from './read-quantity.ts';
import type { RowReader } from './row-reader.ts';
import { quoteCell } from './sheet.ts';
import {
  guessWeightFromLength,
  guessWeightFromName,
  parseWeights,
} from './weight-text.ts';

interface Reading {
  label: string;
  weights: YarnWeight[];
}

function listReadings(row: RowReader): Reading[] {
  return [...row.listValues('weight'), ...row.listValues('ply')].map(
    ({ cell, column }) => ({
      label: `${column.header}: ${quoteCell(cell)}`,
      weights: parseWeights(
        cell.text,
        column.field === 'ply' ? 'ply' : row.format.weightScale,
      ),
    }),
  );
}

function describeReading({ label, weights }: Reading): string {
  const names = weights.map(weight => YARN_WEIGHT_LABELS[weight].name);
  return names.length > 0
    ? `${label} could be ${names.join(' or ')}`
    : `${label} isn’t a yarn weight such as DK or 4 ply`;
}

function guessWeight(
  row: RowReader,
  { yardsPerSkein, gramsPerSkein }: RowQuantity,
): YarnWeight | undefined {
  return (
    guessWeightFromName(row.listTexts('name').join(' ')) ??
    (yardsPerSkein &&
    gramsPerSkein &&
    !row.assumedFields.includes('yardsPerSkein')
      ? guessWeightFromLength(yardsPerSkein / gramsPerSkein)
      : undefined)
  );
}

/** Takes the weight that the row states, or else a guess, or else the member's default. */
export function readWeight(
  row: RowReader,
  quantity: RowQuantity,
): Pick<PreviewYarn, 'weight' | 'weightGuessed'> {
  const readings = listReadings(row);
  const clearReading = readings.find(({ weights }) => weights.length === 1);
  if (clearReading) {
    return {
      weight: clearReading.weights[0],
      weightGuessed: row.isYes('weightGuessed'),
    };
  }
  const ambiguousReading = readings.find(({ weights }) => weights.length > 1);
  const defaultWeight = row.assumeDefault('weight');
  const guess = guessWeight(row, quantity);
  const weight = ambiguousReading ? undefined : (guess ?? defaultWeight);
  if (readings.length > 0) {
    row.problems.push(describeReading(ambiguousReading ?? readings[0]));
  } else if (!weight) {
    row.problems.push('The yarn weight is missing');
  }
  return { weight: weight ?? null, weightGuessed: Boolean(weight && guess) };
}
