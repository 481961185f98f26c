import { userSummarySchema } from '../users/records.ts';
import {
  booleanSchema,
  countSchema,
  opaqueStringSchema,
  stringSchema,
  timestampSchema,
  uuidSchema,
} from '../validation/scalars.ts';
import {
  defineArray,
  defineEnum,
  defineObject,
  makeNullable,
  type Infer,
} from '../validation/schema.ts';

const messageQuoteSchema = defineObject({
  id: uuidSchema,
  sender: userSummarySchema,
  body: stringSchema,
  thumbUrl: makeNullable(stringSchema),
  stepId: makeNullable(uuidSchema),
  spoiler: booleanSchema,
});
export type MessageQuote = Infer<typeof messageQuoteSchema>;

export const messageSchema = defineObject({
  id: uuidSchema,
  threadId: uuidSchema,
  conversationId: makeNullable(uuidSchema),
  kalId: makeNullable(uuidSchema),
  /** The position in the thread: 1, 2, 3 and so on, in commit order. */
  sequence: countSchema,
  senderId: uuidSchema,
  sender: userSummarySchema,
  /** Empty for a photo alone, a spoiler, and a retried send whose message has since been deleted. */
  body: stringSchema,
  photoUrl: makeNullable(stringSchema),
  thumbUrl: makeNullable(stringSchema),
  replyToId: makeNullable(uuidSchema),
  /** Null also when the viewer may not see the quoted message. */
  replyTo: makeNullable(messageQuoteSchema),
  /** The KAL step that it is about, or null for a general message. */
  stepId: makeNullable(uuidSchema),
  /** Its text, photo and quote are withheld from the viewer. */
  spoiler: booleanSchema,
  /** `sending` and `failed` exist only in the app's outbox. */
  status: defineEnum(['sent']),
  /** Under review, and so visible only to its sender. */
  hidden: booleanSchema,
  createdAt: timestampSchema,
});
export type Message = Infer<typeof messageSchema>;

/** Newest first. */
export const messagePageSchema = defineObject({
  items: defineArray(messageSchema),
  nextCursor: makeNullable(opaqueStringSchema),
  /** The cursor of the newer messages, if the page does not reach the thread's end. */
  previousCursor: makeNullable(opaqueStringSchema),
  /** The thread's highest sequence, counting messages that the viewer cannot see. */
  lastSequence: countSchema,
  lastReadSequence: countSchema,
});
export type MessagePage = Infer<typeof messagePageSchema>;

export const conversationSchema = defineObject({
  id: uuidSchema,
  memberIds: defineArray(uuidSchema),
  /** The member who is not the viewer. */
  peer: userSummarySchema,
  /** The conversation is then read-only and holds only the viewer's messages, and `peer` is a placeholder. */
  peerDeleted: booleanSchema,
  lastMessage: makeNullable(
    defineObject({ senderId: uuidSchema, body: stringSchema }),
  ),
  /** The time of creation until a message is sent. */
  lastMessageAt: timestampSchema,
  lastSequence: countSchema,
  unreadCount: countSchema,
  muted: booleanSchema,
});
export type Conversation = Infer<typeof conversationSchema>;

export const unreadCountSchema = defineObject({ unreadCount: countSchema });
export type UnreadCount = Infer<typeof unreadCountSchema>;
