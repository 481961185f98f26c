import { createSelector } from '@reduxjs/toolkit';
import {
  getWriteDefinition,
  type Write,
  type WriteKind,
} from '../../services/writes';
import type { RootState } from '../rootReducer';

/** How the unconfirmed writes show. Dropping a write is all that it takes to roll it back. */
export const selectPendingChanges = createSelector(
  [
    (state: RootState) => state.outbox.writes,
    (state: RootState) => state.session.viewer?.id ?? '',
  ],
  (writes, viewerId) =>
    writes
      .filter(write => write.status === 'sending')
      .flatMap(
        write =>
          getWriteDefinition(write.kind).listPendingChanges?.(
            write,
            viewerId,
          ) ?? [],
      ),
);

/** The writes of `kind` in the order made: all of them, or those of one queue. */
export function selectWrites<Kind extends WriteKind>(
  state: RootState,
  kind: Kind,
  queueId?: string,
): Write<Kind>[] {
  return state.outbox.writes.filter(
    write => write.kind === kind && (!queueId || write.queueId === queueId),
  ) as Write<Kind>[];
}
