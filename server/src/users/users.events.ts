/** A listener may refuse the username by throwing. */
export class UserCreatedEvent {
  constructor(readonly username: string) {}
}

export class UserSuspendedEvent {
  constructor(readonly userId: string) {}
}

/** The user asked to delete the account. `deletedAt` is set, and the rows still exist. */
export class UserDeletedEvent {
  constructor(readonly userId: string) {}
}

/** The user's row is about to be removed. Listeners correct what a cascade cannot, such as others' counters. */
export class UserPurgingEvent {
  constructor(readonly userId: string) {}
}
