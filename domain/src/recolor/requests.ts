import { colorHexSchema } from '../color/hex.ts';
import { MAX_PROJECT_YARNS } from '../projects/requests.ts';
import { booleanSchema, stringSchema } from '../validation/scalars.ts';
import {
  defineCommaList,
  defineEnum,
  defineObject,
  setDefault,
  type Infer,
} from '../validation/schema.ts';

export const recolorQuerySchema = defineObject({
  /** One for each of the project's yarns, or for each of their distinct colors, in order. */
  colors: defineCommaList(colorHexSchema, MAX_PROJECT_YARNS),
  size: setDefault(defineEnum(['full', 'thumbnail']), 'full'),
  grayscale: setDefault(booleanSchema, false),
  /** Ignored. Gives each cover its own URL in the phone's image cache. */
  version: setDefault(stringSchema, ''),
});
export type RecolorQuery = Infer<typeof recolorQuerySchema>;
