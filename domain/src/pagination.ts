import Joi from 'joi';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from './limits.ts';
import { opaqueStringSchema } from './validation/scalars.ts';
import {
  defineArray,
  defineObject,
  makeNullable,
  makeOptional,
  setDefault,
  type Infer,
  type Schema,
} from './validation/schema.ts';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageQueryFields = {
  cursor: makeOptional(opaqueStringSchema.empty('')),
  limit: setDefault(
    Joi.number().integer().min(1).max(MAX_PAGE_SIZE),
    DEFAULT_PAGE_SIZE,
  ),
};

export const pageQuerySchema = defineObject(pageQueryFields);
export type PageQuery = Infer<typeof pageQuerySchema>;

export function definePage<Item extends Joi.AnySchema>(
  item: Item,
): Schema<Page<Infer<Item>>> {
  return Joi.object({
    items: defineArray(item).required(),
    nextCursor: makeNullable(opaqueStringSchema).required(),
  });
}
