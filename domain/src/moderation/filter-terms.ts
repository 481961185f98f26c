import {
  stringSchema,
  timestampSchema,
  uuidSchema,
} from '../validation/scalars.ts';
import { defineEnum, defineObject, type Infer } from '../validation/schema.ts';
import { defineText } from '../validation/text.ts';

export const FILTER_TERM_KINDS = ['phrase', 'domain'] as const;
export type FilterTermKind = (typeof FILTER_TERM_KINDS)[number];

export const MAX_FILTER_TERMS = 2000;

/** A link or a host name adds its domain. Any other text adds a phrase. */
export const createFilterTermSchema = defineObject({
  text: defineText(200).messages({
    'string.empty': 'Enter a word, a phrase or a link',
  }),
});
export type CreateFilterTermRequest = Infer<typeof createFilterTermSchema>;

export const filterTermSchema = defineObject({
  id: uuidSchema,
  kind: defineEnum(FILTER_TERM_KINDS),
  text: stringSchema,
  createdAt: timestampSchema,
});
export type FilterTerm = Infer<typeof filterTermSchema>;
