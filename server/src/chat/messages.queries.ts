import { and, eq, sql } from 'drizzle-orm';
import { type Transaction } from '../core/database/database.ts';
import { IdConflictError, InvalidInputError } from '../core/errors.ts';
import { messages, type MessageRow } from './messages.table.ts';
import { threads } from './threads.table.ts';

/** Accepts a parent that was deleted while the reply was being written. */
export async function getParentStepId(
  transaction: Transaction,
  threadId: string,
  replyToId: string,
): Promise<string | null> {
  const [parent] = await transaction
    .select({ stepId: messages.stepId })
    .from(messages)
    .where(and(eq(messages.id, replyToId), eq(messages.threadId, threadId)));
  if (!parent) {
    throw new InvalidInputError({
      replyToId: 'The message that you replied to isn’t available',
    });
  }
  return parent.stepId;
}

/** The thread's row stays locked until commit, so sequences have no gaps and become visible in order. */
export async function appendMessage(
  transaction: Transaction,
  values: Omit<typeof messages.$inferInsert, 'sequence' | 'createdAt'>,
  now: Date,
): Promise<MessageRow> {
  const [position] = await transaction
    .update(threads)
    .set({
      lastSequence: sql`${threads.lastSequence} + 1`,
      // Keeps times in sequence order when the clocks of two processes differ.
      lastMessageAt: sql`greatest(${threads.lastMessageAt}, ${now.toISOString()})`,
    })
    .where(eq(threads.id, values.threadId))
    .returning({
      sequence: threads.lastSequence,
      createdAt: threads.lastMessageAt,
    });
  const [row] = await transaction
    .insert(messages)
    .values({ ...values, ...position })
    .onConflictDoNothing({ target: messages.id })
    .returning();
  if (!row) {
    throw new IdConflictError();
  }
  return row;
}
