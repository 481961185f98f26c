import type { Page } from '@woolgather/domain/pagination';
import type { CacheEntry } from './query';
import {
  getKindDefinition,
  type AnyRecord,
  type RecordKind,
} from './recordKinds';

/** Returns the record itself to keep it, another to replace it, or null to remove it. */
export type RecordEdit = (
  record: AnyRecord,
  kind: RecordKind,
) => AnyRecord | null;

/** `nextCursor` is absent from a list that is not paged. `previousCursor` is set if the list lacks its start. */
export type CachedList = Pick<Page<AnyRecord>, 'items'> &
  Partial<Page<AnyRecord>> & { previousCursor?: string | null };

export function isList(result: unknown): result is CachedList {
  return Array.isArray((result as CachedList | undefined)?.items);
}

function editArray(
  records: AnyRecord[],
  kind: RecordKind,
  edit: RecordEdit,
): AnyRecord[] {
  const edited = records.map(record => editRecord(record, kind, edit));
  return edited.every((record, index) => record === records[index])
    ? records
    : edited.filter(record => record !== null);
}

function editRecord(
  record: AnyRecord,
  kind: RecordKind,
  edit: RecordEdit,
): AnyRecord | null {
  const { nestedKinds } = getKindDefinition(kind);
  let edited = edit(record, kind);
  for (const field in nestedKinds) {
    const nested = edited?.[field] as AnyRecord | AnyRecord[] | undefined;
    const nestedKind = nestedKinds[field];
    if (nested && nestedKind) {
      const value = Array.isArray(nested)
        ? editArray(nested, nestedKind, edit)
        : editRecord(nested, nestedKind, edit);
      edited = value === nested ? edited : { ...edited, [field]: value };
    }
  }
  return edited;
}

/** Returns `entry`, a list, with `items` in the order of their kind. */
export function replaceItems(
  entry: CacheEntry,
  items: AnyRecord[],
): CacheEntry {
  const compare = entry.kind && getKindDefinition(entry.kind).compare;
  const list = entry.result as CachedList;
  return {
    ...entry,
    result: { ...list, items: compare ? [...items].sort(compare) : items },
  };
}

/** Passes every record of `entry` to `edit`, nested ones included. What is unchanged keeps its reference. */
export function editRecords(entry: CacheEntry, edit: RecordEdit): CacheEntry {
  const { kind, result } = entry;
  if (!kind || !result) {
    return entry;
  }
  if (isList(result)) {
    const items = editArray(result.items, kind, edit);
    return items === result.items ? entry : replaceItems(entry, items);
  }
  const edited = editRecord(result as AnyRecord, kind, edit);
  return edited === result ? entry : { ...entry, result: edited ?? undefined };
}

export function forEachRecord(
  entry: CacheEntry,
  visit: (record: AnyRecord, kind: RecordKind) => void,
): void {
  editRecords(entry, (record, kind) => {
    visit(record, kind);
    return record;
  });
}
