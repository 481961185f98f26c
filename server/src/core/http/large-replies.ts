import { Readable } from 'node:stream';
import { constants } from 'node:zlib';
import compression from '@fastify/compress';
import { StreamableFile } from '@nestjs/common';
import type { Page } from '@woolgather/domain/pagination';
import type { FastifyInstance } from 'fastify';

// A page is left to the proxy, which compresses it at less cost. A stream is compressed whatever its size.
const MIN_COMPRESSED_BYTES = 256 * 1024;

export const JSON_TYPE = 'application/json; charset=utf-8';

export async function compressLargeReplies(
  fastify: FastifyInstance,
): Promise<void> {
  await fastify.register(compression, {
    encodings: ['gzip'],
    threshold: MIN_COMPRESSED_BYTES,
    zlibOptions: { level: constants.Z_BEST_SPEED },
    globalDecompression: false,
  });
}

/** Loads the first page now, so that a failure still gets its status, and each later one when it is asked for. */
export async function iteratePages<Item>(
  loadPage: (cursor?: string) => Promise<Page<Item>>,
): Promise<AsyncGenerator<Item[]>> {
  let page = await loadPage();
  return (async function* generatePages() {
    yield page.items;
    while (page.nextCursor !== null) {
      page = await loadPage(page.nextCursor);
      yield page.items;
    }
  })();
}

/** Yields the JSON of `{items}`. */
export async function* generateItemsJson(
  pages: AsyncIterable<unknown[]>,
): AsyncGenerator<string> {
  yield '{"items":[';
  let separator = '';
  for await (const items of pages) {
    if (items.length > 0) {
      yield separator + JSON.stringify(items).slice(1, -1);
      separator = ',';
    }
  }
  yield ']}';
}

/** Pulls from `chunks` only as fast as the client reads, so an unread reply holds a chunk or two. */
export function createStreamedReply(
  chunks: AsyncIterable<string>,
  options: StreamableFile['options'],
): StreamableFile {
  return new StreamableFile(
    Readable.from(chunks, { objectMode: false }),
    options,
  );
}
