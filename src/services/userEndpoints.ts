import type {
  CurrentUser,
  UserProfile,
} from '@woolgather/domain/users/records';
import type { UpdateProfileRequest } from '@woolgather/domain/users/requests';
import { baseApi } from './baseApi';
import { expireQueries, mergeRecords } from './cache/changes';
import type { CacheChange, Query } from './cache/query';

/** Screens read the viewer through `useViewer`, which this query keeps current. */
export function queryViewer(): Query<CurrentUser> {
  return { url: '/me', kind: 'user' };
}

export function queryProfile(username: string): Query<UserProfile> {
  return {
    url: `/users/${encodeURIComponent(username)}`,
    kind: 'user',
    isSaved: true,
  };
}

export function listViewerChanges(viewer: CurrentUser): CacheChange[] {
  return [mergeRecords('user', viewer)];
}

export const userEndpoints = baseApi.injectEndpoints({
  endpoints: build => ({
    updateProfile: build.mutation<CurrentUser, UpdateProfileRequest>({
      query: body => ({
        url: '/me',
        method: 'PATCH',
        body,
        listChanges: listViewerChanges,
        failureChanges: [expireQueries('user')],
      }),
    }),
  }),
});

export const { useUpdateProfileMutation } = userEndpoints;
