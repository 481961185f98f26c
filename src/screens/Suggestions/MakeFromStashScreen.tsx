import type { ReactElement } from 'react';
import {
  ErrorState,
  Header,
  ScrollScreen,
  SkeletonRows,
} from '../../components/ui';
import { useInventory } from '../../hooks/useInventory';
import { useQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { queryProject } from '../../services/projectEndpoints';
import { EmptyStash } from './EmptyStash';
import { YarnProposal } from './YarnProposal';

export function MakeFromStashScreen({
  route,
}: ScreenProps<'MakeFromStash'>): ReactElement {
  const projectQuery = useQuery(queryProject(route.params.projectId));
  const stash = useInventory(route.params.yarnId);
  const project = projectQuery.data;
  const error = projectQuery.error ?? stash.error;
  const header = (
    <Header title={t('Make it from my stash')} subtitle={project?.title} />
  );

  function handleRetry(): void {
    projectQuery.refetch();
    stash.refetch();
  }

  if (stash.isEmpty) {
    return (
      <ScrollScreen header={header}>
        <EmptyStash />
      </ScrollScreen>
    );
  }
  if (!project || !stash.inventory) {
    return (
      <ScrollScreen header={header}>
        {error ? (
          <ErrorState error={error} onRetry={handleRetry} />
        ) : (
          <SkeletonRows count={3} />
        )}
      </ScrollScreen>
    );
  }
  return (
    <YarnProposal
      key={project.id}
      header={header}
      project={project}
      inventory={stash.inventory}
      mode={route.params.mode}
      swapIndex={route.params.swapIndex}
    />
  );
}
