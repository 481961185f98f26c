import type { ColumnField } from '@woolgather/domain/stash/import-layout';
import type { YarnValues } from '@woolgather/domain/stash/records';
import type { SharedValues } from '@woolgather/domain/stash/requests';
import type { Column } from './columns.ts';
import type { DayOrder } from './date-text.ts';
import { hasValue, type Cell } from './sheet.ts';
import type { WeightScale } from './weight-text.ts';

/** What holds for every row of a table. */
export interface TableFormat {
  sheetName: string;
  columns: Column[];
  weightScale: WeightScale;
  hasDecimalCommas: boolean;
  dayOrder: DayOrder | undefined;
  defaults: SharedValues;
}

export interface FieldValue {
  cell: Cell;
  column: Column;
}

/** Reads one row by field, and collects the problems found in it. */
export class RowReader {
  readonly problems: string[] = [];
  /** The fields whose values the row does not state: guesses and the member's defaults. */
  readonly assumedFields: (keyof YarnValues)[] = [];

  constructor(
    readonly format: TableFormat,
    private readonly cells: Cell[],
  ) {}

  /** The cells of `field` that hold a value. Several columns can share a field, such as yards and meters. */
  listValues(field: ColumnField): FieldValue[] {
    return this.listCells(field).filter(({ cell }) => hasValue(cell));
  }

  /** Unlike `listValues`, keeps text such as "?" and "Unknown", which is a fine name for a brand. */
  listTexts(field: ColumnField): string[] {
    return this.listCells(field).map(({ cell }) => cell.text);
  }

  getText(field: ColumnField): string {
    return this.listTexts(field)[0] ?? '';
  }

  isYes(field: ColumnField): boolean {
    return /^(yes|true)$/i.test(this.getText(field));
  }

  /** The member's value for the rows that lack `field`. */
  assumeDefault<Field extends keyof SharedValues>(
    field: Field,
  ): SharedValues[Field] {
    this.assumedFields.push(field);
    return this.format.defaults[field];
  }

  private listCells(field: ColumnField): FieldValue[] {
    return this.format.columns
      .filter(
        column => column.field === field && this.cells[column.index]?.text,
      )
      .map(column => ({ column, cell: this.cells[column.index] }));
  }
}
