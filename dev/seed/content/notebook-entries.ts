import type { Weighing } from '@woolgather/domain/notebook/records';
import type { CreateEntryRequest } from '@woolgather/domain/notebook/requests';
import type { Picture } from '../pictures/draw-picture.ts';

export interface SampleEntry {
  /** The title of the sample project that it starts from. */
  source?: string;
  /** The name of the sample KAL that it belongs to. */
  kal?: string;
  daysAgo: number;
  finishInDays?: number;
  fields: Partial<CreateEntryRequest>;
  /** Replaces the source's yarn at the same index. Null keeps it, as a yarn to buy. */
  yarns?: ([stashColorName: string, yards: number, Weighing[]?] | null)[];
  notes?: [daysAgo: number, body: string, Picture?][];
}

const BODY_COUNTER_ID = '00000000-0000-4000-8000-00000000c001';

export const SAMPLE_ENTRIES: SampleEntry[] = [
  {
    source: 'Harbor yoke',
    daysAgo: 12,
    fields: {
      title: 'Green harbor yoke',
      status: 'active',
      size: '44 in',
      gauge: '18 sts and 24 rounds to 4 in',
      otherNeedlesMm: [4],
      counters: [
        {
          id: BODY_COUNTER_ID,
          name: 'Body rounds',
          unit: 'round',
          count: 42,
          goal: 76,
          drivesProgress: true,
          reminders: [
            {
              text: 'Decrease',
              firstCount: 12,
              interval: 8,
              occurrenceCount: 8,
            },
          ],
        },
        {
          name: 'Chart',
          count: 6,
          repeatLength: 14,
          linkedCounterId: BODY_COUNTER_ID,
        },
      ],
    },
    yarns: [
      [
        'Pine',
        1050,
        [
          { progress: 0, grams: 600 },
          { progress: 55, grams: 325 },
        ],
      ],
      [
        'Gull',
        200,
        [
          { progress: 0, grams: 100 },
          { progress: 50, grams: 43 },
        ],
      ],
    ],
    notes: [
      [11, 'Went up a size and added two short rows at the back neck.'],
      [
        1,
        'Split for sleeves. Fits over a shirt.',
        {
          garment: 'yokeSweater',
          texture: 'stockinette',
          motif: 'stars',
          colors: ['#2A5544', '#E4E1D6', '#B0522D'],
        },
      ],
    ],
  },
  {
    kal: 'Lantern mystery shawl',
    daysAgo: 8,
    fields: {
      title: 'Lantern mystery',
      status: 'active',
      category: 'shawl',
      needleMm: 3.75,
      counters: [{ name: 'Rows', count: 88, repeatLength: 12 }],
    },
    yarns: [
      ['Sloe', 380],
      ['Sea fog', 190],
    ],
  },
  {
    source: 'Cabin socks',
    daysAgo: 90,
    fields: {
      status: 'paused',
      progress: 50,
      counters: [{ name: 'Second sock', unit: 'round', count: 3 }],
    },
    notes: [[88, 'One done. The second can wait for a long train ride.']],
  },
  {
    source: 'Ember beanie',
    daysAgo: 0.4,
    finishInDays: 53,
    fields: { status: 'queued', recipient: 'Dad' },
    yarns: [
      ['Fox red', 120],
      ['Natural', 45],
    ],
  },
  {
    source: 'First snow mittens',
    daysAgo: 0.3,
    fields: { status: 'queued' },
    yarns: [['Holly berry', 140], null],
  },
  { source: 'Dusk shawl', daysAgo: 0.2, fields: { status: 'queued' } },
  {
    daysAgo: 20,
    fields: {
      title: 'Stormy hat for Jo',
      status: 'finished',
      category: 'hat',
      difficulty: 'easy',
      needleMm: 4,
      recipient: 'Jo',
    },
    yarns: [['Storm', 160]],
    notes: [
      [
        20,
        'Blocked over a balloon. She wore it home.',
        {
          garment: 'hat',
          texture: 'stockinette',
          motif: 'stripes',
          colors: ['#6B899B', '#5C798B'],
          backdrop: 'butter',
        },
      ],
    ],
  },
  {
    source: 'Zigzag scarf',
    daysAgo: 45,
    fields: { status: 'frogged' },
    notes: [[45, 'Curled into a tube whatever I did.']],
  },
];
