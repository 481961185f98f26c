import type { ReportDecision } from '@woolgather/domain/moderation/actions';
import type {
  CreateFilterTermRequest,
  FilterTerm,
} from '@woolgather/domain/moderation/filter-terms';
import type {
  ModerationLogEntry,
  ReportGroup,
} from '@woolgather/domain/moderation/records';
import type { Page } from '@woolgather/domain/pagination';
import { baseApi } from './baseApi';
import { addRecord, expireAllQueries, removeRecord } from './cache/changes';
import type { Query } from './cache/query';

export function queryReportGroups(): Query<Page<ReportGroup>> {
  return {
    url: '/moderation/reports',
    kind: 'reportGroup',
    pollIntervalMs: 30_000,
  };
}

export function queryReportGroup(reportId: string): Query<ReportGroup> {
  return { url: `/moderation/reports/${reportId}`, kind: 'reportGroup' };
}

export function queryFilterTerms(): Query<Page<FilterTerm>> {
  return { url: '/moderation/terms', kind: 'filterTerm', match: {} };
}

export function queryModerationLog(): Query<Page<ModerationLogEntry>> {
  return { url: '/moderation/actions', kind: 'moderationAction' };
}

/** An action can change what any list shows, and a refusal means that another moderator has acted. */
const ACTION_CHANGES = {
  listChanges: () => [expireAllQueries],
  failureChanges: [expireAllQueries],
};

const moderationEndpoints = baseApi.injectEndpoints({
  endpoints: build => ({
    resolveReport: build.mutation<
      ModerationLogEntry,
      { reportId: string; action: ReportDecision }
    >({
      query: ({ reportId, action }) => ({
        url: `/moderation/reports/${reportId}`,
        method: 'POST',
        body: { action },
        ...ACTION_CHANGES,
      }),
    }),
    undoModerationAction: build.mutation<ModerationLogEntry, string>({
      query: actionId => ({
        url: `/moderation/actions/${actionId}/undo`,
        method: 'POST',
        ...ACTION_CHANGES,
      }),
    }),
    addFilterTerm: build.mutation<FilterTerm, CreateFilterTermRequest>({
      query: body => ({
        url: '/moderation/terms',
        method: 'POST',
        body,
        isIdempotent: true,
        listChanges: (term: FilterTerm) => [addRecord('filterTerm', term)],
      }),
    }),
    deleteFilterTerm: build.mutation<null, string>({
      query: id => ({
        url: `/moderation/terms/${id}`,
        method: 'DELETE',
        listChanges: () => [removeRecord(id)],
      }),
    }),
    setProjectFeatured: build.mutation<
      ModerationLogEntry,
      { projectId: string; featured: boolean }
    >({
      query: ({ projectId, featured }) => ({
        url: `/projects/${projectId}/featured`,
        method: featured ? 'PUT' : 'DELETE',
        ...ACTION_CHANGES,
      }),
    }),
  }),
});

export const {
  useResolveReportMutation,
  useUndoModerationActionMutation,
  useAddFilterTermMutation,
  useDeleteFilterTermMutation,
  useSetProjectFeaturedMutation,
} = moderationEndpoints;
