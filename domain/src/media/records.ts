import { countSchema, stringSchema } from '../validation/scalars.ts';
import { defineObject, type Infer } from '../validation/schema.ts';

export const photoSchema = defineObject({
  url: stringSchema,
  thumbUrl: stringSchema,
  width: countSchema,
  height: countSchema,
});
export type Photo = Infer<typeof photoSchema>;
