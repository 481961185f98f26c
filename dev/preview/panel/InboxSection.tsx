import { useEffect, useState, type ReactElement } from 'react';
import type { OutboxItem } from '../../outbox-item';
import { panelApi } from './panelApi';

const POLL_INTERVAL_MS = 1500;
const MAX_SHOWN_COUNT = 20;

export function InboxSection(): ReactElement {
  const [items, setItems] = useState<OutboxItem[] | null>([]);

  useEffect(() => {
    const timer = setInterval(() => {
      panelApi.request<{ items: OutboxItem[] }>({ url: '/dev/outbox' }).then(
        outbox => setItems(outbox.items.slice(0, MAX_SHOWN_COUNT)),
        () => setItems(null),
      );
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <section>
      <h2>Mail and push inbox</h2>
      {!items && <p role="alert">The server isn’t answering.</p>}
      {items?.length === 0 && (
        <p>Verification codes and notifications arrive here.</p>
      )}
      <ul className="inbox">
        {items?.map(({ id, channel, to, body, priority }) => (
          <li key={id}>
            <div>
              <p>
                {channel === 'mail' ? 'Mail' : 'Push'} to {to}
                {priority && ` · ${priority} priority`}
              </p>
              {body}
            </div>
          </li>
        ))}
      </ul>
    </section>
  );
}
