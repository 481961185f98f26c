import {
  Catch,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { TooLargeError, TooManyRequestsError } from '../errors.ts';
import { resolveApiError } from './error-conversion.ts';

export function sendError(reply: FastifyReply, thrown: unknown): void {
  const error = resolveApiError(thrown, reply.request.routeOptions.bodyLimit);
  if (error instanceof TooManyRequestsError) {
    reply.header('retry-after', error.retryAfterSeconds);
  }
  // Fastify would close the connection, and a client that is still sending would see that instead of the message.
  if (error instanceof TooLargeError) {
    reply.removeHeader('connection');
  }
  reply.status(error.status).type('application/json').send(error.toBody());
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(thrown: unknown, host: ArgumentsHost): void {
    sendError(host.switchToHttp().getResponse(), thrown);
  }
}
