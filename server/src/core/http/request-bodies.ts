import { text } from 'node:stream/consumers';
import { applyDecorators, SetMetadata } from '@nestjs/common';
import { ApiBody } from '@nestjs/swagger';
import { convertToMegabytes } from '@woolgather/domain/limits';
import type { Schema } from '@woolgather/domain/validation/schema';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { CallerLeftError, TooLargeError } from '../errors.ts';
import { parseJsonBody } from './validation.pipe.ts';

export const STREAMS_BODY_KEY = 'streamsBody';

/** Marks a route that reads its body itself, as it arrives. */
export function StreamsBody(): MethodDecorator {
  return SetMetadata(STREAMS_BODY_KEY, true);
}

/** For JSON too large to parse on the event loop. The route takes it from `readBodyChunks` and applies `schema`. */
export function AcceptsLargeJson(schema: Schema<unknown>): MethodDecorator {
  return applyDecorators(
    StreamsBody(),
    ApiBody({
      schema: schema['~standard'].jsonSchema.input({ target: 'draft-2020-12' }),
    }),
  );
}

/** Fastify's own parsers run before Nest's guards, so they would buffer the body of a caller who is then refused. */
export function deferBodyParsing(fastify: FastifyInstance): void {
  fastify.removeContentTypeParser('text/plain');
  fastify.addContentTypeParser('application/json', (_request, _payload, done) =>
    done(null),
  );
}

/** Passes `chunks` on, and throws `TooLargeError` as soon as they exceed `maxBytes`. */
export async function* limitByteCount(
  chunks: AsyncIterable<Buffer>,
  maxBytes: number,
  tooLargeMessage: string,
): AsyncGenerator<Buffer> {
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) {
      throw new TooLargeError(tooLargeMessage);
    }
    yield chunk;
  }
}

async function* readRawChunks({ raw }: FastifyRequest): AsyncGenerator<Buffer> {
  try {
    yield* raw.iterator({ destroyOnReturn: false });
  } catch {
    throw new CallerLeftError();
  } finally {
    // Discards the rest of the body: many clients read the response only after they finish sending.
    raw.resume();
  }
}

export function readBodyChunks(
  request: FastifyRequest,
  maxBytes: number,
): AsyncGenerator<Buffer> {
  return limitByteCount(
    readRawChunks(request),
    maxBytes,
    `Send at most ${convertToMegabytes(maxBytes)} MB at a time`,
  );
}

export function hasJsonBody({ method, mediaType }: FastifyRequest): boolean {
  return method !== 'GET' && mediaType === 'application/json';
}

export async function readJsonBody(
  request: FastifyRequest,
  maxBytes: number,
): Promise<unknown> {
  return parseJsonBody(await text(readBodyChunks(request, maxBytes)));
}
