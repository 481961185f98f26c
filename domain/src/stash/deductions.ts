import {
  getRemainingSkeins,
  getTotalYards,
  type YarnQuantity,
} from './quantity.ts';
import { MAX_SKEINS } from './requests.ts';

export interface Deduction {
  claimedYards: number;
  takenYards: number;
}

export const NO_DEDUCTION: Deduction = { claimedYards: 0, takenYards: 0 };

/** Changes the claim of `previous` to `claimedYards`. It takes no more than `yarn` has, and returns no more than it took. */
export function reviseDeduction(
  yarn: YarnQuantity,
  previous: Deduction,
  claimedYards: number,
): Deduction & Pick<YarnQuantity, 'skeins'> {
  const addedYards = claimedYards - previous.claimedYards;
  if (addedYards > 0) {
    return {
      claimedYards,
      takenYards:
        previous.takenYards + Math.min(addedYards, getTotalYards(yarn)),
      skeins: getRemainingSkeins(yarn, addedYards),
    };
  }
  const takenYards = Math.min(previous.takenYards, claimedYards);
  const totalYards = getTotalYards(yarn) + previous.takenYards - takenYards;
  return {
    claimedYards,
    takenYards,
    skeins:
      totalYards > 0
        ? Math.min(totalYards / yarn.yardsPerSkein, MAX_SKEINS)
        : 0,
  };
}
