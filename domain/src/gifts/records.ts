import {
  countSchema,
  stringSchema,
  timestampSchema,
  uuidSchema,
} from '../validation/scalars.ts';
import {
  defineObject,
  makeNullable,
  type Infer,
} from '../validation/schema.ts';

export const giftItemSchema = defineObject({
  id: stringSchema,
  name: stringSchema,
  iconUrl: stringSchema,
  tokenCost: countSchema,
});
export type GiftItem = Infer<typeof giftItemSchema>;

/** An id is null once its account or video is deleted. */
export const giftSendSchema = defineObject({
  id: uuidSchema,
  fromId: makeNullable(uuidSchema),
  toId: makeNullable(uuidSchema),
  videoId: makeNullable(uuidSchema),
  giftItemId: stringSchema,
  tokens: countSchema,
  createdAt: timestampSchema,
});
export type GiftSend = Infer<typeof giftSendSchema>;
