import { describe, expect, test, vi } from 'vitest';
import { countSchema, uuidSchema } from './scalars.ts';
import {
  defineArray,
  defineCommaList,
  defineEnum,
  defineObject,
  limitEntries,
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

  test('words an infinite number for the member', () => {
    expect(validateInput(schema, { rows: [], limit: Infinity }).fields).toEqual(
      { limit: 'Enter a smaller number' },
    );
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

describe('limitEntries', () => {
  const validateItem = vi.fn(value => value);
  const schema = limitEntries(
    defineArray(countSchema.custom(validateItem)),
    2,
    'Add at most 2',
  );

  test('refuses an oversized list without validating its items', () => {
    validateItem.mockClear();
    expect(validateInput(schema, [1, 2, 3]).fields).toEqual({
      '': 'Add at most 2',
    });
    expect(validateItem).not.toHaveBeenCalled();
  });

  test('accepts a list at the limit', () => {
    expect(validateInput(schema, [1, 2]).value).toEqual([1, 2]);
  });
});
