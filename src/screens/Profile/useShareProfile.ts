import { showErrorToast } from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { t } from '../../i18n';
import { createLink } from '../../navigation/links';

export function useShareProfile(): (username: string) => void {
  const { sharing } = useDevice();
  return username =>
    sharing
      .shareLink({
        title: t('{{username}} on Woolgather', { username }),
        url: createLink(`users/${username}`),
      })
      .catch(showErrorToast);
}
