import { Column, is, SQL } from 'drizzle-orm';

interface Selection {
  [name: string]: Column | SQL | Selection;
}

/** Takes a row's values by their column's index. */
type ValueReader = (values: Record<number, unknown>) => unknown;

export interface JsonRows<Row> {
  /** A statement of one row, whose column `records` is an array. */
  text: string;
  /** Gives a record the shape of the selection, as Drizzle does, but without inspecting each field again. */
  readRow(record: Record<number, unknown>): Row;
}

/** Selects the rows of `queryText` as one JSON value, which parses faster than their fields. */
export function selectJsonRows<Row>(
  queryText: string,
  selection: Selection,
): JsonRows<Row> {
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

  const readRow = createReader(selection) as JsonRows<Row>['readRow'];
  const columnNames = Array.from(
    { length: columnCount },
    (_value, index) => `"${index}"`,
  );
  return {
    text: `select coalesce(json_agg(result), '[]') as records from (${queryText}) as result(${columnNames.join()})`,
    readRow,
  };
}
