import type { Photo } from '@woolgather/domain/media/records';
import type { LocalFile } from '../device/files';
import {
  ApiError,
  CANCELLED_ERROR_CODE,
  convertToFailure,
  getRetryDelayMs,
  isRetryable,
} from '../services/errors';
import { sendFile, type UploadOptions } from '../services/media';
import type { AppThunk } from './createAppStore';
import {
  transferChanged,
  transferRemoved,
  transferStarted,
} from './transfersSlice';

const MAX_UPLOAD_ATTEMPTS = 3;

interface RunningTransfer {
  controller: AbortController;
  promise: Promise<unknown>;
}

/** Keyed by the store's `getState`, so that an account's next store starts with none. */
const transfersByStore = new WeakMap<object, Map<string, RunningTransfer>>();

function getRunningTransfers(getState: object): Map<string, RunningTransfer> {
  const transfers = transfersByStore.get(getState) ?? new Map();
  transfersByStore.set(getState, transfers);
  return transfers;
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function assertNotCancelled(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new ApiError({
      code: CANCELLED_ERROR_CODE,
      message: 'The transfer was cancelled',
    });
  }
}

/** Runs `work` and keeps its status in the store, whichever screens are open. Calls with a running `id` share its result. */
export function runTransfer<Result>(
  id: string,
  work: (signal: AbortSignal) => AppThunk<Promise<Result>>,
): AppThunk<Promise<Result>> {
  return (dispatch, getState) => {
    const transfers = getRunningTransfers(getState);
    const running = transfers.get(id);
    if (running) {
      return running.promise as Promise<Result>;
    }
    const controller = new AbortController();
    dispatch(transferStarted(id));
    const promise = dispatch(work(controller.signal))
      .finally(() => transfers.delete(id))
      .then(
        result => {
          dispatch(transferRemoved(id));
          return result;
        },
        error => {
          const failure = convertToFailure(error);
          dispatch(
            failure.code === CANCELLED_ERROR_CODE
              ? transferRemoved(id)
              : transferChanged({ id, status: 'failed', failure }),
          );
          throw error;
        },
      );
    transfers.set(id, { controller, promise });
    return promise;
  };
}

/** Aborts a running transfer, or forgets a failed one. */
export function cancelTransfer(id: string): AppThunk {
  return (dispatch, getState) => {
    const running = getRunningTransfers(getState).get(id);
    dispatch(
      running
        ? transferChanged({ id, status: 'cancelling' })
        : transferRemoved(id),
    );
    running?.controller.abort();
  };
}

/** Uploads `file` as the transfer `id`, and retries a failure that may pass. */
export function uploadFile<Result = Photo>(
  id: string,
  file: LocalFile,
  options?: UploadOptions,
): AppThunk<Promise<Result>> {
  return runTransfer(
    id,
    signal =>
      async (dispatch, _getState, { api, device }) => {
        const onUploadProgress = (fraction: number) =>
          dispatch(
            transferChanged({ id, percent: Math.floor(fraction * 100) }),
          );

        for (let attemptCount = 1; ; attemptCount++) {
          try {
            const result = await sendFile<Result>(api, file, {
              ...options,
              signal,
              onUploadProgress,
            });
            assertNotCancelled(signal);
            return result;
          } catch (error) {
            assertNotCancelled(signal);
            const canRetry =
              attemptCount < MAX_UPLOAD_ATTEMPTS &&
              isRetryable(error) &&
              // The request was cancelled because the account changed.
              convertToFailure(error).code !== CANCELLED_ERROR_CODE &&
              device.connectivity.isOnline();
            if (!canRetry) {
              throw error;
            }
          }
          onUploadProgress(0);
          await new Promise<void>(resolve =>
            setTimeout(resolve, getRetryDelayMs(attemptCount)),
          );
        }
      },
  );
}
