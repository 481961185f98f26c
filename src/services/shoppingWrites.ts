import type { StashYarn } from '@woolgather/domain/stash/records';
import { t } from '../i18n';
import { addRecord, updateRecord } from './cache/changes';
import { STASH_CHANGES } from './stashChanges';
import type { WriteDefinition } from './writeDefinition';

interface YarnPurchase {
  /** As it will be in the stash. */
  yarn: StashYarn;
  /** Present if the stash already has `yarn`. */
  addedSkeins?: number;
}

/** A ticked line of the shopping list. */
export const purchasedYarnWrite: WriteDefinition<YarnPurchase, StashYarn> = {
  getQueueId: ({ yarn }) => `yarn:${yarn.id}`,
  send: ({ id, payload: { yarn, addedSkeins } }, { api }) =>
    addedSkeins === undefined
      ? api.request({ url: '/stash', method: 'POST', body: yarn })
      : api.request({
          url: `/stash/${yarn.id}/additions/${id}`,
          method: 'PUT',
          body: { skeins: addedSkeins, yardsPerSkein: yarn.yardsPerSkein },
        }),
  listPendingChanges: ({ payload: { yarn } }) => [
    updateRecord('stashYarn', yarn.id, () => ({ skeins: yarn.skeins })),
    addRecord('stashYarn', yarn),
  ],
  // The entry's own write decides `reservedYards`, and may have been answered first.
  listChanges: yarn => [
    updateRecord('stashYarn', yarn.id, () => ({ skeins: yarn.skeins })),
    addRecord('stashYarn', yarn),
    ...STASH_CHANGES,
  ],
  describe: ({ yarn }) => ({
    title: t('Yarn that you bought'),
    text: yarn.colorName,
  }),
};
