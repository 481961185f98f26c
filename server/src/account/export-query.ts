import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { LABELS_BY_FIELD } from './export-labels.ts';

interface SectionOptions<ColumnName extends string> {
  /** Rows are ordered by the first field. */
  fields: ColumnName[];
  /** Columns that hold a media key, by the name of the URL field to export. */
  media?: Record<string, ColumnName>;
  /** Lists nested in each row, whose parent column refers to the row's `id`. */
  children?: Record<string, ExportSection>;
  condition?: SQL;
}

export interface ExportSection extends SectionOptions<string> {
  columns: Record<string, PgColumn>;
  /** Refers to the user, or to the parent row of a nested list. */
  parentColumn: PgColumn;
}

export interface ExportContext {
  userId: string;
  mediaUrlPrefix: string;
}

type ColumnNameOf<Table extends PgTable> = keyof Table['_']['columns'] & string;

export function defineSection<Table extends PgTable>(
  table: Table,
  parentColumnName: ColumnNameOf<Table>,
  options: SectionOptions<ColumnNameOf<Table>>,
): ExportSection {
  const columns: Record<string, PgColumn> = getTableColumns(table);
  return { ...options, columns, parentColumn: columns[parentColumnName] };
}

/** Selects each row of `section` as a JSON object, in the column `record`. */
export function selectRecords(
  {
    columns,
    parentColumn,
    fields,
    media = {},
    children = {},
    condition,
  }: ExportSection,
  parentId: string | PgColumn,
  context: ExportContext,
): SQL {
  const properties = [
    ...fields.map(name => sql`${name}::text, ${columns[name]}`),
    ...fields.flatMap(field =>
      Object.entries(LABELS_BY_FIELD[field] ?? {}).map(
        ([name, selectLabel]) =>
          sql`${name}::text, ${selectLabel(columns[field], context.userId)}`,
      ),
    ),
    ...Object.entries(media).map(
      ([name, columnName]) =>
        sql`${name}::text, ${context.mediaUrlPrefix} || ${columns[columnName]}`,
    ),
    ...Object.entries(children).map(
      ([name, child]) =>
        sql`${name}::text, array(${selectRecords(child, columns.id, context)})`,
    ),
  ];
  return sql`
    select json_build_object(${sql.join(properties, sql`, `)}) as record
    from ${parentColumn.table}
    where ${and(eq(parentColumn, parentId), condition)}
    order by ${columns[fields[0]]}`;
}
