import type { StashYarn } from '@woolgather/domain/stash/records';
import { useGetStashQuery } from '../services/stashEndpoints';
import { useOfflineCopy } from './useOfflineCopy';
import { useRetryOnConnect } from './useRetryOnConnect';

export interface StashState {
  /** Newest first, used-up yarns included. Undefined until loaded. */
  yarns: StashYarn[] | undefined;
  error: unknown;
  refetch: () => PromiseLike<unknown>;
}

const OFFLINE_COPY = { name: 'stash', version: 1, hasMemberContent: false };

/** The viewer's whole stash, or the last saved copy while the server can't be reached. */
export function useStash(): StashState {
  const { data, error, refetch } = useGetStashQuery(undefined, {
    // Many screens read the stash, and this device's own edits keep the cache current.
    refetchOnMountOrArgChange: false,
  });
  useRetryOnConnect(error, refetch);
  return { yarns: useOfflineCopy(OFFLINE_COPY, data), error, refetch };
}
