import Joi from 'joi';
import { defineObject, type Infer } from '../validation/schema.ts';
import { defineText } from '../validation/text.ts';

export const MAX_SPONSOR_LENGTH = 30;
export const MAX_AD_TITLE_LENGTH = 50;

export const newAdSchema = defineObject({
  sponsor: defineText(MAX_SPONSOR_LENGTH),
  title: defineText(MAX_AD_TITLE_LENGTH),
  linkUrl: Joi.string()
    .max(2000)
    .uri({ scheme: 'https', domain: { tlds: false } })
    .message('Enter a link such as https://example.com/yarn'),
});
export type NewAd = Infer<typeof newAdSchema>;
