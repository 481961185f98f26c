import type { PushContent } from '@woolgather/domain/notifications/push';
import { describe, expect, test, vi } from 'vitest';
import type { PushSender } from '../../server/src/push/push-sender.ts';

/** A push service, and the means to see what reaches a device. */
export interface PushSandbox {
  sender: PushSender;
  /** Returns the token of a new device. */
  registerDevice(): string | Promise<string>;
  listDeliveries(token: string): PushContent[] | Promise<PushContent[]>;
}

const CONTENT: PushContent = {
  title: 'Åsa 🧶',
  body: '<b>k2 & p2</b>\n"Rib"',
  priority: 'high',
  data: { kind: 'message', path: 'messages/1', eventId: 'event' },
};

export function describePushContract({
  sender,
  registerDevice,
  listDeliveries,
}: PushSandbox) {
  async function expectDelivery(content: PushContent) {
    const token = await registerDevice();
    await sender.sendPush({ ...content, token });
    await vi.waitFor(
      async () => expect(await listDeliveries(token)).toMatchObject([content]),
      { timeout: 10_000 },
    );
  }

  describe('the PushSender contract', () => {
    test.each(['high', 'normal'] as const)(
      'a push of %s priority arrives once, with its text and data unchanged',
      priority => expectDelivery({ ...CONTENT, priority }),
    );

    test('a push reaches no other device', async () => {
      const otherToken = await registerDevice();
      await expectDelivery(CONTENT);
      expect(await listDeliveries(otherToken)).toEqual([]);
    });
  });
}
