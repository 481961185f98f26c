import { applyDecorators } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { InvalidInputError, TooLargeError } from '../errors.ts';

// Callers count the file's bytes themselves, so that they can refuse it before the upload ends.
const PARSER_LIMITS = {
  fileSize: Infinity,
  files: 1,
  fields: 10,
  fieldSize: 1024,
};

/** Documents a route whose body is the multipart field `file`. */
export function AcceptsFile(): MethodDecorator {
  return applyDecorators(
    ApiConsumes('multipart/form-data'),
    ApiBody({
      schema: {
        type: 'object',
        required: ['file'],
        properties: { file: { type: 'string', format: 'binary' } },
      },
    }),
  );
}

/** Yields the uploaded file as it arrives. Throws `InvalidInputError` if the file is absent or the body is malformed. */
export async function* readFileChunks(
  request: FastifyRequest,
  onFileName?: (fileName: string) => void,
): AsyncGenerator<Buffer> {
  let part: MultipartFile | undefined;
  try {
    part = await request.file({ limits: PARSER_LIMITS });
    onFileName?.(part?.filename ?? '');
    yield* part?.file ?? [];
  } catch {
    throw new InvalidInputError({
      file: 'The file couldn’t be read. Send it again',
    });
  } finally {
    // Discards the rest of the body: many clients read the response only after they finish sending.
    request.raw.unpipe().resume();
  }
  if (!part) {
    throw new InvalidInputError({ file: 'Choose a file' });
  }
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
