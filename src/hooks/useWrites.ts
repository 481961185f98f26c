import { shallowEqual } from 'react-redux';
import type { Write, WriteKind } from '../services/writes';
import { useAppSelector } from '../store/hooks';
import { selectWrites } from '../store/outbox/outboxSelectors';

/** The outbox's writes of `kind` in the order made: all of them, or those of one queue. */
export function useWrites<Kind extends WriteKind>(
  kind: Kind,
  queueId?: string,
): Write<Kind>[] {
  return useAppSelector(
    state => selectWrites(state, kind, queueId),
    shallowEqual,
  );
}
