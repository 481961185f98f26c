import { HttpException, Logger } from '@nestjs/common';
import {
  isForeignKeyViolation,
  isPrimaryKeyViolation,
  isTransientDatabaseError,
} from '../database/database-errors.ts';
import {
  ApiError,
  DatabaseUnavailableError,
  IdConflictError,
  InvalidInputError,
  NotFoundError,
  UnsupportedFileError,
} from '../errors.ts';

const logger = new Logger('Requests');

/** The status of an error raised by Nest or Fastify. */
function getFrameworkStatus(error: unknown): number {
  if (error instanceof HttpException) {
    return error.getStatus();
  }
  return (error as { statusCode?: number } | null)?.statusCode ?? 500;
}

function convertError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // The referenced record was deleted while the request ran.
  if (isForeignKeyViolation(error)) {
    return new NotFoundError();
  }
  // The client's id belongs to a record that has outlived its receipt.
  if (isPrimaryKeyViolation(error)) {
    return new IdConflictError();
  }
  if (isTransientDatabaseError(error)) {
    return new DatabaseUnavailableError(error);
  }
  const status = getFrameworkStatus(error);
  switch (status) {
    case 404:
      return new NotFoundError();
    case 415:
      return new UnsupportedFileError('This content type isn’t supported');
    default:
      return status < 500
        ? new InvalidInputError({ body: 'The request couldn’t be read' })
        : new ApiError(500, 'internal', 'Something went wrong. Try again', {
            cause: error,
          });
  }
}

/** Converts anything thrown by a route or a socket handler to its reply, and logs the server's own failures. */
export function resolveApiError(error: unknown): ApiError {
  const apiError = convertError(error);
  if (apiError.status >= 500 && apiError.cause) {
    logger.error(
      `Request failed with status ${apiError.status}`,
      apiError.cause,
    );
  }
  return apiError;
}
