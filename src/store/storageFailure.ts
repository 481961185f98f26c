import { showToast } from '../components/ui/toast';
import { t } from '../i18n';

export function reportStorageFailure(error: unknown): undefined {
  console.error('Local storage failed', error);
  showToast(
    t('Couldn’t save on this phone. Free some space, then reopen Woolgather.'),
    { tone: 'error' },
  );
}
