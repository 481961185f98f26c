import { canBeBest } from '@woolgather/domain/suggestions/best';
import {
  addSupply,
  createInventory,
  type Inventory,
  type Supply,
} from '@woolgather/domain/suggestions/supplies';
import type { TimeSlicer } from './time-slicer.ts';

/** A stash that is ready for any number of searches. */
export class PreparedStash {
  private bestStash: PreparedStash | undefined;

  private constructor(
    readonly supplies: Supply[],
    private readonly inventory: Inventory,
  ) {}

  /** `supplies` must be longest first. */
  static async create(
    supplies: Supply[],
    slicer: TimeSlicer,
  ): Promise<PreparedStash> {
    const inventory: Inventory = createInventory([]);
    await slicer.visitItems(supplies, supply => addSupply(inventory, supply));
    return new PreparedStash(supplies, inventory);
  }

  getInventory(yarnId?: string): Inventory {
    return {
      ...this.inventory,
      requiredSupply: yarnId
        ? this.supplies.find(({ yarn }) => yarn.id === yarnId)
        : undefined,
    };
  }

  /** The part that "Best for my stash" can use. */
  async getBestStash(slicer: TimeSlicer): Promise<PreparedStash> {
    this.bestStash ??= await PreparedStash.create(
      this.supplies.filter(canBeBest),
      slicer,
    );
    return this.bestStash;
  }
}
