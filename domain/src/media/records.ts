import { countSchema, stringSchema } from '../validation/scalars.ts';
import { defineObject, type Infer } from '../validation/schema.ts';

export const photoFields = {
  url: stringSchema,
  thumbUrl: stringSchema,
  width: countSchema,
  height: countSchema,
};

export const photoSchema = defineObject(photoFields);
export type Photo = Infer<typeof photoSchema>;
