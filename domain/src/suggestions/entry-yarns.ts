import type {
  CreateEntryRequest,
  EntryYarnInput,
} from '../notebook/requests.ts';
import { getSourceFields } from '../notebook/source.ts';
import type { Project } from '../projects/records.ts';
import { MAX_PROJECT_YARNS } from '../projects/requests.ts';
import { toProjectYarn } from '../stash/project-yarn.ts';
import type { StashYarn } from '../stash/records.ts';
import { convertToCentiyards, MAX_YARDS } from '../yarn/length.ts';
import type { Substitute, YarnPlan } from './plan.ts';

/** One yarn for each stash entry, up to `maxCount`. The picked entry takes what is left, a shortfall included. */
function listEntryYarns(
  { yarn, portions, neededYards, strandCount }: Substitute<StashYarn>,
  designYarn: EntryYarnInput,
  maxCount: number,
): EntryYarnInput[] {
  const otherPortions = portions
    .filter(portion => portion.yarn.id !== yarn.id)
    .slice(0, maxCount - 1);
  const yards = otherPortions.reduce(
    (rest, portion) => rest - portion.yards,
    neededYards,
  );
  return [{ yarn, yards }, ...otherPortions]
    .filter(portion => convertToCentiyards(portion.yards) > 0)
    .map(portion => ({
      ...toProjectYarn(portion.yarn),
      colorHex: portion.yarn.colorHex,
      heldTogether: strandCount === 2 || designYarn.heldTogether,
      yardsNeeded: Math.min(
        convertToCentiyards(portion.yards) / 100,
        MAX_YARDS,
      ),
    }));
}

/** The notebook entry that makes `project` by `plan`. A yarn to buy stays as designed. */
export function getPlannedEntry(
  project: Project,
  plan: YarnPlan<StashYarn>,
): CreateEntryRequest {
  const { yarns: designYarns = [], ...fields } = getSourceFields(project);
  const yarns: EntryYarnInput[] = [];
  designYarns.forEach((designYarn, index) => {
    const substitute = plan[index];
    const laterCount = designYarns.length - index - 1;
    const maxCount = MAX_PROJECT_YARNS - yarns.length - laterCount;
    yarns.push(
      ...(substitute
        ? listEntryYarns(substitute, designYarn, maxCount)
        : [designYarn]),
    );
  });
  const doubledYarn = designYarns.find(
    (_yarn, index) => plan[index]?.strandCount === 2,
  );
  return {
    ...fields,
    yarns,
    heldWeight: fields.heldWeight ?? doubledYarn?.weight ?? null,
  };
}
