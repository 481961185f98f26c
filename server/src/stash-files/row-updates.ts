import { crc32 } from 'node:zlib';
import type { RowUpdate, YarnValues } from '@woolgather/domain/stash/records';
import { importedUpdateSchema } from '@woolgather/domain/stash/requests';
import { validateInput } from '@woolgather/domain/validation/validate';
import type { StashYarnRow } from '../stash/stash.table.ts';
import { formatValue, type StatedValues } from './parsing/stated-values.ts';

type Field = keyof YarnValues;

/** Stored digests list their hashes in this order, so a new field goes last. */
const DIGEST_FIELDS: Field[] = [
  'skeins',
  'yardsPerSkein',
  'gramsPerSkein',
  'weight',
  'brand',
  'name',
  'colorName',
  'colorHex',
  'colorPattern',
  'extraColorHexes',
  'fiber',
  'dyeLot',
  'location',
  'price',
  'shop',
  'purchasedOn',
  'notes',
];

function hashValue(value: StatedValues[Field]): string {
  return crc32(formatValue(value)).toString(36);
}

export function createDigest(values: StatedValues): string {
  return DIGEST_FIELDS.map(field => hashValue(values[field])).join('.');
}

function pickValues(values: StatedValues, fields: Field[]): YarnValues {
  return Object.fromEntries(fields.map(field => [field, values[field]]));
}

function isStorable(
  field: Field,
  stated: StatedValues,
  yarn: StashYarnRow,
): boolean {
  const hasLength = Boolean(stated.yardsPerSkein || yarn.yardsPerSkein);
  return (
    (field !== 'skeins' || hasLength) &&
    !validateInput(
      importedUpdateSchema.extract(['changes', field]),
      stated[field],
    ).fields
  );
}

/**
 * What a row would change in `yarn`. A value that the file has not changed since the last import is left out, so that
 * the member's own edits stay, and so is an empty cell.
 */
export function findUpdate(
  stated: StatedValues,
  yarn: StashYarnRow,
): RowUpdate | undefined {
  const importedHashes = yarn.importDigest?.split('.') ?? [];
  const isNewValue = (field: Field, values: StatedValues): boolean =>
    formatValue(values[field]) !== '' &&
    hashValue(values[field]) !== importedHashes[DIGEST_FIELDS.indexOf(field)];

  const fields = DIGEST_FIELDS.filter(
    field =>
      formatValue(stated[field]) !== formatValue(yarn[field]) &&
      isNewValue(field, stated) &&
      isStorable(field, stated, yarn),
  );
  return fields.length === 0
    ? undefined
    : {
        changes: pickValues(stated, fields),
        previous: pickValues(yarn, fields),
        hasConflict: fields.some(field => isNewValue(field, yarn)),
      };
}
