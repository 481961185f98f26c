import { getLabelKeys, type LabeledYarn } from './labels.ts';
import { isUsable, listYarnOptions } from './options.ts';
import { pairYarns } from './pairing.ts';
import { keepsLightnessOrder, proposeYarns } from './proposal.ts';
import type { SuggestionMode } from './requests.ts';
import type { Inventory, NeededYarn } from './supplies.ts';

/** Gives each yarn that has no pick the best colorway still unused, which may be added up or held double. */
function fillGaps<Yarn extends LabeledYarn>(
  inventory: Inventory<Yarn>,
  projectYarns: readonly NeededYarn[],
  partialPicks: readonly (Yarn | null)[],
): (Yarn | null)[] {
  const picks = [...partialPicks];
  const isPicked = (yarn: Yarn) =>
    picks.some(
      pick =>
        pick && getLabelKeys(pick).colorway === getLabelKeys(yarn).colorway,
    );
  projectYarns.forEach((projectYarn, index) => {
    picks[index] ??=
      listYarnOptions(inventory, projectYarn).find(
        option => isUsable(option) && !isPicked(option.yarn),
      )?.yarn ?? null;
  });
  return picks;
}

/**
 * The stash yarn for each of a project's yarns, or null for one to buy. A card and the screen that it opens pass the
 * same `mode`. Without one, the yarns that the stash covers keep their pairing as long as the others fit around it.
 */
export function pickYarns<Yarn extends LabeledYarn>(
  inventory: Inventory<Yarn>,
  projectYarns: readonly NeededYarn[],
  mode?: SuggestionMode,
): (Yarn | null)[] {
  if (mode === 'ready' || mode === 'one_short') {
    return pairYarns(inventory, projectYarns);
  }
  if (!mode) {
    const picks = fillGaps(
      inventory,
      projectYarns,
      pairYarns(inventory, projectYarns),
    );
    if (!picks.includes(null) && keepsLightnessOrder(projectYarns, picks)) {
      return picks;
    }
  }
  return fillGaps(
    inventory,
    projectYarns,
    proposeYarns(inventory, projectYarns),
  );
}
