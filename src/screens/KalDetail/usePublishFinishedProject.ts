import { useNavigation } from '@react-navigation/native';
import type { KalSummary } from '@woolgather/domain/kals/records';
import { useState } from 'react';
import { useStartDraft } from '../../hooks/useStartDraft';
import { queryProject } from '../../services/projectEndpoints';
import { loadQuery } from '../../store/cache/queryThunks';
import { createDraftFromProject } from '../../store/draftFromProject';
import { selectDrafts } from '../../store/draftsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

interface FinishedProjectPublisher {
  isLoading: boolean;
  /** Opens Publish on the draft for the KAL's gallery. A new one is filled in from the target project if that can be loaded. */
  openPublish: () => Promise<void>;
}

export function usePublishFinishedProject({
  id,
  name,
  craft,
  projectId,
}: KalSummary): FinishedProjectPublisher {
  const navigation = useNavigation();
  const startDraft = useStartDraft();
  const existingDraft = useAppSelector(selectDrafts).find(
    draft => draft.kal?.id === id,
  );
  const dispatch = useAppDispatch();
  const [isLoading, setIsLoading] = useState(false);

  async function openPublish(): Promise<void> {
    if (existingDraft) {
      return navigation.navigate('Publish', { draftId: existingDraft.id });
    }
    setIsLoading(true);
    const project = projectId
      ? await dispatch(loadQuery(queryProject(projectId))).catch(
          () => undefined,
        )
      : undefined;
    setIsLoading(false);
    startDraft({
      kal: { id, name },
      craft,
      ...(project && createDraftFromProject(project)),
    });
  }

  return { isLoading, openPublish };
}
