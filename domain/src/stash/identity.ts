import { getHexDeltaE, CLOSE_MATCH_DELTA_E } from '../color/distance.ts';
import { foldText } from '../validation/text.ts';
import { getAddedSkeins } from './additions.ts';
import type { PreviewYarn, StashYarn } from './records.ts';
import { MAX_SKEINS, type CreateStashYarnRequest } from './requests.ts';

type YarnLabel = Partial<
  Pick<PreviewYarn, 'brand' | 'name' | 'colorName' | 'dyeLot' | 'weight'>
>;

/** Equal for two yarns whose labels read the same, whatever their letter case, accents and spacing. */
export function getLabelKey(yarn: YarnLabel): string {
  return foldText(
    [yarn.brand, yarn.name, yarn.colorName, yarn.dyeLot, yarn.weight].join(
      '\0',
    ),
  ).replace(/\s+/g, '');
}

/** Finds the stash yarn of the same label and lot that has room for the skeins of `addition`. */
export function findSameLot(
  yarns: readonly StashYarn[],
  addition: CreateStashYarnRequest,
): StashYarn | undefined {
  const labelKey = getLabelKey(addition);
  // Without a brand or a name, two yarns called "Blue" are the same only if they look it.
  const hasSameColor = ({ colorHex }: StashYarn) =>
    Boolean(addition.brand || addition.name) ||
    (colorHex !== null &&
      getHexDeltaE(colorHex, addition.colorHex) <= CLOSE_MATCH_DELTA_E);
  return yarns.find(
    yarn =>
      // After a save whose response was lost, the stash holds `addition` itself.
      yarn.id !== addition.id &&
      yarn.weight === addition.weight &&
      getLabelKey(yarn) === labelKey &&
      hasSameColor(yarn) &&
      yarn.skeins + getAddedSkeins(yarn, addition) <= MAX_SKEINS,
  );
}
