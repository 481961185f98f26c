import type { AppDependencies } from '../../services/dependencies';
import {
  convertToFailure,
  getRetryDelayMs,
  isRetryable,
  type ApiFailure,
} from '../../services/errors';
import { getWriteDefinition, type Write } from '../../services/writes';
import { findRecord } from '../cache/cacheSelectors';
import type { AppStore } from '../createAppStore';
import type { RootState } from '../rootReducer';
import { writeAttempted, writeFailed, writeRemoved } from './outboxSlice';
import { attemptEnded } from './outboxThunks';
import { confirmWrite, refuseWrite } from './settleWrite';

const MAX_CONCURRENT_WRITES = 6;

interface Backoff {
  failureCount: number;
  retryAtMs: number;
}

/** The next write of each queue. A failed one holds back no other. */
function listQueueHeads(writes: Write[]): Write[] {
  const headsByQueueId = new Map<string, Write>();
  for (const write of writes) {
    if (write.status === 'sending' && !headsByQueueId.has(write.queueId)) {
      headsByQueueId.set(write.queueId, write);
    }
  }
  return [...headsByQueueId.values()];
}

/** Counts from a stored time, so it holds across a restart. */
function getDeadlineMs({ kind, createdAt }: Write): number {
  const { timeoutMs = Infinity } = getWriteDefinition(kind);
  return Date.parse(createdAt) + timeoutMs;
}

/** A rate limit outlasts a write's timeout, so such a write fails at once, with that reason. */
function shouldRetry(write: Write, failure: ApiFailure): boolean {
  return (
    isRetryable(failure) &&
    (failure.status !== 429 || getDeadlineMs(write) === Infinity)
  );
}

/** The server stored this write, although its answer was lost. */
function isReceived(state: RootState, { id, kind }: Write): boolean {
  const { createdKind } = getWriteDefinition(kind);
  return Boolean(createdKind && findRecord(state, createdKind, id));
}

/** Sends the outbox's writes, in order within each queue, until the server answers each. Returns the function that stops it. */
export function startOutboxSender(
  store: AppStore,
  dependencies: AppDependencies,
): () => void {
  const busyQueueIds = new Set<string>();
  const backoffsByWriteId = new Map<string, Backoff>();
  let lastState: RootState | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function handleFailure(write: Write, failure: ApiFailure): void {
    if (!shouldRetry(write, failure)) {
      backoffsByWriteId.delete(write.id);
      return store.dispatch(refuseWrite(write, failure));
    }
    const failureCount =
      (backoffsByWriteId.get(write.id)?.failureCount ?? 0) + 1;
    const retryAtMs = Date.now() + getRetryDelayMs(failureCount);
    backoffsByWriteId.set(write.id, { failureCount, retryAtMs });
    store.dispatch(attemptEnded({ id: write.id, status: 'waiting', failure }));
  }

  async function attemptWrite(write: Write): Promise<void> {
    busyQueueIds.add(write.queueId);
    store.dispatch(writeAttempted(write.id));
    const [outcome] = await Promise.allSettled([
      getWriteDefinition(write.kind).send(write, dependencies),
    ]);
    // The session has ended, and the write waits for this account's next one.
    if (isStopped) {
      return;
    }
    if (outcome.status === 'fulfilled') {
      backoffsByWriteId.delete(write.id);
      store.dispatch(confirmWrite(write, outcome.value));
    } else {
      handleFailure(write, convertToFailure(outcome.reason));
    }
    busyQueueIds.delete(write.queueId);
    processQueues();
  }

  function getAttemptTimeMs({ id, queueId }: Write): number {
    const canAttempt =
      store.getState().connection.isOnline &&
      !busyQueueIds.has(queueId) &&
      busyQueueIds.size < MAX_CONCURRENT_WRITES;
    return canAttempt ? (backoffsByWriteId.get(id)?.retryAtMs ?? 0) : Infinity;
  }

  /** Handles one write. Its dispatch runs this function again for the others. */
  function processQueues(): void {
    clearTimeout(timer);
    const heads = listQueueHeads(store.getState().outbox.writes);
    const nowMs = Date.now();
    const overdue = heads.find(write => getDeadlineMs(write) <= nowMs);
    const ready = heads.find(write => getAttemptTimeMs(write) <= nowMs);
    const nextTimeMs = Math.min(
      ...heads.flatMap(write => [
        getDeadlineMs(write),
        getAttemptTimeMs(write),
      ]),
    );
    if (overdue) {
      backoffsByWriteId.delete(overdue.id);
      store.dispatch(writeFailed({ id: overdue.id }));
    } else if (ready) {
      attemptWrite(ready);
    } else if (nextTimeMs < Infinity) {
      timer = setTimeout(processQueues, nextTimeMs - nowMs);
    }
  }

  function handleStateChange(): void {
    const previous = lastState;
    const state = store.getState();
    lastState = state;
    if (state.connection !== previous?.connection) {
      backoffsByWriteId.clear();
    }
    if (state.api.queries !== previous?.api.queries) {
      state.outbox.writes
        .filter(write => isReceived(state, write))
        .forEach(write => store.dispatch(writeRemoved(write.id)));
    }
    if (
      state.outbox !== previous?.outbox ||
      state.connection !== previous.connection
    ) {
      processQueues();
    }
  }

  const unsubscribe = store.subscribe(handleStateChange);
  handleStateChange();

  return () => {
    isStopped = true;
    unsubscribe();
    clearTimeout(timer);
  };
}
