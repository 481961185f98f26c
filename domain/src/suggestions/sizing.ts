import { MAX_SIZE_LENGTH } from '../projects/requests.ts';
import { defineObject, type Infer } from '../validation/schema.ts';
import { defineText } from '../validation/text.ts';
import { MAX_YARDS } from '../yarn/length.ts';
import { yardsSchema } from '../yarn/schemas.ts';

const MIN_YARDS = 0.01;

/** A size other than the maker's, by the length that its pattern asks of the main yarn. */
export const ownSizeSchema = defineObject({
  size: defineText(MAX_SIZE_LENGTH).allow(''),
  mainYards: yardsSchema,
});
export type OwnSize = Infer<typeof ownSizeSchema>;

/** The longest yarn. */
export function getMainYarn<Yarn extends { yardsNeeded: number }>(
  yarns: readonly Yarn[],
): Yarn {
  return yarns.reduce((longest, yarn) =>
    yarn.yardsNeeded > longest.yardsNeeded ? yarn : longest,
  );
}

export function scaleYarns<Yarn extends { yardsNeeded: number }>(
  yarns: readonly Yarn[],
  factor: number,
): Yarn[] {
  return yarns.map(yarn => ({
    ...yarn,
    yardsNeeded: Math.min(
      Math.max(yarn.yardsNeeded * factor, MIN_YARDS),
      MAX_YARDS,
    ),
  }));
}
