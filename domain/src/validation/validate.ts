import type Joi from 'joi';
import type { Schema } from './schema.ts';

const INVALID_VALUE_MESSAGE = 'This isn’t a valid value';

/** Shared by the forms and the server, so both show the same message beside a field. */
const VALIDATION_OPTIONS: Joi.ValidationOptions = {
  abortEarly: false,
  stripUnknown: { objects: true },
  errors: { wrap: { array: false } },
  messages: {
    'any.required': 'This is required',
    'any.invalid': INVALID_VALUE_MESSAGE,
    'any.custom': INVALID_VALUE_MESSAGE,
    'any.only': 'Choose one of: {#valids}',
    'array.base': 'Send a list',
    'array.min': 'Add at least {#limit}',
    'array.max': 'Add at most {#limit}',
    'array.sparse': 'This is required',
    'array.unique': 'This is already in the list',
    'boolean.base': 'Choose yes or no',
    'number.base': 'Enter a number',
    'number.integer': 'Enter a whole number',
    'number.greater': 'Enter more than {#limit}',
    'number.min': 'Enter at least {#limit}',
    'number.max': 'Enter at most {#limit}',
    'number.infinity': 'Enter a smaller number',
    'number.unsafe': 'Enter a smaller number',
    'object.base': 'Send a JSON object',
    'string.base': 'Enter text',
    'string.empty': 'This is required',
    'string.isoDate': 'Enter a time such as 2030-01-31T09:00:00Z',
    'string.min': 'Use at least {#limit} characters',
    'string.max': 'Use at most {#limit} characters',
    'string.pattern.base': INVALID_VALUE_MESSAGE,
  },
};

const MAX_REPORTED_FIELDS = 50;

export type ValidationResult<Output> =
  | { value: Output; fields?: undefined }
  | { value?: undefined; fields: Record<string, string> };

// joi recompiles options passed to validate() on every call, but caches those bound to a schema.
const boundSchemas = new WeakMap<Joi.AnySchema, Joi.AnySchema>();

export function bindOptions<Output>(schema: Schema<Output>): Schema<Output> {
  let boundSchema = boundSchemas.get(schema);
  if (!boundSchema) {
    boundSchema = schema.required().prefs(VALIDATION_OPTIONS);
    boundSchemas.set(schema, boundSchema);
  }
  return boundSchema;
}

/** Returns the converted value, or the first message for each invalid field by dotted path. */
export function validateInput<Output>(
  schema: Schema<Output>,
  input: unknown,
): ValidationResult<Output> {
  const { value, error } = bindOptions(schema).validate(input);
  if (!error) {
    return { value };
  }
  const fields: Record<string, string> = {};
  for (const { path, message } of error.details.slice(0, MAX_REPORTED_FIELDS)) {
    fields[path.join('.')] ??= message;
  }
  return { fields };
}
