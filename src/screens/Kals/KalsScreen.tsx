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
import { useQuery } from '../../hooks/useQuery';
import { useVerifiedAction } from '../../hooks/useVerifiedAction';
import { t } from '../../i18n';
import { queryKals } from '../../services/kalEndpoints';
import { DiscoverList } from './DiscoverList';
import { MyKalList } from './MyKalList';

const SCOPE_LABELS = {
  mine: 'My KALs',
  discover: 'Discover',
  archived: 'Archived',
};

export function KalsScreen(): ReactElement {
  const navigation = useNavigation();
  const runVerified = useVerifiedAction();
  const [scope, setScope] = useState<keyof typeof SCOPE_LABELS>('mine');
  const { data: archive } = useQuery(queryKals({ scope: 'archived' }));
  const options = createOptions(SCOPE_LABELS).filter(
    ({ value }) =>
      value !== 'archived' || value === scope || archive?.items.length,
  );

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
          options={options}
          value={scope}
          onChange={setScope}
        />
        <OfflineBanner />
      </Column>
      {scope !== 'discover' ? (
        <MyKalList
          key={scope}
          scope={scope}
          onDiscover={() => setScope('discover')}
        />
      ) : (
        <DiscoverList onStartKal={startKal} />
      )}
    </Screen>
  );
}
