import { useWrites } from '../../hooks/useWrites';
import { t } from '../../i18n';
import { getMessageQueueId } from '../../services/chatWrites';

interface UnsentStatus {
  label: string;
  tone: 'soft' | 'danger';
}

/** What a list says of a thread's unsent messages. Undefined when it has none. */
export function useUnsentStatus(threadId: string): UnsentStatus | undefined {
  const writes = useWrites('message', getMessageQueueId(threadId));
  if (writes.some(write => write.status === 'failed')) {
    return { label: t('A message wasn’t sent'), tone: 'danger' };
  }
  return writes.length > 0
    ? { label: t('Sending your message…'), tone: 'soft' }
    : undefined;
}
