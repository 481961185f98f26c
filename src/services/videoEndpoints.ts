import type { GiftItem, GiftSend } from '@woolgather/domain/gifts/records';
import type { Page } from '@woolgather/domain/pagination';
import type { Video } from '@woolgather/domain/videos/records';
import type { CreateVideoRequest } from '@woolgather/domain/videos/requests';
import { t } from '../i18n';
import { baseApi } from './baseApi';
import {
  addRecord,
  expireLists,
  expireQueries,
  removeRecord,
} from './cache/changes';
import type { Query } from './cache/query';
import type { WriteDefinition } from './writeDefinition';

/** Every published video, or with `ownerId` that user's. */
export function queryVideos(ownerId?: string): Query<Page<Video>> {
  return {
    url: '/videos',
    params: { ownerId },
    kind: 'video',
    subjectId: ownerId,
    match: ownerId ? { ownerId } : undefined,
  };
}

export function queryVideo(id: string): Query<Video> {
  return {
    url: `/videos/${encodeURIComponent(id)}`,
    kind: 'video',
    subjectId: id,
    maxAgeMs: 0,
  };
}

export function queryGiftItems(): Query<Page<GiftItem>> {
  return { url: '/gifts' };
}

export interface OutgoingGift {
  videoId: string;
  giftItemId: string;
  giftName: string;
  /** The recipient's. */
  username: string;
}

export function getGiftQueueId(videoId: string): string {
  return `gifts:${videoId}`;
}

/** The user waits for a gift. It is in the outbox so that one whose answer was lost is settled under its own id. */
export const giftWrite: WriteDefinition<OutgoingGift, GiftSend> = {
  getQueueId: ({ videoId }) => getGiftQueueId(videoId),
  send: ({ id, payload: { videoId, giftItemId } }, { api }) =>
    api.request({
      url: `/videos/${videoId}/gifts`,
      method: 'POST',
      body: { id, giftItemId },
    }),
  listChanges: (_gift, { videoId }) => [
    expireQueries('wallet'),
    expireQueries('video', videoId),
  ],
  getConfirmation: (_gift, { giftName, username }) =>
    t('{{giftName}} sent to {{username}}', { giftName, username }),
  listRefusalChanges: (_failure, { videoId }) => [
    expireQueries('wallet'),
    expireQueries('video', videoId),
  ],
};

export const videoEndpoints = baseApi.injectEndpoints({
  endpoints: build => ({
    createVideo: build.mutation<Video, CreateVideoRequest>({
      query: body => ({
        url: '/videos',
        method: 'POST',
        body,
        listChanges: (video: Video) => [addRecord('video', video)],
        failureChanges: [expireLists('video')],
      }),
    }),
    deleteVideo: build.mutation<null, string>({
      query: id => ({
        url: `/videos/${id}`,
        method: 'DELETE',
        listChanges: () => [removeRecord(id)],
        failureChanges: [expireQueries('video', id)],
      }),
    }),
  }),
});

export const { useCreateVideoMutation, useDeleteVideoMutation } =
  videoEndpoints;
