import type { Page } from '@woolgather/domain/pagination';
import type {
  LibraryUsage,
  PatternFile,
} from '@woolgather/domain/pattern-files/records';
import { baseApi } from './baseApi';
import {
  addRecord,
  expireQueries,
  removeRecord,
  updateRecord,
  updateRecords,
} from './cache/changes';
import type { CacheChange, Query } from './cache/query';

export function getFileUrl(fileId: string, path: string = ''): string {
  return `/pattern-files/${fileId}${path}`;
}

export function queryPatternFiles(q: string = ''): Query<Page<PatternFile>> {
  const query = { url: '/pattern-files', kind: 'patternFile' } as const;
  return q
    ? { ...query, params: { q } }
    : { ...query, match: {}, isSaved: true };
}

export function queryPatternFile(fileId: string): Query<PatternFile> {
  return {
    url: getFileUrl(fileId),
    kind: 'patternFile',
    subjectId: fileId,
    isSaved: true,
  };
}

export function queryLibraryUsage(): Query<LibraryUsage> {
  return { url: '/pattern-files/usage', kind: 'libraryUsage', isSaved: true };
}

/** A reply can arrive after the worker's later events. */
export function listFileChanges(file: PatternFile): CacheChange[] {
  return [
    updateRecord('patternFile', file.id, cached =>
      file.revision > cached.revision ? file : {},
    ),
    addRecord('patternFile', file),
    ...(file.renderedPageCount === 0 ? [expireQueries('libraryUsage')] : []),
  ];
}

export function listDeletedFileChanges({ id }: { id: string }): CacheChange[] {
  return [
    removeRecord(id),
    expireQueries('libraryUsage'),
    updateRecords('notebookEntry', entry =>
      entry.patternFileId === id ? { patternFileId: null } : {},
    ),
  ];
}

export const {
  useRenamePatternFileMutation,
  useUnlockPatternFileMutation,
  useDeletePatternFileMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    renamePatternFile: build.mutation<
      PatternFile,
      { id: string; title: string }
    >({
      query: ({ id, ...body }) => ({
        url: getFileUrl(id),
        method: 'PATCH',
        body,
        listChanges: listFileChanges,
      }),
    }),
    unlockPatternFile: build.mutation<
      PatternFile,
      { id: string; password: string }
    >({
      query: ({ id, ...body }) => ({
        url: getFileUrl(id, '/password'),
        method: 'POST',
        body,
        isIdempotent: true,
        listChanges: listFileChanges,
      }),
    }),
    deletePatternFile: build.mutation<null, string>({
      query: id => ({
        url: getFileUrl(id),
        method: 'DELETE',
        listChanges: () => listDeletedFileChanges({ id }),
      }),
    }),
  }),
});
