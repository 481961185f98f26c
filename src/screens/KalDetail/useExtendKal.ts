import { showErrorToast, showToast } from '../../components/ui';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import { useUpdateKalMutation } from '../../services/kalEndpoints';

export function useExtendKal(kalId: string): {
  extendKal: (endDate: string) => void;
  isExtending: boolean;
} {
  const [updateKal, { isLoading }] = useUpdateKalMutation();
  return {
    isExtending: isLoading,
    extendKal: endDate =>
      updateKal({ kalId, endDate })
        .unwrap()
        .then(
          () =>
            showToast(
              t('The KAL now ends on {{date}}', { date: formatDate(endDate) }),
            ),
          showErrorToast,
        ),
  };
}
