import type { StashAddition } from '@woolgather/domain/stash/additions';
import type {
  ImportPreview,
  ImportResult,
  Stash,
  StashYarn,
} from '@woolgather/domain/stash/records';
import type {
  CreateStashYarnRequest,
  ImportedYarn,
  UpdateStashYarnRequest,
} from '@woolgather/domain/stash/requests';
import type { LocalFile } from '../device/files';
import type { Api } from './api';
import { baseApi } from './baseApi';
import {
  addRecord,
  expireQueries,
  mergeRecords,
  removeRecord,
} from './cache/changes';
import type { Query } from './cache/query';

/** A full stash is several megabytes. */
const WHOLE_STASH_TIMEOUT_MS = 120_000;

interface StashYarnUpdate {
  id: string;
  changes: UpdateStashYarnRequest;
}

/** Many screens read the whole stash, and this phone's own edits keep it current. */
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

/** Expires what the server computes from the stash. */
export const MATCHING_CHANGES = [
  expireQueries('suggestion'),
  expireQueries('kal'),
];

/** For a change to the stash whose reply does not hold the yarns. */
export const STASH_CHANGES = [expireQueries('stashYarn'), ...MATCHING_CHANGES];

const SAVED_YARN_CHANGES = {
  listChanges: (yarn: StashYarn) => [
    mergeRecords('stashYarn', yarn),
    addRecord('stashYarn', yarn),
    ...MATCHING_CHANGES,
  ],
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
        listChanges: () => [removeRecord(id), ...MATCHING_CHANGES],
        failureChanges: STASH_CHANGES,
      }),
    }),
    importStashYarns: build.mutation<ImportResult, ImportedYarn[]>({
      query: yarns => ({
        url: '/stash/import',
        method: 'POST',
        body: { yarns },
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
  useImportStashYarnsMutation,
} = stashEndpoints;

export function previewStashFile(
  api: Api,
  file: LocalFile,
): Promise<ImportPreview> {
  return api.request({
    url: '/stash/import/preview',
    method: 'POST',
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
