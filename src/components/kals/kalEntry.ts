import type { Kit } from '@woolgather/domain/kals/kits';
import type { KalDetail, KalSummary } from '@woolgather/domain/kals/records';
import type {
  EntryYarn,
  NotebookEntry,
} from '@woolgather/domain/notebook/records';
import type {
  CreateEntryRequest,
  EntryYarnInput,
} from '@woolgather/domain/notebook/requests';
import { toProjectYarn } from '@woolgather/domain/stash/project-yarn';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { useOpenEntry } from '../../hooks/useNotebook';
import { formatColorLabel } from './supplyText';

/** The viewer's open notebook entry for the KAL. */
export function useKalEntry(kal: KalSummary): NotebookEntry | undefined {
  return useOpenEntry(entry => entry.kalId === kal.id);
}

/** A color that the kit lacks has no stash yarn, and so goes on the shopping list. A kept yarn keeps its weighings. */
export function toEntryYarns(
  { supplies }: KalDetail,
  kit: Kit<StashYarn>,
  previousYarns: EntryYarn[] = [],
): EntryYarnInput[] {
  return supplies.yarns.map(({ weight, yardsNeeded }, index) => {
    const yarn = kit[index];
    return yarn
      ? {
          ...previousYarns.find(({ stashYarnId }) => stashYarnId === yarn.id),
          ...toProjectYarn(yarn),
          colorHex: yarn.colorHex,
          yardsNeeded,
        }
      : {
          weight,
          colorHex: null,
          colorName: formatColorLabel(index),
          yardsNeeded,
        };
  });
}

/** Never links a mystery's target project, whose photo the entry would show. */
export function toEntryFields(kal: KalDetail): CreateEntryRequest {
  return {
    title: kal.name,
    craft: kal.craft,
    kalId: kal.id,
    status: kal.status === 'upcoming' ? 'queued' : 'active',
    finishBy: kal.finishByDate,
    sourceProjectId: kal.mystery ? null : kal.projectId,
  };
}
