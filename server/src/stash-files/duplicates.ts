import { getLabelKey } from '@woolgather/domain/stash/identity';
import type { ImportRow } from '@woolgather/domain/stash/records';
import { v5 as createNameUuid } from 'uuid';
import type { StashYarnRow } from '../stash/stash.table.ts';
import type { ParsedRow } from './parsing/read-yarn.ts';
import { getStatedValues, type StatedValues } from './parsing/stated-values.ts';
import { matchRows, type Candidate } from './row-matching.ts';
import { createDigest, findUpdate } from './row-updates.ts';

const ROW_ID_NAMESPACE = '6d0c6f0e-5b1a-4c53-9f27-3e8a41b7d2c9';

interface RowCandidate extends Candidate {
  row: ParsedRow;
  id: string;
}

/** Leaves out the number of skeins, which changes as the yarn is used. Version 1 read thread as lace. */
function getIdentityKey(values: StatedValues): string {
  const weight = values.weight === 'thread' ? 'lace' : values.weight;
  return `${getLabelKey({ ...values, weight })}/${Math.round(values.yardsPerSkein ?? 0)}`;
}

function deriveId(name: string): string {
  return createNameUuid(Buffer.from(name), ROW_ID_NAMESPACE);
}

/**
 * The same row always gets the same id, so it is recognized even after the member has fixed or edited its yarn. Stored
 * yarns have these ids, so the derivation must not change.
 */
function listRowCandidates(rows: ParsedRow[], ownerId: string): RowCandidate[] {
  const occurrenceCounts = new Map<string, number>();
  return rows.map(row => {
    const values = getStatedValues(row);
    const group = getIdentityKey(values);
    const key = `${group}/${values.colorHex}`;
    const occurrence = (occurrenceCounts.get(key) ?? 0) + 1;
    occurrenceCounts.set(key, occurrence);
    const digest = createDigest(values);
    return {
      row,
      id: deriveId(`${ownerId}/${key}/${occurrence}`),
      group,
      values,
      digest,
      importDigest: digest,
      stashId: row.exportedId,
      createdAt: row.exportedId ? '' : (row.yarn.createdAt ?? ''),
    };
  });
}

/** Gives each row its id, and marks those already in `stash`, with what they would change there. */
export function markDuplicates(
  parsedRows: ParsedRow[],
  ownerId: string,
  stash: StashYarnRow[],
): ImportRow[] {
  const candidates = listRowCandidates(parsedRows, ownerId);
  const groupsById = new Map(candidates.map(({ id, group }) => [id, group]));
  // A yarn entered by hand has the weight that its row may only imply.
  const groupsByIdentity = new Map(
    candidates.map(({ row, group }) => [getIdentityKey(row.yarn), group]),
  );
  const matches = matchRows(
    candidates.filter(({ row }) => !row.isRepeat),
    stash.map(yarn => ({
      group:
        groupsById.get(yarn.id) ??
        groupsByIdentity.get(getIdentityKey(yarn)) ??
        yarn.id,
      values: yarn,
      digest: createDigest(yarn),
      importDigest: yarn.importDigest,
      stashId: yarn.id,
      createdAt: yarn.createdAt.toISOString(),
    })),
  );

  const stashIds = new Set(stash.map(yarn => yarn.id));
  // A yarn that was bought again may come first in the file, and so derive the id of the earlier purchase.
  function findUnusedId(derivedId: string): string {
    let id = derivedId;
    while (stashIds.has(id)) {
      id = deriveId(id);
    }
    return id;
  }

  return candidates.map(candidate => {
    const { sheet, line, status, problems, isRepeat, yarn } = candidate.row;
    const storedYarn = matches.get(candidate)?.values;
    const id = storedYarn?.id ?? findUnusedId(candidate.id);
    const row = {
      sheet,
      line,
      status,
      problems,
      isRepeat,
      yarn: { ...yarn, id, importDigest: candidate.digest },
    };
    return storedYarn
      ? {
          ...row,
          status: 'duplicate',
          problems: [],
          update: findUpdate(candidate.values, storedYarn),
        }
      : row;
  });
}
