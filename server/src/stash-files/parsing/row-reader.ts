import type { Column, Field } from './columns.ts';
import { hasValue, type Cell } from './sheet.ts';
import type { WeightScale } from './weight-text.ts';

/** What holds for every row of a table. */
export interface TableFormat {
  sheetName: string;
  columns: Column[];
  weightScale: WeightScale;
  hasDecimalCommas: boolean;
}

interface FieldValue {
  cell: Cell;
  column: Column;
}

/** Reads one row by field, and collects the problems found in it. */
export class RowReader {
  readonly problems: string[] = [];

  constructor(
    readonly format: TableFormat,
    private readonly cells: Cell[],
  ) {}

  /** The cells of `field` that hold a value. Several columns can share a field, such as yards and meters. */
  listValues(field: Field): FieldValue[] {
    return this.listCells(field).filter(({ cell }) => hasValue(cell));
  }

  /** Unlike `listValues`, keeps text such as "?" and "Unknown", which is a fine name for a brand. */
  listTexts(field: Field): string[] {
    return this.listCells(field).map(({ cell }) => cell.text);
  }

  getText(field: Field): string {
    return this.listTexts(field)[0] ?? '';
  }

  private listCells(field: Field): FieldValue[] {
    return this.format.columns
      .filter(
        column => column.field === field && this.cells[column.index]?.text,
      )
      .map(column => ({ column, cell: this.cells[column.index] }));
  }
}
