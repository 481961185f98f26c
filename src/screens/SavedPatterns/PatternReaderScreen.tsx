import { skipToken } from '@reduxjs/toolkit/query';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import type { ReactElement } from 'react';
import {
  Column,
  EmptyState,
  Header,
  Screen,
  Skeleton,
  SkeletonGroup,
} from '../../components/ui';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useReadPatternCopyQuery } from '../../services/savedPatternEndpoints';
import { useAppSelector } from '../../store/hooks';
import { selectSavedPattern } from '../../store/savedPatternsSlice';
import { PatternReader } from './PatternReader';
import { useSavePattern } from './useSavePattern';

function ReaderSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Column className="gap-5 px-4 pt-2">
        <Skeleton className="h-36 w-32" />
        <Skeleton className="h-6 w-3/5" />
        <Skeleton className="h-6" />
        <Skeleton className="h-6 w-4/5" />
      </Column>
    </SkeletonGroup>
  );
}

function MissingCopy({ projectId }: { projectId: string }): ReactElement {
  const { getButtonProps } = useSavePattern(projectId);
  return (
    <EmptyState
      icon={DownloadSimpleIcon}
      title={t('This pattern isn’t on your phone')}
      action={getButtonProps(t('Save offline'))}
    />
  );
}

export function PatternReaderScreen({
  route,
}: ScreenProps<'PatternReader'>): ReactElement {
  const { projectId } = route.params;
  const pattern = useAppSelector(state => selectSavedPattern(state, projectId));
  const { data: project, isError } = useReadPatternCopyQuery(
    pattern?.copy?.directory ?? skipToken,
  );
  const isMissing = !pattern?.copy || isError;

  if (isMissing || !project) {
    return (
      <Screen header={<Header title={pattern?.title} />}>
        {isMissing ? <MissingCopy projectId={projectId} /> : <ReaderSkeleton />}
      </Screen>
    );
  }
  return <PatternReader pattern={pattern} project={project} />;
}
