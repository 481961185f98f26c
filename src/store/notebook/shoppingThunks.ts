import type { ShoppingLine } from '@woolgather/domain/notebook/allocation';
import { toProjectYarn } from '@woolgather/domain/stash/project-yarn';
import type { StashYarn } from '@woolgather/domain/stash/records';
import type { CreateStashYarnRequest } from '@woolgather/domain/stash/requests';
import { v4 as createUuid } from 'uuid';
import type { AppThunk } from '../createAppStore';
import { queueWrite } from '../outbox/outboxThunks';
import { selectViewer } from '../sessionSlice';
import { changeNotebookEntry } from './entryThunks';

export function buyMoreYarn(
  yarn: StashYarn,
  addedSkeins: number,
): ReturnType<typeof queueWrite> {
  return queueWrite('purchasedYarn', {
    yarn: { ...yarn, skeins: yarn.skeins + addedSkeins },
    addedSkeins,
  });
}

/** Adds a yarn to the stash, and sets it aside for each entry of `line`. */
export function buyNewYarn(
  line: ShoppingLine,
  fields: CreateStashYarnRequest,
): AppThunk {
  return (dispatch, getState) => {
    const now = new Date().toISOString();
    const yarn: StashYarn = {
      id: createUuid(),
      ownerId: selectViewer(getState()).id,
      brand: '',
      name: '',
      fiber: {},
      colorGuessed: false,
      weightGuessed: false,
      colorPattern: 'solid',
      extraColorHexes: [],
      dyeLot: '',
      location: '',
      notes: '',
      price: '',
      shop: '',
      purchasedOn: null,
      photoUrl: null,
      thumbnailUrl: null,
      reservedYards: 0,
      createdAt: now,
      updatedAt: now,
      ...fields,
      gramsPerSkein: fields.gramsPerSkein ?? null,
    };
    dispatch(queueWrite('purchasedYarn', { yarn }));
    for (const allocation of line.allocations) {
      const editedYarns = [{ ...toProjectYarn(yarn), id: allocation.yarn.id }];
      dispatch(changeNotebookEntry(allocation.entry.id, { editedYarns }));
    }
  };
}
