import { bigserial, customType, pgTable } from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../core/database/columns.ts';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Written, read and emptied by @socket.io/postgres-adapter, for packets too large for NOTIFY. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: defineTimestamp().defaultNow(),
  payload: bytea(),
});
