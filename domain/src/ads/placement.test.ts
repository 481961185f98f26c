import fc from 'fast-check';
import { expect, test } from 'vitest';
import { insertAds } from './placement.ts';

const ADS = [{ id: 'first' }, { id: 'second' }];
const projectsArbitrary = fc.array(fc.integer(), {
  maxLength: 100,
  size: 'max',
});

function listSlots(items) {
  return items.filter(item => item.ad);
}

test('every ninth item is an ad, and no other is', () => {
  fc.assert(
    fc.property(projectsArbitrary, projects => {
      const items = insertAds(projects, ADS);
      expect(items.filter((_, index) => index % 9 !== 8)).toEqual(projects);
      expect(listSlots(items)).toHaveLength(Math.floor(projects.length / 8));
    }),
  );
});

test('ads rotate through slots with distinct ids', () => {
  const slots = listSlots(insertAds(Array(24).fill(0), ADS));
  expect(slots.map(slot => slot.ad.id)).toEqual(['first', 'second', 'first']);
  expect(new Set(slots.map(slot => slot.id)).size).toBe(3);
});

test('without ads the list has no slots', () => {
  const projects = Array(24).fill(0);
  expect(insertAds(projects, [])).toEqual(projects);
});
