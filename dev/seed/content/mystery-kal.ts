import type { SampleChart } from '../patterns/draw-pattern-pdf.ts';
import { createCloseUp, type SampleKal } from './sample-kal.ts';
import { COLORWAYS } from './yarns.ts';

/** `repeat` lists the rows of one repeat, from top to bottom, separated by spaces. */
function createChart(repeat: string): SampleChart {
  return {
    rows: repeat.split(' ').map(row => row.repeat(2)),
    colors: {
      '#': { name: 'Color A', hex: COLORWAYS.Damson },
      '.': { name: 'Color B', hex: '#FFFFFF' },
      o: { name: 'Color C', hex: COLORWAYS.Gorse },
    },
  };
}

export const MYSTERY_KAL: SampleKal = {
  name: 'Lantern mystery shawl',
  description:
    'Four weekly clues, three colors and no peeking. If you can knit, purl and slip a stitch, you can make this.',
  host: 'juniper_wren',
  members: ['yarnfox', 'fernloop', 'mossstitch', 'amara_makes'],
  startDay: -16,
  endDay: 95,
  finishByDay: 33,
  mystery: true,
  supplies: {
    yarns: [
      {
        weight: 'fingering',
        yardsNeeded: 380,
        note: 'Your darkest. A solid shows the stitches best',
      },
      {
        weight: 'fingering',
        yardsNeeded: 190,
        note: 'Something pale. Light speckles are fine',
      },
      {
        weight: 'fingering',
        yardsNeeded: 120,
        note: 'The one that makes you smile',
      },
    ],
    contrasts: [
      { firstIndex: 0, secondIndex: 1, level: 'high' },
      { firstIndex: 0, secondIndex: 2, level: 'medium' },
    ],
    needles: '3.75 mm circular, 80 cm or longer',
    notions: 'Four markers, and smooth thread for lifelines',
  },
  steps: [
    [
      -16,
      20,
      'First light',
      'With color A, cast on 3 and knit a garter tab.\nIncrease four stitches on every right-side row until you have 99, then work the chart once.',
      {
        chart: createChart(
          '######## #.###.## ######## ###.###. ######## #.###.##',
        ),
      },
    ],
    [
      -9,
      45,
      'Over the rooftops',
      'Work the chart four times, carrying the unused color loosely up the edge.\nPut in a lifeline first. You end with 227 stitches.',
      {
        chart: createChart(
          '###..### ##....## #..##..# ..####.. .##..##. ##....## #..##..# ..####..',
        ),
        picture: createCloseUp('chevron', ['Damson', 'Mist', 'Wisteria']),
      },
    ],
    [
      -2,
      75,
      'Lanterns',
      'Join color C and work the lantern chart twice.',
      {
        chart: createChart(
          '####.### ###...## ##ooooo# ##oo.oo# ##oo.oo# ##ooooo# ###...## ########',
        ),
      },
    ],
    [
      5,
      100,
      'Home by dark',
      'Work six ridges of garter, then a picot bind-off. Block hard.',
    ],
  ],
  milestones: [
    [-13, 'yarnfox', 20, 'A triangle! I have cracked the case.'],
    [-12, 'mossstitch', 20, '', createCloseUp('flecks', ['Spruce', 'Natural'])],
    [-11, 'fernloop', 20, '', createCloseUp('flecks', ['Mulled', 'Petal'])],
    [
      -10,
      'amara_makes',
      20,
      'Stars? Snow?',
      createCloseUp('flecks', ['Ink', 'Mist']),
    ],
    [-4, 'fernloop', 45, 'So that is what the light color is for.'],
    [
      -0.3,
      'amara_makes',
      75,
      'They glow! I did not see those coming.',
      createCloseUp('lattice', ['Ink', 'Gorse', 'Mist']),
    ],
  ],
  messages: [
    [
      -2,
      'juniper_wren',
      'Clue 3 is out. Say which clue your message is about, and no one gets spoiled.',
    ],
    [
      -1.1,
      'mossstitch',
      'Should the edge curl like this?',
      {
        stepIndex: 1,
        picture: createCloseUp('chevron', ['Spruce', 'Natural', 'Sage']),
      },
    ],
    [
      -1.09,
      'juniper_wren',
      'Yes. It blocks flat, I promise.',
      { isReply: true },
    ],
    [
      -0.3,
      'amara_makes',
      'The lanterns are even better than I guessed.',
      { stepIndex: 2 },
    ],
    [
      -0.2,
      'fernloop',
      '@yarnfox no rush. The prizes aren’t drawn for a month.',
    ],
  ],
};
