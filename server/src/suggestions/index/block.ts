import { convertHexToLab } from '@woolgather/domain/color/distance';
import type { Need } from '@woolgather/domain/suggestions/supplies';
import { FIBER_KINDS } from '@woolgather/domain/yarn/fiber-kinds';
import { YARN_WEIGHTS } from '@woolgather/domain/yarn/weights';
import type { FilterColumn } from './filter-columns.ts';

/** Lab coordinates are stored as whole multiples of this. */
export const LAB_STEP = 0.01;

/** A ΔE from `readRoundedNeed` is within this of the exact one. */
export const ROUNDING_MARGIN = LAB_STEP;

const ID_BYTES = 16;
const STORED_FIBER_KINDS = [null, ...FIBER_KINDS];

/** In milliseconds since the epoch. Includes its start and excludes its end. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface IndexedProject {
  id: string;
  publishedMs: number;
  needs: (Need & { colorHex: string })[];
}

/** The projects of one time range, as columns. A project takes about 80 bytes. */
export interface Block extends TimeRange {
  projectCount: number;
  ids: Buffer;
  publishedMs: Float64Array;
  filterColumns: FilterColumn[];
  /** The needs of project `index` run from `needOffsets[index]` up to the next offset in the columns below. */
  needOffsets: Uint32Array;
  weights: Uint8Array;
  centiyards: Int32Array;
  fiberKinds: Uint8Array;
  rgbColors: Uint32Array;
  /** Three values for each need. */
  labs: Int16Array;
}

export function createBlock(
  { startMs, endMs }: TimeRange,
  projects: IndexedProject[],
  filterColumns: FilterColumn[],
): Block {
  const needs = projects.flatMap(project => project.needs);
  const block: Block = {
    startMs,
    endMs,
    projectCount: projects.length,
    ids: Buffer.alloc(projects.length * ID_BYTES),
    publishedMs: new Float64Array(projects.length),
    filterColumns,
    needOffsets: new Uint32Array(projects.length + 1),
    weights: new Uint8Array(needs.length),
    centiyards: new Int32Array(needs.length),
    fiberKinds: new Uint8Array(needs.length),
    rgbColors: new Uint32Array(needs.length),
    labs: new Int16Array(needs.length * 3),
  };
  projects.forEach((project, index) => {
    block.ids.write(project.id.replaceAll('-', ''), index * ID_BYTES, 'hex');
    block.publishedMs[index] = project.publishedMs;
    block.needOffsets[index + 1] =
      block.needOffsets[index] + project.needs.length;
  });
  needs.forEach(({ weight, centiyards, fiberKind, colorHex, lab }, index) => {
    block.weights[index] = YARN_WEIGHTS.indexOf(weight);
    block.centiyards[index] = centiyards;
    block.fiberKinds[index] = STORED_FIBER_KINDS.indexOf(fiberKind);
    block.rgbColors[index] = parseInt(colorHex.slice(1), 16);
    block.labs[index * 3] = Math.round(lab.l / LAB_STEP);
    block.labs[index * 3 + 1] = Math.round(lab.a / LAB_STEP);
    block.labs[index * 3 + 2] = Math.round(lab.b / LAB_STEP);
  });
  return block;
}

export function readProjectId(block: Block, projectIndex: number): string {
  return block.ids
    .toString('hex', projectIndex * ID_BYTES, (projectIndex + 1) * ID_BYTES)
    .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** Undefined for a project that was published after the block was read. */
export function findProjectIndex(block: Block, id: string): number | undefined {
  const offset = block.ids.indexOf(id.replaceAll('-', ''), 0, 'hex');
  return offset % ID_BYTES === 0 ? offset / ID_BYTES : undefined;
}

/** Many times faster than `readNeeds`, but its color is only good for ruling a project out. */
export function readRoundedNeed(block: Block, needIndex: number): Need {
  return {
    weight: YARN_WEIGHTS[block.weights[needIndex]],
    centiyards: block.centiyards[needIndex],
    lab: {
      l: block.labs[needIndex * 3] * LAB_STEP,
      a: block.labs[needIndex * 3 + 1] * LAB_STEP,
      b: block.labs[needIndex * 3 + 2] * LAB_STEP,
    },
    fiberKind: STORED_FIBER_KINDS[block.fiberKinds[needIndex]],
  };
}

/** The project's needs, exactly as `createNeed` gives them. */
export function readNeeds(block: Block, projectIndex: number): Need[] {
  const needs: Need[] = [];
  const end = block.needOffsets[projectIndex + 1];
  for (let index = block.needOffsets[projectIndex]; index < end; index++) {
    const digits = block.rgbColors[index].toString(16).padStart(6, '0');
    needs.push({
      ...readRoundedNeed(block, index),
      lab: convertHexToLab(`#${digits}`),
    });
  }
  return needs;
}

/** `blocks` must be newest first, and their ranges must cover `publishedMs`. */
export function findBlock(blocks: Block[], publishedMs: number): Block {
  let low = 0;
  let high = blocks.length - 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (blocks[middle].startMs <= publishedMs) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return blocks[low];
}
