import { createAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { createEntry, type CacheChange } from './query';
import {
  getKindDefinition,
  getRecordId,
  type AnyRecord,
  type RecordKind,
  type Records,
} from './recordKinds';
import { editRecords, forEachRecord, isList, replaceItems } from './records';

/** Applies the changes to every cached result, saved copy and response under way. */
export const cacheChanged = createAction<CacheChange[]>('cache/changed');

/** A copy gains no field, so a summary stays a summary. */
function assignFields(
  copy: AnyRecord,
  fields: AnyRecord,
  skippedNames: string[] = [],
): AnyRecord {
  let updated = copy;
  for (const name in fields) {
    if (name in copy && !skippedNames.includes(name)) {
      const value = copyWithStructuralSharing(copy[name], fields[name]);
      updated = value === copy[name] ? updated : { ...updated, [name]: value };
    }
  }
  return updated;
}

/** Updates every copy of the records in `result`, nested ones included. */
export function mergeRecords<Kind extends RecordKind>(
  kind: Kind,
  result: Records[Kind] | { items: Records[Kind][] },
): CacheChange {
  const sourcesByKind = new Map<RecordKind, Map<string, AnyRecord>>();
  forEachRecord(createEntry({ kind }, result), (record, recordKind) => {
    const sourcesById = sourcesByKind.get(recordKind) ?? new Map();
    sourcesById.set(getRecordId(recordKind, record), record);
    sourcesByKind.set(recordKind, sourcesById);
  });

  return entry =>
    editRecords(entry, (copy, copyKind) => {
      const source = sourcesByKind
        .get(copyKind)
        ?.get(getRecordId(copyKind, copy));
      if (!source || source === copy) {
        return copy;
      }
      const { listUnsharedFields } = getKindDefinition(copyKind);
      return assignFields(copy, source, listUnsharedFields?.(copy, source));
    });
}

/** Adds a new record to each list whose `match` it meets. A list that has it already is left as it is. */
export function addRecord<Kind extends RecordKind>(
  kind: Kind,
  record: Records[Kind],
): CacheChange {
  const added = record as AnyRecord;
  const id = getRecordId(kind, record);
  return entry => {
    const { match, result } = entry;
    const isMissing =
      entry.kind === kind &&
      isList(result) &&
      !result.previousCursor &&
      match &&
      Object.keys(match).every(name => added[name] === match[name]) &&
      !result.items.some(item => getRecordId(kind, item) === id);
    return isMissing ? replaceItems(entry, [added, ...result.items]) : entry;
  };
}

type FieldUpdate<Value> = (record: Value) => Partial<Value>;

/** Sets the fields that `getFields` returns on every record of `kind`. Applying it twice must change nothing more. */
export function updateRecords<Kind extends RecordKind>(
  kind: Kind,
  getFields: FieldUpdate<Records[Kind]>,
): CacheChange {
  return entry =>
    editRecords(entry, (copy, copyKind) =>
      copyKind === kind
        ? assignFields(copy, getFields(copy as Records[Kind]))
        : copy,
    );
}

/** `updateRecords` for every copy of one record. */
export function updateRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string,
  getFields: FieldUpdate<Records[Kind]>,
): CacheChange {
  return updateRecords(kind, record =>
    getRecordId(kind, record) === id ? getFields(record) : {},
  );
}

/** `updateRecord` for a difference, such as a count plus one. A response that may already include it is fetched again. */
export function adjustRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string,
  getFields: FieldUpdate<Records[Kind]>,
): CacheChange {
  const change = updateRecord(kind, id, getFields);
  return (entry, isReplay) => {
    const adjusted = change(entry, isReplay);
    return isReplay && adjusted !== entry
      ? { ...entry, isExpired: true }
      : adjusted;
  };
}

/** Removes the record, whatever it owns, and each result whose subject it is. Ids are unique across kinds. */
export function removeRecord(id: string): CacheChange {
  return entry =>
    entry.subjectId === id && entry.result !== undefined
      ? { ...entry, result: undefined }
      : editRecords(entry, (record, kind) =>
          getRecordId(kind, record) === id ||
          getKindDefinition(kind).listOwnerIds?.(record).includes(id)
            ? null
            : record,
        );
}

/** Removes a user and their content. What held any is also fetched again, since its counts and its successor are unknown. */
export function removeUser(userId: string): CacheChange {
  const change = removeRecord(userId);
  return (entry, isReplay) => {
    const edited = change(entry, isReplay);
    return edited === entry ? entry : { ...edited, isExpired: true };
  };
}

/** For a change whose effect only the server knows. */
export const expireAllQueries: CacheChange = entry =>
  entry.isExpired ? entry : { ...entry, isExpired: true };

/** Expires the results of `kind`: all of them, or those whose subject is `subjectId`. */
export function expireQueries(
  kind: RecordKind,
  subjectId?: string,
): CacheChange {
  return (entry, isReplay) =>
    entry.kind === kind && (!subjectId || entry.subjectId === subjectId)
      ? expireAllQueries(entry, isReplay)
      : entry;
}

/** Expires the lists of `kind`, and not the queries for one record. */
export function expireLists(kind: RecordKind): CacheChange {
  return (entry, isReplay) =>
    entry.kind === kind && isList(entry.result)
      ? expireAllQueries(entry, isReplay)
      : entry;
}
