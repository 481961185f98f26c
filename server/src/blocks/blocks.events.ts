export class UserBlockedEvent {
  constructor(
    readonly blockerId: string,
    readonly blockedId: string,
  ) {}
}
