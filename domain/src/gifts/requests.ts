import { opaqueStringSchema, uuidSchema } from '../validation/scalars.ts';
import {
  defineObject,
  makeOptional,
  type Infer,
} from '../validation/schema.ts';

export const sendGiftSchema = defineObject({
  id: makeOptional(uuidSchema),
  giftItemId: opaqueStringSchema,
});
export type SendGiftRequest = Infer<typeof sendGiftSchema>;
