import { defineEnum, defineObject, type Infer } from '../validation/schema.ts';

export const REPORT_DECISIONS = ['dismiss', 'hide', 'suspend'] as const;
export type ReportDecision = (typeof REPORT_DECISIONS)[number];

export const MODERATION_ACTIONS = [
  ...REPORT_DECISIONS,
  'feature',
  'unfeature',
] as const;
export type ModerationAction = (typeof MODERATION_ACTIONS)[number];

export const resolveReportSchema = defineObject({
  action: defineEnum(REPORT_DECISIONS),
});
export type ResolveReportRequest = Infer<typeof resolveReportSchema>;
