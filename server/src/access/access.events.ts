export class SessionsEndedEvent {
  constructor(readonly sessionIds: string[]) {}
}
