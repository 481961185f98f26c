import type { ErrorBody } from '@woolgather/domain/errors';
import { t } from '../i18n';

/** The code of a request that received no response. */
export const NETWORK_ERROR_CODE = 'network';
export const CANCELLED_ERROR_CODE = 'cancelled';
export const UNKNOWN_ERROR_CODE = 'unknown';

/** The serializable form of an `ApiError`, as RTK Query stores it. */
export interface ApiFailure extends ErrorBody {
  /** The HTTP status. Absent unless the API itself answered. */
  status?: number;
}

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
