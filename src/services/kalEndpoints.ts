import { applyKalUpdate } from '@woolgather/domain/kals/events';
import type {
  KalDetail,
  KalDraw,
  KalFinisher,
  KalMember,
  KalStep,
  KalSummary,
  TimeZoneOption,
} from '@woolgather/domain/kals/records';
import type {
  AnnouncementRequest,
  CreateDrawRequest,
  CreateKalRequest,
  CreateStepRequest,
  CreateStepRunRequest,
  FinishedProjectRequest,
  ListKalsQuery,
  ListMembersQuery,
  TransferKalRequest,
  UpdateKalRequest,
  UpdateMembershipRequest,
  UpdateStepRequest,
} from '@woolgather/domain/kals/requests';
import type { Page } from '@woolgather/domain/pagination';
import type { ApiRequest } from './api';
import { baseApi, type MutationRequest } from './baseApi';
import {
  expireLists,
  mergeRecords,
  removeRecord,
  updateRecord,
} from './cache/changes';
import type { CacheChange, Query } from './cache/query';
import { listKalExpirations, updateMembership } from './kalChanges';
import type { WriteDefinition } from './writeDefinition';

type KalListQuery = Partial<Omit<ListKalsQuery, 'cursor'>>;
export type WithKalId<Fields = object> = Fields & { kalId: string };

export function getKalUrl(kalId: string, path: string = ''): string {
  return `/kals/${encodeURIComponent(kalId)}${path}`;
}

export function queryKals(params: KalListQuery): Query<Page<KalSummary>> {
  const isOwn = params.scope === 'mine' || params.scope === 'archived';
  return {
    url: '/kals',
    params,
    kind: 'kal',
    isSaved: isOwn,
    isRanked: !isOwn,
  };
}

export function queryKal(kalId: string): Query<KalDetail> {
  return {
    url: getKalUrl(kalId),
    kind: 'kal',
    subjectId: kalId,
    isSaved: true,
  };
}

export function queryKalMembers(
  kalId: string,
  params: Partial<Omit<ListMembersQuery, 'cursor'>> = {},
): Query<Page<KalMember>> {
  return {
    url: getKalUrl(kalId, '/members'),
    params,
    kind: 'kalMember',
    subjectId: kalId,
    isSaved: !params.q,
  };
}

export function queryKalFinishers(kalId: string): Query<Page<KalFinisher>> {
  return {
    url: getKalUrl(kalId, '/finishers'),
    kind: 'kalFinisher',
    subjectId: kalId,
    match: {},
    isSaved: true,
  };
}

export function queryTimeZones(): Query<Page<TimeZoneOption>> {
  return { url: '/time-zones' };
}

/** Shared with milestones, since only a member who has finished can add a project. */
export function getProgressQueueId(kalId: string): string {
  return `progress:${kalId}`;
}

type FinishedProjectChange = WithKalId<FinishedProjectRequest>;

function setFinishedProject({
  kalId,
  projectId,
}: FinishedProjectChange): CacheChange {
  return updateMembership(kalId, () => ({ finishedProjectId: projectId }));
}

export const finishedProjectWrite: WriteDefinition<FinishedProjectChange> = {
  getQueueId: ({ kalId }) => getProgressQueueId(kalId),
  send: ({ payload: { kalId, projectId } }, { api }) =>
    api.request({
      url: getKalUrl(kalId, '/finished-project'),
      method: 'PUT',
      body: { projectId },
    }),
  listPendingChanges: ({ payload }) => [setFinishedProject(payload)],
  listChanges: (_result, payload) => [
    setFinishedProject(payload),
    ...listKalExpirations(payload.kalId),
  ],
};

/** Tells the server that the member has read a step, so that they hear of a correction. */
export const stepOpenedWrite: WriteDefinition<WithKalId<{ stepId: string }>> = {
  getQueueId: ({ stepId }) => `stepOpened:${stepId}`,
  send: ({ payload: { kalId, stepId } }, { api }) =>
    api.request({
      url: getKalUrl(kalId, `/steps/${stepId}/opened`),
      method: 'PUT',
    }),
  mergePayloads: earlier => earlier,
  isSilent: true,
};

