import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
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
import { baseApi, invalidateTags } from './baseApi';

/** A full stash is several megabytes. */
const WHOLE_STASH_TIMEOUT_MS = 120_000;

interface StashYarnUpdate {
  id: string;
  changes: UpdateStashYarnRequest;
}

const stashQueries = baseApi.injectEndpoints({
  endpoints: build => ({
    getStash: build.query<StashYarn[], void>({
      query: () => ({ url: '/stash/all', timeoutMs: WHOLE_STASH_TIMEOUT_MS }),
      transformResponse: (stash: Stash) => stash.items,
      providesTags: ['Stash'],
    }),
  }),
});

type ApiState = { api: ReturnType<typeof stashQueries.reducer> };

interface MutationLifecycle<Result> {
  dispatch: ThunkDispatch<ApiState, unknown, UnknownAction>;
  getState: () => ApiState;
  queryFulfilled: Promise<{ data: Result }>;
}

/** Applies a mutation's result to the cache, which saves downloading the whole stash again. */
async function editCachedStash<Result>(
  { dispatch, getState, queryFulfilled }: MutationLifecycle<Result>,
  edit: (yarns: StashYarn[], result: Result) => StashYarn[],
): Promise<void> {
  // The caller of the mutation shows its error.
  const response = await queryFulfilled.catch(() => null);
  const { util, endpoints } = stashQueries;
  const { isSuccess, data: yarns } = endpoints.getStash.select()(getState());
  if (response && isSuccess) {
    dispatch(
      util.updateQueryData('getStash', undefined, () =>
        edit(yarns, response.data),
      ),
    );
  } else {
    // A failure may mean that the cache is stale, and a download in progress may predate this change.
    dispatch(invalidateTags(['Stash']));
  }
}

function cacheSavedYarn(
  _: unknown,
  lifecycle: MutationLifecycle<StashYarn>,
): Promise<void> {
  return editCachedStash(lifecycle, (yarns, savedYarn) =>
    yarns.some(yarn => yarn.id === savedYarn.id)
      ? yarns.map(yarn => (yarn.id === savedYarn.id ? savedYarn : yarn))
      : [savedYarn, ...yarns],
  );
}

const stashMutations = stashQueries.injectEndpoints({
  endpoints: build => ({
    createStashYarn: build.mutation<StashYarn, CreateStashYarnRequest>({
      query: body => ({ url: '/stash', method: 'POST', body }),
      invalidatesTags: ['Suggestions'],
      onQueryStarted: cacheSavedYarn,
    }),
    updateStashYarn: build.mutation<StashYarn, StashYarnUpdate>({
      query: ({ id, changes }) => ({
        url: `/stash/${id}`,
        method: 'PATCH',
        body: changes,
      }),
      invalidatesTags: ['Suggestions'],
      onQueryStarted: cacheSavedYarn,
    }),
    markStashYarnUsedUp: build.mutation<StashYarn, string>({
      query: id => ({ url: `/stash/${id}/use-up`, method: 'POST' }),
      invalidatesTags: ['Suggestions'],
      onQueryStarted: cacheSavedYarn,
    }),
    deleteStashYarn: build.mutation<null, string>({
      query: id => ({ url: `/stash/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Suggestions'],
      onQueryStarted: (id, lifecycle) =>
        editCachedStash(lifecycle, yarns =>
          yarns.filter(yarn => yarn.id !== id),
        ),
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

export async function downloadStashCsv(api: Api): Promise<string> {
  const csv = await api.request<string>({
    url: '/stash/export',
    timeoutMs: WHOLE_STASH_TIMEOUT_MS,
  });
  // Decoding the response may drop the byte order mark, which Excel needs to read UTF-8.
  return csv.replace(/^\uFEFF?/, '\uFEFF');
}
