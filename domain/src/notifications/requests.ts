import { booleanSchema, timestampSchema } from '../validation/scalars.ts';
import { defineEnum, defineObject, type Infer } from '../validation/schema.ts';
import { NOTIFICATION_CATEGORIES } from './kinds.ts';

export const readNotificationsSchema = defineObject({
  /** The `createdAt` of the newest notification that the member has seen. The pattern bounds the year. */
  through: timestampSchema.pattern(/^[1-9]\d{3}-/),
});
export type ReadNotificationsRequest = Infer<typeof readNotificationsSchema>;

export const changeNotificationSettingSchema = defineObject({
  category: defineEnum(NOTIFICATION_CATEGORIES),
  enabled: booleanSchema,
});
export type ChangeNotificationSettingRequest = Infer<
  typeof changeNotificationSettingSchema
>;
