import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CommentsSheet } from '../../components/comments/CommentsSheet';
import { ProjectKalsSection } from '../../components/kals/ProjectKalsSection';
import {
  PhotoCarousel,
  useCarouselHeight,
} from '../../components/projects/PhotoCarousel';
import { HiddenNotice } from '../../components/safety/HiddenNotice';
import { UnavailableContent } from '../../components/safety/UnavailableContent';
import {
  Column,
  ErrorState,
  Header,
  RefreshFailureBanner,
  Screen,
  ScrollScreen,
  Skeleton,
  SkeletonGroup,
  SkeletonRows,
  useIsPastFirstFrame,
} from '../../components/ui';
import { useQuery } from '../../hooks/useQuery';
import { useRecord } from '../../hooks/useRecord';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { getErrorStatus } from '../../services/errors';
import { queryProject } from '../../services/projectEndpoints';
import { DetailsSection } from './DetailsSection';
import { PatternSections } from './PatternSections';
import { PreviewSection } from './PreviewSection';
import { ProjectFooter } from './ProjectFooter';
import { ProjectHeading } from './ProjectHeading';
import { ProjectTopBar, TOP_BAR_HEIGHT } from './ProjectTopBar';
import { RecentComments } from './RecentComments';
import { RelatedSections } from './RelatedSections';
import { YarnSection } from './YarnSection';

function ProjectSkeleton(): ReactElement {
  const height = useCarouselHeight();
  return (
    <SkeletonGroup>
      <Column className="gap-4">
        <View className="bg-well" style={{ height }} />
        <Skeleton className="mx-4 h-6 w-3/5" />
        <Skeleton className="mx-4 h-4 w-2/5" />
      </Column>
    </SkeletonGroup>
  );
}

export function ProjectDetailScreen({
  route,
  navigation,
}: ScreenProps<'ProjectDetail'>): ReactElement {
  const { projectId } = route.params;
  const viewer = useViewer();
  const { data: project, error, refetch } = useQuery(queryProject(projectId));
  const listed = useRecord('project', project ? undefined : projectId);
  const summary = project ?? listed;
  const carouselHeight = useCarouselHeight(summary?.cover);
  const [isPastPhotos, setIsPastPhotos] = useState(false);

  // The first frame shows the summary alone, also for a cached project, so that the screen opens at once.
  const isBodyReady = useIsPastFirstFrame();
  const errorState = error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : null;

  function openComments(replyToId?: string): void {
    navigation.setParams({ section: 'comments', replyToId });
  }

  if (getErrorStatus(error) === 404) {
    return (
      <Screen header={<Header />}>
        <UnavailableContent
          targetType="project"
          targetId={projectId}
          icon={EyeSlashIcon}
          title={t('This project isn’t available')}
        />
      </Screen>
    );
  }
  if (!summary) {
    return (
      <Screen header={<Header />}>{errorState ?? <ProjectSkeleton />}</Screen>
    );
  }

  return (
    <ScrollScreen
      key={summary.id}
      ignoresKeyboard
      floatingHeader={
        <ProjectTopBar
          summary={summary}
          project={project}
          isSolid={isPastPhotos}
        />
      }
      hero={
        <PhotoCarousel
          photos={project?.photos ?? [summary.cover]}
          placeholderColor={summary.palette[0]}
        />
      }
      footer={
        isBodyReady ? (
          <ProjectFooter
            summary={summary}
            project={project}
            onOpenComments={() => openComments()}
          />
        ) : undefined
      }
      onScroll={event =>
        setIsPastPhotos(
          event.nativeEvent.contentOffset.y > carouselHeight - TOP_BAR_HEIGHT,
        )
      }
    >
      <ProjectHeading summary={summary} />
      {project && <RefreshFailureBanner error={error} onRetry={refetch} />}
      {summary.status === 'hidden' && (
        <HiddenNotice
          targetType="project"
          targetId={projectId}
          isOwn={summary.ownerId === viewer.id}
        />
      )}
      {isBodyReady && project && (
        <>
          <YarnSection project={project} />
          {project.ownerId === viewer.id && (
            <PreviewSection project={project} />
          )}
          <DetailsSection project={project} />
          <PatternSections project={project} />
          {project.status === 'published' && (
            <ProjectKalsSection project={project} />
          )}
          <RecentComments project={project} onOpenComments={openComments} />
          <RelatedSections project={project} />
        </>
      )}
      {isBodyReady &&
        !project &&
        (errorState ?? <SkeletonRows count={summary.palette.length} />)}
      {route.params.section === 'comments' && (
        <CommentsSheet
          target={{ type: 'project', id: summary.id }}
          ownerId={summary.ownerId}
          initialReplyToId={route.params.replyToId}
          onClose={() => navigation.setParams({ section: undefined })}
        />
      )}
    </ScrollScreen>
  );
}
