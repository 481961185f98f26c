import {
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ForbiddenError } from '../core/errors.ts';
import {
  ACCESS_LEVEL_KEY,
  type AuthenticatedRequest,
} from './access.decorators.ts';
import { Authenticator } from './authenticator.ts';
import { getHandshakeToken } from './handshake-token.ts';
import { assertAccess, type AccessLevel } from './viewer.ts';

function getAccessToken(context: ExecutionContext): string {
  if (context.getType() === 'ws') {
    return getHandshakeToken(context.switchToWs().getClient());
  }
  const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
  return request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
}

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly authenticator: Authenticator,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const level = this.reflector.get<AccessLevel | undefined>(
      ACCESS_LEVEL_KEY,
      context.getHandler(),
    );
    if (level === undefined) {
      throw new ForbiddenError();
    }
    if (level !== 'guest') {
      const viewer = await this.authenticator.getViewer(
        getAccessToken(context),
      );
      assertAccess(viewer, level);
      // The first argument is the request or the socket. `CurrentViewer` reads it from either.
      context.getArgByIndex(0).viewer = viewer;
    }
    return true;
  }
}
