import { applyDecorators } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { InvalidInputError } from '../errors.ts';
import { StreamsBody } from './request-bodies.ts';

// Callers count the file's bytes themselves, so that they can refuse it before the upload ends.
const PARSER_LIMITS = {
  fileSize: Infinity,
  files: 1,
  fields: 10,
  fieldSize: 1024,
};

/** Declares a route whose body is the multipart field `file`. */
export function AcceptsFile(): MethodDecorator {
  return applyDecorators(
    StreamsBody(),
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
