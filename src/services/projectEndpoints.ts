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
import { baseApi } from './baseApi';
import { createPagedQuery, type Cursor } from './pagination';

export type ProjectListQuery = Partial<Omit<FeedQuery, 'cursor'>>;

export const projectEndpoints = baseApi.injectEndpoints({
  endpoints: build => ({
    listProjects: build.infiniteQuery<
      Page<ProjectSummary>,
      ProjectListQuery,
      Cursor
    >({
      ...createPagedQuery((params: ProjectListQuery) => ({
        url: '/projects',
        params,
      })),
      providesTags: ['ProjectList', 'MemberContent'],
    }),
    listLikedProjects: build.infiniteQuery<Page<ProjectSummary>, void, Cursor>({
      ...createPagedQuery(() => ({ url: '/me/liked-projects' })),
      providesTags: ['MemberContent'],
    }),

    getProject: build.query<Project, string>({
      query: id => ({ url: `/projects/${encodeURIComponent(id)}` }),
      providesTags: (_project, _error, id) => [
        { type: 'CommentCount', id },
        'MemberContent',
      ],
    }),
    createProject: build.mutation<Project, CreateProjectRequest>({
      query: body => ({ url: '/projects', method: 'POST', body }),
      invalidatesTags: (_project, error) =>
        error ? [] : ['ProjectList', 'Profile', 'Stash', 'Suggestions'],
    }),
    updateProject: build.mutation<
      Project,
      UpdateProjectRequest & { id: string }
    >({
      query: ({ id, ...body }) => ({
        url: `/projects/${id}`,
        method: 'PATCH',
        body,
      }),
      // KALs, suggestions and saved patterns show the project too.
      invalidatesTags: (_project, error) => (error ? [] : ['MemberContent']),
    }),
    deleteProject: build.mutation<void, string>({
      query: id => ({ url: `/projects/${id}`, method: 'DELETE' }),
      invalidatesTags: (_result, error) => (error ? [] : ['MemberContent']),
    }),
  }),
});

export const {
  useListProjectsInfiniteQuery,
  useListLikedProjectsInfiniteQuery,
  useGetProjectQuery,
  useDeleteProjectMutation,
} = projectEndpoints;
