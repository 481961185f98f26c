import {
  booleanSchema,
  countSchema,
  uuidSchema,
} from '../validation/scalars.ts';
import {
  defineObject,
  makeOptional,
  type Infer,
} from '../validation/schema.ts';
import { defineText } from '../validation/text.ts';
import { MAX_MESSAGE_LENGTH, type ThreadReference } from './threads.ts';

const THREAD_REQUIRED_MESSAGE = 'Choose one conversation or one KAL';
const MAX_TYPED_USERNAME_LENGTH = 100;

export const sendMessageSchema = defineObject({
  id: makeOptional(uuidSchema),
  body: defineText(MAX_MESSAGE_LENGTH),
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
