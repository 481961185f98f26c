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
import { assertAccess, type AccessLevel } from './viewer.ts';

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
      const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
      const accessToken =
        request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
      request.viewer = await this.authenticator.getViewer(accessToken);
      assertAccess(request.viewer, level);
    }
    return true;
  }
}
