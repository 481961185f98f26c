import type { FiberContent } from '@woolgather/domain/yarn/fiber';
import type { YarnWeight } from '@woolgather/domain/yarn/weights';

export interface YarnLine {
  brand: string;
  name: string;
  weight: YarnWeight;
  fiber: FiberContent;
  yardsPerSkein: number;
  gramsPerSkein: number;
}

function defineYarnLine(
  brand: string,
  name: string,
  weight: YarnWeight,
  fiber: FiberContent,
  yardsPerSkein: number,
): YarnLine {
  return { brand, name, weight, fiber, yardsPerSkein, gramsPerSkein: 100 };
}

/** The brands and yarns are invented. */
export const YARN_LINES = {
  lace: defineYarnLine(
    'Moth & Moon',
    'Whisper',
    'lace',
    { merino: 70, silk: 30 },
    870,
  ),
  sock: defineYarnLine(
    'Tinker Lane',
    'Sturdy Sock',
    'fingering',
    { wool: 75, nylon: 25 },
    420,
  ),
  singles: defineYarnLine(
    'Moth & Moon',
    'Singles',
    'fingering',
    { merino: 100 },
    400,
  ),
  sport: defineYarnLine('Skerry Mill', 'Croft', 'sport', { wool: 100 }, 330),
  dk: defineYarnLine('Larkfield', 'Everyday DK', 'dk', { merino: 100 }, 230),
  alpaca: defineYarnLine(
    'High Pasture',
    'Cloudline',
    'dk',
    { alpaca: 60, wool: 40 },
    245,
  ),
  cotton: defineYarnLine(
    'Saltmarsh',
    'Deckchair',
    'dk',
    { cotton: 70, linen: 30 },
    210,
  ),
  worsted: defineYarnLine(
    'Skerry Mill',
    'Quayside',
    'worsted',
    { wool: 100 },
    200,
  ),
  blend: defineYarnLine(
    'Larkfield',
    'Homebody',
    'worsted',
    { acrylic: 60, wool: 40 },
    215,
  ),
  aran: defineYarnLine('High Pasture', 'Drover', 'aran', { wool: 100 }, 190),
  bulky: defineYarnLine(
    'Tinker Lane',
    'Woodstove',
    'bulky',
    { wool: 80, alpaca: 20 },
    120,
  ),
  superBulky: defineYarnLine(
    'Larkfield',
    'Big Softie',
    'super_bulky',
    { merino: 100 },
    65,
  ),
};

export const COLORWAYS = {
  Natural: '#EBE3D0',
  Oatmeal: '#D9CDB4',
  Flax: '#C4A670',
  Peat: '#5A4132',
  Mist: '#DDD6DE',
  Pebble: '#A3A5A4',
  Charcoal: '#3A3D44',
  Rowanberry: '#9A2436',
  Mulled: '#68202F',
  Ember: '#B0522D',
  Coral: '#DF8B70',
  Rosehip: '#C88A8C',
  Petal: '#EBC3C0',
  Gorse: '#D3A038',
  Primrose: '#EBD488',
  Moss: '#757C3F',
  Lichen: '#5D8260',
  Sage: '#A0B294',
  Spruce: '#27503F',
  Lagoon: '#2F7779',
  'Sea glass': '#9CC8C2',
  Slate: '#6E8CA0',
  'Forget-me-not': '#A3C0DD',
  'Deep harbor': '#224F7A',
  Ink: '#232D48',
  Wisteria: '#AE92BD',
  Damson: '#644777',
};

export type YarnLineName = keyof typeof YARN_LINES;
export type Colorway = keyof typeof COLORWAYS;
