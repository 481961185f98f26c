import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  pgTable,
  primaryKey,
  real,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  projectCraft,
  projectDifficulty,
  projects,
} from '../projects/projects.table.ts';
import { yarnWeight } from '../stash/stash.table.ts';

/** The width of a color cell on the a* and b* axes. */
export const CELL_SIZE = 2;

/** A search index derived from `project_yarns`, with one row for each yarn of each project. */
export const projectNeeds = pgTable(
  'project_needs',
  {
    projectId: uuid()
      .notNull()
      .references(() => projects.id, { onDelete: 'cascade' }),
    /** The project's `createdAt`, in milliseconds since the epoch. */
    publishedMs: bigint({ mode: 'number' }).notNull(),
    craft: projectCraft().notNull(),
    difficulty: projectDifficulty().notNull(),
    needleMm: real().notNull(),
    totalYards: real().notNull(),
    fiberMask: integer().notNull(),
    /** 0 for the project's longest yarn. */
    lengthRank: smallint().notNull(),
    needCount: smallint().notNull(),
    weight: yarnWeight().notNull(),
    centiyards: integer().notNull(),
    longestCentiyards: integer().notNull(),
    labL: real().notNull(),
    labA: real().notNull(),
    labB: real().notNull(),
    cellA: smallint()
      .notNull()
      .generatedAlwaysAs(sql.raw(`floor(lab_a / ${CELL_SIZE})`)),
    cellB: smallint()
      .notNull()
      .generatedAlwaysAs(sql.raw(`floor(lab_b / ${CELL_SIZE})`)),
    /** All of the project's yarns, so that any one row is enough to score the project. */
    packedYarns: text().notNull(),
  },
  table => {
    // Both indexes end with the remaining columns, so that a search never reads the table itself.
    const coveredColumns = [
      table.labA,
      table.labB,
      table.longestCentiyards,
      table.needCount,
      table.craft,
      table.difficulty,
      table.needleMm,
      table.totalYards,
      table.fiberMask,
      table.packedYarns,
    ];
    return [
      primaryKey({ columns: [table.projectId, table.lengthRank] }),
      index('project_needs_color_index').on(
        table.weight,
        table.cellA,
        table.cellB,
        table.labL,
        table.publishedMs,
        table.projectId,
        table.centiyards,
        table.lengthRank,
        ...coveredColumns,
      ),
      index('project_needs_length_index').on(
        table.lengthRank,
        table.weight,
        table.centiyards,
        table.labL,
        table.publishedMs,
        table.projectId,
        ...coveredColumns,
      ),
    ];
  },
);

export type NewProjectNeed = typeof projectNeeds.$inferInsert;
