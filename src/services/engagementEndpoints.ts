import type { Comment, LikeState } from '@woolgather/domain/engagement/records';
import type { CreateCommentRequest } from '@woolgather/domain/engagement/requests';
import type { EngagementTarget } from '@woolgather/domain/engagement/targets';
import type { Page } from '@woolgather/domain/pagination';
import { t } from '../i18n';
import { baseApi } from './baseApi';
import {
  addRecord,
  adjustRecord,
  expireQueries,
  removeRecord,
  updateRecord,
} from './cache/changes';
import type { CacheChange, Query } from './cache/query';
import type { ApiFailure } from './errors';
import type { WriteDefinition } from './writeDefinition';

const COLLECTION_PATHS = { project: '/projects', video: '/videos' };

function getTargetPath({ type, id }: EngagementTarget): string {
  return `${COLLECTION_PATHS[type]}/${id}`;
}

function listRefusalChanges(
  { status }: ApiFailure,
  { target }: { target: EngagementTarget },
): CacheChange[] {
  return status === 404
    ? [removeRecord(target.id), expireQueries(target.type, target.id)]
    : [];
}

export function queryComments(target: EngagementTarget): Query<Page<Comment>> {
  return {
    url: `${getTargetPath(target)}/comments`,
    kind: 'comment',
    subjectId: target.id,
    match: { targetId: target.id },
    isSaved: true,
    maxAgeMs: 0,
    listChanges: ({ items, nextCursor }) =>
      nextCursor
        ? []
        : [
            updateRecord(target.type, target.id, () => ({
              commentCount: items.length,
            })),
          ],
  };
}

export interface LikeChange {
  target: EngagementTarget;
  liked: boolean;
}

export const likeWrite: WriteDefinition<LikeChange, LikeState> = {
  getQueueId: ({ target }) => `like:${target.id}`,
  send: ({ payload: { target, liked } }, { api }) =>
    api.request({
      url: `${getTargetPath(target)}/like`,
      method: liked ? 'PUT' : 'DELETE',
    }),
  listPendingChanges: ({ payload: { target, liked } }) => [
    updateRecord(target.type, target.id, record => ({
      liked,
      likeCount: record.likeCount + Number(liked) - Number(record.liked),
    })),
  ],
  listChanges: (likeState, { target }) => [
    updateRecord(target.type, target.id, () => likeState),
  ],
  listRefusalChanges,
  mergePayloads: (_earlier, later) => later,
};

function adjustCommentCount(
  { type, id }: EngagementTarget,
  difference: number,
): CacheChange {
  return adjustRecord(type, id, ({ commentCount }) => ({
    commentCount: Math.max(commentCount + difference, 0),
  }));
}

export interface OutgoingComment extends Omit<CreateCommentRequest, 'id'> {
  target: EngagementTarget;
}

export function getCommentQueueId(targetId: string): string {
  return `comments:${targetId}`;
}

export const commentWrite: WriteDefinition<OutgoingComment, Comment> = {
  getQueueId: ({ target }) => getCommentQueueId(target.id),
  send: ({ id, payload: { target, ...fields } }, { api }) =>
    api.request({
      url: `${getTargetPath(target)}/comments`,
      method: 'POST',
      body: { ...fields, id },
    }),
  listPendingChanges: ({ payload }) => [adjustCommentCount(payload.target, 1)],
  listChanges: (comment, { target }) => [
    addRecord('comment', comment),
    adjustCommentCount(target, 1),
    // The cached count already includes a comment whose first answer was lost.
    expireQueries(target.type, target.id),
  ],
  listRefusalChanges: (_failure, { target }) => [
    expireQueries(target.type, target.id),
  ],
  createdKind: 'comment',
  describe: ({ body }) => ({ title: t('Your comment'), text: body }),
};

export const engagementEndpoints = baseApi.injectEndpoints({
  endpoints: build => ({
    deleteComment: build.mutation<null, Comment>({
      query: ({ id, targetType, targetId }) => ({
        url: `/comments/${id}`,
        method: 'DELETE',
        listChanges: () => [
          removeRecord(id),
          adjustCommentCount({ type: targetType, id: targetId }, -1),
          expireQueries(targetType, targetId),
        ],
        failureChanges: [expireQueries('comment', targetId)],
      }),
    }),
  }),
});

export const { useDeleteCommentMutation } = engagementEndpoints;
