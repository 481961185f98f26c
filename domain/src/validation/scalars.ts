import Joi from 'joi';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const uuidSchema = Joi.string().lowercase().pattern(UUID_PATTERN);

/** An ISO 8601 timestamp. */
export const timestampSchema = Joi.string().isoDate();

export const booleanSchema = Joi.boolean();

export const numberSchema = Joi.number();

export const countSchema = Joi.number().integer().min(0);

/** Any string in a response. Requests use `defineText`, which bounds it. */
export const stringSchema = Joi.string().allow('');

/** A machine-made ASCII value, such as a token, a cursor or a media URL. */
export const opaqueStringSchema = Joi.string()
  .max(8192)
  .pattern(/^[\x21-\x7e]+$/);

export function isUuid(text: string): boolean {
  return UUID_PATTERN.test(text.toLowerCase());
}
