import { useNavigation } from '@react-navigation/native';
import { proposeCategory } from '@woolgather/domain/projects/category-proposal';
import {
  projectDetailsSchema,
  type ProjectDetails,
} from '@woolgather/domain/projects/requests';
import { useEffect, useEffectEvent } from 'react';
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
import { CANCELLED_ERROR_CODE, getErrorCode } from '../../services/errors';
import {
  draftChanged,
  hasDraftContent,
  selectDraft,
  type Draft,
  type DraftDetails,
} from '../../store/draftsSlice';
import { deleteDraft, removeDraft } from '../../store/draftThunks';
import { getDraftDetails, getProjectId } from '../../store/draftValues';
import { useAppDispatch, useAppSelector, useAppStore } from '../../store/hooks';
import { publishDraft } from '../../store/publishDraft';
import { selectIsTransferring } from '../../store/transfersSlice';

export type DetailsForm = UseFormReturn<DraftDetails, unknown, ProjectDetails>;

interface PublishForm {
  form: DetailsForm;
  /** Also true if the draft was sent before this screen opened. */
  isSending: boolean;
  publishProject: (details: ProjectDetails) => Promise<void>;
}

/** Deletes the draft if it is still empty when the screen closes. */
function useDraftCleanup(draftId: string): void {
  const store = useAppStore();
  useEffect(
    () => () => {
      const draft = selectDraft(store.getState(), draftId);
      if (draft && !hasDraftContent(draft)) {
        store.dispatch(removeDraft(draftId));
      }
    },
    [store, draftId],
  );
}

/** The category follows the title until the member chooses another. */
function watchTitle(form: DetailsForm): () => void {
  let proposal = proposeCategory(form.getValues('title'));
  return form.watch(({ title = '', category = null }, { name }) => {
    const previousProposal = proposal;
    proposal = name === 'title' ? proposeCategory(title) : proposal;
    if (proposal !== previousProposal && category === previousProposal) {
      form.setValue('category', proposal);
    }
  }).unsubscribe;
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
  const isSending = useAppSelector(state =>
    selectIsTransferring(state, draft.id),
  );
  const isRemoved = useAppSelector(state => !selectDraft(state, draft.id));
  const isEdit = draft.stage === 'published';
  const allowLeaving = useDiscardGuard(
    isEdit && !isSending && hasDraftContent(draft),
    () => dispatch(deleteDraft(draft.id)),
  );
  useDraftCleanup(draft.id);

  useEffect(() => {
    const subscription = form.watch((_values, { name }) => {
      if (name) {
        dispatch(draftChanged(draft.id, { [name]: form.getValues(name) }));
      }
    });
    return () => subscription.unsubscribe();
  }, [form, dispatch, draft.id]);

  useEffect(() => (isEdit ? undefined : watchTitle(form)), [form, isEdit]);

  const leaveScreen = useEffectEvent(() => {
    allowLeaving();
    if (isEdit) {
      closeScreen();
    } else {
      replaceScreen('ProjectDetail', { projectId: getProjectId(draft) });
    }
  });
  useEffect(() => {
    if (isRemoved) {
      leaveScreen();
    }
  }, [isRemoved]);

  async function publishProject(details: ProjectDetails): Promise<void> {
    try {
      await dispatch(publishDraft(draft, details));
    } catch (error) {
      if (navigation.isFocused()) {
        setFieldErrors(form, error);
      } else if (getErrorCode(error) !== CANCELLED_ERROR_CODE) {
        showErrorToast(error);
      }
      return;
    }

    haptics.trigger('success');
    showToast(isEdit ? t('Changes saved') : t('Your project is published'), {
      tone: 'success',
    });
  }

  return { form, isSending, publishProject };
}
