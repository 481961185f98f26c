import type {
  ImportRow,
  ImportRowStatus,
} from '@woolgather/domain/stash/records';
import type {
  ImportedUpdate,
  ImportedYarn,
} from '@woolgather/domain/stash/requests';
import type { StashImport } from '../../services/stashEndpoints';
import type { ImportSession } from '../../store/stashImport';

export type RowGroup = ImportRowStatus | 'changed' | 'repeated' | 'skipped';

export interface ReviewedRow extends ImportRow {
  key: string;
  isSkipped: boolean;
  appliesUpdate: boolean;
}

export type RowGroups = Record<RowGroup, ReviewedRow[]>;

function applyEdit(
  row: ImportRow,
  editsByRowKey: ImportSession['editsByRowKey'],
): ReviewedRow {
  const key = `${row.sheet}:${row.line}`;
  const {
    yarn,
    isSkipped = false,
    appliesUpdate = row.update?.hasConflict === false,
  } = editsByRowKey[key] ?? {};
  const editedRow: ImportRow = yarn
    ? {
        sheet: row.sheet,
        line: row.line,
        yarn: { ...row.yarn, ...yarn },
        status: 'ready',
        problems: [],
      }
    : row;
  return { ...editedRow, key, isSkipped, appliesUpdate };
}

function getGroup(row: ReviewedRow): RowGroup {
  if (row.isSkipped) {
    return 'skipped';
  }
  if (row.isRepeat) {
    return 'repeated';
  }
  return row.update ? 'changed' : row.status;
}

/** Lays the member's fixes and choices over the server's preview. */
export function groupRows(
  rows: ImportRow[],
  editsByRowKey: ImportSession['editsByRowKey'],
): RowGroups {
  const groups: RowGroups = {
    ready: [],
    changed: [],
    incomplete: [],
    used_up: [],
    duplicate: [],
    repeated: [],
    skipped: [],
  };
  for (const row of rows) {
    const reviewedRow = applyEdit(row, editsByRowKey);
    groups[getGroup(reviewedRow)].push(reviewedRow);
  }
  return groups;
}

export function buildImportRequest(
  groups: RowGroups,
  keepsUsedUp: boolean,
): Required<StashImport> {
  return {
    yarns: [...groups.ready, ...(keepsUsedUp ? groups.used_up : [])].map(
      row => row.yarn as ImportedYarn,
    ),
    updates: groups.changed
      .filter(row => row.appliesUpdate)
      .map(
        ({ yarn: { id, importDigest }, update }) =>
          ({ id, importDigest, changes: update?.changes }) as ImportedUpdate,
      ),
  };
}
