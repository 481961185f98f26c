import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import type { ReactElement } from 'react';
import { ListRow, useConfirm } from '../../components/ui';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { signedOut } from '../../store/sessionSlice';

export function SignOutRow(): ReactElement {
  const { username } = useViewer();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  async function handlePress(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('Sign out of {{username}}?', { username }),
      message: t('Your drafts stay on this phone for when you sign in again.'),
      confirmLabel: t('Sign out'),
    });
    if (isConfirmed) {
      dispatch(signedOut());
    }
  }

  return (
    <ListRow
      icon={SignOutIcon}
      title={t('Sign out')}
      trailing={null}
      onPress={handlePress}
    />
  );
}
