import { readFile } from 'node:fs/promises';
import {
  importedYarnSchema,
  importStashSchema,
  type ImportedYarn,
} from '@woolgather/domain/stash/requests';
import { validateInput } from '@woolgather/domain/validation/validate';
import { InvalidInputError } from '../core/errors.ts';
import { parseInput, parseJsonBody } from '../core/http/validation.pipe.ts';

/** Small enough that storing one batch does not delay other requests. */
const BATCH_SIZE = 40;

function createYarnError(
  index: number,
  fields: Record<string, string>,
): InvalidInputError {
  return new InvalidInputError(
    Object.fromEntries(
      Object.entries(fields).map(([path, message]) => [
        `yarns.${index}.${path}`,
        message,
      ]),
    ),
  );
}

function validateYarns(inputs: unknown[]): ImportedYarn[] {
  const ids = new Set<string | undefined>();
  return inputs.map((input, index) => {
    const { value: yarn, fields } = validateInput(importedYarnSchema, input);
    if (fields) {
      throw createYarnError(index, fields);
    }
    if (yarn.id && ids.has(yarn.id)) {
      throw createYarnError(index, { id: 'This yarn is listed twice' });
    }
    ids.add(yarn.id);
    return yarn;
  });
}

/** Validates the request body at `path`. Returns its yarns as JSON arrays, so that the caller can parse one at a time. */
export async function readImportBatches(path: string): Promise<string[]> {
  const body = parseJsonBody(await readFile(path, 'utf8'));
  const yarns = validateYarns(parseInput(importStashSchema, body ?? {}).yarns);
  return Array.from(
    { length: Math.ceil(yarns.length / BATCH_SIZE) },
    (_, index) =>
      JSON.stringify(yarns.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE)),
  );
}
