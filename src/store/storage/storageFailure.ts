import { t } from '../../i18n';
import { postNotice } from '../../services/notices';

export function reportStorageFailure(error: unknown): undefined {
  console.error('Local storage failed', error);
  postNotice({
    message: t(
      'Couldn’t save on this phone. Free some space, then reopen Woolgather.',
    ),
    tone: 'error',
  });
}
