import type { FastifyReply } from 'fastify';
import type { Logger } from 'pino';
import { Histogram } from 'prom-client';
import { CallerLeftError } from '../errors.ts';

export const requestDurations = new Histogram({
  name: 'woolgather_http_request_duration_seconds',
  help: 'The time from a request’s head to the end of its reply',
  labelNames: ['method', 'route', 'status'],
  registers: [],
});

/**
 * Logs and counts the request once it ends, also if its caller hangs up. Uses the route pattern, never the URL, which
 * can hold a media key, a sign-in code or a search.
 */
export function recordRequest(
  { request, raw: response }: FastifyReply,
  logger: Logger,
): void {
  const startTime = performance.now();
  response.once('close', () => {
    const durationMs = performance.now() - startTime;
    const labels = {
      method: request.method,
      route: request.routeOptions.url ?? 'unknown',
      status: response.writableFinished
        ? response.statusCode
        : new CallerLeftError().status,
    };
    requestDurations.observe(labels, durationMs / 1000);
    logger.info({ ...labels, durationMs: Math.round(durationMs) });
  });
}
