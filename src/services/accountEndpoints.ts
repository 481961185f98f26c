import type { Contact } from '@woolgather/domain/legal/records';
import type { DeleteAccountRequest } from '@woolgather/domain/users/requests';
import { baseApi } from './baseApi';
import type { Query } from './cache/query';

export const accountEndpoints = baseApi.injectEndpoints({
  endpoints: build => ({
    deleteAccount: build.mutation<null, DeleteAccountRequest>({
      query: body => ({ url: '/me', method: 'DELETE', body }),
    }),
  }),
});

export const { useDeleteAccountMutation } = accountEndpoints;

export function queryContact(): Query<Contact> {
  return { url: '/contact' };
}
