import { expect, test } from '@jest/globals';
import { flattenPages } from '../../src/services/pagination';

test('an item repeated on a later page keeps its first position', () => {
  const pages = [{ items: ['a', 'b'] }, { items: ['c', 'a', 'd'] }];

  expect(flattenPages(pages, id => id)).toEqual(['a', 'b', 'c', 'd']);
});
