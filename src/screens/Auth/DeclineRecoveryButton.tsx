import type { ReactElement } from 'react';
import { Button, showErrorToast, useConfirm } from '../../components/ui';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import { useRemoveEmailMutation } from '../../services/authEndpoints';
import { useAppDispatch } from '../../store/hooks';
import { preferencesChanged } from '../../store/preferencesSlice';

/** States the cost of having no recovery address, then removes any that is kept. */
export function DeclineRecoveryButton({
  onDeclined,
}: {
  onDeclined: () => void;
}): ReactElement {
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const { email } = useViewer();
  const [removeEmail, { isLoading }] = useRemoveEmailMutation();

  async function declineRecovery(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('Go without a recovery address?'),
      message: t(
        'If you forget your password, no one can reset it. You’d lose your projects, stash and KALs for good.',
      ),
      confirmLabel: t('I understand the risk'),
      cancelLabel: t('Go back'),
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    if (email) {
      await removeEmail().unwrap();
    }
    dispatch(preferencesChanged({ hasDeclinedRecovery: true }));
    onDeclined();
  }

  return (
    <Button
      label={email ? t('Don’t keep it') : t('Go without one')}
      variant="ghost"
      size="small"
      loading={isLoading}
      onPress={() => declineRecovery().catch(showErrorToast)}
    />
  );
}
