import { useNavigation } from '@react-navigation/native';
import { YarnIcon } from 'phosphor-react-native/src/icons/Yarn';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/ui';
import { t } from '../../i18n';

export function EmptyStash(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={YarnIcon}
      title={t('Your stash is empty')}
      message={t(
        'Log a yarn, and we’ll match it to projects by weight, color and length.',
      )}
      action={{
        label: t('Log a yarn'),
        onPress: () => navigation.navigate('AddStashYarn'),
      }}
    />
  );
}
