import { expect, test } from '@jest/globals';
import { getHostname } from '../../src/components/projects/getHostname';

test.each([
  ['https://www.youtube.com/@knitter', 'www.youtube.com'],
  ['https://example.com?next=https://ravelry.com', 'example.com'],
  ['http://Example.com:8080/hat', 'example.com'],
  ['https://example.com#notes', 'example.com'],
])('the hostname of %s is %s', (url, expected) => {
  expect(getHostname(url)).toBe(expected);
});
