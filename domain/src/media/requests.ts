import {
  defineEnum,
  defineObject,
  makeOptional,
  type Infer,
} from '../validation/schema.ts';

const mediaKindSchema = defineEnum(['photo', 'clip']);
export type MediaKind = Infer<typeof mediaKindSchema>;

export const uploadQuerySchema = defineObject({
  /** Refuses a file of the other kind, whatever its name says. */
  kind: makeOptional(mediaKindSchema),
});
export type UploadQuery = Infer<typeof uploadQuerySchema>;
