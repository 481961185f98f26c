import { stringSchema, uuidSchema } from '../validation/scalars.ts';
import {
  defineEnum,
  defineObject,
  makeNullable,
  type Infer,
} from '../validation/schema.ts';

/** A house card advertises Premium, and has neither a link nor a picture. */
export const AD_KINDS = ['sponsor', 'house'] as const;

export const adSchema = defineObject({
  id: uuidSchema,
  kind: defineEnum(AD_KINDS),
  sponsor: stringSchema,
  title: stringSchema,
  linkUrl: makeNullable(stringSchema),
  imageUrl: makeNullable(stringSchema),
});
export type Ad = Infer<typeof adSchema>;
