import type { ArgumentMetadata, PipeTransform } from '@nestjs/common';
import type { Schema } from '@woolgather/domain/validation/schema';
import { validateInput } from '@woolgather/domain/validation/validate';
import secureJson from 'secure-json-parse';
import { InvalidInputError } from '../errors.ts';

/** Accepts an empty body: many clients send the JSON content type on every request. */
export function parseJsonBody(json: string): unknown {
  try {
    return json === '' ? undefined : secureJson.parse(json);
  } catch {
    throw new InvalidInputError({ body: 'The request couldn’t be read' });
  }
}

/** Returns the converted `input`, or throws `InvalidInputError` with a message for each field. */
export function parseInput<Output>(
  schema: Schema<Output>,
  input: unknown,
): Output {
  const result = validateInput(schema, input);
  if (result.fields) {
    throw new InvalidInputError(result.fields);
  }
  return result.value;
}

/** Applies the schema given as `@Body({ schema })` or `@Query({ schema })`. */
export class ValidationPipe implements PipeTransform {
  transform(input: unknown, { schema }: ArgumentMetadata): unknown {
    return schema ? parseInput(schema as Schema<unknown>, input ?? {}) : input;
  }
}
