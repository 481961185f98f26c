import { useNavigation } from '@react-navigation/native';
import type { NotebookEntry } from '@woolgather/domain/notebook/records';
import type { EntryStatus } from '@woolgather/domain/notebook/statuses';
import { useState, type ReactElement } from 'react';
import { getStartLabel } from '../../components/notebook/entryText';
import { Button, showToast, type ButtonProps } from '../../components/ui';
import { t } from '../../i18n';
import { selectDrafts } from '../../store/draftsSlice';
import { useAppStore } from '../../store/hooks';
import { PublishEntrySheet } from './PublishEntrySheet';
import { useMoveEntry } from './useMoveEntry';

interface MainActionButtonProps {
  entry: NotebookEntry;
  className: string;
}

/** The entry's next step. */
export function MainActionButton({
  entry,
  className,
}: MainActionButtonProps): ReactElement {
  const navigation = useNavigation();
  const store = useAppStore();
  const moveEntry = useMoveEntry(entry);
  const [isPublishing, setIsPublishing] = useState(false);
  const { id: entryId, publishedProjectId: projectId } = entry;

  function handlePublish(): void {
    const draft = selectDrafts(store.getState()).find(
      ({ notebookEntryId }) => notebookEntryId === entryId,
    );
    if (draft) {
      navigation.navigate('Publish', { draftId: draft.id });
    } else if (entry.yarns.some(yarn => yarn.colorHex === null)) {
      showToast(t('Give each yarn a color first'), { tone: 'error' });
    } else {
      setIsPublishing(true);
    }
  }

  const actions: Record<EntryStatus, ButtonProps> = {
    queued: {
      label: getStartLabel(entry.craft),
      onPress: () => moveEntry('active'),
    },
    active: {
      label: t('Finish'),
      onPress: () => navigation.navigate('FinishEntry', { entryId }),
    },
    paused: { label: t('Resume'), onPress: () => moveEntry('active') },
    frogged: {
      label: t('Take it up again'),
      onPress: () => moveEntry('active'),
    },
    finished: projectId
      ? {
          label: t('View project'),
          onPress: () => navigation.navigate('ProjectDetail', { projectId }),
        }
      : { label: t('Publish'), onPress: handlePublish },
  };

  return (
    <>
      <Button className={className} {...actions[entry.status]} />
      {isPublishing && (
        <PublishEntrySheet
          entry={entry}
          onClose={() => setIsPublishing(false)}
        />
      )}
    </>
  );
}
