import { TOO_MANY_PAGES_MESSAGE } from '@woolgather/domain/pattern-files/limits';
import type {
  PatternFailure,
  PatternFile,
} from '@woolgather/domain/pattern-files/records';
import type { PatternFileRow } from './pattern-files.table.ts';

const FAILURE_REASONS: Record<PatternFailure, string> = {
  password_required: 'This PDF needs its password',
  wrong_password: 'That password doesn’t open this PDF',
  damaged: 'This PDF is damaged. Download it again from where you got it',
  damaged_photo: 'A photo is damaged and was left out. Add it again',
  unsupported_protection:
    'This PDF opens only in its seller’s own app. Ask them for a plain one',
  too_many_pages: TOO_MANY_PAGES_MESSAGE,
  too_complex: 'A page of this PDF is too complex to draw',
};

export function toPatternFile(row: PatternFileRow): PatternFile {
  return {
    id: row.id,
    ownerId: row.ownerId,
    title: row.title,
    kind: row.kind,
    status: row.status,
    failure: row.failure,
    reason: row.failure && FAILURE_REASONS[row.failure],
    pageCount: row.pageCount,
    renderedPageCount: row.renderedPageCount,
    byteCount: row.byteCount,
    renderedByteCount: row.renderedByteCount,
    revision: row.revision,
    createdAt: row.createdAt.toISOString(),
  };
}
