import type { GiftItem, GiftSend } from '@woolgather/domain/gifts/records';
import type { SendGiftRequest } from '@woolgather/domain/gifts/requests';
import type { Page } from '@woolgather/domain/pagination';
import type { Video } from '@woolgather/domain/videos/records';
import type {
  CreateVideoRequest,
  VideoQuery,
} from '@woolgather/domain/videos/requests';
import { baseApi } from './baseApi';
import { createPagedQuery, type Cursor } from './pagination';

type VideoListQuery = Pick<VideoQuery, 'ownerId'>;

export const videoEndpoints = baseApi.injectEndpoints({
  endpoints: build => ({
    listVideos: build.infiniteQuery<Page<Video>, VideoListQuery, Cursor>({
      ...createPagedQuery((params: VideoListQuery) => ({
        url: '/videos',
        params,
      })),
      providesTags: (_pages, _error, { ownerId }) => [
        'VideoList',
        'MemberContent',
        ownerId ? 'Profile' : null,
      ],
    }),
    getVideo: build.query<Video, string>({
      query: id => ({ url: `/videos/${encodeURIComponent(id)}` }),
      providesTags: (_video, _error, id) => [
        { type: 'Video', id },
        { type: 'CommentCount', id },
        'MemberContent',
      ],
    }),
    createVideo: build.mutation<Video, CreateVideoRequest>({
      query: body => ({ url: '/videos', method: 'POST', body }),
      invalidatesTags: (_video, error) => (error ? [] : ['VideoList']),
    }),
    deleteVideo: build.mutation<void, string>({
      query: id => ({ url: `/videos/${id}`, method: 'DELETE' }),
      invalidatesTags: (_result, error, id) =>
        error ? [] : ['VideoList', { type: 'Video', id }],
    }),
    listGiftItems: build.query<Page<GiftItem>, void>({
      query: () => ({ url: '/gifts' }),
    }),
    sendGift: build.mutation<GiftSend, SendGiftRequest & { videoId: string }>({
      query: ({ videoId, ...body }) => ({
        url: `/videos/${videoId}/gifts`,
        method: 'POST',
        body,
      }),
      invalidatesTags: (_gift, _error, { videoId }) => [
        'Wallet',
        { type: 'Video', id: videoId },
      ],
    }),
  }),
});

export const {
  useListVideosInfiniteQuery,
  useGetVideoQuery,
  useCreateVideoMutation,
  useDeleteVideoMutation,
  useListGiftItemsQuery,
  useSendGiftMutation,
} = videoEndpoints;
