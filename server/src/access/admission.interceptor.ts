import type {
  CallHandler,
  ExecutionContext,
  NestInterceptor,
} from '@nestjs/common';
import type { Reflector } from '@nestjs/core';
import { MAX_JSON_BODY_BYTES } from '@woolgather/domain/limits';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { from, lastValueFrom, type Observable } from 'rxjs';
import { CallerLeftError } from '../core/errors.ts';
import {
  hasJsonBody,
  readJsonBody,
  STREAMS_BODY_KEY,
} from '../core/http/request-bodies.ts';
import { KeyedLimiter } from '../core/work/keyed-limiter.ts';
import { QUEUES_READS_KEY } from './access.decorators.ts';
import type { Viewer } from './viewer.ts';

const READS_PER_MEMBER = 4;
const WRITES_PER_MEMBER = 2;
const MAX_OPEN_REQUESTS_PER_MEMBER = 256;
const READS_PER_RECORD = 1;
const MAX_OPEN_READS_PER_RECORD = 5000;

// Guests are not queued, so each must be cheap.
const MAX_GUEST_BODY_BYTES = MAX_JSON_BODY_BYTES / 10;

/**
 * Runs after the guards. It admits a few of each member's requests at a time, and only then reads a JSON body, so one
 * member holds a bounded share of the connection pool and of memory.
 */
export class AdmissionInterceptor implements NestInterceptor {
  private readonly reads = new KeyedLimiter(
    READS_PER_MEMBER,
    MAX_OPEN_REQUESTS_PER_MEMBER,
  );
  private readonly writes = new KeyedLimiter(
    WRITES_PER_MEMBER,
    MAX_OPEN_REQUESTS_PER_MEMBER,
  );
  private readonly recordReads = new KeyedLimiter(
    READS_PER_RECORD,
    MAX_OPEN_READS_PER_RECORD,
  );

  constructor(private readonly reflector: Reflector) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    // An upload can take minutes. It goes to disk, and its processing is `CostlyWork`.
    if (this.reflector.get(STREAMS_BODY_KEY, context.getHandler())) {
      return next.handle();
    }
    // The first argument is the request or the socket.
    const { viewer, method } = context.getArgByIndex<{
      viewer?: Viewer;
      method?: string;
    }>(0);
    if (!viewer) {
      return from(this.runHandler(context, next, MAX_GUEST_BODY_BYTES));
    }
    const limiter = method === 'GET' ? this.reads : this.writes;
    return from(
      limiter.runTask(viewer.id, () =>
        this.runHandler(context, next, MAX_JSON_BODY_BYTES),
      ),
    );
  }

  private async runHandler(
    context: ExecutionContext,
    next: CallHandler,
    maxBodyBytes: number,
  ): Promise<unknown> {
    if (context.getType() === 'http') {
      const [request, reply] =
        context.getArgs<[FastifyRequest, FastifyReply]>();
      if (reply.raw.closed) {
        throw new CallerLeftError();
      }
      if (hasJsonBody(request)) {
        request.body = await readJsonBody(request, maxBodyBytes);
      }
      const [id] = Object.values(request.params as Record<string, string>);
      if (
        id &&
        request.method === 'GET' &&
        this.reflector.get(QUEUES_READS_KEY, context.getClass())
      ) {
        return this.recordReads.runTask(id, () => lastValueFrom(next.handle()));
      }
    }
    return lastValueFrom(next.handle());
  }
}
