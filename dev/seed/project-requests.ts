import type { Category } from '@woolgather/domain/projects/categories';
import {
  createProjectSchema,
  type CreateProjectRequest,
} from '@woolgather/domain/projects/requests';
import type { Technique } from '@woolgather/domain/projects/techniques';
import Joi from 'joi';
import type { SampleProject } from './content/sample-project.ts';
import { COLORWAYS, YARN_LINES, type Colorway } from './content/yarns.ts';
import { CROCHET_TEXTURES } from './pictures/crochet-textures.ts';
import type { GarmentName } from './pictures/garments.ts';

/** Any other garment has the name of its category. */
const GARMENT_CATEGORIES: Partial<Record<GarmentName, Category>> = {
  yokeSweater: 'sweater',
  bear: 'toy',
  rabbit: 'toy',
};

/** The garments, textures and motifs that show each technique. */
const PICTURED_TECHNIQUES: [Technique, SampleProject['picture'][number][]][] = [
  ['cables', ['cables']],
  ['lace', ['lace']],
  [
    'colorwork',
    [
      'flecks',
      'lattice',
      'hearts',
      'stars',
      'trees',
      'peaks',
      'fairIsle',
      'gingham',
    ],
  ],
  ['stripes', ['rowStripes', 'narrowStripes', 'stripes', 'breton']],
  ['texture', ['moss', 'basketweave']],
  ['granny_squares', ['granny']],
  ['in_the_round', ['yokeSweater', 'socks', 'mittens', 'cowl']],
  ['amigurumi', ['bear', 'rabbit']],
];

export function listColorways(sample: SampleProject): Colorway[] {
  return Object.keys(sample.yards) as Colorway[];
}

export function buildRequest(
  sample: SampleProject,
  photoUrls: string[],
): CreateProjectRequest {
  const { brand, name, weight, fiber } = YARN_LINES[sample.yarnLine];
  const [garment, texture] = sample.picture;
  const [patternName, patternDesigner] = sample.pattern ?? [];
  const [audience, size] = sample.fit ?? [];
  return Joi.attempt(
    {
      title: sample.title,
      craft: texture in CROCHET_TEXTURES ? 'crochet' : 'knit',
      category: GARMENT_CATEGORIES[garment] ?? garment,
      audience,
      size,
      gauge: sample.gauge,
      otherNeedlesMm: sample.otherNeedlesMm,
      techniques: PICTURED_TECHNIQUES.flatMap(([technique, names]) =>
        sample.picture.some(part => names.includes(part)) ? technique : [],
      ),
      difficulty: sample.difficulty,
      needleMm: sample.needleMm,
      patternNotes: sample.notes.join('\n\n'),
      patternName,
      patternDesigner,
      photoUrls,
      yarns: listColorways(sample).map(colorName => ({
        name: `${brand} ${name}`,
        weight,
        fiber,
        colorName,
        colorHex: COLORWAYS[colorName],
        yardsNeeded: sample.yards[colorName],
      })),
    },
    createProjectSchema,
  );
}
