import {
  countSchema,
  numberSchema,
  stringSchema,
  timestampSchema,
  uuidSchema,
} from '../validation/scalars.ts';
import {
  defineArray,
  defineEnum,
  defineObject,
  makeNullable,
  type Infer,
} from '../validation/schema.ts';

export const PATTERN_FILE_KINDS = ['pdf', 'photos'] as const;
export const PATTERN_FILE_STATUSES = ['processing', 'ready', 'failed'] as const;

export const PASSWORD_FAILURES = [
  'password_required',
  'wrong_password',
] as const;
export const PATTERN_FAILURES = [
  ...PASSWORD_FAILURES,
  'damaged',
  'damaged_photo',
  'unsupported_protection',
  'too_many_pages',
  'too_complex',
] as const;
export type PatternFailure = (typeof PATTERN_FAILURES)[number];

export function isPasswordFailure(failure: PatternFailure | null): boolean {
  return PASSWORD_FAILURES.some(candidate => candidate === failure);
}

export const patternFileSchema = defineObject({
  id: uuidSchema,
  ownerId: uuidSchema,
  title: stringSchema,
  kind: defineEnum(PATTERN_FILE_KINDS),
  status: defineEnum(PATTERN_FILE_STATUSES),
  /** On a file that is not `failed`, `damaged_photo` means that one of its photos was left out. */
  failure: makeNullable(defineEnum(PATTERN_FAILURES)),
  /** `failure` as a sentence for the member. */
  reason: makeNullable(stringSchema),
  /** 0 until a worker has opened the PDF. */
  pageCount: countSchema,
  /** Pages 1 to `renderedPageCount` can be fetched. */
  renderedPageCount: countSchema,
  /** The size as uploaded. */
  byteCount: countSchema,
  /** The size of the rendered pages, which is what an offline copy takes. */
  renderedByteCount: countSchema,
  /** Rises with every change, so that a late reply never replaces a newer one. */
  revision: countSchema,
  createdAt: timestampSchema,
});
export type PatternFile = Infer<typeof patternFileSchema>;

export const libraryUsageSchema = defineObject({
  fileCount: countSchema,
  byteCount: countSchema,
});
export type LibraryUsage = Infer<typeof libraryUsageSchema>;

/** A position or length on a page, as a fraction of its width or height from the top left corner. */
export const fractionSchema = numberSchema.min(0).max(1);

export const areaSchema = defineObject({
  x: fractionSchema,
  y: fractionSchema,
  width: fractionSchema,
  height: fractionSchema,
});
export type Area = Infer<typeof areaSchema>;

const chartSchema = defineObject({ area: areaSchema, rowCount: countSchema });
export type Chart = Infer<typeof chartSchema>;

export const pageContentSchema = defineObject({
  /** Of the page's image, in pixels. */
  width: countSchema,
  height: countSchema,
  /** Empty for a photo or a scan. */
  text: stringSchema,
  /** Each run such as "18 (20, 22)", with the area of its number for each size. */
  sizeGroups: defineArray(defineArray(areaSchema)),
  charts: defineArray(chartSchema),
});
export type PageContent = Infer<typeof pageContentSchema>;
