import type { SampleProject } from './sample-project.ts';

/** Other makers' versions of patterns that the other lists have too. */
export const SHARED_PATTERNS: SampleProject[] = [
  {
    title: 'Rowan yoke',
    maker: 'amara_makes',
    daysAgo: 35,
    difficulty: 'intermediate',
    needleMm: 4.5,
    yarnLine: 'blend',
    yards: { Mulled: 1210, Oatmeal: 220, Coral: 130 },
    picture: ['yokeSweater', 'stockinette', 'stars', 'sage'],
    fit: ['adult', '48 in'],
    pattern: ['Harbor Lights', 'Ingrid Solvang'],
    notes: [
      'I added 2 in to the body and six short rows at the back neck. Otherwise as written.',
    ],
  },
  {
    title: 'School-run jumper',
    maker: 'mod_maren',
    daysAgo: 42,
    difficulty: 'intermediate',
    needleMm: 4.5,
    yarnLine: 'worsted',
    yards: { Lagoon: 480, Natural: 100, Ember: 60 },
    picture: ['yokeSweater', 'stockinette', 'stars', 'butter'],
    fit: ['child', '6 years'],
    pattern: ['Harbor Lights', 'Ingrid Solvang'],
    notes: [
      'Two chart repeats fewer than the smallest size. The cuffs are double length, to let down next winter.',
    ],
  },
  {
    title: 'Summit beanie',
    maker: 'skeinwalker',
    daysAgo: 37,
    difficulty: 'easy',
    needleMm: 4.5,
    yarnLine: 'worsted',
    yards: { Charcoal: 135, Gorse: 55 },
    picture: ['hat', 'stockinette', 'lattice', 'linen'],
    fit: ['adult', '23 in'],
    pattern: ['Kindling', 'Rafe Ellery'],
    notes: ['One more repeat than written, since my yarn is thinner: 96 sts.'],
  },
];
