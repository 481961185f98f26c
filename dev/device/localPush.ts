import type { PushContent } from '@woolgather/domain/notifications/push';
import axios from 'axios';
import { v4 as createUuid } from 'uuid';
import type { Push } from '../../src/device/push';
import type { OutboxItem } from '../outbox-item';

const POLL_INTERVAL_MS = 1000;

/** Stands in for a push service by polling the development server's outbox for this device's token. */
export function createLocalPush(apiUrl: string): Push {
  const listeners = new Set<(content: PushContent) => void>();
  const deliveredIds = new Set<string>();
  let token: string | undefined;
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  async function deliverNewPushes(): Promise<void> {
    const response = await axios
      .get<{ items: (OutboxItem & PushContent)[] }>(`${apiUrl}/dev/outbox`, {
        params: { to: token },
      })
      // Like a real service, it holds pushes until the device is reachable.
      .catch(() => undefined);
    for (const item of response?.data.items.reverse() ?? []) {
      if (item.to === token && !deliveredIds.has(item.id)) {
        deliveredIds.add(item.id);
        listeners.forEach(listener => listener(item));
      }
    }
  }

  return {
    async register() {
      token ??= `phone-${createUuid().slice(0, 8)}`;
      pollTimer ??= setInterval(deliverNewPushes, POLL_INTERVAL_MS);
      return token;
    },
    async unregister() {
      clearInterval(pollTimer);
      pollTimer = undefined;
      token = undefined;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
