import type { PatternStatus } from '@woolgather/domain/saved-patterns/records';
import { queryPatternStatuses } from '../services/savedPatternEndpoints';
import { useAppSelector } from '../store/hooks';
import {
  selectPatternReferences,
  type SavedPattern,
} from '../store/savedPatternsSlice';
import { useQuery } from './useQuery';

interface PatternStatuses {
  /** Undefined until the server has answered once. */
  statuses: PatternStatus[] | undefined;
  isChecking: boolean;
  refetchStatuses: () => void;
}

/** Asks the server about the whole library on mount, on reconnecting, in the foreground and after a block. */
export function usePatternStatuses(): PatternStatuses {
  const references = useAppSelector(selectPatternReferences);
  const { data, isFetching, refetch } = useQuery(
    references.length > 0 ? queryPatternStatuses(references) : undefined,
  );
  return {
    statuses: data?.items,
    isChecking: isFetching,
    refetchStatuses: refetch,
  };
}

export function findStatus(
  statuses: PatternStatus[] | undefined,
  { projectId }: SavedPattern,
): PatternStatus | undefined {
  return statuses?.find(status => status.projectId === projectId);
}

export function hasUpdate(
  { copy }: SavedPattern,
  status?: PatternStatus,
): boolean {
  return Boolean(copy && status?.revision && status.revision !== copy.revision);
}
