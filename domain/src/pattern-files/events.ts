import type { Reading } from '../readings/records.ts';
import type { PatternFile } from './records.ts';

/** Each goes to the owner's phones only. */
export interface PatternServerEvents {
  'patternFile:changed': PatternFile;
  'patternFile:deleted': { id: string };
  'reading:changed': Reading;
}
