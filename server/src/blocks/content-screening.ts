import type { ReportTargetType } from '@woolgather/domain/moderation/reports';
import type { Transaction } from '../core/database/database.ts';
import type { EventBus } from '../core/event-bus.ts';

/** The text of a record that other members can read was created or edited. */
export class PublicTextSavedEvent {
  /** Set by the listener that holds the record for review. */
  isHeld = false;

  constructor(
    readonly targetType: ReportTargetType,
    readonly targetId: string,
  ) {}
}

/**
 * Checks a record against the moderators' filter terms. Call it after writing the record, and before reading it back
 * or announcing it. Returns whether the record is held, in which case it is hidden.
 */
export async function screenContent(
  events: EventBus,
  transaction: Transaction,
  targetType: ReportTargetType,
  targetId: string,
): Promise<boolean> {
  const event = new PublicTextSavedEvent(targetType, targetId);
  await events.emit(transaction, event);
  return event.isHeld;
}
