import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/ui';
import { t } from '../../i18n';
import { useStoreAccount } from './useStoreAccount';

export function StoreLinks(): ReactElement {
  const navigation = useNavigation();
  const { restorePurchases, isBusy } = useStoreAccount();
  return (
    <View className="-my-2 flex-row flex-wrap justify-center">
      <Button
        label={t('Restore purchases')}
        variant="ghost"
        size="small"
        loading={isBusy}
        onPress={restorePurchases}
      />
      <Button
        label={t('Terms')}
        variant="ghost"
        size="small"
        onPress={() => navigation.navigate('Terms')}
      />
      <Button
        label={t('Privacy')}
        variant="ghost"
        size="small"
        onPress={() => navigation.navigate('Privacy')}
      />
    </View>
  );
}
