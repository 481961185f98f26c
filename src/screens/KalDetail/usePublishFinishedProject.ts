import { useNavigation } from '@react-navigation/native';
import type { KalSummary } from '@woolgather/domain/kals/records';
import { useStartDraft } from '../../hooks/useStartDraft';
import { projectEndpoints } from '../../services/projectEndpoints';
import { createDraftFromProject } from '../../store/draftFromProject';
import { selectDrafts } from '../../store/draftsSlice';
import { useAppSelector } from '../../store/hooks';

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
  const [getProject, { isFetching }] =
    projectEndpoints.useLazyGetProjectQuery();

  async function openPublish(): Promise<void> {
    if (existingDraft) {
      return navigation.navigate('Publish', { draftId: existingDraft.id });
    }
    const project = projectId
      ? (await getProject(projectId, true)).data
      : undefined;
    startDraft({
      kal: { id, name },
      craft,
      ...(project && createDraftFromProject(project, [])),
    });
  }

  return { isLoading: isFetching, openPublish };
}
