import { getLabelKey } from '@woolgather/domain/stash/identity';
import type { ImportRow, PreviewYarn } from '@woolgather/domain/stash/records';
import { v5 as createNameUuid } from 'uuid';
import type { ParsedRow } from './parsing/read-yarn.ts';

const ROW_ID_NAMESPACE = '6d0c6f0e-5b1a-4c53-9f27-3e8a41b7d2c9';

export type YarnIdentity = Pick<
  PreviewYarn,
  | 'id'
  | 'brand'
  | 'name'
  | 'colorName'
  | 'colorHex'
  | 'dyeLot'
  | 'weight'
  | 'yardsPerSkein'
>;

/** Leaves out the number of skeins, which changes as the yarn is used. */
function getIdentityKey(yarn: Omit<YarnIdentity, 'id'>): string {
  return `${getLabelKey(yarn)}/${Math.round(yarn.yardsPerSkein ?? 0)}`;
}

function getStatedColor({ yarn }: ParsedRow): string | null {
  return yarn.colorGuessed ? null : yarn.colorHex;
}

/**
 * The same row always gets the same id, so it is recognized even after the member has fixed or edited its yarn. Stored
 * yarns have these ids, so the derivation must not change.
 */
function assignIds(rows: ParsedRow[], ownerId: string): ImportRow[] {
  const occurrenceCounts = new Map<string, number>();
  return rows.map(row => {
    const key = `${getIdentityKey(row.yarn)}/${getStatedColor(row)}`;
    const occurrence = (occurrenceCounts.get(key) ?? 0) + 1;
    occurrenceCounts.set(key, occurrence);
    const id = createNameUuid(
      Buffer.from(`${ownerId}/${key}/${occurrence}`),
      ROW_ID_NAMESPACE,
    );
    return { ...row, yarn: { id, ...row.yarn } };
  });
}

/** Groups by identity the stash yarns that no row accounts for by id, such as those entered by hand. */
function groupUnclaimedYarns(
  stash: YarnIdentity[],
  rows: ImportRow[],
): Map<string, YarnIdentity[]> {
  const rowKeys = new Map(
    rows.map(({ yarn }) => [yarn.id, getIdentityKey(yarn)]),
  );
  const groups = new Map<string, YarnIdentity[]>();
  for (const yarn of stash) {
    const key = getIdentityKey(yarn);
    if (rowKeys.get(yarn.id) !== key) {
      const group = groups.get(key) ?? [];
      group.push(yarn);
      groups.set(key, group);
    }
  }
  return groups;
}

/** Gives each row its id, and marks those already in `stash`. One stash yarn accounts for only one of two alike rows. */
export function markDuplicates(
  parsedRows: ParsedRow[],
  ownerId: string,
  stash: YarnIdentity[],
): ImportRow[] {
  const rows = assignIds(parsedRows, ownerId);
  const stashIds = new Set(stash.map(yarn => yarn.id));
  const unclaimedYarns = groupUnclaimedYarns(stash, rows);

  function claimMatchingYarn(row: ImportRow): boolean {
    const candidates = unclaimedYarns.get(getIdentityKey(row.yarn)) ?? [];
    const statedColor = getStatedColor(row);
    const index = candidates.findIndex(
      yarn => statedColor === null || statedColor === yarn.colorHex,
    );
    if (index >= 0) {
      candidates.splice(index, 1);
    }
    return index >= 0;
  }

  return rows.map(row =>
    stashIds.has(row.yarn.id) || claimMatchingYarn(row)
      ? { ...row, status: 'duplicate', problems: [] }
      : row,
  );
}
