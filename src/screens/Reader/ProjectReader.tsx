import { skipToken } from '@reduxjs/toolkit/query';
import { getSourceFields } from '@woolgather/domain/notebook/source';
import type { Project } from '@woolgather/domain/projects/records';
import type { Bookmark } from '@woolgather/domain/saved-patterns/bookmark';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { FileXIcon } from 'phosphor-react-native/src/icons/FileX';
import type { ReactElement } from 'react';
import { useSavePattern } from '../../components/patterns/useSavePattern';
import { PatternCredit } from '../../components/projects/PatternCredit';
import { ProjectTags } from '../../components/projects/ProjectTags';
import { ProjectYarnRow } from '../../components/projects/ProjectYarnRow';
import {
  Banner,
  EmptyState,
  ListGroup,
  Section,
  Text,
} from '../../components/ui';
import type { ReadingState } from '../../hooks/useReading';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import { useReadPatternCopyQuery } from '../../services/savedPatternEndpoints';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  localBookmarkChanged,
  selectLocalBookmark,
} from '../../store/patternReaderSlice';
import {
  hasUpdate,
  isUnpublished,
  selectVisiblePatterns,
} from '../../store/savedPatternsSlice';
import { LoadingPage } from './FileStates';
import { PatternPhotos } from './PatternPhotos';
import { ReaderFrame } from './ReaderFrame';
import type { ProjectReaderParams } from './routes';
import { TextSizeButtons } from './text/TextSizeButtons';
import { TextView } from './text/TextView';
import { useReaderSession } from './useReaderSession';

function ProjectNotes({
  project,
  session,
}: {
  project: Project;
  session: ReadingState;
}): ReactElement {
  const dispatch = useAppDispatch();
  const localBookmark = useAppSelector(state =>
    selectLocalBookmark(state, project.id),
  );

  function handleBookmarkChange(bookmark: Required<Bookmark> | null): void {
    session.changeReading({ bookmark: bookmark && { ...bookmark, page: 1 } });
    dispatch(localBookmarkChanged({ projectId: project.id }));
  }

  return (
    <TextView
      text={project.patternNotes}
      bookmark={session.reading.bookmark ?? localBookmark}
      sizeChoice={null}
      onBookmarkChange={handleBookmarkChange}
      header={
        <>
          <PatternPhotos photos={project.photos} />
          <ProjectTags project={project} />
          <Section title={t('Pattern notes')}>
            <Text variant="caption" tone="soft">
              {project.patternNotes
                ? t('Tap a line to keep your place.')
                : t('The maker left no notes on this one.')}
            </Text>
          </Section>
        </>
      }
      footer={
        <>
          <Section title={t('Yarn')}>
            <ListGroup>
              {project.yarns.map((yarn, index) => (
                <ProjectYarnRow key={index} yarn={yarn} />
              ))}
            </ListGroup>
          </Section>
          <PatternCredit project={project} />
        </>
      }
    />
  );
}

/** Reads the offline copy of a published project. */
export function ProjectReader({
  projectId,
  entryId,
}: ProjectReaderParams): ReactElement {
  const pattern = useAppSelector(selectVisiblePatterns).find(
    saved => saved.projectId === projectId,
  );
  const { data: project, isError } = useReadPatternCopyQuery(
    pattern?.copy?.directory ?? skipToken,
  );
  const { getButtonProps } = useSavePattern(projectId);
  const isReadable = Boolean(pattern?.copy) && !isError;
  const session = useReaderSession({
    documentId: projectId,
    entryId,
    isMatch: entry => entry.sourceProjectId === projectId,
    entryFields: isReadable && project ? getSourceFields(project) : undefined,
  });

  function renderContent(): ReactElement {
    if (isReadable) {
      return project ? (
        <ProjectNotes project={project} session={session} />
      ) : (
        <LoadingPage />
      );
    }
    return pattern && !isUnpublished(pattern) ? (
      <EmptyState
        icon={DownloadSimpleIcon}
        title={t('This pattern isn’t on your phone')}
        action={getButtonProps(t('Save offline'))}
      />
    ) : (
      <EmptyState
        icon={FileXIcon}
        title={t('This pattern isn’t available')}
        message={t('It can’t be saved to this phone. Your counts are safe.')}
      />
    );
  }

  return (
    <ReaderFrame
      title={pattern?.title}
      subtitle={
        pattern &&
        t('{{username}} · saved {{date}}', {
          username: pattern.ownerUsername,
          date: formatDate(pattern.savedAt),
        })
      }
      actions={isReadable && <TextSizeButtons />}
      session={session}
    >
      {pattern && hasUpdate(pattern) && (
        <Banner
          tone="accent"
          icon={ArrowsClockwiseIcon}
          title={t('This pattern has changed')}
          className="mx-4 mt-3"
          action={getButtonProps(t('Update'))}
        />
      )}
      {renderContent()}
    </ReaderFrame>
  );
}