/** A refusal expires the KAL too, since it often means that the KAL has changed. */
function defineKalMutation<Argument extends WithKalId, Result>(
  method: ApiRequest['method'],
  getPath: (argument: Argument) => string,
  getChange?: (result: Result, argument: Argument) => CacheChange,
): { query: (argument: Argument) => MutationRequest } {
  return {
    query(argument) {
      const { kalId, ...body } = argument;
      const expirations = listKalExpirations(kalId);
      return {
        url: getKalUrl(kalId, getPath(argument)),
        method,
        body: method === 'DELETE' ? undefined : body,
        isIdempotent: true,
        listChanges: (result: Result) =>
          getChange
            ? [getChange(result, argument), ...expirations]
            : expirations,
        failureChanges: expirations,
      };
    },
  };
}

function mergeKal(kal: KalDetail): CacheChange {
  return mergeRecords('kal', kal);
}

export const kalEndpoints = baseApi.injectEndpoints({
  endpoints: build => ({
    createKal: build.mutation<KalDetail, CreateKalRequest>({
      query: body => ({
        url: '/kals',
        method: 'POST',
        body,
        listChanges: () => [expireLists('kal')],
        failureChanges: [expireLists('kal')],
      }),
    }),
    updateKal: build.mutation<KalDetail, WithKalId<UpdateKalRequest>>(
      defineKalMutation('PATCH', () => '', mergeKal),
    ),
    deleteKal: build.mutation<null, WithKalId>(
      defineKalMutation(
        'DELETE',
        () => '',
        (_result, { kalId }) => removeRecord(kalId),
      ),
    ),
    closeKal: build.mutation<KalDetail, WithKalId>(
      defineKalMutation('POST', () => '/close', mergeKal),
    ),
    transferKal: build.mutation<KalDetail, WithKalId<TransferKalRequest>>(
      defineKalMutation('PUT', () => '/host', mergeKal),
    ),
    pinAnnouncement: build.mutation<null, WithKalId<AnnouncementRequest>>(
      defineKalMutation('PUT', () => '/announcement'),
    ),
    unpinAnnouncement: build.mutation<null, WithKalId>(
      defineKalMutation('DELETE', () => '/announcement'),
    ),
    joinKal: build.mutation<KalDetail, WithKalId>(
      defineKalMutation('POST', () => '/join', mergeKal),
    ),
    leaveKal: build.mutation<null, WithKalId>(
      defineKalMutation('POST', () => '/leave'),
    ),
    updateKalMembership: build.mutation<
      null,
      WithKalId<UpdateMembershipRequest>
    >(defineKalMutation('PATCH', () => '/membership')),
    removeKalMember: build.mutation<null, WithKalId<{ userId: string }>>(
      defineKalMutation('DELETE', ({ userId }) => `/members/${userId}`),
    ),
    createKalStep: build.mutation<KalStep, WithKalId<CreateStepRequest>>(
      defineKalMutation('POST', () => '/steps'),
    ),
    createKalStepRun: build.mutation<
      KalDetail,
      WithKalId<CreateStepRunRequest>
    >(defineKalMutation('POST', () => '/steps/batch', mergeKal)),
    drawPrize: build.mutation<KalDraw, WithKalId<CreateDrawRequest>>(
      defineKalMutation(
        'POST',
        () => '/draws',
        (draw: KalDraw, { kalId }) =>
          updateRecord('kal', kalId, kal =>
            applyKalUpdate(kal, { kalId, draw }),
          ),
      ),
    ),
    updateKalStep: build.mutation<
      KalStep,
      WithKalId<UpdateStepRequest & { id: string }>
    >(defineKalMutation('PATCH', ({ id }) => `/steps/${id}`)),
    deleteKalStep: build.mutation<null, WithKalId<{ id: string }>>(
      defineKalMutation('DELETE', ({ id }) => `/steps/${id}`),
    ),
  }),
});

export const {
  useCloseKalMutation,
  useCreateKalMutation,
  useCreateKalStepMutation,
  useCreateKalStepRunMutation,
  useDeleteKalMutation,
  useDeleteKalStepMutation,
  useDrawPrizeMutation,
  useJoinKalMutation,
  useLeaveKalMutation,
  usePinAnnouncementMutation,
  useRemoveKalMemberMutation,
  useTransferKalMutation,
  useUnpinAnnouncementMutation,
  useUpdateKalMembershipMutation,
  useUpdateKalMutation,
  useUpdateKalStepMutation,
} = kalEndpoints;
