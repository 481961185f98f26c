import type { ProjectYarn } from '../projects/records.ts';
import { getLabelKey } from '../stash/identity.ts';
import { getFiberKind } from '../yarn/fiber-kinds.ts';
import type { FiberContent } from '../yarn/fiber.ts';
import { allocateLengths, type Allocation } from './allocation.ts';
import { getLabelKeys, groupByLabel, type LabeledYarn } from './labels.ts';
import type { Inventory, NeededYarn } from './supplies.ts';

export type DesignYarn = NeededYarn & Pick<ProjectYarn, 'name' | 'colorName'>;

export type PairingWarning =
  | { type: 'short' | 'other_weight' | 'multicolor' | 'mixed_lots' }
  /** The same colorway already stands in for an earlier yarn of another color. */
  | { type: 'repeated_color' }
  /** `fiber` is what the maker used. */
  | { type: 'unlike_fiber' | 'unknown_fiber'; fiber: FiberContent }
  /** The maker named no fiber, and `fiber` is that of another pick. */
  | { type: 'mixed_fibers'; fiber: FiberContent };

/** A stash yarn in the place of one of a project's yarns. */
export interface Substitute<Yarn extends LabeledYarn> extends Allocation<Yarn> {
  warnings: PairingWarning[];
}

/** In the order of the project's yarns. Null where a yarn has to be bought. */
export type YarnPlan<Yarn extends LabeledYarn> = (Substitute<Yarn> | null)[];

function findKnownFiber(
  yarns: readonly ({ fiber: FiberContent } | null)[],
): FiberContent | undefined {
  return yarns.find(yarn => yarn && getFiberKind(yarn.fiber))?.fiber;
}

function getFiberWarning(
  { fiber }: LabeledYarn,
  makerFiber: FiberContent | undefined,
  firstPickFiber: FiberContent | undefined,
): PairingWarning | undefined {
  const kind = getFiberKind(fiber);
  const isUnlike = (other: FiberContent) =>
    kind && kind !== getFiberKind(other);
  if (!makerFiber) {
    return firstPickFiber && isUnlike(firstPickFiber)
      ? { type: 'mixed_fibers', fiber: firstPickFiber }
      : undefined;
  }
  if (!kind) {
    return { type: 'unknown_fiber', fiber: makerFiber };
  }
  return isUnlike(makerFiber)
    ? { type: 'unlike_fiber', fiber: makerFiber }
    : undefined;
}

function isMakersYarn(
  yarn: LabeledYarn,
  { name, colorName }: DesignYarn,
): boolean {
  return (
    Boolean(name && colorName) &&
    getLabelKey({ name, colorName }) ===
      getLabelKey({ name: yarn.brand + yarn.name, colorName: yarn.colorName })
  );
}

/** What it means to make a project with `picks`. Every screen that pairs yarns shows this, so they agree. */
export function planYarns<Yarn extends LabeledYarn>(
  inventory: Inventory<Yarn>,
  projectYarns: readonly DesignYarn[],
  picks: readonly (Yarn | null)[],
): YarnPlan<Yarn> {
  function listWarnings(
    { yarn, strandCount, portions, shortfallYards }: Allocation<Yarn>,
    index: number,
  ): PairingWarning[] {
    const projectYarn = projectYarns[index];
    const isRepeated = picks
      .slice(0, index)
      .some(
        (pick, otherIndex) =>
          pick &&
          getLabelKeys(pick).colorway === getLabelKeys(yarn).colorway &&
          projectYarns[otherIndex].colorHex !== projectYarn.colorHex,
      );
    const warnings: (PairingWarning | false | undefined)[] = [
      shortfallYards > 0 && { type: 'short' },
      strandCount === null && { type: 'other_weight' },
      isRepeated && { type: 'repeated_color' },
      getFiberWarning(
        yarn,
        findKnownFiber([projectYarn, ...projectYarns]),
        findKnownFiber(picks),
      ),
      yarn.colorPattern !== 'solid' &&
        !isMakersYarn(yarn, projectYarn) && { type: 'multicolor' },
      groupByLabel(portions, 'lot').size > 1 && { type: 'mixed_lots' },
    ];
    return warnings.flatMap(warning => warning || []);
  }

  return allocateLengths(inventory, projectYarns, picks).map(
    (allocation, index) =>
      allocation && {
        ...allocation,
        warnings: listWarnings(allocation, index),
      },
  );
}

/** The color of each pick, or the design's own where the yarn has to be bought. */
export function listPlannedColors(
  projectYarns: readonly NeededYarn[],
  plan: YarnPlan<LabeledYarn>,
): (string | null)[] {
  return projectYarns.map(
    (yarn, index) => (plan[index]?.yarn ?? yarn).colorHex,
  );
}
