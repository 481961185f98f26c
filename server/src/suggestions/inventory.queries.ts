import {
  createSupply,
  type InventoryOptions,
  type OwnedYarn,
  type Supply,
} from '@woolgather/domain/suggestions/supplies';
import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Executor } from '../core/database/database.ts';
import { stashYarns } from '../stash/stash.table.ts';
import { PreparedStash } from './prepared-stash.ts';
import { TimeSlicer } from './time-slicer.ts';

/** The yarns arrive as JSON texts of this many, since the driver would parse a large stash's rows all at once. */
const CHUNK_SIZE = 100;

/** A prepared yarn takes about 700 bytes. */
const MAX_CACHED_YARNS = 30_000;

const cachedStashes = new LRUCache<
  string,
  { fingerprint: string; stash: PreparedStash }
>({
  maxSize: MAX_CACHED_YARNS,
  // An empty stash takes as much as a few yarns.
  sizeCalculation: ({ stash }) => stash.supplies.length + 5,
});

/** Changes whenever one of the owner's yarns is added, updated or deleted, since an update changes a row's `xmin`. */
async function getFingerprint(
  executor: Executor,
  ownerId: string,
): Promise<string> {
  const { rows } = await executor.execute<{ fingerprint: string }>(sql`
    select coalesce(sum(uuid_hash_extended(id, xmin::text::bigint)), 0) as fingerprint
    from ${stashYarns} where owner_id = ${ownerId}`);
  return rows[0].fingerprint;
}

/** Longest first. */
async function listSupplies(
  executor: Executor,
  ownerId: string,
  options: InventoryOptions,
  slicer: TimeSlicer,
): Promise<Supply[]> {
  const excludedYards = options.includeReserved ? sql`0` : sql`reserved_yards`;
  const { rows } = await executor.execute<{ chunk: string }>(sql`
    select json_agg(yarn order by position)::text as chunk from (
      select id, weight, color_hex as "colorHex", color_pattern as "colorPattern", fiber, skeins,
        yards_per_skein as "yardsPerSkein", reserved_yards as "reservedYards",
        row_number() over (order by yards_per_skein * skeins - ${excludedYards} desc) as position
      from ${stashYarns} where owner_id = ${ownerId}
    ) as yarn
    group by position / ${CHUNK_SIZE} order by min(position)`);
  const supplies: Supply[] = [];
  await slicer.visitItems(rows, ({ chunk }) => {
    const yarns: OwnedYarn[] = JSON.parse(chunk);
    supplies.push(...yarns.map(yarn => createSupply(yarn, options)));
  });
  return supplies;
}

export async function loadStash(
  executor: Executor,
  ownerId: string,
  options: InventoryOptions,
  slicer: TimeSlicer,
): Promise<PreparedStash> {
  const cacheKey = `${ownerId} ${Boolean(options.includeReserved)}`;
  const fingerprint = await getFingerprint(executor, ownerId);
  const cached = cachedStashes.get(cacheKey);
  if (cached?.fingerprint === fingerprint) {
    return cached.stash;
  }
  const supplies = await listSupplies(executor, ownerId, options, slicer);
  const stash = await PreparedStash.create(supplies, slicer);
  // A yarn may have been added while the others were read.
  if (fingerprint === (await getFingerprint(executor, ownerId))) {
    cachedStashes.set(cacheKey, { fingerprint, stash });
  }
  return stash;
}
