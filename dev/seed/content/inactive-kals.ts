import type { SampleKal } from './sample-kal.ts';

/** One that is closed and one that is upcoming. */
export const INACTIVE_KALS: SampleKal[] = [
  {
    name: 'Second sock support group',
    description: 'You have one sock. We will get you to two.',
    host: 'yarnfox',
    members: ['fernloop', 'oddskein', 'skeinwalker', 'purl_jam', 'mod_maren'],
    startDay: -50,
    endDay: -6,
    finishByDay: -10,
    prize: 'a set of sock blockers',
    projectTitle: 'Sunrise socks',
    milestones: [
      [-38, 'oddskein', 100, 'They nearly match.'],
      [-25, 'fernloop', 100, 'The first one had waited three years.'],
      [-20, 'purl_jam', 60, 'Heel turned. Needle lost.'],
      [-12, 'mod_maren', 100, ''],
      [-8, 'skeinwalker', 100, 'Grafted by headlamp.'],
      [-7, 'yarnfox', 100, 'With a day to spare.'],
    ],
    messages: [
      [-7, 'yarnfox', 'Five pairs! Thank you all. Same time next year?'],
    ],
    galleryTitles: ['Sunrise socks', 'Midwinter socks', 'Cabin socks'],
  },
  {
    name: 'Hats for the night shelter',
    description:
      'Two weeks, and as many warm hats as we can manage. Any washable wool will do.',
    host: 'purl_jam',
    members: ['tomas_knits', 'mod_maren', 'loopy_lin'],
    startDay: 6,
    endDay: 20,
    projectTitle: 'Ember beanie',
    supplies: {
      yarns: [
        {
          weight: 'aran',
          yardsNeeded: 150,
          note: 'Dark colors are asked for most',
        },
      ],
      contrasts: [],
      needles: '4.5 mm and 5 mm, for small rounds',
      notions: 'One marker',
    },
    steps: [
      [10, 30, 'Brim done', 'Make it deep enough to fold.'],
      [
        20,
        100,
        'Ready to post',
        'Tie on a label with the fiber and how to wash it.',
      ],
    ],
  },
];
