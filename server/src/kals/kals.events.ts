// No event carries a milestone's note or photo, or a clue's notes, so a notification built from one cannot spoil.

export class KalStartedEvent {
  constructor(readonly kalId: string) {}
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

/** A step's day has come: a mystery's clue is released, or an ordinary step is due. */
export class KalStepReleasedEvent {
  constructor(
    readonly kalId: string,
    readonly stepId: string,
  ) {}
}

export class KalHostChangedEvent {
  constructor(
    readonly kalId: string,
    readonly hostId: string,
  ) {}
}

export class KalMemberFinishedEvent {
  constructor(
    readonly kalId: string,
    readonly actorId: string,
    readonly milestoneId: string,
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
