import { shallowEqual } from 'react-redux';
import { applyChanges, createEntry } from '../services/cache/query';
import type { RecordKind, Records } from '../services/cache/recordKinds';
import { findRecord } from '../store/cache/cacheSelectors';
import { useAppSelector } from '../store/hooks';
import { selectPendingChanges } from '../store/outbox/outboxSelectors';

/** A record as any cached result holds it, for a screen whose own query has no result yet. Pass undefined to skip it. */
export function useRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string | undefined,
): Records[Kind] | undefined {
  return useAppSelector(state => {
    const entry = createEntry(
      { kind },
      id ? findRecord(state, kind, id) : undefined,
    );
    return (
      entry.result &&
      (applyChanges(entry, selectPendingChanges(state)).result as Records[Kind])
    );
  }, shallowEqual);
}
