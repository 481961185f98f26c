import { useShareLink } from '../../components/hooks/useShareLink';
import { t } from '../../i18n';

export function useShareProfile(): (username: string) => void {
  const shareLink = useShareLink();
  return username =>
    shareLink(
      t('{{username}} on Woolgather', { username }),
      `users/${username}`,
    );
}
