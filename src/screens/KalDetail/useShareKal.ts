import type { KalSummary } from '@woolgather/domain/kals/records';
import { useShareLink } from '../../components/hooks/useShareLink';
import { t } from '../../i18n';

export function useShareKal({ id, name }: KalSummary): () => void {
  const shareLink = useShareLink();
  return () =>
    shareLink(t('Join {{name}} on Woolgather', { name }), `kals/${id}`);
}
