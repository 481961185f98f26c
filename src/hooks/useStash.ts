import type { StashYarn } from '@woolgather/domain/stash/records';
import { queryStash } from '../services/stashEndpoints';
import { useQuery } from './useQuery';

export interface StashState {
  /** Newest first, used-up yarns included. Undefined until loaded. */
  yarns: StashYarn[] | undefined;
  error: unknown;
  refetch: () => PromiseLike<unknown>;
}

/** The viewer's whole stash, or the last saved copy while the server can't be reached. */
export function useStash(): StashState {
  const { data, error, refetch } = useQuery(queryStash());
  return { yarns: data?.items, error, refetch };
}
