import { useNavigation } from '@react-navigation/native';
import { getPatternDetails } from '@woolgather/domain/projects/pattern-details';
import type { Project } from '@woolgather/domain/projects/records';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState } from 'react';
import { createDraftActions } from '../../components/projects/draftActions';
import { showToast, useActionMenu } from '../../components/ui';
import { t } from '../../i18n';
import {
  draftAdded,
  draftChanged,
  selectDrafts,
  type Draft,
} from '../../store/draftsSlice';
import { createDraft } from '../../store/draftThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

function appendLine(text: string, line: string): string {
  return text.split('\n').includes(line)
    ? text
    : `${text}\n${line}`.trimStart();
}

/** Returns a function that adds a line to a draft's pattern notes. It asks which draft once, and only if there are any. */
export function useSaveSwapNote(
  project: Project | undefined,
): (note: string) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showMenu = useActionMenu();
  const drafts = useAppSelector(selectDrafts);
  const [chosenDraftId, setChosenDraftId] = useState<string>();

  function saveToDraft(
    { id: draftId, patternNotes }: Draft,
    note: string,
  ): void {
    dispatch(
      draftChanged(draftId, { patternNotes: appendLine(patternNotes, note) }),
    );
    setChosenDraftId(draftId);
    showToast(t('Swap noted in your draft'), {
      tone: 'success',
      action: {
        label: t('Open'),
        onPress: () => navigation.navigate('Publish', { draftId }),
      },
    });
  }

  function saveToNewDraft(note: string): void {
    const draft = createDraft(project && getPatternDetails(project));
    dispatch(draftAdded(draft));
    saveToDraft(draft, note);
  }

  return note => {
    const chosenDraft = drafts.find(draft => draft.id === chosenDraftId);
    if (chosenDraft) {
      saveToDraft(chosenDraft, note);
    } else if (drafts.length === 0) {
      saveToNewDraft(note);
    } else {
      showMenu({
        title: t('Note this swap in'),
        actions: [
          ...createDraftActions(drafts, draft => saveToDraft(draft, note)),
          {
            label: t('A new draft'),
            icon: PlusIcon,
            onPress: () => saveToNewDraft(note),
          },
        ],
      });
    }
  };
}
