import { pageQueryFields } from '../pagination.ts';
import { opaqueStringSchema, uuidSchema } from '../validation/scalars.ts';
import {
  defineObject,
  makeOptional,
  setDefault,
  type Infer,
} from '../validation/schema.ts';
import { defineText } from '../validation/text.ts';

export const MAX_CAPTION_LENGTH = 300;

const detailFields = {
  caption: setDefault(defineText(MAX_CAPTION_LENGTH).allow(''), ''),
};

export const videoDetailsSchema = defineObject(detailFields);

export const createVideoSchema = defineObject({
  ...detailFields,
  id: makeOptional(uuidSchema),
  url: opaqueStringSchema,
});
export type CreateVideoRequest = Infer<typeof createVideoSchema>;

export const videoQuerySchema = defineObject({
  ...pageQueryFields,
  ownerId: makeOptional(uuidSchema),
});
export type VideoQuery = Infer<typeof videoQuerySchema>;
