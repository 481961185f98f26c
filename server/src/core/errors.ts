import type { ErrorBody } from '@woolgather/domain/errors';

/** A refusal whose `message` is shown to the member. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message };
  }
}

export class InvalidInputError extends ApiError {
  constructor(
    readonly fields: Record<string, string>,
    code: string = 'invalid',
  ) {
    super(400, code, Object.values(fields)[0]);
  }

  override toBody(): ErrorBody {
    return { ...super.toBody(), fields: this.fields };
  }
}

export class UnauthorizedError extends ApiError {
  constructor(message = 'Sign in to continue') {
    super(401, 'unauthorized', message);
  }
}

/** The app erases the account's local data on this code, so an expired or revoked sign-in must never get it. */
export class AccountDeletedError extends ApiError {
  constructor() {
    super(401, 'account_deleted', 'This account has been deleted');
  }
}

export class ForbiddenError extends ApiError {
  constructor(message = 'You can’t do that') {
    super(403, 'forbidden', message);
  }
}

export class UnverifiedError extends ApiError {
  constructor(message = 'Verify your account first') {
    super(403, 'unverified', message);
  }
}

export class PremiumRequiredError extends ApiError {
  constructor(message = 'This needs Woolgather Premium') {
    super(403, 'premium_required', message);
  }
}

export class SuspendedError extends ApiError {
  constructor() {
    super(403, 'suspended', 'This account is suspended');
  }
}

/** Also answers for a record that exists but that the viewer may not see. */
export class NotFoundError extends ApiError {
  constructor(message = 'This isn’t available') {
    super(404, 'not_found', message);
  }
}

/** A valid request that breaks a product rule. */
export class ConflictError extends ApiError {
  constructor(code: string, message: string) {
    super(409, code, message);
  }
}

/** A create whose client-made `id` belongs to another user's record. */
export class IdConflictError extends ConflictError {
  constructor() {
    super('id_conflict', 'This couldn’t be saved. Start again');
  }
}

export class TooLargeError extends ApiError {
  constructor(message: string) {
    super(413, 'too_large', message);
  }
}

export class UnsupportedFileError extends ApiError {
  constructor(message: string) {
    super(415, 'unsupported_file', message);
  }
}

export class TooManyRequestsError extends ApiError {
  constructor(readonly retryAfterSeconds: number = 5) {
    super(429, 'rate_limited', 'Try again later');
  }
}

export class RateLimitError extends TooManyRequestsError {
  constructor(now: Date, retryAt: Date) {
    super(Math.ceil((retryAt.getTime() - now.getTime()) / 1000));
  }
}

/** Nobody receives it. 499 is the status that nginx logs for the same case. */
export class CallerLeftError extends ApiError {
  constructor() {
    super(499, 'unavailable', 'The connection closed');
  }
}

/** A dependency such as the database, storage or mail is down. `cause` is logged. */
export class UnavailableError extends ApiError {
  constructor(message: string, cause?: unknown) {
    super(503, 'unavailable', message, { cause });
  }
}

export class DatabaseUnavailableError extends UnavailableError {
  constructor(cause: unknown) {
    super('Woolgather is unavailable right now. Try again in a moment', cause);
  }
}
