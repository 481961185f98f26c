export class UserBlockedEvent {
  constructor(
    readonly blockerId: string,
    readonly blockedId: string,
  ) {}
}

/** A block in the other direction may remain. */
export class UserUnblockedEvent {
  constructor(
    readonly blockerId: string,
    readonly blockedId: string,
  ) {}
}
