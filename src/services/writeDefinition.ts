import type { CacheChange } from './cache/query';
import type { RecordKind } from './cache/recordKinds';
import type { AppDependencies } from './dependencies';
import type { ApiFailure } from './errors';

/** A write in the outbox. It is stored on the phone, so `payload` is plain JSON. */
export interface PendingWrite<Payload> {
  /** The same in every attempt, so that the server applies the write once. */
  id: string;
  payload: Payload;
  /** A `failed` write waits for the user to retry or delete it. */
  status: 'sending' | 'failed';
  /** When the user made it, or last retried it. */
  createdAt: string;
  /** The server's reason for refusing it. Absent after a timeout. */
  failure?: ApiFailure;
}

export interface WriteDefinition<Payload, Result = unknown> {
  /** The writes of one queue are sent one at a time, in the order made. */
  getQueueId(payload: Payload): string;
  /** Must be safe to repeat. */
  send(
    write: PendingWrite<Payload>,
    dependencies: AppDependencies,
  ): Promise<Result>;
  /** How the write shows until it is confirmed. These are laid over the cache, and never stored in it. */
  listPendingChanges?(
    write: PendingWrite<Payload>,
    viewerId: string,
  ): CacheChange[];
  /** What the reply says about cached records. */
  listChanges?(result: Result, payload: Payload): CacheChange[];
  listRefusalChanges?(failure: ApiFailure, payload: Payload): CacheChange[];
  /** Combines a new write with the last of its queue, if that is of the same kind and was never attempted. Undefined keeps both. */
  mergePayloads?(earlier: Payload, later: Payload): Payload | undefined;
  /** The write creates a record of this kind with its own id, so receiving that record confirms it. */
  createdKind?: RecordKind;
  /** The write fails if it is unconfirmed for this long. Without it, it is retried until the server answers. */
  timeoutMs?: number;
  /** Returns what the user typed. Such a write stays in the outbox after a refusal, and any other is dropped. */
  describe?(payload: Payload): { title: string; text: string };
  /** Returns the toast for a write whose success would otherwise go unseen. */
  getConfirmation?(result: Result, payload: Payload): string | undefined;
  /** The user is not told of a refusal by a toast. */
  isSilent?: boolean;
}
