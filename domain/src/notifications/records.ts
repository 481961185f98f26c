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
  /** Names the entry in `notifications:changed`. */
  key: stringSchema,
  kind: defineEnum(NOTIFICATION_KINDS),
  /** The latest, when the entry groups several. */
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

export const unreadActivitySchema = defineObject({
  unreadKeys: defineArray(stringSchema),
});
export type UnreadActivity = Infer<typeof unreadActivitySchema>;

export const notificationSettingsSchema = defineObject({
  /** These send no push. They still appear in Activity. */
  disabledCategories: defineArray(defineEnum(NOTIFICATION_CATEGORIES)),
});
export type NotificationSettings = Infer<typeof notificationSettingsSchema>;
