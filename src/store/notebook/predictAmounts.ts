import type { StashAmount } from '@woolgather/domain/notebook/events';
import { isOpen, type EntryStatus } from '@woolgather/domain/notebook/statuses';
import {
  getRemainingSkeins,
  sumUsedYards,
  type YarnUsage,
} from '@woolgather/domain/stash/quantity';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { queryStash } from '../../services/stashEndpoints';
import { findRecord } from '../cache/cacheSelectors';
import { createQueryStateSelector } from '../cache/queryState';
import type { RootState } from '../rootReducer';

interface YarnHolder {
  status: EntryStatus;
  yarns: YarnUsage[];
}

export const NO_YARN: YarnHolder = { status: 'frogged', yarns: [] };

const selectStash = createQueryStateSelector(queryStash());

function getReservedYards(holder: YarnHolder, yarnId: string): number {
  return isOpen(holder) ? sumUsedYards(holder.yarns, yarnId) : 0;
}

function getUsedYards(holder: YarnHolder, yarnId: string): number {
  return holder.status === 'finished' ? sumUsedYards(holder.yarns, yarnId) : 0;
}

/** The stash yarns that change when an entry goes from `previous` to `current`, with their new amounts. */
export function predictAmounts(
  state: RootState,
  previous: YarnHolder,
  current: YarnHolder,
): StashAmount[] {
  const yarnIds = new Set(
    [...previous.yarns, ...current.yarns].map(yarn => yarn.stashYarnId),
  );

  function predictAmount(yarn: StashYarn): StashAmount[] {
    const { id } = yarn;
    const reservedYards =
      getReservedYards(current, id) - getReservedYards(previous, id);
    const usedYards = getUsedYards(current, id) - getUsedYards(previous, id);
    if (reservedYards === 0 && usedYards === 0) {
      return [];
    }
    // Only the server knows how much a deduction really took, so returned yarn never shows above its last figure.
    const maxSkeins = Math.max(
      yarn.skeins,
      findRecord(state, 'stashYarn', id)?.skeins ?? 0,
    );
    return [
      {
        id,
        skeins: Math.min(getRemainingSkeins(yarn, usedYards), maxSkeins),
        reservedYards: Math.max(yarn.reservedYards + reservedYards, 0),
      },
    ];
  }

  const stash = selectStash(state).data?.items ?? [];
  return stash.filter(({ id }) => yarnIds.has(id)).flatMap(predictAmount);
}
