import { userSummarySchema } from '../users/records.ts';
import {
  booleanSchema,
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
import { NOTIFICATION_CATEGORIES, NOTIFICATION_KINDS } from './kinds.ts';

export const notificationSchema = defineObject({
  id: uuidSchema,
  kind: defineEnum(NOTIFICATION_KINDS),
  actor: makeNullable(userSummarySchema),
  title: stringSchema,
  body: stringSchema,
  /** The link that a tap opens, without its scheme. */
  path: stringSchema,
  thumbUrl: makeNullable(stringSchema),
  read: booleanSchema,
  createdAt: timestampSchema,
});
export type NotificationRecord = Infer<typeof notificationSchema>;

export const notificationSettingsSchema = defineObject({
  /** These send no push. They still appear in Activity. */
  disabledCategories: defineArray(defineEnum(NOTIFICATION_CATEGORIES)),
});
export type NotificationSettings = Infer<typeof notificationSettingsSchema>;
