import {
  applyDecorators,
  createParamDecorator,
  SetMetadata,
} from '@nestjs/common';
import { ApiBearerAuth, ApiExtension } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import type { AccessLevel, Viewer } from './viewer.ts';

export const ACCESS_LEVEL_KEY = 'accessLevel';

export interface AuthenticatedRequest extends FastifyRequest {
  viewer: Viewer;
}

/** Declares who may call a route or a socket event. One that declares nothing is refused. */
export function Access(level: AccessLevel): MethodDecorator {
  return applyDecorators(
    SetMetadata(ACCESS_LEVEL_KEY, level),
    ApiExtension('x-access', level),
    ...(level === 'guest' ? [] : [ApiBearerAuth()]),
  );
}

export const CurrentViewer = createParamDecorator(
  (_data, context): Viewer =>
    context.switchToHttp().getRequest<AuthenticatedRequest>().viewer,
);
