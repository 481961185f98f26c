import type { KalSummary } from '@woolgather/domain/kals/records';
import { showErrorToast } from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { t } from '../../i18n';
import { createLink } from '../../navigation/links';

export function useShareKal({ id, name }: KalSummary): () => void {
  const { sharing } = useDevice();
  const title = t('Join {{name}} on Woolgather', { name });
  return () =>
    sharing
      .shareLink({ title, url: createLink(`kals/${id}`) })
      .catch(showErrorToast);
}
