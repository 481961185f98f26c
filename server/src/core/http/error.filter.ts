import {
  Catch,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { RateLimitError } from '../errors.ts';
import { resolveApiError } from './error-conversion.ts';

@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(thrown: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const error = resolveApiError(thrown, reply.request.routeOptions.bodyLimit);
    if (error instanceof RateLimitError) {
      reply.header('retry-after', error.retryAfterSeconds);
    }
    reply.status(error.status).type('application/json').send(error.toBody());
  }
}
