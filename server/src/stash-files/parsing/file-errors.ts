import { MAX_SHEET_COLUMNS } from '@woolgather/domain/stash/import-layout';
import { MAX_STASH_FILE_ROWS } from '@woolgather/domain/stash/requests';
import {
  InvalidInputError,
  TooLargeError,
  UnsupportedFileError,
  type ApiError,
} from '../../core/errors.ts';

export interface FileRefusal {
  reason: 'invalid' | 'too_large' | 'unsupported';
  /** Fit to show. */
  message: string;
}

export class FileRefusedError extends Error {
  constructor(readonly refusal: FileRefusal) {
    super(refusal.message);
  }
}

export function toApiError({ reason, message }: FileRefusal): ApiError {
  switch (reason) {
    case 'invalid':
      return new InvalidInputError({ file: message });
    case 'too_large':
      return new TooLargeError(message);
    case 'unsupported':
      return new UnsupportedFileError(message);
  }
}

export const UNREADABLE_FILE: FileRefusal = {
  reason: 'unsupported',
  message:
    'This file is damaged, locked with a password or not a spreadsheet. Choose an .xls, .xlsx or .csv file',
};

export const EMPTY_FILE: FileRefusal = {
  reason: 'invalid',
  message: 'This file is empty. Choose one that lists a yarn on each row',
};

export const TOO_MANY_ROWS: FileRefusal = {
  reason: 'too_large',
  message: `A stash file can have at most ${MAX_STASH_FILE_ROWS.toLocaleString('en-US')} rows`,
};

export const TOO_MANY_COLUMNS: FileRefusal = {
  reason: 'too_large',
  message: `A stash file can have at most ${MAX_SHEET_COLUMNS} columns`,
};

export const TOO_MUCH_CONTENT: FileRefusal = {
  reason: 'too_large',
  message: `This spreadsheet is too large to read. Save just your yarns as a CSV file of at most ${MAX_STASH_FILE_ROWS.toLocaleString('en-US')} rows`,
};
