import { formatValue, type StatedValues } from './parsing/stated-values.ts';

/** A row of a file or a stash yarn, in the terms by which the two are paired. */
export interface Candidate {
  /** Equal for alike yarns, of which a stash and a file may each hold several. */
  group: string;
  values: StatedValues;
  /** The digest of `values`. */
  digest: string;
  /** The digest of what a file said. */
  importDigest: string | null;
  /** Empty for a row that is not from our own export, as is `createdAt`. */
  stashId: string;
  createdAt: string;
}

/** Returns null for a candidate that the rule does not apply to. */
type GetKey = (candidate: Candidate, isRow: boolean) => unknown[] | null;

function isUsedUp({ values }: Candidate): boolean {
  return values.skeins === 0;
}

function getPurchaseKey(
  { group, values }: Candidate,
  ...details: unknown[]
): unknown[] | null {
  const purchase = [values.purchasedOn, values.shop, values.price].map(
    formatValue,
  );
  return purchase.some(Boolean) ? [group, ...purchase, ...details] : null;
}

/** For an export that has no ids. The yarns of one import share their `createdAt`. */
function defineExportRule(...fields: (keyof StatedValues)[]): GetKey {
  return ({ createdAt, values }) =>
    createdAt
      ? [createdAt, ...fields.map(field => formatValue(values[field]))]
      : null;
}

/** For a row that has gained its dye lot since it was imported. */
function getKeyWithoutLot(
  { values, importDigest }: Candidate,
  isRow: boolean,
): unknown[] | null {
  const { brand, name, colorName, yardsPerSkein, skeins, dyeLot } = values;
  return (isRow ? dyeLot : importDigest && !dyeLot)
    ? [brand, name, colorName, yardsPerSkein, skeins].map(formatValue)
    : null;
}

function isOtherPurchase(row: Candidate, yarn: Candidate): boolean {
  const days = [row.values.purchasedOn, yarn.values.purchasedOn];
  return (
    row.stashId !== yarn.stashId && days.every(Boolean) && days[0] !== days[1]
  );
}

/** From the surest evidence to the weakest. */
const MATCH_RULES: GetKey[] = [
  ({ stashId, group }) => (stashId ? [stashId, group] : null),
  ({ stashId }) => (stashId ? [stashId] : null),
  candidate => [candidate.group, candidate.importDigest, isUsedUp(candidate)],
  ({ group, digest }) => [group, digest],
  candidate => getPurchaseKey(candidate, isUsedUp(candidate)),
  candidate => getPurchaseKey(candidate),
  ({ group, values }) => [group, formatValue(values.skeins)],
  ({ group, importDigest }) => [group, importDigest],
  ({ group }) => [group],
  getKeyWithoutLot,
  defineExportRule('brand', 'name', 'colorName'),
  defineExportRule('brand', 'name', 'dyeLot', 'skeins'),
  defineExportRule('brand', 'name', 'weight'),
  defineExportRule('colorName', 'yardsPerSkein'),
];

/** Pairs each of `rows` with at most one of `yarns`, and each yarn with at most one row, in linear time. */
export function matchRows<Row extends Candidate, Yarn extends Candidate>(
  rows: Row[],
  yarns: Yarn[],
): Map<Row, Yarn> {
  const matches = new Map<Row, Yarn>();
  const freeYarns = new Set(yarns);
  // Of two alike rows for one stash yarn, the used-up one is that yarn, and the other was bought since.
  const freeRows = new Set([...rows.filter(isUsedUp), ...rows]);

  for (const getKey of MATCH_RULES) {
    const yarnsByKey = new Map<string | undefined, Yarn[]>();
    for (const yarn of freeYarns) {
      const key = getKey(yarn, false)?.join('\0');
      const alikeYarns = yarnsByKey.get(key) ?? [];
      alikeYarns.push(yarn);
      yarnsByKey.set(key, alikeYarns);
    }
    for (const row of freeRows) {
      const key = getKey(row, true)?.join('\0');
      const yarn = key && yarnsByKey.get(key)?.at(-1);
      if (yarn && !isOtherPurchase(row, yarn)) {
        yarnsByKey.get(key)?.pop();
        matches.set(row, yarn);
        freeRows.delete(row);
        freeYarns.delete(yarn);
      }
    }
  }
  return matches;
}
