import type { Comment } from '@woolgather/domain/engagement/records';
import type { CreateCommentRequest } from '@woolgather/domain/engagement/requests';
import type { EngagementTarget } from '@woolgather/domain/engagement/targets';
import type { Page } from '@woolgather/domain/pagination';
import { baseApi } from './baseApi';
import { createPagedQuery, type Cursor } from './pagination';

const COLLECTION_PATHS = { project: '/projects', video: '/videos' };

export function getTargetPath({ type, id }: EngagementTarget): string {
  return `${COLLECTION_PATHS[type]}/${id}`;
}

function getCommentTags(id: string) {
  return [
    { type: 'Comments', id },
    { type: 'CommentCount', id },
  ] as const;
}

export const {
  useListCommentsInfiniteQuery,
  useCreateCommentMutation,
  useDeleteCommentMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    listComments: build.infiniteQuery<Page<Comment>, EngagementTarget, Cursor>({
      ...createPagedQuery((target: EngagementTarget) => ({
        url: `${getTargetPath(target)}/comments`,
      })),
      providesTags: (_pages, _error, { id }) => [
        { type: 'Comments', id },
        'MemberContent',
      ],
    }),
    createComment: build.mutation<
      Comment,
      CreateCommentRequest & { target: EngagementTarget }
    >({
      query: ({ target, ...body }) => ({
        url: `${getTargetPath(target)}/comments`,
        method: 'POST',
        body,
      }),
      invalidatesTags: (_comment, error, { target }) =>
        error ? [] : getCommentTags(target.id),
    }),
    deleteComment: build.mutation<void, Comment>({
      query: ({ id }) => ({ url: `/comments/${id}`, method: 'DELETE' }),
      invalidatesTags: (_result, _error, { targetId }) =>
        getCommentTags(targetId),
    }),
  }),
});
