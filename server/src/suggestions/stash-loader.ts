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

/** Changes whenever a yarn is added, updated or deleted, since an update changes a row's `xmin`. */
const FINGERPRINT = sql`coalesce(sum(uuid_hash_extended(id, xmin::text::bigint)), 0)`;

/** A prepared yarn takes about 700 bytes. */
const MAX_CACHED_YARNS = 30_000;

interface CachedStash {
  fingerprint: string;
  stash: PreparedStash;
}

const cachedStashes = new LRUCache<string, CachedStash>({
  maxSize: MAX_CACHED_YARNS,
  // An empty stash takes as much as a few yarns.
  sizeCalculation: ({ stash }) => stash.supplies.length + 5,
});

async function getFingerprint(
  executor: Executor,
  ownerId: string,
): Promise<string> {
  const { rows } = await executor.execute<{ fingerprint: string }>(
    sql`select ${FINGERPRINT} as fingerprint from ${stashYarns} where owner_id = ${ownerId}`,
  );
  return rows[0].fingerprint;
}

function parseYarn(line: string): OwnedYarn {
  const [
    id,
    weight,
    colorHex,
    colorPattern,
    fiber,
    yardsPerSkein,
    skeins,
    reservedYards,
  ] = line.split('\t');
  return {
    id,
    weight: weight as OwnedYarn['weight'],
    colorHex: colorHex || null,
    colorPattern: colorPattern as OwnedYarn['colorPattern'],
    fiber: JSON.parse(fiber),
    yardsPerSkein: Number(yardsPerSkein),
    skeins: Number(skeins),
    reservedYards: Number(reservedYards),
  };
}

/** The yarns arrive as one text, longest first, since the driver would parse a large stash's rows all at once. */
async function readStash(
  executor: Executor,
  ownerId: string,
  options: InventoryOptions,
  slicer: TimeSlicer,
): Promise<CachedStash> {
  const excludedYards = options.includeReserved ? sql`0` : sql`reserved_yards`;
  const { rows } = await executor.execute<{
    fingerprint: string;
    text: string | null;
  }>(sql`
    select ${FINGERPRINT} as fingerprint, string_agg(
      concat_ws(chr(9), id, weight, coalesce(color_hex, ''), color_pattern, fiber, yards_per_skein, skeins, reserved_yards),
      chr(10) order by yards_per_skein * skeins - ${excludedYards} desc
    ) as text
    from ${stashYarns} where owner_id = ${ownerId}`);
  const [{ fingerprint, text }] = rows;
  const supplies: Supply[] = [];
  await slicer.visitItems(text?.split('\n') ?? [], line =>
    supplies.push(createSupply(parseYarn(line), options)),
  );
  return { fingerprint, stash: await PreparedStash.create(supplies, slicer) };
}

export async function loadStash(
  executor: Executor,
  ownerId: string,
  options: InventoryOptions,
  slicer: TimeSlicer,
): Promise<PreparedStash> {
  const cacheKey = `${ownerId} ${Boolean(options.includeReserved)}`;
  const cached = cachedStashes.get(cacheKey);
  if (
    cached &&
    cached.fingerprint === (await getFingerprint(executor, ownerId))
  ) {
    return cached.stash;
  }
  const current = await readStash(executor, ownerId, options, slicer);
  cachedStashes.set(cacheKey, current);
  return current.stash;
}
