import type { Page } from '@woolgather/domain/pagination';
import type { FeedQuery } from '@woolgather/domain/projects/filters';
import type {
  Project,
  ProjectSummary,
} from '@woolgather/domain/projects/records';
import type {
  CreateProjectRequest,
  UpdateProjectRequest,
} from '@woolgather/domain/projects/requests';
import type {
  FeedPage,
  RelatedProjects,
} from '@woolgather/domain/search/records';
import type { ApiRequest } from './api';
import { baseApi } from './baseApi';
import {
  addRecord,
  expireLists,
  expireQueries,
  mergeRecords,
  removeRecord,
} from './cache/changes';
import type { CacheChange, Query } from './cache/query';
import { serializeParams } from './queryParams';
import { STASH_CHANGES } from './stashChanges';
import type { WriteDefinition } from './writeDefinition';

export type ProjectListQuery = Partial<Omit<FeedQuery, 'cursor'>>;

/** Long enough that a list is not reordered each time that the user returns to it from a project. */
export const FEED_MAX_AGE_MS = 5 * 60_000;

/** The feed and portfolios are saved on the phone, unless they are filtered. */
export function queryProjects(params: ProjectListQuery): Query<FeedPage> {
  const { sort, ownerId, following, ...filters } = params;
  const isFiltered = Object.keys(serializeParams(filters)).length > 0;
  return {
    url: '/projects',
    params,
    kind: 'project',
    subjectId: ownerId,
    match: ownerId && !isFiltered ? { ownerId } : undefined,
    isSaved: !isFiltered,
    isRanked: sort !== 'newest',
    maxAgeMs: ownerId || following ? undefined : FEED_MAX_AGE_MS,
  };
}

export function queryLikedProjects(): Query<Page<ProjectSummary>> {
  return {
    url: '/me/liked-projects',
    kind: 'project',
    isSaved: true,
    maxAgeMs: 0,
  };
}

export function queryRelatedProjects(id: string): Query<RelatedProjects> {
  return {
    url: `/projects/${id}/related`,
    kind: 'relatedProjects',
    subjectId: id,
    maxAgeMs: FEED_MAX_AGE_MS,
  };
}

export function queryProject(id: string): Query<Project> {
  return {
    url: `/projects/${encodeURIComponent(id)}`,
    kind: 'project',
    subjectId: id,
    isSaved: true,
    maxAgeMs: 0,
  };
}

/** A publish enters lists at places that only the server knows, raises the profile's count and deducts from the stash. */
const PUBLISH_CHANGES = [
  expireLists('project'),
  expireQueries('user'),
  ...STASH_CHANGES,
];

function getWithdrawalRequest(projectId: string): ApiRequest {
  return { url: `/projects/${projectId}/withdraw`, method: 'POST' };
}

function listWithdrawalChanges(projectId: string): CacheChange[] {
  return [removeRecord(projectId), ...PUBLISH_CHANGES];
}

export const withdrawalWrite: WriteDefinition<{ projectId: string }> = {
  getQueueId: ({ projectId }) => `withdrawal:${projectId}`,
  send: ({ payload }, { api }) =>
    api.request(getWithdrawalRequest(payload.projectId)),
  listPendingChanges: ({ payload }) => [removeRecord(payload.projectId)],
  listChanges: (_result, { projectId }) => listWithdrawalChanges(projectId),
};

export const projectEndpoints = baseApi.injectEndpoints({
  endpoints: build => ({
    createProject: build.mutation<Project, CreateProjectRequest>({
      query: body => ({
        url: '/projects',
        method: 'POST',
        body,
        listChanges: (project: Project) => [
          addRecord('project', project),
          ...PUBLISH_CHANGES,
        ],
        failureChanges: PUBLISH_CHANGES,
      }),
    }),
    updateProject: build.mutation<
      Project,
      UpdateProjectRequest & { id: string }
    >({
      query: ({ id, ...body }) => ({
        url: `/projects/${id}`,
        method: 'PATCH',
        body,
        listChanges: (project: Project) => [
          mergeRecords('project', project),
          expireQueries('patternStatus'),
          // These move a project in lists, and change the profile's categories.
          ...(body.category !== undefined || body.finishedOn !== undefined
            ? [expireLists('project'), expireQueries('user')]
            : []),
          ...(body.yarns || body.stashDeducted !== undefined
            ? STASH_CHANGES
            : []),
        ],
        failureChanges: [expireQueries('project', id)],
      }),
    }),
    withdrawPublish: build.mutation<null, string>({
      query: id => ({
        ...getWithdrawalRequest(id),
        isIdempotent: true,
        listChanges: () => listWithdrawalChanges(id),
      }),
    }),
    deleteProject: build.mutation<null, string>({
      query: id => ({
        url: `/projects/${id}`,
        method: 'DELETE',
        listChanges: () => [
          removeRecord(id),
          expireQueries('user'),
          expireQueries('kal'),
          expireQueries('patternStatus'),
        ],
        failureChanges: [expireQueries('project', id)],
      }),
    }),
  }),
});

export const { useDeleteProjectMutation, useUpdateProjectMutation } =
  projectEndpoints;
