import {
  Catch,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { TooManyRequestsError } from '../errors.ts';
import { resolveApiError } from './error-conversion.ts';

export function sendError(reply: FastifyReply, thrown: unknown): void {
  const error = resolveApiError(thrown);
  if (error instanceof TooManyRequestsError) {
    reply.header('retry-after', error.retryAfterSeconds);
  }
  // Node would otherwise receive the rest of the body, only to discard it.
  const { headers, raw } = reply.request;
  if (error.status === 401 && !headers.authorization && !raw.complete) {
    reply.header('connection', 'close');
  }
  reply.status(error.status).type('application/json').send(error.toBody());
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(thrown: unknown, host: ArgumentsHost): void {
    sendError(host.switchToHttp().getResponse(), thrown);
  }
}
