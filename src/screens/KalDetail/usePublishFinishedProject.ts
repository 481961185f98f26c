import type { KalSummary } from '@woolgather/domain/kals/records';
import { useStartDraft } from '../../hooks/useStartDraft';
import { projectApi } from '../../services/projectEndpoints';
import { createDraftFromProject } from '../../store/draftFromProject';

interface FinishedProjectPublisher {
  isLoading: boolean;
  /** Opens Publish on a draft for the KAL's gallery, filled in from the target project if that can be loaded. */
  openPublish: () => Promise<void>;
}

export function usePublishFinishedProject({
  id,
  name,
  craft,
  projectId,
}: KalSummary): FinishedProjectPublisher {
  const startDraft = useStartDraft();
  const [getProject, { isFetching }] = projectApi.useLazyGetProjectQuery();

  async function openPublish(): Promise<void> {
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
