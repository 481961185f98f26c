/** Not emitted for a retry. */
export class GiftSentEvent {
  constructor(
    readonly giftSendId: string,
    readonly fromId: string,
    readonly toId: string,
    readonly videoId: string,
  ) {}
}
