import { describe, expect, test } from 'vitest';
import { countSchema, uuidSchema } from './scalars.ts';
import {
  defineArray,
  defineCommaList,
  defineEnum,
  defineObject,
  makeOptional,
  setDefault,
} from './schema.ts';
import { validateInput } from './validate.ts';

describe('validateInput', () => {
  const schema = defineObject({
    rows: defineArray(defineObject({ count: countSchema })),
    id: makeOptional(uuidSchema),
    limit: setDefault(countSchema, 20),
  });

  test('fills defaults and drops unknown fields', () => {
    expect(
      validateInput(schema, {
        rows: [{ count: 1, extra: 1 }],
        role: 'moderator',
      }).value,
    ).toEqual({ rows: [{ count: 1 }], limit: 20 });
  });

  test('names every invalid field by its path', () => {
    expect(
      validateInput(schema, { rows: [{}, { count: 1.5 }] }).fields,
    ).toEqual({
      'rows.0.count': 'This is required',
      'rows.1.count': 'Enter a whole number',
    });
  });

  test('bounds the number of reported fields', () => {
    expect(
      Object.keys(validateInput(schema, { rows: Array(500).fill({}) }).fields),
    ).toHaveLength(50);
  });
});

describe('defineCommaList', () => {
  const schema = defineCommaList(defineEnum(['dk', 'lace', 'aran']), 2);

  test('converts each value', () => {
    expect(validateInput(schema, 'DK, lace').value).toEqual(['dk', 'lace']);
  });

  test.each(['dk,rope', 'dk,', 'dk,lace,aran'])('refuses "%s"', text => {
    expect(validateInput(schema, text)).toHaveProperty('fields');
  });
});
