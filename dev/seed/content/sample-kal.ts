import type { Picture } from '../pictures/draw-picture.ts';
import type { Username } from './makers.ts';

/** Days are counted from today, and are negative in the past. */
export interface SampleKal {
  name: string;
  description: string;
  host: Username;
  members: Username[];
  startDay: number;
  endDay: number;
  projectTitle?: string;
  mystery?: boolean;
  premiumOnly?: boolean;
  announcement?: string;
  steps?: [day: number, targetPercent: number, title: string, notes: string][];
  /** Oldest first. */
  milestones?: [
    day: number,
    author: Username,
    percent: number,
    note: string,
    picture?: Picture,
  ][];
  /** Oldest first. */
  messages?: [day: number, sender: Username, body: string][];
  /** Projects for the Finished gallery. Their makers must have reached 100. */
  galleryTitles?: string[];
}
