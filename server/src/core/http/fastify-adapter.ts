import { FastifyAdapter } from '@nestjs/platform-fastify';
import { APP_VERSION_HEADER } from '@woolgather/domain/app-version';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Logger } from 'pino';
import { assertSupportedVersion } from '../app-version.ts';
import { NotFoundError } from '../errors.ts';
import type { Settings } from '../settings.ts';
import { sendError } from './error.filter.ts';
import { deferBodyParsing } from './request-bodies.ts';
import { recordRequest } from './request-log.ts';
import {
  closeIfClientStalls,
  STALL_TIMEOUT_MS,
} from './stalled-connections.ts';

// Bounds the time that a body may take to arrive. The app gives up on an upload after 15 minutes.
const REQUEST_TIMEOUT_MS = 20 * 60_000;

export function createFastifyAdapter(
  settings: Settings,
  logger: Logger,
): FastifyAdapter {
  const adapter = new FastifyAdapter({
    connectionTimeout: STALL_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
    multipart: true,
    // A path that cannot be decoded, or has an overlong segment, names no record.
    frameworkErrors: (_error: Error, _request: unknown, reply: FastifyReply) =>
      sendError(reply, new NotFoundError()),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
  });
  const fastify = adapter.getInstance<FastifyInstance>();
  fastify.addHook('onRequest', (_request, reply, done) => {
    recordRequest(reply, logger);
    closeIfClientStalls(reply);
    // A phone's HTTP cache would otherwise keep private responses on disk. Media routes override the header.
    reply.header('cache-control', 'no-store');
    done();
  });
  fastify.addHook('preParsing', (request, _reply, _payload, done) => {
    assertSupportedVersion(settings, request.headers[APP_VERSION_HEADER]);
    done();
  });
  deferBodyParsing(fastify);
  return adapter;
}
