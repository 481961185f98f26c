import { getColorGroup } from '@woolgather/domain/color/color-groups';
import { convertHexToLab } from '@woolgather/domain/color/distance';
import { expect, test } from 'vitest';
import { guessColor } from './color-guess.ts';

test.each([
  ['N46F Red', '', 'red'],
  ['7289 Charcoal Mix', '', 'gray'],
  ['Grey Heather', '', 'gray'],
  ['Sapphire', '', 'blue'],
  ['802', 'Green', 'green'],
  ['Tangerine', 'Blue-green', 'teal'],
])('%j in family %j is %s', (name, family, expectedGroup) => {
  expect(getColorGroup(guessColor(name, family))).toBe(expectedGroup);
});

test('a name refines its family', () => {
  expect(guessColor('Navy', 'Blue')).toBe(guessColor('Navy', ''));
});

test('"light" and "dark" change the lightness of a color', () => {
  const [dark, plain, light] = [
    'Dk Rowanberry',
    'Rowanberry',
    'Light Rowanberry',
  ].map(name => convertHexToLab(guessColor(name, '')).l);
  expect(dark).toBeLessThan(plain);
  expect(plain).toBeLessThan(light);
});

test.each([
  ['', ''],
  ['153', ''],
  ['club colourway', ''],
  ['', 'Multicolored'],
])('%j in family %j is no clue', (name, family) => {
  expect(guessColor(name, family)).toBeNull();
});
