import type { PatternStatus } from '@woolgather/domain/saved-patterns/records';
import { useCheckPatternsQuery } from '../services/savedPatternEndpoints';
import { useAppSelector } from '../store/hooks';
import {
  selectPatternReferences,
  type SavedPattern,
} from '../store/savedPatternsSlice';

interface PatternStatuses {
  /** Undefined until the server has answered once. */
  statuses: PatternStatus[] | undefined;
  /** Changes with each answer, even an identical one. */
  checkedAt: number | undefined;
  refetchStatuses: () => void;
}

/** Asks the server about the whole library on mount, on reconnecting, in the foreground and after a block. */
export function usePatternStatuses(): PatternStatuses {
  const references = useAppSelector(selectPatternReferences);
  const { data, fulfilledTimeStamp, refetch } = useCheckPatternsQuery(
    references,
    {
      skip: references.length === 0,
      refetchOnFocus: true,
      refetchOnMountOrArgChange: true,
    },
  );
  return {
    statuses: data,
    checkedAt: fulfilledTimeStamp,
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
