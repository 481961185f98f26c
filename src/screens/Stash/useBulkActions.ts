import { isUsedUp } from '@woolgather/domain/stash/quantity';
import type { StashYarn } from '@woolgather/domain/stash/records';
import {
  MAX_BULK_YARNS,
  type BulkUpdateRequest,
} from '@woolgather/domain/stash/requests';
import { getYarnTitle } from '../../components/stash/stashText';
import { showUndoToast } from '../../components/ui';
import { formatNumber, t } from '../../i18n';
import { getErrorMessage } from '../../services/errors';
import {
  useDeleteStashYarnsMutation,
  useImportStashYarnsMutation,
  useUpdateStashYarnsMutation,
} from '../../services/stashEndpoints';

interface BulkActions {
  updateYarns: (
    yarns: StashYarn[],
    changes: BulkUpdateRequest['changes'],
  ) => Promise<void>;
  /** Offers an undo in a toast. */
  deleteYarns: (yarns: StashYarn[]) => Promise<void>;
}

async function sendInBatches(
  yarns: StashYarn[],
  sendBatch: (ids: string[]) => Promise<unknown>,
): Promise<void> {
  const ids = yarns.map(yarn => yarn.id);
  while (ids.length > 0) {
    await sendBatch(ids.splice(0, MAX_BULK_YARNS));
  }
}

export function useBulkActions(): BulkActions {
  const [sendUpdate] = useUpdateStashYarnsMutation();
  const [sendDeletion] = useDeleteStashYarnsMutation();
  const [importYarns] = useImportStashYarnsMutation();

  function restoreYarns(yarns: StashYarn[]): void {
    importYarns({
      yarns: yarns.map(yarn => ({ ...yarn, usedUp: isUsedUp(yarn) })),
    })
      .unwrap()
      // This closure holds the only copy of the yarns, so a failure must offer the undo again.
      .catch(error =>
        showUndoToast(getErrorMessage(error), () => restoreYarns(yarns)),
      );
  }

  return {
    updateYarns: (yarns, changes) =>
      sendInBatches(yarns, ids => sendUpdate({ ids, changes }).unwrap()),
    async deleteYarns(yarns) {
      const deletedYarns: StashYarn[] = [];
      await sendInBatches(yarns, async ids => {
        await sendDeletion({ ids }).unwrap();
        deletedYarns.push(
          ...yarns.slice(deletedYarns.length, deletedYarns.length + ids.length),
        );
      }).catch(error => {
        // After a partial deletion the toast gives the count and keeps the undo.
        if (deletedYarns.length === 0) {
          throw error;
        }
      });
      showUndoToast(
        yarns.length === 1
          ? t('{{title}} deleted', { title: getYarnTitle(yarns[0]) })
          : t('{{total}} yarns deleted', {
              total: formatNumber(deletedYarns.length),
            }),
        () => restoreYarns(deletedYarns),
      );
    },
  };
}
