import type { Schema } from '../validation/schema.ts';
import { hasUnconfirmedColor } from './listing.ts';
import { getTotalYards, type YarnQuantity } from './quantity.ts';
import type { StashYarn } from './records.ts';
import {
  updateStashYarnSchema,
  type UpdateStashYarnRequest,
} from './requests.ts';

/** Skeins that join a yarn of the stash, with what is known about them. */
export type StashAddition = UpdateStashYarnRequest & YarnQuantity;

/** Sent again with 0 skeins, an addition is taken back. */
export const stashAdditionSchema = updateStashYarnSchema
  .fork('skeins', schema => schema.allow(0))
  .fork(['skeins', 'yardsPerSkein'], schema =>
    schema.required(),
  ) as Schema<StashAddition>;

/** `addition` in skeins of `yarn`, which may have another length, or an unknown one. */
export function getAddedSkeins(
  yarn: YarnQuantity,
  addition: YarnQuantity,
): number {
  return [addition.yardsPerSkein, 0].includes(yarn.yardsPerSkein)
    ? addition.skeins
    : getTotalYards(addition) / yarn.yardsPerSkein;
}

/** The details of `addition` fill in what `yarn` lacks, and both notes are kept. Applying it twice changes nothing more. */
export function combineDetails(
  yarn: StashYarn,
  { notes = '', ...addition }: StashAddition,
): UpdateStashYarnRequest {
  return {
    colorHex: hasUnconfirmedColor(yarn) ? addition.colorHex : undefined,
    fiber: Object.keys(yarn.fiber).length > 0 ? yarn.fiber : addition.fiber,
    yardsPerSkein: yarn.yardsPerSkein || addition.yardsPerSkein,
    gramsPerSkein: yarn.gramsPerSkein ?? addition.gramsPerSkein,
    photoUrl: yarn.photoUrl ? undefined : addition.photoUrl,
    location: yarn.location || addition.location,
    price: yarn.price || addition.price,
    shop: yarn.shop || addition.shop,
    purchasedOn: yarn.purchasedOn ?? addition.purchasedOn,
    notes: yarn.notes.includes(notes)
      ? yarn.notes
      : `${yarn.notes}\n${notes}`.trimStart(),
  };
}
