import type { SamplePattern } from './draw-pattern-pdf.ts';

const YOKE_REPEAT = [
  '........',
  '.#.#.#.#',
  '........',
  '....#...',
  '...###..',
  '..#####.',
  '.###o###',
  '.##ooo##',
  '.###o###',
  '..#####.',
  '...###..',
  '....#...',
  '........',
  '.#.#.#.#',
];

export const HARBOR_LIGHTS: SamplePattern = {
  title: 'Harbor Lights',
  designer: 'Ingrid Solvang',
  pages: [
    [
      {
        heading: 'A round yoke, from the top down',
        paragraphs: [
          'A ring of lanterns sits on the shoulders. Everything below it is plain knitting, with no seams.',
        ],
      },
      {
        heading: 'Sizes',
        paragraphs: [
          'Sizes 1 (2, 3, 4), for a finished chest of 36 (40, 44, 48) in.',
          'Gauge: 18 sts and 24 rounds to 4 in, after blocking.',
        ],
      },
      {
        heading: 'You will need',
        paragraphs: [
          'Worsted wool: 850 (950, 1050, 1150) yd of the main color, 160 (180, 200, 220) yd of the contrast, and 100 (110, 120, 130) yd of the accent.',
          'Circular needles of 4 mm and 4.5 mm, four markers, and waste yarn.',
        ],
      },
      {
        heading: 'Neck',
        paragraphs: [
          'On the smaller needle, cast on 84 (90, 96, 102) sts and join. Work k2, p1 rib for 1.5 in. Increase evenly to 176 (192, 208, 224) sts.',
        ],
      },
    ],
    [
      {
        heading: 'Yoke',
        paragraphs: [
          'Change to the larger needle. Work the chart 11 (12, 13, 14) times around, reading every round from right to left. Then increase evenly to 248 (272, 296, 320) sts.',
        ],
        chart: {
          rows: YOKE_REPEAT.map(row => row.repeat(2)),
          colors: {
            '.': { name: 'Main color', hex: '#FFFFFF' },
            '#': { name: 'Contrast', hex: '#24507A' },
            o: { name: 'Accent', hex: '#E0A82E' },
          },
        },
      },
    ],
    [
      {
        heading: 'Body',
        paragraphs: [
          'When the yoke measures 8.5 (9, 9.5, 10) in, put 52 (56, 60, 64) sts on hold for each sleeve, and cast on 9 (10, 11, 12) at each underarm: 162 (180, 198, 216) sts.',
          'Knit 12 in. On the smaller needle, rib 2.5 in and bind off loosely.',
        ],
      },
      {
        heading: 'Sleeves',
        paragraphs: [
          'Knit the held stitches and pick up those of the underarm: 61 (66, 71, 76) sts. Decrease 2 sts every 8th round, 11 (12, 13, 14) times. Rib 2.5 in and bind off.',
        ],
      },
      {
        heading: 'Finishing',
        paragraphs: [
          'Close the gaps at the underarms as you weave in the ends. Soak, press out the water in a towel, and dry flat.',
        ],
      },
    ],
  ],
};
