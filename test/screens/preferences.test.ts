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
