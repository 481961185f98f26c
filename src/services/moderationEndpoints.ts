import type { ReportDecision } from '@woolgather/domain/moderation/actions';
import type {
  ModerationLogEntry,
  ReportGroup,
} from '@woolgather/domain/moderation/records';
import type { Page } from '@woolgather/domain/pagination';
import { baseApi } from './baseApi';
import { createPagedQuery, type Cursor } from './pagination';

// An action can change what any list shows, so each one invalidates `MemberContent`.
const moderationEndpoints = baseApi.injectEndpoints({
  endpoints: build => ({
    listReportGroups: build.infiniteQuery<Page<ReportGroup>, void, Cursor>({
      ...createPagedQuery(() => ({ url: '/moderation/reports' })),
      providesTags: ['MemberContent', 'Reports'],
    }),
    listModerationLog: build.infiniteQuery<
      Page<ModerationLogEntry>,
      void,
      Cursor
    >({
      ...createPagedQuery(() => ({ url: '/moderation/actions' })),
      providesTags: ['MemberContent'],
    }),
    resolveReport: build.mutation<
      ModerationLogEntry,
      { reportId: string; action: ReportDecision }
    >({
      query: ({ reportId, action }) => ({
        url: `/moderation/reports/${reportId}`,
        method: 'POST',
        body: { action },
      }),
      invalidatesTags: ['MemberContent'],
    }),
    undoModerationAction: build.mutation<ModerationLogEntry, string>({
      query: actionId => ({
        url: `/moderation/actions/${actionId}/undo`,
        method: 'POST',
      }),
      invalidatesTags: ['MemberContent'],
    }),
    setProjectFeatured: build.mutation<
      ModerationLogEntry,
      { projectId: string; featured: boolean }
    >({
      query: ({ projectId, featured }) => ({
        url: `/projects/${projectId}/featured`,
        method: featured ? 'PUT' : 'DELETE',
      }),
      invalidatesTags: ['MemberContent'],
    }),
  }),
});

export const {
  useListReportGroupsInfiniteQuery,
  useListModerationLogInfiniteQuery,
  useResolveReportMutation,
  useUndoModerationActionMutation,
  useSetProjectFeaturedMutation,
} = moderationEndpoints;
