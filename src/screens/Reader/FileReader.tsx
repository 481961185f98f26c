import { useEffect, type ReactElement } from 'react';
import { toEntryFields } from '../../components/kals/kalEntry';
import { usePatternFile } from '../../hooks/usePatternFile';
import { useQuery } from '../../hooks/useQuery';
import { useViewer } from '../../hooks/useViewer';
import { queryKal } from '../../services/kalEndpoints';
import { useAppDispatch } from '../../store/hooks';
import { logSyncFailure } from '../../store/patterns/copyThunks';
import { refreshCopy } from '../../store/patterns/offlineFileThunks';
import { FileStatus, LoadingPage, MissingPage } from './FileStates';
import { PageReader } from './PageReader';
import { ReaderFrame } from './ReaderFrame';
import type { FileReaderParams } from './routes';
import { useReaderSession } from './useReaderSession';

export function FileReader({
  fileId,
  documentId = fileId,
  kalId,
  entryId,
  ...params
}: FileReaderParams): ReactElement {
  const dispatch = useAppDispatch();
  const { id: viewerId, premium } = useViewer();
  const { data: file, error, refetch } = usePatternFile(fileId);
  const title = params.title ?? file?.title;
  const { data: kal } = useQuery(kalId ? queryKal(kalId) : undefined);
  const isOwnPattern = file?.ownerId === viewerId && file.status !== 'failed';
  const session = useReaderSession({
    documentId,
    entryId,
    isPerEntry: !kalId,
    isMatch: entry =>
      kalId ? entry.kalId === kalId : entry.patternFileId === fileId,
    entryFields: kalId
      ? kal && toEntryFields(kal)
      : isOwnPattern
        ? { title: file.title, patternName: file.title, patternFileId: fileId }
        : undefined,
  });

  const isWorkedFrom =
    file?.status === 'ready' && session.entry?.status === 'active';

  // No entry names a clue as its pattern, so a clue is kept from when it is opened.
  useEffect(() => {
    if (premium && kalId && isWorkedFrom) {
      dispatch(refreshCopy(fileId, { kalId })).catch(logSyncFailure);
    }
  }, [dispatch, premium, kalId, fileId, isWorkedFrom]);

  if (!file?.renderedPageCount) {
    return (
      <ReaderFrame title={title} session={session}>
        {file ? (
          <FileStatus file={file} />
        ) : error ? (
          <MissingPage error={error} onRetry={refetch} />
        ) : (
          <LoadingPage />
        )}
      </ReaderFrame>
    );
  }
  return <PageReader file={file} title={title} session={session} />;
}
