import type {
  CurrentUser,
  UserProfile,
} from '@woolgather/domain/users/records';
import type { UpdateProfileRequest } from '@woolgather/domain/users/requests';
import { viewerUpdated } from '../store/sessionSlice';
import { baseApi } from './baseApi';
import { dispatchOnSuccess } from './dispatchOnSuccess';

export const userEndpoints = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Always subscribed, so invalidating the tag `Viewer` updates `useViewer`. */
    getViewer: build.query<CurrentUser, void>({
      query: () => ({ url: '/me' }),
      providesTags: ['Viewer'],
      onQueryStarted: dispatchOnSuccess(viewerUpdated),
    }),
    getProfile: build.query<UserProfile, string>({
      query: username => ({ url: `/users/${encodeURIComponent(username)}` }),
      providesTags: ['Profile', 'MemberContent'],
    }),
    updateProfile: build.mutation<CurrentUser, UpdateProfileRequest>({
      query: body => ({ url: '/me', method: 'PATCH', body }),
      // The avatar shows beside everything that the viewer has posted.
      invalidatesTags: user => (user ? ['MemberContent'] : []),
      onQueryStarted: dispatchOnSuccess(viewerUpdated),
    }),
  }),
});

export const {
  useGetViewerQuery,
  useGetProfileQuery,
  useUpdateProfileMutation,
} = userEndpoints;
