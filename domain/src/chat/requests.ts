import Joi from 'joi';
import { pageQueryFields } from '../pagination.ts';
import {
  booleanSchema,
  countSchema,
  opaqueStringSchema,
  uuidSchema,
} from '../validation/scalars.ts';
import {
  defineObject,
  makeNullable,
  makeOptional,
  type Infer,
} from '../validation/schema.ts';
import { defineText } from '../validation/text.ts';
import { MAX_MESSAGE_LENGTH, type ThreadReference } from './threads.ts';

const THREAD_REQUIRED_MESSAGE = 'Choose one conversation or one KAL';
const MAX_TYPED_USERNAME_LENGTH = 100;

export const sendMessageSchema = defineObject({
  id: makeOptional(uuidSchema),
  body: defineText(MAX_MESSAGE_LENGTH).when('photoUrl', {
    is: Joi.exist(),
    then: Joi.optional().allow('').default(''),
  }),
  photoUrl: makeOptional(opaqueStringSchema.empty(null)),
  replyToId: makeOptional(uuidSchema.empty(null)),
  /** Null makes it general. Without it, the KAL's default applies. */
  stepId: makeOptional(makeNullable(uuidSchema)),
  conversationId: makeOptional(uuidSchema.empty(null)),
  kalId: makeOptional(uuidSchema.empty(null)),
})
  .xor('conversationId', 'kalId')
  .messages({
    'object.missing': THREAD_REQUIRED_MESSAGE,
    'object.xor': THREAD_REQUIRED_MESSAGE,
  });
export type SendMessageRequest = Infer<typeof sendMessageSchema>;

export function getRequestThread({
  conversationId,
  kalId,
}: SendMessageRequest): ThreadReference {
  return kalId
    ? { kind: 'kal', id: kalId }
    : { kind: 'conversation', id: conversationId! };
}

export const GENERAL_TOPIC = 'general';

export const listMessagesQuerySchema = defineObject({
  ...pageQueryFields,
  /** The first page holds up to `limit` messages on each side of this sequence, and not the newest ones. */
  around: makeOptional(countSchema),
  /** A step's id, or `GENERAL_TOPIC`. */
  stepId: makeOptional(uuidSchema.allow(GENERAL_TOPIC)),
});
export type ListMessagesQuery = Infer<typeof listMessagesQuerySchema>;

export const readMarkSchema = defineObject({ sequence: countSchema });
export type ReadMarkRequest = Infer<typeof readMarkSchema>;

export const muteThreadSchema = defineObject({ muted: booleanSchema });
export type MuteThreadRequest = Infer<typeof muteThreadSchema>;

export const startConversationSchema = defineObject({
  id: makeOptional(uuidSchema),
  username: defineText(MAX_TYPED_USERNAME_LENGTH)
    .replace(/^@/, '')
    .messages({ 'string.empty': 'Enter a username' }),
});
export type StartConversationRequest = Infer<typeof startConversationSchema>;
