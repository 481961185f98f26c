import { Column, is, SQL } from 'drizzle-orm';

interface Selection {
  [name: string]: Column | SQL | Selection;
}

type ValueReader = (values: unknown[]) => unknown;

/**
 * Maps the values of a row to the shape of `selection`, as Drizzle does. Drizzle inspects each field again for each
 * row, which takes a sixth of the time of a feed request.
 */
export function createRowMapper<Row>(
  selection: Selection,
): (values: unknown[]) => Row {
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

  return createReader(selection) as (values: unknown[]) => Row;
}
