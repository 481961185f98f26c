import type { Message } from './records.ts';

/** Keeps who wrote it, when, and about which clue. `kals/spoilers.ts` decides for whom. */
export function withholdMessage(message: Message): Message {
  return {
    ...message,
    body: '',
    photoUrl: null,
    thumbUrl: null,
    replyTo: null,
    spoiler: true,
  };
}
