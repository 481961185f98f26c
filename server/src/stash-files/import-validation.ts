import { readFile } from 'node:fs/promises';
import {
  importedUpdateSchema,
  importedYarnSchema,
  importStashSchema,
} from '@woolgather/domain/stash/requests';
import type { Schema } from '@woolgather/domain/validation/schema';
import { validateInput } from '@woolgather/domain/validation/validate';
import { InvalidInputError } from '../core/errors.ts';
import { parseInput, parseJsonBody } from '../core/http/validation.pipe.ts';
import type { ImportBatch } from '../stash/bulk-stash.service.ts';

/** Small enough that storing one batch does not delay other requests. */
const BATCH_SIZE = 40;

function createYarnError(
  itemPath: string,
  fields: Record<string, string>,
): InvalidInputError {
  return new InvalidInputError(
    Object.fromEntries(
      Object.entries(fields).map(([path, message]) => [
        `${itemPath}.${path}`,
        message,
      ]),
    ),
  );
}

function validateYarns<Yarn extends { id?: string }>(
  listName: string,
  schema: Schema<Yarn>,
  inputs: unknown[] = [],
): Yarn[] {
  const ids = new Set<string | undefined>();
  return inputs.map((input, index) => {
    const { value: yarn, fields } = validateInput(schema, input);
    if (fields) {
      throw createYarnError(`${listName}.${index}`, fields);
    }
    if (yarn.id && ids.has(yarn.id)) {
      throw createYarnError(`${listName}.${index}`, {
        id: 'This yarn is listed twice',
      });
    }
    ids.add(yarn.id);
    return yarn;
  });
}

/** Validates the request body at `path`. Returns the JSON of each `ImportBatch`, so that the caller can parse one at a time. */
export async function readImportBatches(path: string): Promise<string[]> {
  const body = parseJsonBody(await readFile(path, 'utf8'));
  const request = parseInput(importStashSchema, body ?? {});
  const yarns = validateYarns('yarns', importedYarnSchema, request.yarns);
  const updates = validateYarns(
    'updates',
    importedUpdateSchema,
    request.updates,
  );
  const batches: ImportBatch[] = [];
  while (yarns.length + updates.length > 0) {
    batches.push({
      yarns: yarns.splice(0, BATCH_SIZE),
      updates: updates.splice(0, BATCH_SIZE),
    });
  }
  return batches.map(batch => JSON.stringify(batch));
}
