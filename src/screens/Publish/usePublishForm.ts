import { useNavigation } from '@react-navigation/native';
import {
  projectDetailsSchema,
  type ProjectDetails,
} from '@woolgather/domain/projects/requests';
import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import {
  setFieldErrors,
  showErrorToast,
  showToast,
  useDiscardGuard,
  useSchemaForm,
} from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { t } from '../../i18n';
import {
  draftChanged,
  hasDraftContent,
  selectDraft,
  type Draft,
  type DraftDetails,
} from '../../store/draftsSlice';
import { deleteDraft, getDraftDetails } from '../../store/draftThunks';
import { useAppDispatch, useAppStore } from '../../store/hooks';
import { publishDraft } from '../../store/publishDraft';

export type DetailsForm = UseFormReturn<DraftDetails, unknown, ProjectDetails>;

interface PublishForm {
  form: DetailsForm;
  /** The last failure that no field shows. */
  publishError: unknown;
  publishProject: (details: ProjectDetails) => Promise<void>;
}

/** Deletes the draft if it is still empty when the screen closes. */
function useDraftCleanup(draftId: string): void {
  const store = useAppStore();
  useEffect(
    () => () => {
      const draft = selectDraft(store.getState(), draftId);
      if (draft && !hasDraftContent(draft)) {
        store.dispatch(deleteDraft(draftId));
      }
    },
    [store, draftId],
  );
}

/** Binds the form to `draft`, which stores each change as it is typed. */
export function usePublishForm(draft: Draft): PublishForm {
  const navigation = useNavigation();
  const { closeScreen, replaceScreen } = useCloseScreen();
  const dispatch = useAppDispatch();
  const { haptics } = useDevice();
  const form = useSchemaForm<ProjectDetails, DraftDetails>(
    projectDetailsSchema,
    getDraftDetails(draft),
    'onChange',
  );
  const [publishError, setPublishError] = useState<unknown>();
  const isEdit = draft.stage === 'published';
  const allowLeaving = useDiscardGuard(isEdit && hasDraftContent(draft), () =>
    dispatch(deleteDraft(draft.id)),
  );
  useDraftCleanup(draft.id);

  useEffect(() => {
    const subscription = form.watch((values, { name }) => {
      if (name) {
        dispatch(draftChanged(draft.id, { [name]: values[name] }));
      }
    });
    return () => subscription.unsubscribe();
  }, [form, dispatch, draft.id]);

  async function publishProject(details: ProjectDetails): Promise<void> {
    setPublishError(undefined);
    try {
      await dispatch(publishDraft(draft, details));
    } catch (error) {
      // Publishing goes on after the member leaves the screen.
      if (!navigation.isFocused()) {
        showErrorToast(error);
      } else if (!setFieldErrors(form, error)) {
        setPublishError(error);
      }
      return;
    }

    haptics.trigger('success');
    showToast(isEdit ? t('Changes saved') : t('Your project is published'), {
      tone: 'success',
    });
    allowLeaving();
    if (isEdit) {
      closeScreen();
    } else {
      replaceScreen('ProjectDetail', { projectId: draft.id });
    }
  }

  return { form, publishError, publishProject };
}
