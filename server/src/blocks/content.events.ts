import type { ReportTargetType } from '@woolgather/domain/moderation/reports';

/** Moderation hid or restored a record. */
export class ContentVisibilityChangedEvent {
  constructor(
    readonly targetType: ReportTargetType,
    readonly targetId: string,
    readonly hidden: boolean,
  ) {}
}
