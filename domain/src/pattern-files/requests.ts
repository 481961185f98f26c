import Joi from 'joi';
import { pageQueryFields } from '../pagination.ts';
import { booleanSchema } from '../validation/scalars.ts';
import {
  defineObject,
  makeOptional,
  type Infer,
} from '../validation/schema.ts';
import { defineText } from '../validation/text.ts';

export const MAX_PATTERN_TITLE_LENGTH = 80;

export const listPatternFilesSchema = defineObject({
  ...pageQueryFields,
  /** Searches titles and the files' text. */
  q: makeOptional(defineText(100).empty('')),
});
export type ListPatternFilesQuery = Infer<typeof listPatternFilesSchema>;

export const renamePatternFileSchema = defineObject({
  title: defineText(MAX_PATTERN_TITLE_LENGTH),
});
export type RenamePatternFileRequest = Infer<typeof renamePatternFileSchema>;

export const unlockPatternFileSchema = defineObject({
  password: Joi.string().max(127),
});
export type UnlockPatternFileRequest = Infer<typeof unlockPatternFileSchema>;

export const addPatternFileSchema = defineObject({
  /** Replaces the multipart file name, which a phone sends percent-encoded. */
  name: makeOptional(defineText(255).empty('')),
});
export type AddPatternFileQuery = Infer<typeof addPatternFileSchema>;

export const originalQuerySchema = defineObject({
  /** Asks for a ZIP archive even of a single file. Several photos always come as one. */
  archive: makeOptional(booleanSchema),
});
export type OriginalQuery = Infer<typeof originalQuerySchema>;
