import { skipToken } from '@reduxjs/toolkit/query';
import type {
  PageContent,
  PatternFile,
} from '@woolgather/domain/pattern-files/records';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDevice } from '../contexts/DeviceContext';
import { getErrorStatus } from '../services/errors';
import { queryPatternFile } from '../services/patternFileEndpoints';
import {
  getPagePath,
  useCachedPageImageQuery,
  usePageContentQuery,
} from '../services/patternPages';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { removeSavedPattern } from '../store/patterns/copyThunks';
import { selectSavedFile } from '../store/savedPatternsSlice';
import { useQuery } from './useQuery';
import { useRecord } from './useRecord';
import { useViewer } from './useViewer';

/** Only a file's owner gets events about it. */
const PROCESSING_POLL_INTERVAL_MS = 4000;

interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => void;
}

/** A file's record, from the server or from its offline copy. The copy is removed once the server no longer gives the file. */
export function usePatternFile(fileId: string): Loadable<PatternFile> {
  const dispatch = useAppDispatch();
  const savedFile = useAppSelector(
    state => selectSavedFile(state, fileId)?.file,
  );
  const query = queryPatternFile(fileId);
  const { data, error, refetch } = useQuery(query);
  const listedFile = useRecord('patternFile', data ? undefined : fileId);
  const knownFile = data ?? listedFile ?? savedFile;
  useQuery(
    knownFile?.status === 'processing'
      ? { ...query, pollIntervalMs: PROCESSING_POLL_INTERVAL_MS }
      : undefined,
  );
  const isMissing = getErrorStatus(error) === 404;

  useEffect(() => {
    if (isMissing && savedFile) {
      dispatch(removeSavedPattern(savedFile.id));
    }
  }, [dispatch, isMissing, savedFile]);

  return { data: isMissing ? undefined : knownFile, error, refetch };
}

/** The directory of an offline copy that has the page. */
function useCopyDirectory(
  file: PatternFile,
  pageNumber: number,
): string | undefined {
  return useAppSelector(state => {
    const saved = selectSavedFile(state, file.id);
    return saved && pageNumber <= saved.file.pageCount
      ? saved.copy?.directory
      : undefined;
  });
}

function useRetry({
  error,
  refetch,
}: {
  error?: unknown;
  refetch: () => unknown;
}): () => void {
  const connectionCount = useAppSelector(
    state => state.connection.connectionCount,
  );
  const retry = () => error && refetch();
  const handleConnect = useEffectEvent(retry);
  useEffect(() => {
    handleConnect();
  }, [connectionCount]);
  return retry;
}

function hasPage(file: PatternFile, pageNumber: number): boolean {
  return pageNumber >= 1 && pageNumber <= file.renderedPageCount;
}

/** The local URI of a page's image. Undefined for a page that is not rendered. */
export function usePageImage(
  file: PatternFile,
  pageNumber: number,
  part: 'image' | 'thumbnail' = 'image',
): Loadable<string> {
  const { files } = useDevice();
  const { id: userId } = useViewer();
  const directory = useCopyDirectory(file, pageNumber);
  const query = useCachedPageImageQuery(
    hasPage(file, pageNumber) && !directory
      ? { userId, fileId: file.id, pageNumber, part }
      : skipToken,
  );
  const path = directory
    ? getPagePath(directory, pageNumber, part)
    : query.currentData;
  return {
    data: path && files.getUri(path),
    error: query.error,
    refetch: useRetry(query),
  };
}

export function usePageContent(
  file: PatternFile,
  pageNumber: number,
): Loadable<PageContent> {
  const directory = useCopyDirectory(file, pageNumber);
  const query = usePageContentQuery(
    hasPage(file, pageNumber)
      ? { fileId: file.id, pageNumber, directory }
      : skipToken,
  );
  // The page is the same when an offline copy replaces the server as its source.
  const [known, setKnown] = useState({
    pageNumber,
    content: query.currentData,
  });
  if (query.currentData && query.currentData !== known.content) {
    setKnown({ pageNumber, content: query.currentData });
  }
  const data =
    query.currentData ??
    (known.pageNumber === pageNumber ? known.content : undefined);
  return { data, error: query.error, refetch: useRetry(query) };
}
