import { useNavigation } from '@react-navigation/native';
import { CrownSimpleIcon } from 'phosphor-react-native/src/icons/CrownSimple';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import type { ReactElement } from 'react';
import { ListGroup, ListRow } from '../../components/ui';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';

/** The first group of the Settings screen. */
export function PremiumSettings(): ReactElement {
  const navigation = useNavigation();
  const { premium } = useViewer();
  return (
    <ListGroup>
      <ListRow
        icon={CrownSimpleIcon}
        title={t('Premium')}
        value={premium ? t('Active') : t('See plans')}
        onPress={() => navigation.navigate('Premium')}
      />
      <ListRow
        icon={DownloadSimpleIcon}
        title={t('Saved offline')}
        onPress={() => navigation.navigate('SavedPatterns')}
      />
      <ListRow
        icon={ReceiptIcon}
        title={t('Tokens and purchases')}
        onPress={() => navigation.navigate('Purchases')}
      />
    </ListGroup>
  );
}
