export class StashYarnsAddedEvent {
  constructor(readonly ownerId: string) {}
}
