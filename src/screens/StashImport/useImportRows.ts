import type {
  ImportRow,
  ImportRowStatus,
} from '@woolgather/domain/stash/records';
import {
  importedYarnSchema,
  type ImportedYarn,
} from '@woolgather/domain/stash/requests';
import { validateInput } from '@woolgather/domain/validation/validate';
import { useMemo, useState } from 'react';
import { v4 as createUuid } from 'uuid';

export type RowGroup = ImportRowStatus | 'skipped';

export interface ReviewedRow extends ImportRow {
  index: number;
  isSkipped: boolean;
}

interface ImportRows {
  groups: Record<RowGroup, ReviewedRow[]>;
  readyYarns: ImportedYarn[];
  /** Leaves out the used-up rows that lack a required value. */
  usedUpYarns: ImportedYarn[];
  hasEdits: boolean;
  saveRow: (row: ReviewedRow, yarn: ImportedYarn) => void;
  skipRow: (row: ReviewedRow) => void;
}

function groupRows(rows: ReviewedRow[]): ImportRows['groups'] {
  const groups: ImportRows['groups'] = {
    ready: [],
    incomplete: [],
    used_up: [],
    duplicate: [],
    skipped: [],
  };
  for (const row of rows) {
    groups[row.isSkipped ? 'skipped' : row.status].push(row);
  }
  return groups;
}

function isStorable({ yarn, problems }: ReviewedRow): boolean {
  return (
    problems.length === 0 || !validateInput(importedYarnSchema, yarn).fields
  );
}

function listYarns(storableRows: ReviewedRow[]): ImportedYarn[] {
  return storableRows.map(row => row.yarn as ImportedYarn);
}

/** Holds the member's fixes and skips on top of the server's preview. */
export function useImportRows(previewRows: ImportRow[]): ImportRows {
  const [editedRows, setEditedRows] = useState<Record<number, ReviewedRow>>({});

  const selection = useMemo(() => {
    const groups = groupRows(
      previewRows.map(
        (row, index) =>
          editedRows[index] ?? { ...row, index, isSkipped: false },
      ),
    );
    return {
      groups,
      readyYarns: listYarns(groups.ready),
      usedUpYarns: listYarns(groups.used_up.filter(isStorable)),
    };
  }, [previewRows, editedRows]);

  function replaceRow(row: ReviewedRow): void {
    setEditedRows({ ...editedRows, [row.index]: row });
  }

  return {
    ...selection,
    hasEdits: Object.keys(editedRows).length > 0,
    skipRow: row => replaceRow({ ...row, isSkipped: true }),
    saveRow(row, yarn) {
      // The id of a duplicate may belong to the yarn that it duplicates.
      const id = row.status === 'duplicate' ? createUuid() : row.yarn.id;
      replaceRow({
        ...row,
        yarn: { ...row.yarn, ...yarn, id },
        status: 'ready',
        problems: [],
        isSkipped: false,
      });
    },
  };
}
