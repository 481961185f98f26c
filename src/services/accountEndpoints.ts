import type { Contact } from '@woolgather/domain/legal/records';
import type { DeleteAccountRequest } from '@woolgather/domain/users/requests';
import { accountDeleted } from '../store/sessionSlice';
import { baseApi } from './baseApi';
import { dispatchOnSuccess } from './dispatchOnSuccess';

const accountEndpoints = baseApi.injectEndpoints({
  endpoints: build => ({
    deleteAccount: build.mutation<null, DeleteAccountRequest>({
      query: body => ({ url: '/me', method: 'DELETE', body }),
      onQueryStarted: dispatchOnSuccess(() => accountDeleted()),
    }),
    getContact: build.query<Contact, void>({
      query: () => ({ url: '/contact' }),
    }),
  }),
});

export const { useDeleteAccountMutation, useGetContactQuery } =
  accountEndpoints;
