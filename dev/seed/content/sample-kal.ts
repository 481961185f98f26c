import type { KalSupplies } from '@woolgather/domain/kals/supplies';
import type { SampleChart } from '../patterns/draw-pattern-pdf.ts';
import type { Picture } from '../pictures/draw-picture.ts';
import type { Username } from './makers.ts';
import { COLORWAYS, type Colorway } from './yarns.ts';

/** Days are counted from today, and are negative in the past. */
export interface SampleKal {
  name: string;
  description: string;
  host: Username;
  members: Username[];
  startDay: number;
  endDay: number;
  finishByDay?: number;
  supplies?: KalSupplies;
  /** Drawn on the day after the end. */
  prize?: string;
  projectTitle?: string;
  mystery?: boolean;
  premiumOnly?: boolean;
  announcement?: string;
  steps?: [
    day: number,
    targetPercent: number,
    title: string,
    notes: string,
    attachments?: { chart?: SampleChart; picture?: Picture },
  ][];
  /** Oldest first. */
  milestones?: [
    day: number,
    author: Username,
    percent: number,
    note: string,
    picture?: Picture,
  ][];
  /** Oldest first. A reply answers the message before it. */
  messages?: [
    day: number,
    sender: Username,
    body: string,
    details?: { stepIndex?: number; picture?: Picture; isReply?: boolean },
  ][];
  /** Projects for the Finished gallery. Their makers must have reached 100. */
  galleryTitles?: string[];
}

export function createCloseUp(
  motif: Picture['motif'],
  colorways: Colorway[],
): Picture {
  const colors = colorways.map(colorway => COLORWAYS[colorway]);
  return { garment: 'closeUp', texture: 'stockinette', motif, colors };
}
