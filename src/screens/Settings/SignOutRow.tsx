import { useNavigation } from '@react-navigation/native';
import { isUnrecoverable } from '@woolgather/domain/users/recovery';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { use, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner, Button, ListRow, Sheet, Text } from '../../components/ui';
import { OverlayHostContext } from '../../components/ui/overlayContexts';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { signedOut } from '../../store/sessionSlice';

interface SignOutSheetProps {
  onAddAddress: () => void;
  onClose: () => void;
}

function SignOutSheet({
  onAddAddress,
  onClose,
}: SignOutSheetProps): ReactElement {
  const viewer = useViewer();
  const dispatch = useAppDispatch();
  const needsWarning = isUnrecoverable(viewer);

  function handleAddAddress(): void {
    onClose();
    onAddAddress();
  }

  function handleSignOut(): void {
    onClose();
    dispatch(signedOut());
  }

  return (
    <Sheet
      visible
      title={t('Sign out of {{username}}?', { username: viewer.username })}
      onClose={onClose}
    >
      {needsWarning && (
        <Banner
          tone="danger"
          icon={WarningCircleIcon}
          title={t('Are you sure of your password?')}
          message={t(
            'You have no recovery address, so if you’ve forgotten it, this account is lost for good.',
          )}
        />
      )}
      <Text tone="soft">
        {t('Your drafts stay on this phone for when you sign in again.')}
      </Text>
      <View className="gap-2">
        {needsWarning && (
          <Button
            label={t('Add a recovery address')}
            onPress={handleAddAddress}
          />
        )}
        <Button
          label={t('Sign out')}
          variant={needsWarning ? 'danger' : 'primary'}
          onPress={handleSignOut}
        />
        <Button label={t('Cancel')} variant="secondary" onPress={onClose} />
      </View>
    </Sheet>
  );
}

export function SignOutRow(): ReactElement {
  const navigation = useNavigation();
  const { showDialog } = use(OverlayHostContext);

  function handlePress(): void {
    showDialog(close => (
      <SignOutSheet
        onAddAddress={() => navigation.navigate('RecoveryAddress')}
        onClose={close}
      />
    ));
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
