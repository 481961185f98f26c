/** The owner took the file out of their library. A holder may still keep it. */
export class PatternFileDeletedEvent {
  constructor(
    readonly ownerId: string,
    readonly fileId: string,
  ) {}
}
