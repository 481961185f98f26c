import { createNeed } from '@woolgather/domain/suggestions/supplies';
import type { FiberContent } from '@woolgather/domain/yarn/fiber';
import type { YarnWeight } from '@woolgather/domain/yarn/weights';
import { sql, type SQL } from 'drizzle-orm';
import { isPublished } from '../../blocks/content-visibility.ts';
import type { Executor } from '../../core/database/database.ts';
import { projects, projectYarns } from '../../projects/projects.table.ts';
import type { TimeSlicer } from '../time-slicer.ts';
import {
  createBlock,
  type Block,
  type IndexedProject,
  type TimeRange,
} from './block.ts';
import {
  COLUMN_FILTERS,
  type FilterEncoder,
  type FilterValues,
} from './filter-columns.ts';

/** Small enough that reading a block again, after one of its projects changed, takes a few milliseconds. */
const BLOCK_SIZE = 500;

export const PUBLISHED_MS = sql<number>`round(date_part('epoch', ${projects.createdAt}) * 1000)`;

type ProjectTuple = [
  id: string,
  publishedMs: number,
  yarns: [YarnWeight, colorHex: string, FiberContent, yardsNeeded: number][],
  ...columnValues: FilterValues['columnValues'],
];

function toIndexedProject([
  id,
  publishedMs,
  yarns,
  ...columnValues
]: ProjectTuple): IndexedProject & FilterValues {
  return {
    id,
    publishedMs,
    columnValues,
    fiberNames: yarns.flatMap(([, , fiber]) => Object.keys(fiber)),
    needs: yarns.map(([weight, colorHex, fiber, yardsNeeded]) =>
      Object.assign(createNeed({ weight, colorHex, fiber, yardsNeeded }), {
        colorHex,
      }),
    ),
  };
}

function isInRange({ startMs, endMs }: TimeRange): SQL {
  const [start, end] = [startMs, endMs].map(time =>
    Number.isFinite(time) ? new Date(time).toISOString() : String(time),
  );
  return sql`${projects.createdAt} >= ${start} and ${projects.createdAt} < ${end}`;
}

/** Divides `range` into ranges of about `BLOCK_SIZE` projects, newest first. */
export async function splitRange(
  executor: Executor,
  range: TimeRange,
): Promise<TimeRange[]> {
  const { rows } = await executor.execute<{ time: number }>(sql`
    select distinct time from (
      select ${PUBLISHED_MS} as time, row_number() over (order by ${projects.createdAt}) as position
      from ${projects} where ${isPublished(projects)} and ${isInRange(range)}
    ) as numbered
    where position > 1 and position % ${BLOCK_SIZE} = 1
    order by time desc`);
  const startTimes = [
    ...new Set([...rows.map(row => row.time), range.startMs]),
  ];
  return startTimes.map((startMs, index) => ({
    startMs,
    endMs: startTimes[index - 1] ?? range.endMs,
  }));
}

/** Includes hidden projects, since restoring one does not save it. Each half of the condition has a partial index. */
export async function loadBlock(
  executor: Executor,
  range: TimeRange,
  filterEncoder: FilterEncoder,
  slicer: TimeSlicer,
): Promise<Block> {
  const columns = COLUMN_FILTERS.map(filter => filter.column);
  const { rows } = await executor.execute<{
    tuples: ProjectTuple[] | null;
  }>(sql`
    select json_agg(json_build_array(id, ${PUBLISHED_MS}, array(
      select json_build_array(weight, color_hex, fiber, yards_needed)
      from ${projectYarns} where project_id = ${projects.id} order by position
    ), ${sql.join(columns, sql`, `)})) as tuples
    from ${projects}
    where (${isPublished(projects)} and ${isInRange(range)}) or (not ${isPublished(projects)} and ${isInRange(range)})`);
  const indexedProjects: (IndexedProject & FilterValues)[] = [];
  await slicer.visitItems(rows[0].tuples ?? [], tuple =>
    indexedProjects.push(toIndexedProject(tuple)),
  );
  return createBlock(
    range,
    indexedProjects,
    filterEncoder.encodeProjects(indexedProjects),
  );
}
