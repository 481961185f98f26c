import { utils, write, type BookType } from '@e965/xlsx';
import { getBody, type ApiClient } from './api-client.ts';

export function buildStashYarn(overrides = {}) {
  return {
    weight: 'worsted',
    colorHex: '#1F4E79',
    colorName: 'Midnight',
    fiber: { wool: 100 },
    yardsPerSkein: 200,
    skeins: 2,
    ...overrides,
  };
}

export function createStashYarn(user: ApiClient, overrides = {}) {
  return getBody(user.post('/stash', buildStashYarn(overrides)));
}

export async function listStashYarns(user: ApiClient) {
  return (await getBody(user.get('/stash/all'))).items;
}

export function createWorkbook(
  rowsBySheet: Record<string, unknown[][]>,
  bookType: BookType = 'xlsx',
): Buffer {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(rowsBySheet)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  }
  return write(workbook, {
    type: 'buffer',
    bookType,
    bookSST: true,
    compression: true,
  });
}
