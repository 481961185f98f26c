import type { Lab } from '@woolgather/domain/color/distance';
import type { Supply } from '@woolgather/domain/suggestions/supplies';
import { YARN_WEIGHTS } from '@woolgather/domain/yarn/weights';
import type { TimeSlicer } from '../time-slicer.ts';
import { LAB_STEP, ROUNDING_MARGIN, type Block } from './block.ts';
import { createIndexArray, type IndexArray } from './index-array.ts';

/** The side of a cube of Lab space, in the steps in which blocks store colors. */
const CELL_STEPS = 2 / LAB_STEP;

const NEEDS_PER_BUCKET = 4;

/** The indexes of some projects of each indexed block. */
export type Candidates = Map<Block, number[]>;

function getCell(steps: number): number {
  return Math.floor(steps / CELL_STEPS);
}

/** How many cells a lookup within `radius` of one color reads. */
export function estimateCellCount(radius: number): number {
  return (1 + (2 * radius) / LAB_STEP / CELL_STEPS) ** 3;
}

/** A hash table from a weight and a cube of Lab space to the needs in it. It never changes once built. */
export class ColorIndex {
  private readonly blockSet: Set<Block>;
  /** The entries of a bucket run from its offset up to the next. */
  private readonly bucketOffsets: Int32Array;
  private readonly blockIndexes: IndexArray;
  private readonly projectIndexes: IndexArray;
  /** Three values for each entry. */
  private readonly labs: Int16Array;

  private constructor(private readonly blocks: Block[]) {
    const needCount = blocks.reduce(
      (sum, block) => sum + block.weights.length,
      0,
    );
    const maxProjectCount = blocks.reduce(
      (maximum, block) => Math.max(maximum, block.projectCount),
      0,
    );
    this.blockSet = new Set(blocks);
    this.bucketOffsets = new Int32Array(
      Math.floor(needCount / NEEDS_PER_BUCKET) + 2,
    );
    this.blockIndexes = createIndexArray(needCount, blocks.length);
    this.projectIndexes = createIndexArray(needCount, maxProjectCount);
    this.labs = new Int16Array(needCount * 3);
  }

  /** A counting sort by bucket. */
  static async build(blocks: Block[], slicer: TimeSlicer): Promise<ColorIndex> {
    const index = new ColorIndex(blocks);
    const { bucketOffsets, blockIndexes, projectIndexes, labs } = index;
    await index.visitNeeds(slicer, bucket => {
      bucketOffsets[bucket] += 1;
    });
    for (let bucket = 1; bucket < bucketOffsets.length; bucket++) {
      bucketOffsets[bucket] += bucketOffsets[bucket - 1];
    }
    await index.visitNeeds(
      slicer,
      (bucket, blockIndex, projectIndex, needIndex) => {
        const entry = --bucketOffsets[bucket];
        blockIndexes[entry] = blockIndex;
        projectIndexes[entry] = projectIndex;
        for (let axis = 0; axis < 3; axis++) {
          labs[entry * 3 + axis] =
            blocks[blockIndex].labs[needIndex * 3 + axis];
        }
      },
    );
    return index;
  }

  hasBlock(block: Block): boolean {
    return this.blockSet.has(block);
  }

  /** The projects with a need within `radius` of one of `supplies`. Null if over `maxCount` needs are that near. */
  async findCandidates(
    supplies: Supply[],
    radius: number,
    maxCount: number,
    slicer: TimeSlicer,
  ): Promise<Candidates | null> {
    const { blocks, blockIndexes, projectIndexes } = this;
    const indexLists = blocks.map((): number[] => []);
    let count = 0;
    const addEntry = (entry: number) => {
      const indexes = indexLists[blockIndexes[entry]];
      count += 1;
      if (!indexes.includes(projectIndexes[entry])) {
        indexes.push(projectIndexes[entry]);
      }
    };
    const reach = (radius + ROUNDING_MARGIN) / LAB_STEP;
    for (const { yarn, lab } of supplies) {
      if (!lab) {
        continue;
      }
      const weight = YARN_WEIGHTS.indexOf(yarn.weight);
      const lastCellL = getCell(lab.l / LAB_STEP + reach);
      for (
        let cellL = getCell(lab.l / LAB_STEP - reach);
        cellL <= lastCellL;
        cellL++
      ) {
        this.visitNearEntries(weight, cellL, lab, reach, addEntry);
        if (count > maxCount) {
          return null;
        }
        if (slicer.isSliceOver()) {
          await slicer.waitForNextSlice();
        }
      }
    }
    return new Map(blocks.map((block, index) => [block, indexLists[index]]));
  }

  private getBucket(weight: number, l: number, a: number, b: number): number {
    // Each axis has fewer than 131 cells, and a weight of 1 more keeps the number positive.
    const cellNumber = (((weight + 1) * 131 + l) * 131 + a) * 131 + b;
    return cellNumber % (this.bucketOffsets.length - 1);
  }

  private visitNeeds(
    slicer: TimeSlicer,
    visitNeed: (
      bucket: number,
      blockIndex: number,
      projectIndex: number,
      needIndex: number,
    ) => void,
  ): Promise<void> {
    return slicer.visitItems(
      this.blocks,
      ({ needOffsets, weights, labs }, blockIndex) => {
        let projectIndex = 0;
        for (let index = 0; index < weights.length; index++) {
          while (needOffsets[projectIndex + 1] <= index) {
            projectIndex += 1;
          }
          const bucket = this.getBucket(
            weights[index],
            getCell(labs[index * 3]),
            getCell(labs[index * 3 + 1]),
            getCell(labs[index * 3 + 2]),
          );
          visitNeed(bucket, blockIndex, projectIndex, index);
        }
      },
    );
  }

  /** Visits one plane of cells, within `reach` steps of `lab`. May include needs of another weight that share a bucket. */
  private visitNearEntries(
    weight: number,
    cellL: number,
    lab: Lab,
    reach: number,
    visitEntry: (entry: number) => void,
  ): void {
    const { bucketOffsets, labs } = this;
    const l = lab.l / LAB_STEP;
    const a = lab.a / LAB_STEP;
    const b = lab.b / LAB_STEP;
    for (let cellA = getCell(a - reach); cellA <= getCell(a + reach); cellA++) {
      for (
        let cellB = getCell(b - reach);
        cellB <= getCell(b + reach);
        cellB++
      ) {
        const bucket = this.getBucket(weight, cellL, cellA, cellB);
        const end = bucketOffsets[bucket + 1];
        for (let entry = bucketOffsets[bucket]; entry < end; entry++) {
          const deltaL = labs[entry * 3] - l;
          const deltaA = labs[entry * 3 + 1] - a;
          const deltaB = labs[entry * 3 + 2] - b;
          const square = deltaL * deltaL + deltaA * deltaA + deltaB * deltaB;
          if (square <= reach * reach) {
            visitEntry(entry);
          }
        }
      }
    }
  }
}
