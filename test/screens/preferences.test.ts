import { afterEach, expect, jest, test } from '@jest/globals';
import { preferencesSlice } from '../../src/store/preferencesSlice';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['en-US', 'yd'],
  ['es-US-u-ca-gregory', 'yd'],
  ['en-GB', 'm'],
  ['de', 'm'],
])('a phone set to %s starts with lengths in %s', (locale, expectedUnit) => {
  const format = new Intl.DateTimeFormat();
  jest.spyOn(format, 'resolvedOptions').mockReturnValue({ locale });
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValue(format);

  expect(preferencesSlice.getInitialState().lengthUnit).toBe(expectedUnit);
});

test('publishing a project sets the craft of new drafts', () => {
  const state = preferencesSlice.reducer(undefined, {
    type: 'api/executeMutation/fulfilled',
    payload: { craft: 'crochet' },
    meta: {
      requestId: '1',
      requestStatus: 'fulfilled',
      arg: { endpointName: 'createProject' },
    },
  });

  expect(state.craft).toBe('crochet');
});
