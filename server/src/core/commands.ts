import type { INestApplicationContext } from '@nestjs/common';
import type { Schema } from '@woolgather/domain/validation/schema';
import { validateInput } from '@woolgather/domain/validation/validate';
import { InvalidArgumentError } from 'commander';

/** Starts the application without listening, runs `work` and closes it. */
export type RunWithApp = (
  work: (app: INestApplicationContext) => Promise<void>,
) => Promise<void>;

/** Returns a commander parser that validates one argument or option value against `schema`. */
export function createArgumentParser<Value>(
  schema: Schema<Value>,
): (text: string) => Value {
  return text => {
    const { value, fields } = validateInput(schema, text);
    if (fields) {
      throw new InvalidArgumentError(Object.values(fields)[0]);
    }
    return value;
  };
}
