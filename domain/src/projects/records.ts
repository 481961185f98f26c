import { photoFields, photoSchema } from '../media/records.ts';
import { userSummarySchema } from '../users/records.ts';
import {
  booleanSchema,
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
import { fiberSchema, yarnWeightSchema } from '../yarn/schemas.ts';
import {
  audienceSchema,
  categorySchema,
  craftSchema,
  difficultySchema,
  techniqueSchema,
} from './schemas.ts';

/** Drafts stay on the phone. A hidden project is under review, and only its owner receives it. */
export const PROJECT_STATUSES = ['published', 'hidden'] as const;

const entryFields = {
  /** Identifies a position in the project's list, since an edit replaces the whole list. */
  id: uuidSchema,
  projectId: uuidSchema,
};

const projectPhotoSchema = defineObject({
  ...entryFields,
  ...photoFields,
  order: countSchema,
});

export const projectYarnSchema = defineObject({
  ...entryFields,
  weight: yarnWeightSchema,
  colorHex: stringSchema,
  fiber: fiberSchema,
  yardsNeeded: numberSchema,
  name: stringSchema,
  colorName: stringSchema,
  heldTogether: booleanSchema,
  /** Null for every viewer but the owner, since a stash is private. */
  stashYarnId: makeNullable(uuidSchema),
});
export type ProjectYarn = Infer<typeof projectYarnSchema>;

export const projectSummaryFields = {
  id: uuidSchema,
  ownerId: uuidSchema,
  owner: userSummarySchema,
  title: stringSchema,
  craft: craftSchema,
  category: makeNullable(categorySchema),
  difficulty: difficultySchema,
  yarnWeight: yarnWeightSchema,
  needleMm: numberSchema,
  totalYards: numberSchema,
  palette: defineArray(stringSchema),
  cover: photoSchema,
  status: defineEnum(PROJECT_STATUSES),
  featured: booleanSchema,
  curatedScore: countSchema,
  likeCount: countSchema,
  /** A list item counts every comment. The full project counts only those that the viewer sees. */
  commentCount: countSchema,
  liked: booleanSchema,
  /** Its place in lists. See `getListingDate`. */
  createdAt: timestampSchema,
  /** Whether its cover can be shown in other colors. */
  recolorable: booleanSchema,
};

/** A list item: enough for the card, and for the detail screen while the rest loads. */
export const projectSummarySchema = defineObject(projectSummaryFields);
export type ProjectSummary = Infer<typeof projectSummarySchema>;

/** Text that the maker left out is empty. */
export const projectSchema = defineObject({
  ...projectSummaryFields,
  photos: defineArray(projectPhotoSchema),
  yarns: defineArray(projectYarnSchema),
  audience: makeNullable(audienceSchema),
  techniques: defineArray(techniqueSchema),
  size: stringSchema,
  gauge: stringSchema,
  otherNeedlesMm: defineArray(numberSchema),
  heldWeight: makeNullable(yarnWeightSchema),
  finishedOn: makeNullable(stringSchema),
  patternNotes: stringSchema,
  patternName: stringSchema,
  patternDesigner: stringSchema,
  patternUrl: stringSchema,
  allowsRecolor: booleanSchema,
});
export type Project = Infer<typeof projectSchema>;
