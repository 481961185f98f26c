import type { FastifyReply } from 'fastify';
import { CallerLeftError } from '../errors.ts';

/** Aborts when the connection closes before the reply is complete. */
export function createCallerSignal({ raw }: FastifyReply): AbortSignal {
  if (raw.closed) {
    return AbortSignal.abort(new CallerLeftError());
  }
  const controller = new AbortController();
  raw.once('close', () => {
    if (!raw.writableFinished) {
      controller.abort(new CallerLeftError());
    }
  });
  return controller.signal;
}
