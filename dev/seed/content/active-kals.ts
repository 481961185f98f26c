import { MYSTERY_KAL } from './mystery-kal.ts';
import { createCloseUp, type SampleKal } from './sample-kal.ts';

export const ACTIVE_KALS: SampleKal[] = [
  {
    name: 'Winter yoke-along',
    description:
      'A top-down colorwork yoke in six weeks. First sweaters are very welcome: every step has notes, and someone is always awake in the chat.',
    host: 'fernloop',
    members: [
      'yarnfox',
      'oddskein',
      'purl_jam',
      'tomas_knits',
      'skeinwalker',
      'amara_makes',
      'mossstitch',
      'mod_maren',
    ],
    startDay: -24,
    endDay: 19,
    projectTitle: 'Harbor yoke',
    supplies: {
      yarns: [
        { weight: 'worsted', yardsNeeded: 950, note: 'For the body' },
        { weight: 'worsted', yardsNeeded: 180, note: 'For the stars' },
      ],
      contrasts: [{ firstIndex: 0, secondIndex: 1, level: 'high' }],
      needles: '4 mm and 4.5 mm circulars',
      notions: 'Markers and waste yarn',
    },
    announcement:
      'Sleeve week! Small circumferences knit tighter, so think about going up a needle size.',
    steps: [
      [
        -20,
        10,
        'Swatch and neckband',
        'Swatch in the round, and wash it. You want 20 stitches to 10 cm.\nCast on 88 and work 10 rounds of twisted rib.',
      ],
      [
        -10,
        40,
        'Yoke done',
        'Work the star chart, holding the contrast color in your left hand. Catch any float longer than five stitches.',
      ],
      [
        -1,
        65,
        'Body done',
        'Put the sleeves on hold and try it on. Knit until 5 cm short of the length you like, then rib.',
      ],
      [
        9,
        90,
        'Sleeves done',
        'Pick up two extra stitches at each underarm to close the gap.\nDecrease two stitches every eighth round, ten times.',
      ],
      [
        19,
        100,
        'Blocked and worn',
        'Soak for twenty minutes, roll in a towel and dry flat. Then show us!',
      ],
    ],
    milestones: [
      [-21, 'yarnfox', 10, 'I swatched. Please clap.'],
      [-18, 'mod_maren', 10, ''],
      [
        -11,
        'yarnfox',
        40,
        'Stars done, and only one of them has seven points.',
      ],
      [
        -9,
        'mossstitch',
        30,
        'My first colorwork in years. Slow, but the floats are behaving.',
      ],
      [-6, 'skeinwalker', 100, 'Three rainy days in a hut will do that.'],
      [-4, 'amara_makes', 55, ''],
      [
        -3,
        'tomas_knits',
        70,
        'One sleeve started. Knitting both at once was a mistake.',
      ],
      [-2, 'yarnfox', 65, 'Body off the needles, and it fits.'],
      [
        -1,
        'purl_jam',
        40,
        'Yoke finished in the van, somewhere outside Leeds.',
      ],
      [
        -0.13,
        'oddskein',
        80,
        'Off sleeve island at last. Well, one of them.',
        createCloseUp('stars', ['Spruce', 'Natural', 'Coral']),
      ],
      [-0.05, 'fernloop', 100, 'Blocked and on my back.'],
    ],
    messages: [
      [-23, 'fernloop', 'Welcome, everyone! Tell us which colors you chose.'],
      [
        -22.9,
        'oddskein',
        'Spruce and coral, all leftovers. I may be playing yarn chicken by the cuffs.',
      ],
      [-1.2, 'yarnfox', 'I have little holes at the underarms. Normal?'],
      [
        -1.19,
        'fernloop',
        'Completely. Leave a long tail and close them when you weave in.',
      ],
      [
        -0.2,
        'tomas_knits',
        'Or pick up one extra on each side and decrease it away in the next round.',
      ],
      [-0.1, 'purl_jam', 'Saving that for when I get there. In March.'],
    ],
    galleryTitles: ['Timberline pullover', 'Harbor yoke'],
  },
  MYSTERY_KAL,
  {
    name: 'A square a day',
    description:
      'One granny square a day makes a blanket by spring. Scraps encouraged, and missing a day is allowed.',
    host: 'granny_sq',
    members: ['hook_and_hazel', 'loopy_lin', 'amara_makes', 'oddskein'],
    startDay: -7,
    endDay: 83,
    projectTitle: 'Orchard granny blanket',
    steps: [
      [
        33,
        45,
        'Forty squares',
        'Weave in the ends as you go. You will thank me.',
      ],
      [
        73,
        90,
        'Eighty squares',
        'Lay them all out and take a photo before you join anything.',
      ],
      [
        83,
        100,
        'Joined and bordered',
        'Three rounds of granny border, then one of crab stitch.',
      ],
    ],
    milestones: [
      [-2, 'loopy_lin', 5, 'Five squares, and four are square.'],
      [-0.5, 'hook_and_hazel', 15, 'I may have got ahead of myself.'],
    ],
  },
  {
    name: 'Winter lace circle',
    description:
      'A small group for a first heirloom shawl, with close help on charts, lifelines and mending a dropped yarn over.',
    host: 'fernloop',
    members: ['juniper_wren'],
    startDay: -5,
    endDay: 55,
    projectTitle: 'Wedding ring shawl',
    premiumOnly: true,
    steps: [
      [25, 50, 'Center done', 'Count every repeat on the way back.'],
      [55, 100, 'Edging done', 'Graft the last point to the first.'],
    ],
    milestones: [[-1, 'juniper_wren', 15, 'Two repeats and one audiobook in.']],
  },
];
