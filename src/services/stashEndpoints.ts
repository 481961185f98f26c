import type { StashAddition } from '@woolgather/domain/stash/additions';
import type { ImportLayout } from '@woolgather/domain/stash/import-layout';
import type {
  BulkUpdateResult,
  ImportPreview,
  ImportResult,
  Stash,
  StashYarn,
} from '@woolgather/domain/stash/records';
import type {
  BulkDeleteRequest,
  BulkUpdateRequest,
  CreateStashYarnRequest,
  ImportedUpdate,
  ImportedYarn,
  UpdateStashYarnRequest,
} from '@woolgather/domain/stash/requests';
import type { LocalFile } from '../device/files';
import type { Api } from './api';
import { baseApi } from './baseApi';
import type { Query } from './cache/query';
import {
  listBulkUpdateChanges,
  listDeletedYarnChanges,
  listYarnChanges,
  STASH_CHANGES,
} from './stashChanges';

/** A full stash is several megabytes. */
const WHOLE_STASH_TIMEOUT_MS = 120_000;

interface StashYarnUpdate {
  id: string;
  changes: UpdateStashYarnRequest;
}

export interface StashImport {
  yarns: ImportedYarn[];
  updates?: ImportedUpdate[];
}

/** Many screens read the whole stash, and events keep it current. */
const STASH_MAX_AGE_MS = 5 * 60_000;

export function queryStash(): Query<Stash> {
  return {
    url: '/stash/all',
    timeoutMs: WHOLE_STASH_TIMEOUT_MS,
    kind: 'stashYarn',
    match: {},
    isSaved: true,
    maxAgeMs: STASH_MAX_AGE_MS,
  };
}

const SAVED_YARN_CHANGES = {
  listChanges: listYarnChanges,
  failureChanges: STASH_CHANGES,
};

export const stashEndpoints = baseApi.injectEndpoints({
  endpoints: build => ({
    createStashYarn: build.mutation<StashYarn, CreateStashYarnRequest>({
      query: body => ({
        url: '/stash',
        method: 'POST',
        body,
        ...SAVED_YARN_CHANGES,
      }),
    }),
    updateStashYarn: build.mutation<StashYarn, StashYarnUpdate>({
      query: ({ id, changes }) => ({
        url: `/stash/${id}`,
        method: 'PATCH',
        body: changes,
        ...SAVED_YARN_CHANGES,
      }),
    }),
    addSkeins: build.mutation<
      StashYarn,
      StashAddition & { id: string; yarnId: string }
    >({
      query: ({ id, yarnId, ...body }) => ({
        url: `/stash/${yarnId}/additions/${id}`,
        method: 'PUT',
        body,
        ...SAVED_YARN_CHANGES,
      }),
    }),
    markStashYarnUsedUp: build.mutation<StashYarn, string>({
      query: id => ({
        url: `/stash/${id}/use-up`,
        method: 'POST',
        isIdempotent: true,
        ...SAVED_YARN_CHANGES,
      }),
    }),
    deleteStashYarn: build.mutation<null, string>({
      query: id => ({
        url: `/stash/${id}`,
        method: 'DELETE',
        listChanges: () => listDeletedYarnChanges({ ids: [id] }),
        failureChanges: STASH_CHANGES,
      }),
    }),
    updateStashYarns: build.mutation<BulkUpdateResult, BulkUpdateRequest>({
      query: body => ({
        url: '/stash/bulk-update',
        method: 'POST',
        body,
        isIdempotent: true,
        listChanges: (result: BulkUpdateResult) =>
          listBulkUpdateChanges({ ...body, ...result }),
        failureChanges: STASH_CHANGES,
      }),
    }),
    deleteStashYarns: build.mutation<null, BulkDeleteRequest>({
      query: body => ({
        url: '/stash/bulk-delete',
        method: 'POST',
        body,
        isIdempotent: true,
        listChanges: () => listDeletedYarnChanges(body),
        failureChanges: STASH_CHANGES,
      }),
    }),
    importStashYarns: build.mutation<ImportResult, StashImport>({
      query: body => ({
        url: '/stash/import',
        method: 'POST',
        body,
        timeoutMs: WHOLE_STASH_TIMEOUT_MS,
        listChanges: () => STASH_CHANGES,
        failureChanges: STASH_CHANGES,
      }),
    }),
  }),
});

export const {
  useCreateStashYarnMutation,
  useUpdateStashYarnMutation,
  useAddSkeinsMutation,
  useMarkStashYarnUsedUpMutation,
  useDeleteStashYarnMutation,
  useUpdateStashYarnsMutation,
  useDeleteStashYarnsMutation,
  useImportStashYarnsMutation,
} = stashEndpoints;

export function previewStashFile(
  api: Api,
  file: LocalFile,
  layout: ImportLayout,
): Promise<ImportPreview> {
  return api.request({
    url: '/stash/import/preview',
    method: 'POST',
    params: { layout: JSON.stringify(layout) },
    file,
    timeoutMs: WHOLE_STASH_TIMEOUT_MS,
  });
}

export async function downloadStashCsv(api: Api): Promise<string> {
  const csv = await api.request<string>({
    url: '/stash/export',
    timeoutMs: WHOLE_STASH_TIMEOUT_MS,
  });
  // Decoding the response may drop the byte order mark, which Excel needs to read UTF-8.
  return csv.replace(/^\uFEFF?/, '\uFEFF');
}
