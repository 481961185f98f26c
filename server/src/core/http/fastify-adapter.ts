import { FastifyAdapter } from '@nestjs/platform-fastify';
import { APP_VERSION_HEADER } from '@woolgather/domain/app-version';
import { MAX_JSON_BODY_BYTES } from '@woolgather/domain/limits';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Logger } from 'pino';
import { assertSupportedVersion } from '../app-version.ts';
import { NotFoundError } from '../errors.ts';
import type { Settings } from '../settings.ts';
import { sendError } from './error.filter.ts';

// Bounds the time that a body may take to arrive. The app gives up on an upload after 15 minutes.
const REQUEST_TIMEOUT_MS = 20 * 60_000;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Set through `@RouteConfig` to override `MAX_JSON_BODY_BYTES`. */
    bodyLimit?: number;
  }
}

/** Unlike Fastify's parser, accepts an empty body: many clients send the JSON content type on every request. */
function addJsonParser(fastify: FastifyInstance): void {
  const parseJson = fastify.getDefaultJsonParser('error', 'error');
  fastify.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}

/** Logs the route pattern, never the URL, which can hold a media key, a sign-in code or a search. */
function addRequestLog(fastify: FastifyInstance, logger: Logger): void {
  fastify.addHook('onResponse', (request, reply, done) => {
    logger.info({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    });
    done();
  });
}

export function createFastifyAdapter(
  settings: Settings,
  logger: Logger,
): FastifyAdapter {
  const adapter = new FastifyAdapter({
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    multipart: true,
    // A path that cannot be decoded, or has an overlong segment, names no record.
    frameworkErrors: (_error: Error, _request: unknown, reply: FastifyReply) =>
      sendError(reply, new NotFoundError()),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
  });
  const fastify = adapter.getInstance<FastifyInstance>();
  fastify.addHook('onRoute', route => {
    route.bodyLimit = route.config?.bodyLimit;
  });
  // A phone's HTTP cache would otherwise keep private responses on disk. Media routes override the header.
  fastify.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  fastify.addHook('preParsing', (request, _reply, _payload, done) => {
    assertSupportedVersion(settings, request.headers[APP_VERSION_HEADER]);
    done();
  });
  addJsonParser(fastify);
  if (logger.isLevelEnabled('info')) {
    addRequestLog(fastify, logger);
  }
  return adapter;
}
