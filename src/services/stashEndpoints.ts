import { current } from '@reduxjs/toolkit';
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

/** A full stash is several megabytes. */
const WHOLE_STASH_TIMEOUT_MS = 120_000;

interface StashYarnUpdate {
  id: string;
  changes: UpdateStashYarnRequest;
}

const stashQueries = baseApi
  .enhanceEndpoints({ addTagTypes: ['Stash', 'Suggestions'] })
  .injectEndpoints({
    endpoints: build => ({
      getStash: build.query<StashYarn[], void>({
        query: () => ({ url: '/stash/all', timeoutMs: WHOLE_STASH_TIMEOUT_MS }),
        transformResponse: (stash: Stash) => stash.items,
        providesTags: ['Stash'],
      }),
    }),
  });

/** Changes to one yarn edit the cache, which saves downloading the whole stash again. */
function editCachedStash(edit: (yarns: StashYarn[]) => StashYarn[]) {
  return stashQueries.util.updateQueryData('getStash', undefined, draft =>
    edit(current(draft)),
  );
}

function upsertCachedYarn(savedYarn: StashYarn) {
  return editCachedStash(yarns =>
    yarns.some(yarn => yarn.id === savedYarn.id)
      ? yarns.map(yarn => (yarn.id === savedYarn.id ? savedYarn : yarn))
      : [savedYarn, ...yarns],
  );
}

/** The caller of the mutation shows its error. */
function ignoreFailure(): void {}

const stashMutations = stashQueries.injectEndpoints({
  endpoints: build => ({
    createStashYarn: build.mutation<StashYarn, CreateStashYarnRequest>({
      query: body => ({ url: '/stash', method: 'POST', body }),
      invalidatesTags: ['Suggestions'],
      onQueryStarted: (_, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(({ data }) => {
          dispatch(upsertCachedYarn(data));
        }, ignoreFailure),
    }),
    updateStashYarn: build.mutation<StashYarn, StashYarnUpdate>({
      query: ({ id, changes }) => ({
        url: `/stash/${id}`,
        method: 'PATCH',
        body: changes,
      }),
      invalidatesTags: ['Suggestions'],
      onQueryStarted: (_, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(({ data }) => {
          dispatch(upsertCachedYarn(data));
        }, ignoreFailure),
    }),
    markStashYarnUsedUp: build.mutation<StashYarn, string>({
      query: id => ({ url: `/stash/${id}/use-up`, method: 'POST' }),
      invalidatesTags: ['Suggestions'],
      onQueryStarted: (_, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(({ data }) => {
          dispatch(upsertCachedYarn(data));
        }, ignoreFailure),
    }),
    deleteStashYarn: build.mutation<null, string>({
      query: id => ({ url: `/stash/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Suggestions'],
      onQueryStarted: (id, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(() => {
          dispatch(
            editCachedStash(yarns => yarns.filter(yarn => yarn.id !== id)),
          );
        }, ignoreFailure),
    }),
    importStashYarns: build.mutation<ImportResult, ImportedYarn[]>({
      query: yarns => ({
        url: '/stash/import',
        method: 'POST',
        body: { yarns },
        timeoutMs: WHOLE_STASH_TIMEOUT_MS,
      }),
      invalidatesTags: ['Stash', 'Suggestions'],
    }),
  }),
});

export const {
  useGetStashQuery,
  useCreateStashYarnMutation,
  useUpdateStashYarnMutation,
  useMarkStashYarnUsedUpMutation,
  useDeleteStashYarnMutation,
  useImportStashYarnsMutation,
} = stashMutations;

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
