import {
  ForbiddenError,
  PremiumRequiredError,
  UnverifiedError,
} from '../core/errors.ts';

/** The signed-in caller, as the database describes them at the start of this request. */
export interface Viewer {
  id: string;
  sessionId: string;
  verified: boolean;
  premium: boolean;
  moderator: boolean;
}

export interface Caller extends Viewer {
  /** Aborts when the caller hangs up. */
  signal: AbortSignal;
}

export type AccessLevel =
  'guest' | 'member' | 'verified' | 'premium' | 'moderator';

export function assertAccess(viewer: Viewer, level: AccessLevel): void {
  if (level === 'verified' && !viewer.verified) {
    throw new UnverifiedError();
  }
  if (level === 'premium' && !viewer.premium) {
    throw new PremiumRequiredError();
  }
  if (level === 'moderator' && !viewer.moderator) {
    throw new ForbiddenError('Only moderators can do that');
  }
}
