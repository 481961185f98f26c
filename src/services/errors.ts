import type { ErrorBody } from '@woolgather/domain/errors';
import { t } from '../i18n';

/** The code of a request that received no response. */
export const NETWORK_ERROR_CODE = 'network';
export const CANCELLED_ERROR_CODE = 'cancelled';
export const UNKNOWN_ERROR_CODE = 'unknown';

/** A refusal with one of these ends the session. */
export const REVOCATION_CODES = ['suspended', 'account_deleted'];

/** The serializable form of an `ApiError`, as RTK Query stores it. */
export interface ApiFailure extends ErrorBody {
  /** The HTTP status. Absent unless the API itself answered. */
  status?: number;
}

/** The error of a query whose record is deleted, or hidden from the viewer. */
export const NOT_FOUND_FAILURE: ApiFailure = {
  status: 404,
  code: 'not_found',
  message: t('This isn’t available'),
};

export class ApiError extends Error {
  readonly failure: ApiFailure;

  constructor(failure: ApiFailure) {
    super(failure.message);
    this.name = 'ApiError';
    this.failure = failure;
  }
}

function isApiFailure(error: unknown): error is ApiFailure {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    'message' in error &&
    // Native modules' errors also have a code, but their messages are not fit to show.
    !('name' in error)
  );
}

/** Accepts anything caught, or the `error` of a query, mutation or socket acknowledgement. */
export function convertToFailure(error: unknown): ApiFailure {
  if (error instanceof ApiError) {
    return error.failure;
  }
  return isApiFailure(error)
    ? error
    : { code: UNKNOWN_ERROR_CODE, message: String(error) };
}

export function getErrorCode(error: unknown): string {
  return convertToFailure(error).code;
}

export function getErrorStatus(error: unknown): number | undefined {
  return convertToFailure(error).status;
}

export function getFieldErrors(error: unknown): Record<string, string> {
  return convertToFailure(error).fields ?? {};
}

export function isConnectionError(error: unknown): boolean {
  return getErrorCode(error) === NETWORK_ERROR_CODE;
}

/** 426 is retried by the updated app. */
const RETRYABLE_STATUSES = [408, 426, 429, 500, 502, 503, 504];

/** Whether the same request may succeed later. */
export function isRetryable(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status === undefined || RETRYABLE_STATUSES.includes(status);
}

/** Whether the server may have applied the request although it failed. */
export function isOutcomeUnknown(error: unknown): boolean {
  const { code, status = 500 } = convertToFailure(error);
  return status >= 500 && code !== CANCELLED_ERROR_CODE;
}

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Doubles with each failure. The jitter keeps many phones from returning to a restarted server together. */
export function getRetryDelayMs(failureCount: number): number {
  const delayMs = MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1);
  return Math.min(delayMs, MAX_RETRY_DELAY_MS) * (1 + Math.random() / 2);
}

/** Returns a sentence fit to show. */
export function getErrorMessage(error: unknown): string {
  const { code, message, status } = convertToFailure(error);
  if (status === 429) {
    return t('Try again later');
  }
  switch (code) {
    case NETWORK_ERROR_CODE:
      return t('No connection');
    case CANCELLED_ERROR_CODE:
    case UNKNOWN_ERROR_CODE:
      return t('Something went wrong. Try again.');
    default:
      return message;
  }
}
