import type { Message, MessageQuote } from './records.ts';

const MAX_QUOTE_CODE_POINTS = 200;

export function toMessageQuote(message: Message): MessageQuote {
  return {
    id: message.id,
    sender: message.sender,
    body: [...message.body].slice(0, MAX_QUOTE_CODE_POINTS).join(''),
    thumbUrl: message.thumbUrl,
    stepId: message.stepId,
    spoiler: message.spoiler,
  };
}
