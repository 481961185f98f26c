import type { CreateStashYarnRequest } from '@woolgather/domain/stash/requests';
import { getErrorStatus } from '../../services/errors';
import {
  useAddSkeinsMutation,
  useCreateStashYarnMutation,
  useDeleteStashYarnMutation,
  useUpdateStashYarnMutation,
} from '../../services/stashEndpoints';
import { useAppStore } from '../../store/hooks';
import {
  formDiscarded,
  formSaved,
  selectSavedForm,
} from '../../store/savedFormsSlice';

type NewYarn = CreateStashYarnRequest & { id: string };

/**
 * Returns a function that stores `yarn` in the stash yarn `targetId`, which is its own id or that of the same lot. A
 * failed attempt may have been stored, so the next one corrects it, or takes it back if the target has changed.
 */
export function useSaveNewYarn(): (
  yarn: NewYarn,
  targetId: string,
) => Promise<void> {
  const store = useAppStore();
  const [createYarn] = useCreateStashYarnMutation();
  const [updateYarn] = useUpdateStashYarnMutation();
  const [deleteYarn] = useDeleteStashYarnMutation();
  const [addSkeins] = useAddSkeinsMutation();

  return async (yarn, targetId) => {
    const { id, yardsPerSkein } = yarn;
    const key = `yarn-target:${id}`;
    const previousTargetId = selectSavedForm(store.getState(), key)
      ?.targetId as string | undefined;

    if (previousTargetId && previousTargetId !== targetId) {
      const { error } = await (previousTargetId === id
        ? deleteYarn(id)
        : addSkeins({
            id,
            yarnId: previousTargetId,
            yardsPerSkein,
            skeins: 0,
          }));
      if (error && getErrorStatus(error) !== 404) {
        throw error;
      }
    }
    store.dispatch(formSaved({ key, values: { targetId } }));
    if (targetId !== id) {
      await addSkeins({ ...yarn, yarnId: targetId }).unwrap();
    } else {
      await createYarn(yarn).unwrap();
      if (previousTargetId === id) {
        await updateYarn({ id, changes: yarn }).unwrap();
      }
    }
    store.dispatch(formDiscarded(key));
  };
}
