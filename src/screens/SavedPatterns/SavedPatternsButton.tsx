import { useNavigation } from '@react-navigation/native';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/ui';
import { t } from '../../i18n';

export function SavedPatternsButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={DownloadSimpleIcon}
      label={t('Saved offline')}
      onPress={() => navigation.navigate('SavedPatterns')}
    />
  );
}
