import {
  createSupply,
  indexSupplies,
  type Inventory,
  type InventoryOptions,
  type OwnedYarn,
} from '@woolgather/domain/suggestions/supplies';
import { sql } from 'drizzle-orm';
import type { Executor } from '../core/database/database.ts';
import { stashYarns } from '../stash/stash.table.ts';
import { TimeSlicer } from './time-slicer.ts';

export async function loadInventory(
  executor: Executor,
  ownerId: string,
  options: InventoryOptions = {},
  slicer: TimeSlicer = new TimeSlicer(),
): Promise<Inventory> {
  // Drizzle's row mapping would hold the event loop for all of a large stash at once.
  const { rows } = await executor.execute<OwnedYarn>(sql`
    select id, weight, color_hex as "colorHex", color_pattern as "colorPattern", fiber, skeins,
      yards_per_skein as "yardsPerSkein", reserved_yards as "reservedYards"
    from ${stashYarns} where ${stashYarns.ownerId} = ${ownerId}`);
  const supplies = await slicer.mapItems(rows, yarn =>
    createSupply(yarn, options),
  );
  return indexSupplies(supplies, options);
}
