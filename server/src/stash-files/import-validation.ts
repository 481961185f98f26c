import { setImmediate } from 'node:timers/promises';
import {
  importedYarnSchema,
  type ImportedYarn,
} from '@woolgather/domain/stash/requests';
import { validateInput } from '@woolgather/domain/validation/validate';
import { InvalidInputError } from '../core/errors.ts';

const BATCH_SIZE = 200;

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

/** Yields to the event loop between batches, since validating a whole stash at once would stall other requests. */
export async function validateImportedYarns(
  inputs: unknown[],
): Promise<ImportedYarn[]> {
  const yarns: ImportedYarn[] = [];
  const ids = new Set<string | undefined>();
  for (const [index, input] of inputs.entries()) {
    if (index % BATCH_SIZE === 0) {
      await setImmediate();
    }
    const { value: yarn, fields } = validateInput(importedYarnSchema, input);
    if (fields) {
      throw createYarnError(index, fields);
    }
    if (yarn.id && ids.has(yarn.id)) {
      throw createYarnError(index, { id: 'This yarn is listed twice' });
    }
    ids.add(yarn.id);
    yarns.push(yarn);
  }
  return yarns;
}
