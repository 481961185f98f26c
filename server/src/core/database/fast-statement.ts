import { Column, fillPlaceholders, is, SQL, type Query } from 'drizzle-orm';
import type { Database } from './database.ts';

interface Selection {
  [name: string]: Column | SQL | Selection;
}

/** Takes a row's values by their column's index. */
type ValueReader = (values: Record<number, unknown>) => unknown;

export type FastStatement<Row> = (
  placeholderValues: Record<string, unknown>,
) => Promise<Row[]>;

/** `readRow` gives a row the shape of `selection`, as Drizzle does, but without inspecting each field again. */
function createRowReader(selection: Selection): {
  readRow: ValueReader;
  columnCount: number;
} {
  let columnCount = 0;

  function createReader(field: Selection[string]): ValueReader {
    if (is(field, Column) || is(field, SQL)) {
      const index = columnCount++;
      return is(field, SQL)
        ? values => values[index]
        : values =>
            values[index] === null
              ? null
              : field.mapFromDriverValue(values[index]);
    }
    const readers = Object.entries(field).map(([name, child]) => ({
      name,
      readValue: createReader(child),
    }));
    // A copy of this has all its properties from the start, which V8 handles much faster than adding them.
    const emptyRow = Object.fromEntries(
      readers.map(({ name }) => [name, null]),
    );
    return values => {
      const row: Record<string, unknown> = { ...emptyRow };
      for (const { name, readValue } of readers) {
        row[name] = readValue(values);
      }
      return row;
    };
  }

  const readRow = createReader(selection);
  return { readRow, columnCount };
}

/** Prepares `query`, which selects `selection`. The rows arrive as one JSON value, which parses faster than their fields. */
export function prepareFastStatement<Row>(
  database: Database,
  name: string,
  query: Query,
  selection: Selection,
): FastStatement<Row> {
  const { readRow, columnCount } = createRowReader(selection);
  const columnNames = Array.from(
    { length: columnCount },
    (_value, index) => `"${index}"`,
  );
  const text = `select coalesce(json_agg(result), '[]') as records from (${query.sql}) as result(${columnNames.join()})`;
  return async placeholderValues => {
    const values = fillPlaceholders(query.params, placeholderValues);
    const { rows } = await database.$client.query({ name, text, values });
    return rows[0].records.map(readRow);
  };
}
