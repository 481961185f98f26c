import { crc32 } from 'node:zlib';
import type { KeyCondition } from '@woolgather/domain/search/keys';
import { millisecondsInDay } from 'date-fns/constants';
import { formatTsvector } from '../core/database/text-search.ts';
import {
  FILTER_DEFINITIONS,
  hasAnyValue,
  toAttributeKeys,
  type IndexedProject,
} from './filter-definitions.ts';
import type { ProjectSearchRow } from './project-search.table.ts';
import { getRangeKeys, getValueKeys } from './range-keys.ts';

/** A sample holds one in this many projects, for estimating counts. */
export const SAMPLE_INTERVALS = [1024, 32];

export function buildSearchRow(project: IndexedProject): ProjectSearchRow {
  const day = project.createdAt.getTime() / millisecondsInDay;
  const intervals = SAMPLE_INTERVALS.filter(
    interval => crc32(project.id) % interval === 0,
  );
  return {
    projectId: project.id,
    keys: formatTsvector([
      ...toAttributeKeys('day', getValueKeys(day)),
      ...toAttributeKeys('sample', intervals),
      ...FILTER_DEFINITIONS.flatMap(filter => filter.listKeys(project)),
    ]),
  };
}

export function isInSample(interval: number): KeyCondition[] {
  return hasAnyValue('sample', [interval]);
}

/** Admits at least the projects listed between the two times. */
export function isInPeriod(
  earliestMs: number,
  latestMs: number,
): KeyCondition[] {
  return hasAnyValue(
    'day',
    getRangeKeys(earliestMs / millisecondsInDay, latestMs / millisecondsInDay),
  );
}
