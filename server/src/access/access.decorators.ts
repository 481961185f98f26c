import {
  applyDecorators,
  createParamDecorator,
  SetMetadata,
} from '@nestjs/common';
import { ApiBearerAuth, ApiExtension } from '@nestjs/swagger';
import type { RouteLimitName } from '@woolgather/domain/route-limits';
import type { FastifyRequest } from 'fastify';
import { createCallerSignal } from '../core/http/caller-signal.ts';
import type { AccessLevel, Caller, Viewer } from './viewer.ts';

export const ACCESS_LEVEL_KEY = 'accessLevel';
export const RATE_LIMIT_KEY = 'rateLimit';

export type DeclaredLimit = RouteLimitName | 'signIns';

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

/**
 * Declares how often one caller may use a route or a socket event. Every write declares one.
 * `signIns` is the operator's cap on a client address, which all the routes that name it share.
 */
export function RateLimited(name: DeclaredLimit): MethodDecorator {
  return applyDecorators(
    SetMetadata(RATE_LIMIT_KEY, name),
    ApiExtension('x-rate-limit', name),
  );
}

export const CurrentViewer = createParamDecorator(
  (_data, context): Viewer =>
    context.switchToHttp().getRequest<AuthenticatedRequest>().viewer,
);

/** For a route that starts `CostlyWork`. */
export const CurrentCaller = createParamDecorator((_data, context): Caller => {
  const http = context.switchToHttp();
  return {
    ...http.getRequest<AuthenticatedRequest>().viewer,
    signal: createCallerSignal(http.getResponse()),
  };
});

export const QUEUES_READS_KEY = 'queuesReads';

/** For a controller whose records a crowd opens at once: reads with the same first path parameter take turns. */
export function QueuesReadsById(): ClassDecorator {
  return SetMetadata(QUEUES_READS_KEY, true);
}
