import { useNavigation } from '@react-navigation/native';
import { PlusSquareIcon } from 'phosphor-react-native/src/icons/PlusSquare';
import { useState, type ReactElement } from 'react';
import {
  Column,
  createOptions,
  Header,
  IconButton,
  OfflineBanner,
  Screen,
  SegmentedControl,
} from '../../components/ui';
import { useVerifiedAction } from '../../hooks/useVerifiedAction';
import { t } from '../../i18n';
import { DiscoverList } from './DiscoverList';
import { MyKalList } from './MyKalList';

const SCOPE_LABELS = { mine: 'My KALs', discover: 'Discover' };

export function KalsScreen(): ReactElement {
  const navigation = useNavigation();
  const runVerified = useVerifiedAction();
  const [scope, setScope] = useState<keyof typeof SCOPE_LABELS>('mine');

  function startKal(): void {
    runVerified(() => navigation.navigate('CreateKal'));
  }

  return (
    <Screen
      header={
        <Header
          variant="root"
          title={t('KALs')}
          actions={
            <IconButton
              icon={PlusSquareIcon}
              label={t('Start a KAL')}
              onPress={startKal}
            />
          }
        />
      }
    >
      <Column className="gap-3 px-4 pb-3">
        <SegmentedControl
          label={t('KALs to show')}
          options={createOptions(SCOPE_LABELS)}
          value={scope}
          onChange={setScope}
        />
        <OfflineBanner />
      </Column>
      {scope === 'mine' ? (
        <MyKalList onDiscover={() => setScope('discover')} />
      ) : (
        <DiscoverList onStartKal={startKal} />
      )}
    </Screen>
  );
}
