// No event carries a milestone's note or photo, or a clue's notes, so a notification built from one cannot spoil.

export class KalStartedEvent {
  constructor(readonly kalId: string) {}
}

/** The KAL closes within `END_REMINDER_DAY_COUNT` days. */
export class KalEndingEvent {
  constructor(
    readonly kalId: string,
    readonly hostId: string,
  ) {}
}

export class KalEndedEvent {
  constructor(
    readonly kalId: string,
    /** The host who closed it, or null if it ended by itself. */
    readonly actorId: string | null,
  ) {}
}

export class KalAnnouncementPinnedEvent {
  constructor(
    readonly kalId: string,
    readonly actorId: string,
  ) {}
}

export class KalAnnouncementUnpinnedEvent {
  constructor(readonly kalId: string) {}
}

/** A step's day has come: a mystery's clue is released, or an ordinary step is due. */
export class KalStepReleasedEvent {
  constructor(
    readonly kalId: string,
    readonly stepId: string,
  ) {}
}

export class KalStepCorrectedEvent {
  constructor(
    readonly kalId: string,
    readonly stepId: string,
    readonly actorId: string,
  ) {}
}

export class KalHostChangedEvent {
  constructor(
    readonly kalId: string,
    readonly hostId: string,
    /** The members who have blocked the new host, and so became dormant. */
    readonly blockerIds: string[],
  ) {}
}

export class KalMemberFinishedEvent {
  constructor(readonly kalId: string) {}
}

/** A finisher deleted their milestone, left or became dormant. */
export class KalFinishRemovedEvent {
  constructor(readonly kalId: string) {}
}

export class KalPrizeDrawnEvent {
  constructor(
    readonly kalId: string,
    readonly drawId: string,
  ) {}
}

export class MilestoneCheeredEvent {
  constructor(
    readonly kalId: string,
    readonly actorId: string,
    readonly milestoneId: string,
    readonly authorId: string,
  ) {}
}

/** A cheer was taken back, or a cheered milestone was deleted. */
export class MilestoneCheersRemovedEvent {
  constructor(
    readonly milestoneId: string,
    readonly authorId: string,
  ) {}
}
