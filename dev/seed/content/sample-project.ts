import type { Audience } from '@woolgather/domain/projects/audiences';
import type { Difficulty } from '@woolgather/domain/projects/difficulties';
import type { BackdropName } from '../pictures/draw-picture.ts';
import type { GarmentName } from '../pictures/garments.ts';
import type { MotifName } from '../pictures/motifs.ts';
import type { TextureName } from '../pictures/textures.ts';
import type { Username } from './makers.ts';
import type { Colorway, YarnLineName } from './yarns.ts';

export interface SampleProject {
  title: string;
  maker: Username;
  daysAgo: number;
  difficulty: Difficulty;
  needleMm: number;
  yarnLine: YarnLineName;
  /** Main color first. */
  yards: Partial<Record<Colorway, number>>;
  /** Also decides the craft, category and techniques. */
  picture: [GarmentName, TextureName, MotifName, BackdropName];
  fit?: [Audience, size: string];
  gauge?: string;
  otherNeedlesMm?: number[];
  /** Both are invented. */
  pattern?: [name: string, designer: string];
  notes: string[];
  comments?: [author: Username, body: string][];
}
