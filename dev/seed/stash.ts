import {
  importedYarnSchema,
  type ImportedYarn,
} from '@woolgather/domain/stash/requests';
import { subDays } from 'date-fns/subDays';
import Joi from 'joi';
import { BulkStashService } from '../../server/src/stash/bulk-stash.service.ts';
import { YARN_LINES, type YarnLineName } from './content/yarns.ts';
import type { SeedContext } from './seed-context.ts';
import { TEST_USERNAMES } from './test-logins.ts';

type SampleYarn = [
  line: YarnLineName,
  colorName: string,
  colorHex: string,
  skeins: number,
  details?: Partial<ImportedYarn>,
];

/** Chosen against the sample projects, so that each kind of suggestion has results. */
const STASHES: Record<string, SampleYarn[]> = {
  [TEST_USERNAMES.member]: [
    [
      'worsted',
      'Midnight',
      '#1F4E79',
      5,
      {
        dyeLot: '0417',
        location: 'Cedar chest',
        price: '$14.50 a skein',
        shop: 'Quayside Wool Shop',
        purchasedOn: '2026-09-12',
        notes: 'A sweater’s worth. Do not break up for hats.',
      },
    ],
    [
      'worsted',
      'Fleece',
      '#E6DEC8',
      1.5,
      { dyeLot: '2208', location: 'Cedar chest' },
    ],
    [
      'aran',
      'Fox red',
      '#B1502C',
      2,
      { dyeLot: '118', location: 'Hall basket' },
    ],
    ['aran', 'Natural', '#ECE4D1', 1, { location: 'Hall basket' }],
    [
      'sport',
      'Holly berry',
      '#A0283C',
      0.6,
      { notes: 'Left over from the stockings. Weighed at 60 g.' },
    ],
    ['sock', 'Fern', '#53806A', 1, { dyeLot: 'A32', location: 'Sock drawer' }],
    ['sock', 'Heather', '#C39BB2', 1, { location: 'Sock drawer' }],
    ['singles', 'Sloe', '#674B7C', 1, { location: 'Sock drawer' }],
    ['singles', 'Sea fog', '#DEDBD9', 0.5],
    [
      'dk',
      'Storm',
      '#6B899B',
      3,
      { dyeLot: '7741', location: 'Under the bed' },
    ],
    ['dk', 'Coal', '#35373C', 1, { location: 'Under the bed' }],
    ['dk', 'Mustard', '#CEA23A', 1, { colorGuessed: true }],
    ['alpaca', 'Porridge', '#E0D6C0', 2, { dyeLot: '052' }],
    [
      'cotton',
      'Straw',
      '#CBB07A',
      2,
      { colorGuessed: true, weightGuessed: true, fiber: {} },
    ],
    [
      'bulky',
      'Eucalyptus',
      '#96AD97',
      3,
      { dyeLot: '9014', location: 'Under the bed' },
    ],
    ['worsted', 'Pine', '#2A5544', 6, { dyeLot: '0933' }],
    ['worsted', 'Gull', '#E4E1D6', 1],
    [
      'sock',
      'Firecracker',
      '#C22F3B',
      1,
      {
        colorPattern: 'self_striping',
        extraColorHexes: ['#E8862E', '#D9739B'],
        location: 'Sock drawer',
      },
    ],
    [
      'singles',
      'Tide pool',
      '#2F8088',
      1,
      { colorPattern: 'variegated', extraColorHexes: ['#93CBC5', '#55846C'] },
    ],
    [
      'sock',
      'Sprinkles',
      '#EFE9DC',
      0.5,
      {
        colorPattern: 'speckled',
        extraColorHexes: ['#C2416B', '#41699F', '#D6A844'],
      },
    ],
    ['superBulky', 'Lagoon', '#2F7779', 0, { usedUp: true }],
  ],
  [TEST_USERNAMES.premium]: [
    ['sport', 'Pine', '#2A5544', 2, { dyeLot: '331' }],
    ['sport', 'Undyed', '#E9E1CC', 3, { dyeLot: '305' }],
    ['sport', 'Madder', '#A02C35', 1],
    ['sport', 'Weld', '#D6A844', 0.4],
    ['worsted', 'Kingfisher', '#2B7480', 6, { location: 'Studio shelf' }],
    [
      'aran',
      'Barley',
      '#D5C7AA',
      8,
      { dyeLot: '1190', location: 'Studio shelf' },
    ],
    ['lace', 'Pearl', '#EFE9DC', 1],
  ],
};

export async function seedStashes(context: SeedContext): Promise<void> {
  for (const [username, samples] of Object.entries(STASHES)) {
    const yarns = samples.map(
      ([line, colorName, colorHex, skeins, details], index) => {
        const createdAt = subDays(
          context.server.clock.now(),
          3 + 11 * index,
        ).toISOString();
        return Joi.attempt(
          {
            ...YARN_LINES[line],
            colorName,
            colorHex,
            skeins,
            createdAt,
            ...details,
          },
          importedYarnSchema,
        );
      },
    );
    await context.app
      .get(BulkStashService)
      .importYarns(await context.getViewer(username), [
        () => ({ yarns, updates: [] }),
      ]);
  }
}
