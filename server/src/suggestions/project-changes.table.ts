import { customType, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { projects } from '../projects/projects.table.ts';

const xid8 = customType<{ data: string }>({ dataType: () => 'xid8' });

/** The transaction that last saved each project. Every process reads it to keep its `SuggestionIndex` current. */
export const projectChanges = pgTable(
  'project_changes',
  {
    projectId: uuid()
      .primaryKey()
      .references(() => projects.id, { onDelete: 'cascade' }),
    transactionId: xid8().notNull(),
  },
  table => [index('project_changes_transaction_index').on(table.transactionId)],
);
