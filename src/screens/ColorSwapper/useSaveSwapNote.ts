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

interface Swap {
  source: string;
  replacement: string;
}

/** Replaces an earlier note about the same color. */
function addSwapNote(notes: string, { source, replacement }: Swap): string {
  const prefix = t('Color swap: {{source}} → ', { source });
  const otherLines = notes.split('\n').filter(line => !line.startsWith(prefix));
  return [...otherLines, prefix + replacement].join('\n').trimStart();
}

/** Returns a function that adds a swap to a draft's pattern notes. It asks which draft once, and only if there are any. */
export function useSaveSwapNote(
  project: Project | undefined,
): (swap: Swap) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showMenu = useActionMenu();
  const drafts = useAppSelector(selectDrafts);
  const [chosenDraftId, setChosenDraftId] = useState<string>();

  function saveToDraft({ id: draftId, patternNotes }: Draft, swap: Swap): void {
    dispatch(
      draftChanged(draftId, { patternNotes: addSwapNote(patternNotes, swap) }),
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

  function saveToNewDraft(swap: Swap): void {
    const draft = createDraft(project && getPatternDetails(project));
    dispatch(draftAdded(draft));
    saveToDraft(draft, swap);
  }

  return swap => {
    const chosenDraft = drafts.find(draft => draft.id === chosenDraftId);
    if (chosenDraft) {
      saveToDraft(chosenDraft, swap);
    } else if (drafts.length === 0) {
      saveToNewDraft(swap);
    } else {
      showMenu({
        title: t('Note this swap in'),
        actions: [
          ...createDraftActions(drafts, draft => saveToDraft(draft, swap)),
          {
            label: t('A new draft'),
            icon: PlusIcon,
            onPress: () => saveToNewDraft(swap),
          },
        ],
      });
    }
  };
}
