import { useNavigation } from '@react-navigation/native';
import { isUnrecoverable } from '@woolgather/domain/users/recovery';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner, Button, ListRow, Sheet, Text } from '../../components/ui';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { signedOut } from '../../store/sessionSlice';

export function SignOutRow(): ReactElement {
  const navigation = useNavigation();
  const viewer = useViewer();
  const dispatch = useAppDispatch();
  const [isAsking, setIsAsking] = useState(false);
  const needsWarning = isUnrecoverable(viewer);
  const closeSheet = () => setIsAsking(false);

  function handleAddAddress(): void {
    closeSheet();
    navigation.navigate('RecoveryAddress');
  }

  return (
    <>
      <ListRow
        icon={SignOutIcon}
        title={t('Sign out')}
        trailing={null}
        onPress={() => setIsAsking(true)}
      />
      <Sheet
        visible={isAsking}
        title={t('Sign out of {{username}}?', { username: viewer.username })}
        onClose={closeSheet}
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
            onPress={() => dispatch(signedOut())}
          />
          <Button
            label={t('Cancel')}
            variant="secondary"
            onPress={closeSheet}
          />
        </View>
      </Sheet>
    </>
  );
}
