import type { ApiRequest } from '../api';
import { serializeParams } from '../queryParams';
import type { RecordKind } from './recordKinds';

/** What a change needs to know of the query whose result it edits. */
export interface QueryScope {
  /** The kind of the result, or of its `items`. Absent for a result that nothing changes, such as a catalog. */
  kind?: RecordKind;
  /** The record that the URL names. Removing it removes the result. */
  subjectId?: string;
  /** A new record with these field values joins the list. Without `match` none does. */
  match?: Record<string, unknown>;
}

export interface Query<Result = unknown>
  extends
    QueryScope,
    Pick<ApiRequest, 'url' | 'method' | 'params' | 'body' | 'timeoutMs'> {
  /** Keeps a copy on the phone, which shows until the server answers. */
  isSaved?: boolean;
  /** The list's order changes by itself, so a background refresh keeps the order once a second page has loaded. */
  isRanked?: boolean;
  /** A result older than this is fetched again when it comes into view. The default is 30 s. */
  maxAgeMs?: number;
  /** Fetches again at this interval while in view. */
  pollIntervalMs?: number;
  /** What the result implies beyond the records in it. */
  listChanges?(result: Result): CacheChange[];
}

export interface CacheEntry<Result = unknown> extends QueryScope {
  /** Undefined once the subject has been removed. */
  result: Result | undefined;
  /** When the first page was received. */
  fetchedAtMs: number;
  /** The result is fetched again as soon as it is in view. */
  isExpired?: boolean;
  /** The list holds more than its first page. */
  isPaged?: boolean;
}

/**
 * Something that the app learned, as a pure function that returns `entry` itself if it is unaffected. `isReplay` means
 * that the entry is the response to a request that was under way at the time, and so may already include the change.
 */
export type CacheChange = (entry: CacheEntry, isReplay: boolean) => CacheEntry;

export function applyChanges(
  entry: CacheEntry,
  changes: readonly CacheChange[],
  isReplay: boolean = false,
): CacheEntry {
  return changes.reduce((edited, change) => change(edited, isReplay), entry);
}

export function createEntry<Result>(
  { kind, subjectId, match }: QueryScope,
  result: Result | undefined,
): CacheEntry<Result> {
  return { kind, subjectId, match, result, fetchedAtMs: Date.now() };
}

export function getQueryKey({ url, params, body }: Query): string {
  const fields = serializeParams({ ...params, body: JSON.stringify(body) });
  const pairs = Object.keys(fields)
    .sort()
    .map(name => `${name}=${encodeURIComponent(JSON.stringify(fields[name]))}`);
  return [url, ...pairs].join('&');
}
